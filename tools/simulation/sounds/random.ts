export interface Random {
  /** Evenly between the two. */
  between(low: number, high: number): number;
  /** One sample of white noise, between -1 and 1. */
  noise(): number;
  pick<T>(items: readonly T[]): T;
}

/** The same seed gives the same numbers everywhere: a counter through an integer hash. */
export function seededRandom(seed: number): Random {
  let state = Math.imul(seed, 0x2c1b3c6d);
  const next = () => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  };
  return {
    between: (low, high) => low + (high - low) * next(),
    noise: () => 2 * next() - 1,
    pick: (items) => items[Math.floor(next() * items.length)]!,
  };
}
