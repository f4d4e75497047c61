import { BAND_THICKNESS } from '../IntensityMark';

export const CURVE_HEIGHT = 124;
export const LANE_HEIGHT = BAND_THICKNESS.heavy + 8;
export const PLOT_HEIGHT = CURVE_HEIGHT + LANE_HEIGHT;

/** Most nights share one scale, so that a quiet night looks quiet. It widens to fit the others. */
export function decibelScale(levelsDb: (number | null)[]) {
  const heard = levelsDb.filter((db) => db !== null);
  const floorDb = Math.min(30, ...heard) - 5;
  const spanDb = Math.max(70, ...heard) + 5 - floorDb;
  const stepDb = spanDb > 70 ? 20 : 10;
  const firstDb = Math.ceil((floorDb + 3) / stepDb) * stepDb;
  const rules: { db: number; y: number }[] = [];
  for (let db = firstDb; db < floorDb + spanDb - 2; db += stepDb) {
    rules.push({ db, y: CURVE_HEIGHT * (1 - (db - floorDb) / spanDb) });
  }
  return { floorDb, spanDb, rules };
}
