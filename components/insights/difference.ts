import type { Formats } from '@/i18n/formats';
import { MARKED_FROM_POINTS, type FactorInsight } from '@/services/statistics/insights';
import { clamp } from '@/utils/numbers';

export const MARKS = {
  helps: { tone: 'light', icon: 'arrow-down' },
  worse: { tone: 'heavy', icon: 'arrow-up' },
} as const;

/** "+12.5". An unmarked 4.96 reads as 4.9, since a 5 without its mark would look like a fault. */
export function differenceText({ difference, mark }: FactorInsight, formats: Formats): string {
  const limit = mark ? Infinity : MARKED_FROM_POINTS - 0.1;
  return formats.signed(clamp(difference, -limit, limit), 1);
}
