import type { Span } from '@/types/detection';

/** Times are whole tenths of a second; counting in tenths keeps float error out of comparisons. */
export function toTenths(seconds: number): number {
  return Math.round(seconds * 10);
}

export function endOf(span: Span): number {
  return toTenths(span.startSec + span.durationSec) / 10;
}

export function spanBetween(startSec: number, endSec: number): Span {
  const start = toTenths(startSec);
  return { startSec: start / 10, durationSec: (toTenths(endSec) - start) / 10 };
}

export function overlaps(a: Span, b: Span): boolean {
  return a.startSec < endOf(b) && b.startSec < endOf(a);
}

/** Unlike the others, this also takes spans that lie between the tenths. */
export function sharedSec(a: Span, b: Span): number {
  const end = Math.min(a.startSec + a.durationSec, b.startSec + b.durationSec);
  const shared = end - Math.max(a.startSec, b.startSec);
  // Spans that only touch may share a rounding error.
  return shared > 1e-6 ? shared : 0;
}

export function shifted<T extends Span>(span: T, bySec: number): T {
  return bySec === 0 ? span : { ...span, startSec: toTenths(span.startSec + bySec) / 10 };
}

/** What is left of a span on either side of another. */
export function without<T extends Span>(span: T, cut: Span): T[] {
  if (!overlaps(span, cut)) return [span];
  return [spanBetween(span.startSec, cut.startSec), spanBetween(endOf(cut), endOf(span))]
    .filter(({ durationSec }) => durationSec > 0)
    .map((rest) => ({ ...span, ...rest }));
}
