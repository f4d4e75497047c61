import {
  NO_CORRECTIONS,
  type Corrections,
  type Jottings,
  type Recording,
} from '@/types/recordings';
import { fingerprintOf } from '@/utils/fingerprint';

/** A note is saved at each pause in typing, and its drafts must not pile up. */
const MAX_ERASED_LINES = 40;
const SINGLE_CORRECTIONS = [
  'asleepSec',
  'wokeSec',
  'voiceChoice',
  'standsApart',
  'isNap',
  'leftOut',
] as const;
// Fingerprints are stored, so the order of a value's fields is fixed here.
const FIELD_ORDER = ['startSec', 'durationSec', 'isOwn', 'own', 'byUser'];

export const linesOf = (note: string) => note.split('\n').flatMap((line) => line.trim() || []);

/** Whether one of these lines is that line, or that line and more words. */
export function holdsLine(lines: string[], line: string): boolean {
  return lines.some(
    (each) => each.startsWith(line) && !/^[\p{L}\p{N}]/u.test(each.slice(line.length)),
  );
}

const markOf = (name: keyof Corrections, value: unknown) =>
  fingerprintOf(name + JSON.stringify(value, FIELD_ORDER));

export function marksOf(corrections: Corrections): number[] {
  const made = SINGLE_CORRECTIONS.filter((name) => corrections[name] !== NO_CORRECTIONS[name]);
  return [
    ...made.map((name) => markOf(name, corrections[name])),
    ...corrections.claims.map((claim) => markOf('claims', claim)),
  ];
}

/** One copy's corrections, less those that the user took back on another. */
export function withoutErased(corrections: Corrections, erased: Jottings): Corrections {
  const isErased = (name: keyof Corrections, value: unknown) =>
    erased.corrections.includes(markOf(name, value));
  const undone = SINGLE_CORRECTIONS.filter((name) => isErased(name, corrections[name]));
  return {
    ...corrections,
    ...Object.fromEntries(undone.map((name) => [name, NO_CORRECTIONS[name]])),
    claims: corrections.claims.filter((claim) => !isErased('claims', claim)),
  };
}

function jottingsOf({ facts, clips, corrections }: Recording): Jottings {
  return {
    factorIds: facts.factorIds,
    noteLines: linesOf(facts.note).map(fingerprintOf),
    stars: clips.filter(({ starred }) => starred).map(({ startSec }) => startSec),
    corrections: marksOf(corrections),
  };
}

/** An edited recording, which remembers what the edit took off it. */
export function withErasures(before: Recording, after: Recording): Recording {
  const [had, has, { erased }] = [jottingsOf(before), jottingsOf(after), before.corrections];
  const keptLines = linesOf(after.facts.note);
  const lostLines = linesOf(before.facts.note).filter((line) => !holdsLine(keptLines, line));
  const gone = <T>(earlier: T[], previous: T[], kept: T[]) =>
    [...new Set([...earlier, ...previous])].filter((each) => !kept.includes(each));
  const noteLines = gone(erased.noteLines, lostLines.map(fingerprintOf), has.noteLines);
  return {
    ...after,
    corrections: {
      ...after.corrections,
      erased: {
        factorIds: gone(erased.factorIds, had.factorIds, has.factorIds),
        noteLines: noteLines.slice(0, MAX_ERASED_LINES),
        stars: gone(erased.stars, had.stars, has.stars),
        corrections: gone(erased.corrections, had.corrections, has.corrections),
      },
    },
  };
}
