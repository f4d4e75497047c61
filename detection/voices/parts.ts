import type { Episode, EpisodePart } from '@/types/detection';
import type { Voice } from '@/types/voices';
import { maxBy, sumOf } from '@/utils/numbers';
import { endOf } from '@/utils/spans';

import { roundDb, toDb, toPower } from '../decibels';
import { toSec, toTicks } from '../ticks';
import { fitsItsTurn, type HeardSnore, indexAfter } from './turns';

const PART_TICKS = toTicks(60);
/** A snore this much louder than all its neighbours on one side begins or ends louder snoring. */
export const LEVEL_STEP_DB = 10;
const NEIGHBOURS = 8;

/** The levels of stretches of snoring taken together, and the voice that holds most of them. */
export function joinParts(parts: EpisodePart[]): Omit<EpisodePart, 'durationSec'> {
  const secOf = (voice: Voice) =>
    sumOf(parts, (part) => (part.voice === voice ? part.durationSec : 0));
  const energy = sumOf(parts, ({ durationSec, meanDb }) => durationSec * toPower(meanDb));
  return {
    meanDb: roundDb(toDb(energy / sumOf(parts, ({ durationSec }) => durationSec))),
    peakDb: roundDb(maxBy(parts, ({ peakDb }) => peakDb)!.peakDb),
    ...(parts[0]!.voice && { voice: secOf(2) > secOf(1) ? 2 : 1 }),
  };
}

function isLevelStep(snores: HeardSnore[], index: number): boolean {
  if (index < NEIGHBOURS || index + NEIGHBOURS > snores.length) return false;
  if (Math.abs(snores[index]!.meanDb - snores[index - 1]!.meanDb) < LEVEL_STEP_DB) return false;
  const standsOver = (loud: number, from: number) =>
    snores
      .slice(from, from + NEIGHBOURS)
      .every(({ meanDb }) => meanDb <= snores[loud]!.meanDb - LEVEL_STEP_DB);
  return standsOver(index, index - NEIGHBOURS) || standsOver(index - 1, index);
}

function groupIntoParts(snores: HeardSnore[], from: number): HeardSnore[][] {
  const groups: HeardSnore[][] = [];
  const lastCut = snores.at(-1)!.end - PART_TICKS / 2;
  for (let index = from; index < snores.length; index++) {
    const snore = snores[index]!;
    const first = groups.at(-1)?.[0];
    const isDue = first && snore.start - first.start >= PART_TICKS && snore.start < lastCut;
    if (!first || isDue || snore.voice !== first.voice || isLevelStep(snores, index)) {
      groups.push([]);
    }
    groups.at(-1)!.push(snore);
  }
  return groups;
}

/**
 * Gives an episode its voice, and parts at each change of voice, step in level and minute. So
 * whatever is cut out of it later, the rest has its own loudness. It begins with the `settled` parts.
 */
export function withParts(episode: Episode, snores: HeardSnore[], settled: EpisodePart[]): Episode {
  let start = toTicks(episode.startSec + sumOf(settled, ({ durationSec }) => durationSec));
  const groups = groupIntoParts(snores, indexAfter(snores, start));
  const rest = groups.map((group, index) => {
    const next = groups[index + 1]?.[0];
    const end = next ? Math.floor((group.at(-1)!.end + next.start) / 2) : toTicks(endOf(episode));
    const durationSec = toSec(end - start);
    start = end;
    const own = group.some(fitsItsTurn) ? group.filter(fitsItsTurn) : group;
    const sounds = own.map(({ start, end, meanDb, peakDb, voice }) => ({
      durationSec: toSec(end - start),
      meanDb,
      peakDb,
      voice,
    }));
    return { durationSec, ...joinParts(sounds) };
  });
  const parts = settled.concat(rest);
  const { voice } = joinParts(parts);
  return { ...episode, ...(voice && { voice }), ...(parts.length > 1 && { parts }) };
}
