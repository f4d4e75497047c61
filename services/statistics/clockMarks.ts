import type { Span } from '@/types/detection';
import type { BedroomClock } from '@/types/recordings';
import { clockFaceAt } from '@/utils/bedroomClock';
import { endOf } from '@/utils/spans';

const ROUND_STEPS_SEC = [
  1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 10_800, 14_400,
];
const LONGEST_STEP_SEC = 6 * 3600;
/** A running night notices a moment late that the clock has moved. */
const SHIFT_LAG_SEC = 30;

/** The finest round step that cuts a length into at most this many parts. */
export function roundStepSec(lengthSec: number, parts: number): number {
  return ROUND_STEPS_SEC.find((step) => lengthSec / step <= parts) ?? LONGEST_STEP_SEC;
}

/** Whole seconds since 1970, as the night's own clock counted them. */
export function clockSecAt(clock: BedroomClock, sec: number): number {
  return Math.floor(+clockFaceAt(clock, sec) / 1000);
}

/**
 * The moments of a stretch at which the night's own clock stood `pastSec` past a multiple of the
 * step. A clock that is put back shows some times twice, and one that is put forward skips some.
 */
export function clockMarks(clock: BedroomClock, stretch: Span, stepSec: number, pastSec = 0) {
  const shifts = clock.clockShifts
    .map(({ atSec }) => atSec)
    .filter((sec) => stretch.startSec < sec && sec < endOf(stretch));
  const starts = [stretch.startSec, ...shifts].map(Math.ceil);
  const ends = [...starts.slice(1).map((sec) => sec - SHIFT_LAG_SEC), endOf(stretch)];
  return starts.flatMap((startSec, index) => {
    const fromSec = ends[index - 1] ?? startSec;
    const aheadSec = pastSec - (clockSecAt(clock, startSec) - (startSec - fromSec));
    const firstSec = fromSec + (((aheadSec % stepSec) + stepSec) % stepSec);
    const length = Math.ceil((ends[index]! - firstSec) / stepSec);
    return Array.from({ length }, (_, step) => Math.max(startSec, firstSec + step * stepSec));
  });
}
