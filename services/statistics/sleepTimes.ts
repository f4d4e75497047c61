import { secondsInDay } from 'date-fns/constants';

import type { Correction } from '@/data/night/corrections';
import type { NightReport } from '@/types/records';
import { clockFaceAt } from '@/utils/bedroomClock';
import { spanBetween } from '@/utils/spans';
import { spansIn } from '@/utils/spansIn';

import { clockMarks } from './clockMarks';

export type SleepEdge = 'asleepSec' | 'wokeSec';
type Trim = Extract<Correction, { kind: 'trim' }>;

/** Where the user said, or else that end of the recording. */
export function edgeSecOf({ night, elapsedSec }: NightReport, edge: SleepEdge): number {
  return night[edge] ?? (edge === 'asleepSec' ? 0 : elapsedSec);
}

/** HH:mm on the night's own clock. */
export function timeOfDayAt({ night }: NightReport, sec: number): string {
  return clockFaceAt(night, sec).toISOString().slice(11, 16);
}

/** Null puts that edge back. */
export function trimAt({ night }: NightReport, edge: SleepEdge, sec: number | null): Trim {
  return { kind: 'trim', asleepSec: night.asleepSec, wokeSec: night.wokeSec, [edge]: sec };
}

/** The trim that puts an edge at an HH:mm, or why there is none. */
export function trimAtTime(report: NightReport, edge: SleepEdge, time: string) {
  const { night, elapsedSec, recordings } = report;
  const pastSec = Date.parse(`1970-01-01T${time}Z`) / 1000;
  // The minute in which the recording began is part of it.
  const moments = clockMarks(night, spanBetween(-59, elapsedSec + 1), secondsInDay, pastSec);
  // Of a time that the clock showed twice, take the one that keeps more of the night.
  const sec = moments.at(edge === 'asleepSec' ? 0 : -1);
  if (sec === undefined) return 'outside';

  const isUntrimmed = edge === 'asleepSec' ? sec <= 0 : sec + 60 > elapsedSec;
  const trim = trimAt(report, edge, isUntrimmed ? null : sec);
  const sleep = spanBetween(trim.asleepSec ?? 0, trim.wokeSec ?? elapsedSec);
  return spansIn(recordings, sleep).length > 0 ? trim : 'noSleep';
}
