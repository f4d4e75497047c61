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
