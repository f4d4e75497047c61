import type { RecordingFacts } from '@/types/recordings';

import { nightRecord } from '@/tools/simulation/records';

/** A night whose episodes really add up to the score. */
export function scoredNight(
  score: number,
  shape: Partial<RecordingFacts> & { minutes?: number } = {},
) {
  const minutes = shape.minutes ?? 100;
  const timePoints = Math.min(score, 60);
  return nightRecord({
    minutes,
    episodes: score > 0 ? 1 : 0,
    episodeSec: timePoints * minutes * 0.3,
    meanDb: 40 + (score - timePoints) * 0.75,
    ...shape,
  });
}
