import { millisecondsInMinute } from 'date-fns/constants';

import type { BedroomClock, ClockShift } from '@/types/recordings';

import { sumOf } from './numbers';

/** Every time zone changes its offset on a quarter of an hour. */
const ZONE_STEP_MS = 15 * millisecondsInMinute;

export const utcOffsetMinAt = (timeMs: number) => 0 - new Date(timeMs).getTimezoneOffset();

export function momentIn({ startedAt }: Pick<BedroomClock, 'startedAt'>, sec: number): Date {
  return new Date(Date.parse(startedAt) + Math.round(sec * 1000));
}

/** A date whose UTC fields read as the phone's clock did, `sec` after Start. */
export function clockFaceAt(clock: BedroomClock, sec: number): Date {
  const shiftMin = sumOf(clock.clockShifts, ({ atSec, byMin }) => (atSec <= sec ? byMin : 0));
  return new Date(+momentIn(clock, sec) + (clock.utcOffsetMin + shiftMin) * millisecondsInMinute);
}

/**
 * For a recording that did not watch the clock: what this phone's time zone did meanwhile. One that
 * began at another offset was made somewhere else, and gets none.
 */
export function zoneShiftsDuring(
  { startedAt, utcOffsetMin }: Omit<BedroomClock, 'clockShifts'>,
  elapsedSec: number,
): ClockShift[] {
  const startMs = Date.parse(startedAt);
  const byMin = utcOffsetMinAt(startMs + elapsedSec * 1000) - utcOffsetMin;
  if (!byMin || utcOffsetMinAt(startMs) !== utcOffsetMin) return [];
  let atMs = Math.ceil(startMs / ZONE_STEP_MS) * ZONE_STEP_MS;
  while (utcOffsetMinAt(atMs) === utcOffsetMin) atMs += ZONE_STEP_MS;
  return [{ atSec: Math.ceil((atMs - startMs) / 1000), byMin }];
}
