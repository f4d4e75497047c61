import { i18n } from '@/i18n';

import type { Effect } from './effects';

/** "4 to 20 points lower". An end is never rounded to zero, which would hide its side. */
export function describeRange({ low, high }: Effect, language: string): string {
  const t = i18n.getFixedT(language, 'insights', 'range');
  const points = (end: number) => Math.max(1, Math.round(Math.abs(end)));
  const ends = { low: points(low), high: points(high) };
  if (low > 0) return t('higher', ends);
  return t(high < 0 ? 'lower' : 'either', ends);
}
