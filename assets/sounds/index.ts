import type { Chime, NudgeLevel } from '@/types/adapters';

export const SOUND_ASSETS: Record<Chime | 'nudge', number> = {
  bedtime: require('./bedtime.wav'),
  wake: require('./wake.wav'),
  nudge: require('./nudge.wav'),
};

/** Steps of 10 dB, each about twice as loud to the ear. */
export const NUDGE_VOLUMES: Record<NudgeLevel, number> = { low: 0.1, medium: 0.32, high: 1 };
