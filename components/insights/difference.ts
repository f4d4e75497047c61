import type { Formats } from '@/i18n/formats';
import { MARKED_FROM_POINTS, type FactorInsight } from '@/services/insights';
import { clamp } from '@/utils/numbers';

const SURE_LOOKS = {
  helps: { tone: 'light', icon: 'arrow-down' },
  worse: { tone: 'heavy', icon: 'arrow-up' },
} as const;
const UNSURE_LOOK = { tone: 'neutral', icon: 'help-circle-outline' } as const;

/** Only a mark that we are sure of gets a colour. */
export const lookOf = ({ mark, sure }: FactorInsight) =>
  mark && sure ? SURE_LOOKS[mark] : UNSURE_LOOK;

/** "+12.5". An unmarked 4.96 reads as 4.9, since a 5 without its mark would look like a fault. */
export function differenceText({ difference, mark }: FactorInsight, formats: Formats): string {
  const limit = mark ? Infinity : MARKED_FROM_POINTS - 0.1;
  return formats.signed(clamp(difference, -limit, limit), 1);
}
