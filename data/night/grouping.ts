import { MIN_SCORED_MIN } from '@/detection/score';
import type { Corrections } from '@/types/recordings';
import { MAX_NIGHT_SEC } from '@/types/records';
import { maxBy } from '@/utils/numbers';

export const MAX_GAP_SEC = 2 * 3600;
const MAIN_SLEEP_SEC = 3 * 3600;
/** No recording bears on one that starts longer than this after its end. */
export const REACH_SEC = 14 * 3600;
const NAP = { fromHour: 8, untilHour: 20, withinSec: REACH_SEC };
/** A microphone's clock can run ahead. Recordings that overlap by more came from two phones. */
const MAX_OVERLAP_SEC = 120;

/** What decides where an ended recording belongs. Times are seconds since 1970. */
export interface Outline {
  id: string;
  start: number;
  end: number;
  utcOffsetMin: number;
  listenedMin: number;
  corrections: Corrections;
}

const lengthOf = ({ start, end }: Outline) => end - start;

function mayJoin({ listenedMin, corrections }: Outline): boolean {
  return listenedMin >= MIN_SCORED_MIN && !corrections.isNap;
}

function followsOn(before: Outline, { start, corrections }: Outline): boolean {
  const { wokeSec } = before.corrections;
  // A recording that was trimmed away whole stays in its night, so that this can be undone there.
  const sleptUntil =
    wokeSec === null || corrections.wokeSec === 0 ? before.end : before.start + wokeSec;
  return (
    !corrections.standsApart &&
    start >= before.end - MAX_OVERLAP_SEC &&
    start - sleptUntil <= MAX_GAP_SEC
  );
}

/** The longest of a run takes in its nearest neighbours while they fit, and so on with the rest. */
function nightsInRun<T extends Outline>(run: T[]): T[][] {
  const longest = maxBy(run, lengthOf);
  if (!longest || lengthOf(longest) < MAIN_SLEEP_SEC) return run.map((one) => [one]);
  let first = run.indexOf(longest);
  let last = first;
  const fits = (from?: T, to?: T) => from && to && to.end - from.start <= MAX_NIGHT_SEC;
  const gapBefore = (index: number) => run[index]!.start - run[index - 1]!.end;
  for (;;) {
    const earlier = fits(run[first - 1], run[last]) ? gapBefore(first) : Infinity;
    const later = fits(run[first], run[last + 1]) ? gapBefore(last + 1) : Infinity;
    if (earlier < later) first--;
    else if (later < Infinity) last++;
    else break;
  }
  return [
    ...nightsInRun(run.slice(0, first)),
    run.slice(first, last + 1),
    ...nightsInRun(run.slice(last + 1)),
  ];
}

function looksLikeNap(recording: Outline, lastSleepEnd: number): boolean {
  const hour = new Date((recording.start + recording.utcOffsetMin * 60) * 1000).getUTCHours();
  return (
    lengthOf(recording) < MAIN_SLEEP_SEC &&
    hour >= NAP.fromHour &&
    hour < NAP.untilHour &&
    recording.start - lastSleepEnd <= NAP.withinSec
  );
}

/** Which recordings are one night, and which are naps. Both lists are oldest first. */
export function groupIntoNights<T extends Outline>(recordings: T[]) {
  const runs: T[][] = [];
  let open: T[] | undefined;
  for (const recording of recordings) {
    if (!mayJoin(recording)) runs.push([recording]);
    else if (open && followsOn(open.at(-1)!, recording)) open.push(recording);
    else runs.push((open = [recording]));
  }

  let lastSleepEnd = -Infinity;
  return runs
    .flatMap((run) => (run.length === 1 ? [run] : nightsInRun(run)))
    .sort((a, b) => a[0]!.start - b[0]!.start)
    .map((members) => {
      const first = members[0]!;
      const isNap =
        members.length === 1 && (first.corrections.isNap ?? looksLikeNap(first, lastSleepEnd));
      for (const member of members)
        if (lengthOf(member) >= MAIN_SLEEP_SEC) lastSleepEnd = member.end;
      return { id: first.id, members, isNap };
    });
}
