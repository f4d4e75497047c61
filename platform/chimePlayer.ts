import { NUDGE_VOLUMES, SOUND_ASSETS } from '@/assets/sounds';
import { NightWatch } from '@/modules/night-watch';
import type { ChimePlayer, NudgeLevel } from '@/types/adapters';

import type { AudioSession } from './AudioSession';
import { unpack } from './unpack';

const PULSES: Record<NudgeLevel, number> = { low: 1, medium: 2, high: 3 };
const PULSE_EVERY_MS = 700;

/** Not expo-audio's players, which are faint beside an iPhone's microphone and mute at Android's zero media volume. */
export function createChimePlayer(session: AudioSession): ChimePlayer {
  async function play(asset: number, volume: number): Promise<void> {
    const uri = await unpack(asset);
    await session.prepare();
    await NightWatch.playSound(uri, volume);
  }

  return {
    play: (chime) => play(SOUND_ASSETS[chime], 1),
    nudge: ({ kind, level }) =>
      kind === 'sound'
        ? play(SOUND_ASSETS.nudge, NUDGE_VOLUMES[level])
        : NightWatch.vibrate(PULSES[level], PULSE_EVERY_MS),
  };
}
