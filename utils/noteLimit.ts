import { MAX_NOTE_LENGTH } from '@/types/records';

/** Notes that joining or a restore put together keep the room of as many notes as they fill. */
export function noteLimitAt(length: number): number {
  return MAX_NOTE_LENGTH * Math.max(1, Math.ceil(length / MAX_NOTE_LENGTH));
}
