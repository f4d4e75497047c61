import { maxBy, sumOf } from '@/utils/numbers';

import { contrastOf, dot, lengthOf, likeness, sumOfPrints } from './voiceprint';

/** Two groups of snores at least this alike are one sleeper who turned over. */
export const SAME_SLEEPER = 0.57;
/** A few snores, or a small share, differ from the rest by chance too, so they must differ more. */
const FEW = { snores: 12, share: 0.03, sameSleeper: 0.47 };
/** Fewer could be a snort or two. */
const MIN_SNORES_OF_A_VOICE = 6;
const SEEDS = 3;
const ROUNDS = 3;

/** Some snores together. One alone varies too much to say whose it is. */
export interface Passage {
  print: Float32Array;
  snores: number;
}

type Pair = [Passage, Passage];

function joined(passages: Passage[]): Passage {
  return {
    print: sumOfPrints(passages.map(({ print }) => print)),
    snores: sumOf(passages, ({ snores }) => snores),
  };
}

/** k-means with two centres. */
function splitInTwo(passages: Passage[], pair: Pair): Pair {
  for (let round = 0; round < ROUNDS; round++) {
    const contrast = contrastOf(pair[0].print, pair[1].print);
    const sides: [Passage[], Passage[]] = [[], []];
    for (const passage of passages) sides[dot(passage.print, contrast) > 0 ? 0 : 1].push(passage);
    pair = [joined(sides[0]), joined(sides[1])];
  }
  return pair;
}

function areTwoSleepers([a, b]: Pair): boolean {
  const fewest = Math.min(a.snores, b.snores);
  const isFew = fewest < Math.max(FEW.snores, FEW.share * (a.snores + b.snores));
  const limit = isFew ? FEW.sameSleeper : SAME_SLEEPER;
  return fewest >= MIN_SNORES_OF_A_VOICE && likeness(a.print, b.print) < limit;
}

/** The prints of the one or two sleepers in these passages, the first to be heard first. */
export function findVoices(passages: Passage[]): Float32Array[] {
  if (passages.length === 0) return [];
  const all = joined(passages);
  // The oddest passage finds a partner who snored little, and the others get past a stray sound.
  const oddestFirst = passages
    .map((passage) => ({ passage, usual: likeness(passage.print, all.print) }))
    .sort((a, b) => a.usual - b.usual);
  const pairs = Array.from({ length: SEEDS }, (_, seed) => {
    const { passage } = oddestFirst[Math.floor(passages.length * (seed / SEEDS) ** 2)]!;
    return splitInTwo(passages, [passage, all]);
  });
  const tightest = maxBy(pairs.filter(areTwoSleepers), (pair) =>
    sumOf(pair, ({ print }) => lengthOf(print)),
  );
  const first = passages[0]!.print;
  return (tightest ?? [all])
    .map(({ print }) => print)
    .sort((a, b) => likeness(b, first) - likeness(a, first));
}
