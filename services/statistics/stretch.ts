import type { Span } from '@/types/detection';
import { endOf, overlaps, spanBetween } from '@/utils/spans';

// A stretch for "Not my snore" begins and ends on stops: a timeline's round times, in order.

export type Edge = 'start' | 'end';

export function edgeOf(stretch: Span, edge: Edge): number {
  return edge === 'start' ? stretch.startSec : endOf(stretch);
}

export function nearerEdge(stretch: Span, sec: number): Edge {
  return sec < stretch.startSec + stretch.durationSec / 2 ? 'start' : 'end';
}

/** The first stop beyond a moment, or that moment where the night has no more. */
export function nextStop(stops: number[], sec: number, direction: 1 | -1): number {
  const beyond = stops.filter((stop) => Math.sign(stop - sec) === direction);
  return beyond.at(direction > 0 ? 0 : -1) ?? sec;
}

/** Moves one end to the stop nearest a moment, but never onto or past the other end. */
export function moveEdge(stops: number[], stretch: Span, edge: Edge, sec: number): Span {
  const [start, end] = [stretch.startSec, endOf(stretch)];
  const nearest = stops
    .filter((stop) => (edge === 'start' ? stop < end : stop > start))
    .reduce((best, stop) => (Math.abs(stop - sec) < Math.abs(best - sec) ? stop : best));
  return edge === 'start' ? spanBetween(nearest, end) : spanBetween(start, nearest);
}

/** The unbroken run of snoring at or after a moment, or else the night's last. */
export function stretchAround(stops: number[], episodes: Span[], sec: number): Span | null {
  const episode = episodes.find((span) => endOf(span) > sec) ?? episodes.at(-1);
  if (!episode) return null;

  function reach(from: number, direction: 1 | -1): number {
    const to = nextStop(stops, from, direction);
    const step = spanBetween(Math.min(from, to), Math.max(from, to));
    return to !== from && episodes.some((span) => overlaps(span, step))
      ? reach(to, direction)
      : from;
  }
  const middle = episode.startSec + episode.durationSec / 2;
  return spanBetween(reach(middle, -1), reach(middle, 1));
}
