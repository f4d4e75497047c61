import type { Span } from '@/types/detection';
import type { NightReport } from '@/types/records';
import { maxBy } from '@/utils/numbers';
import { endOf, spanBetween } from '@/utils/spans';
import { spansIn } from '@/utils/spansIn';

import { pausesOf } from './timeline';

const TURNING_OVER_SEC = 30;
const QUIET_SEC = 120;

function stoppedAfter(report: NightReport, nudge: Span): boolean {
  const snoringIn = (stretch: Span) =>
    [report.episodes, report.uncountedEpisodes].flatMap((each) => spansIn(each, stretch));
  const after = { startSec: endOf(nudge) + TURNING_OVER_SEC, durationSec: QUIET_SEC };
  // Quiet that nobody listened to, or slept through, shows nothing.
  const unheard = [pausesOf(report), report.awake].some((each) => spansIn(each, after).length > 0);
  if (unheard || endOf(after) > report.elapsedSec) return false;

  const before = spanBetween(nudge.startSec - QUIET_SEC, nudge.startSec);
  const nudged = maxBy(snoringIn(before), endOf)?.standing ?? 'own';
  return !snoringIn(after).some(({ standing }) => standing === nudged);
}

/** After how many of the night's nudges the snoring that brought them on stopped. */
export function countStoppingNudges(report: NightReport): number {
  return report.nudges.filter((nudge) => stoppedAfter(report, nudge)).length;
}
