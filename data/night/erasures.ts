import type { Jottings, Recording } from '@/types/recordings';
import { fingerprintOf } from '@/utils/fingerprint';

/** A note is saved at each pause in typing, and its drafts must not pile up. */
const MAX_ERASED_LINES = 40;

export const linesOf = (note: string) => note.split('\n').flatMap((line) => line.trim() || []);

function jottingsOf({ facts, clips }: Recording): Jottings {
  return {
    factorIds: facts.factorIds,
    noteLines: linesOf(facts.note).map(fingerprintOf),
    stars: clips.filter(({ starred }) => starred).map(({ startSec }) => startSec),
  };
}

/** An edited recording, which remembers the tags, lines and stars that the edit took off it. */
export function withErasures(before: Recording, after: Recording): Recording {
  const [had, has, { erased }] = [jottingsOf(before), jottingsOf(after), before.corrections];
  const lostLines = linesOf(before.facts.note).filter((line) => !after.facts.note.includes(line));
  const gone = <T>(earlier: T[], previous: T[], kept: T[]) =>
    [...new Set([...earlier, ...previous])].filter((each) => !kept.includes(each));
  return {
    ...after,
    corrections: {
      ...after.corrections,
      erased: {
        factorIds: gone(erased.factorIds, had.factorIds, has.factorIds),
        noteLines: gone(erased.noteLines, lostLines.map(fingerprintOf), has.noteLines).slice(
          0,
          MAX_ERASED_LINES,
        ),
        stars: gone(erased.stars, had.stars, has.stars),
      },
    },
  };
}
