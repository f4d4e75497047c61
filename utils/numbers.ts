export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

export function roundTo(value: number, decimals: number): number {
  return Math.round(10 ** decimals * value) / 10 ** decimals;
}

export function sumOf<T>(items: readonly T[], valueOf: (item: T) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

/** The first of the items with the greatest value. */
export function maxBy<T>(items: readonly T[], valueOf: (item: T) => number): T | undefined {
  let best = items[0];
  for (const item of items) if (valueOf(item) > valueOf(best!)) best = item;
  return best;
}

/** Of an even count, the upper of the two in the middle. */
export function medianOf(values: ArrayLike<number>): number | undefined {
  return Float64Array.from(values).sort()[values.length >> 1];
}
