import type { NightReport } from '@/types/records';

const ROUND_STEPS_SEC = [
  1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 10_800, 14_400,
];
const LONGEST_STEP_SEC = 6 * 3600;

/** The finest round step that cuts a length into at most this many parts. */
export function roundStepSec(lengthSec: number, parts: number): number {
  return ROUND_STEPS_SEC.find((step) => lengthSec / step <= parts) ?? LONGEST_STEP_SEC;
}

/**
 * The moments at which the night's own clock showed a multiple of the step, in seconds from Start.
 * The first is at or before Start, and the last is before the end.
 */
export function clockMarks({ night, elapsedSec }: NightReport, stepSec: number): number[] {
  const clockSec = Math.floor(Date.parse(night.startedAt) / 1000) + night.utcOffsetMin * 60;
  const lateSec = clockSec % stepSec;
  const length = Math.max(1, Math.ceil((lateSec + elapsedSec) / stepSec));
  return Array.from({ length }, (_, index) => index * stepSec - lateSec);
}
