import type { NightTimeline } from '@/services/statistics/timeline';
import type { Span } from '@/types/detection';
import { clamp } from '@/utils/numbers';

import { BAND_THICKNESS } from '../IntensityMark';

export const CURVE_HEIGHT = 216;
export const LANE_HEIGHT = BAND_THICKNESS.heavy + 8;
export const PLOT_HEIGHT = CURVE_HEIGHT + LANE_HEIGHT;

const THINNEST_BOX = 2;

/** A timeline at the width that it is drawn in. */
export interface Drawn {
  timeline: NightTimeline;
  width: number;
}

export function xOf({ timeline, width }: Drawn, sec: number): number {
  return width * clamp((sec - timeline.startSec) / timeline.lengthSec, 0, 1);
}

/** One path holds all the spans of a kind, however many the night has. */
export function boxesOf(drawn: Drawn, spans: Span[], top: number, height: number): string {
  const box = ({ startSec, durationSec }: Span) => {
    const left = xOf(drawn, startSec);
    const across = Math.max(THINNEST_BOX, xOf(drawn, startSec + durationSec) - left);
    return `M${left} ${top}h${across}v${height}h${-across}z`;
  };
  return spans.map(box).join('');
}

/** Most nights share one scale, so that a quiet night looks quiet. It widens to fit the others. */
export function decibelScale({ lowestDb, highestDb }: NightTimeline) {
  const floorDb = Math.min(30, lowestDb) - 5;
  const spanDb = Math.max(70, highestDb) + 3 - floorDb;
  const yOf = (db: number) => CURVE_HEIGHT * (1 - (db - floorDb) / spanDb);
  const rules: { db: number; y: number }[] = [];
  for (let db = Math.ceil((floorDb + 3) / 10) * 10; db < floorDb + spanDb - 2; db += 10) {
    rules.push({ db, y: yOf(db) });
  }
  return { floorDb, spanDb, rules, yOf };
}
