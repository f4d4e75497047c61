import { subHours } from 'date-fns/subHours';

import { nightDateOf } from '@/services/session/recordingFacts';

/** A night's date turns over at noon, so this makes "last night" move on at six in the morning. */
const LAST_NIGHT_HOURS_AGO = 18;

export function isLastNight(nightDate: string, nowMs: number): boolean {
  return nightDate >= nightDateOf(subHours(nowMs, LAST_NIGHT_HOURS_AGO));
}
