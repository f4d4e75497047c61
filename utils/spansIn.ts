import type { Span } from '@/types/detection';

import { sharedSec } from './spans';

/** Those that share time with a stretch, found by halving. They are in order and never overlap. */
export function spansIn<T extends Span>(spans: T[], stretch: Span): T[] {
  function countStartingBefore(sec: number): number {
    let [low, high] = [0, spans.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (spans[middle]!.startSec < sec) low = middle + 1;
      else high = middle;
    }
    return low;
  }
  const first = Math.max(0, countStartingBefore(stretch.startSec) - 1);
  return spans
    .slice(first, countStartingBefore(stretch.startSec + stretch.durationSec))
    .filter((span) => sharedSec(span, stretch) > 0);
}
