import { partsOf, snoringIn, type SnoringSlot } from '@/data/night/slots';
import { intensityOf, type Intensity } from '@/detection/score';
import type { Episode } from '@/types/detection';
import type { NightReport } from '@/types/records';
import { spanBetween } from '@/utils/spans';

import { clockMarks } from './clockMarks';

/** One slot for each hour of the clock that the night touches. */
export function snoringByHour({ night, episodes, elapsedSec }: NightReport): SnoringSlot[] {
  const starts = [...new Set([0, ...clockMarks(night, spanBetween(0, elapsedSec), 3600)])];
  const hours = starts.map((sec, index) => spanBetween(sec, starts[index + 1] ?? elapsedSec));
  return snoringIn(episodes, hours);
}

/** Seconds of snoring, by the mean level of each episode or of each of its parts. */
export function snoreSecByIntensity(episodes: Episode[]): Record<Intensity, number> {
  const seconds = { light: 0, moderate: 0, heavy: 0 };
  for (const part of episodes.flatMap(partsOf))
    seconds[intensityOf(part.meanDb)] += part.durationSec;
  return seconds;
}
