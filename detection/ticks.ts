import { SAMPLE_RATE, type Span } from '@/types/detection';
import { spanBetween, toTenths } from '@/utils/spans';

/** The detector counts time in whole meter readings, so nothing drifts over a night. */
const TICKS_PER_SEC = 10;
export const TICK_SAMPLES = SAMPLE_RATE / TICKS_PER_SEC;
export const FRAME_TICKS = TICKS_PER_SEC;
export const HOP_TICKS = FRAME_TICKS / 2;

/** Ticks from the night's start. The end is not included. */
export interface Stretch {
  start: number;
  end: number;
}

export const toTicks = toTenths;
export const toSec = (ticks: number) => ticks / TICKS_PER_SEC;

export function toSpan({ start, end }: Stretch): Span {
  return spanBetween(toSec(start), toSec(end));
}

/** In order, with those that touch or overlap made one. */
export function joinStretches(stretches: Stretch[]): Stretch[] {
  const joined: Stretch[] = [];
  for (const { start, end } of stretches.slice().sort((a, b) => a.start - b.start)) {
    const last = joined.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
}
