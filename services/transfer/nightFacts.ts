import type { Night } from '@/types/records';

import { whyUncounted } from '../insights/counting';

export const EXCLUSIONS = ['nap', 'leftOut', 'tooShort', 'future'] as const;
export type Exclusion = (typeof EXCLUSIONS)[number];

/** Why a row of History is in no average, or null if it counts. */
export function exclusionOf(night: Night, now: Date): Exclusion | null {
  const reason = whyUncounted(night, night.score);
  // Only the comparison of factors leaves partial nights out.
  if (reason && reason !== 'partial') return reason;
  return new Date(night.startedAt) > now ? 'future' : null;
}

export function elapsedSecOf({ startedAt, endedAt }: Night): number {
  return (Date.parse(endedAt) - Date.parse(startedAt)) / 1000;
}
