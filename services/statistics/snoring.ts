import { snoringIn, type SnoringSlot } from '@/data/night/slots';
import { intensityOf, type Intensity } from '@/detection/score';
import type { Episode, Span } from '@/types/detection';
import type { NightReport } from '@/types/records';
import { sumOf } from '@/utils/numbers';
import { sharedSec } from '@/utils/spans';

import { clockMarks } from './clockMarks';

export function snoreSecWithin(episodes: Episode[], stretch: Span): number {
  return sumOf(episodes, (episode) => sharedSec(episode, stretch));
}

/** One slot for each hour of the clock that the night touches, so the first starts before it. */
export function snoringByHour(report: NightReport): SnoringSlot[] {
  const hours = clockMarks(report, 3600).map((startSec) => ({ startSec, durationSec: 3600 }));
  return snoringIn(report.episodes, hours);
}

/** Seconds of snoring, by each episode's mean level. */
export function snoreSecByIntensity(episodes: Episode[]): Record<Intensity, number> {
  const seconds = { light: 0, moderate: 0, heavy: 0 };
  for (const { meanDb, durationSec } of episodes) seconds[intensityOf(meanDb)] += durationSec;
  return seconds;
}
