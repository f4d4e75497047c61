import { NUDGE_VOLUMES, SOUND_ASSETS } from '@/assets/sounds';
import { NightWatch } from '@/modules/night-watch';
import type { ChimePlayer, NudgeLevel } from '@/types/adapters';

import type { AudioSession } from './AudioSession';
import { playOnce, type Sound } from './playOnce';
import { unpack } from './unpack';

const PULSES: Record<NudgeLevel, number> = { low: 1, medium: 2, high: 3 };
const PULSE_EVERY_MS = 700;
// Above an iPhone's lowest step.
const AUDIBLE_FROM_VOLUME = 0.1;

const isAudible = () => NightWatch.alarmVolume() >= AUDIBLE_FROM_VOLUME;
const vibrate = (level: NudgeLevel) => NightWatch.vibrate(PULSES[level], PULSE_EVERY_MS);

/** What must reach a sleeper plays as an alarm, and vibrates if the volume is off. */
export function createChimePlayer(session: AudioSession): ChimePlayer {
  // Held here, since a player that nothing refers to can be collected in mid-chime.
  let sound: Sound | null = null;

  async function playAlarm(asset: number, volume: number): Promise<void> {
    await NightWatch.playAlarm(await unpack(asset), volume);
  }

  async function ringBedtime(): Promise<void> {
    sound?.stop();
    sound = playOnce(SOUND_ASSETS.bedtime, 0);
    await sound.begun;
  }

  async function ringWake(): Promise<void> {
    await playAlarm(SOUND_ASSETS.wake, 1);
    if (isAudible()) return;
    await vibrate('high');
    throw new Error('The volume is too low for the chime.');
  }

  return {
    async play(chime) {
      await session.prepare();
      await (chime === 'wake' ? ringWake() : ringBedtime());
    },

    async nudge({ kind, level }) {
      await session.prepare();
      if (kind === 'sound') await playAlarm(SOUND_ASSETS.nudge, NUDGE_VOLUMES[level]);
      if (kind === 'vibration' || !isAudible()) await vibrate(level);
    },
  };
}
