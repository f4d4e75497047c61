import type { Voiceprint } from '@/types/voices';

// A print is a direction: its length says only how much snoring went into it.

type Print = ArrayLike<number>;

const LARGEST_STORED = 127;

export function dot(a: Print, b: Print): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += a[index]! * b[index]!;
  return sum;
}

export const lengthOf = (print: Print) => Math.sqrt(dot(print, print));

/** 1 for the same sound, and about 0 for two strangers or for prints that cannot be compared. */
export function likeness(a: Print, b: Print): number {
  return a.length === b.length ? dot(a, b) / (lengthOf(a) * lengthOf(b) || 1) : 0;
}

export function sumOfPrints(prints: Print[]): Float32Array {
  const sum = new Float32Array(prints[0]?.length ?? 0);
  for (const print of prints) {
    for (let index = 0; index < sum.length; index++) sum[index]! += print[index]!;
  }
  return sum;
}

/** Its dot product with a print says how much more that is like `a` than like `b`. */
export function contrastOf(a: Print, b: Print): Float32Array {
  const [lengthA, lengthB] = [lengthOf(a), lengthOf(b)];
  return Float32Array.from(a, (value, index) => value / lengthA - b[index]! / lengthB);
}

export function toVoiceprint(print: Print): Voiceprint {
  const scale = LARGEST_STORED / lengthOf(print);
  return Array.from(print, (value) => Math.round(value * scale) || 0);
}
