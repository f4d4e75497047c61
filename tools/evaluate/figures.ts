import type { SoundLabel } from '@/types/classifier';
import { sumOf } from '@/utils/numbers';
import { sharedSec } from '@/utils/spans';

import type { Outcome } from './trials';

const COLUMN_WIDTH = 10;

type Figure = [name: string, value: string];

export const percent = (share: number) =>
  Number.isNaN(share) ? '-' : `${(100 * share).toFixed(1)}%`;
const shareOf = <T>(items: T[], counts: (item: T) => boolean) =>
  items.filter(counts).length / items.length;

/** A snore is found if an episode comes within half a second of it. */
function recallOf(outcomes: Outcome[]): number {
  const found = outcomes.flatMap(({ snoresAt, episodes }) =>
    snoresAt.map((sec) =>
      episodes.some((each) => sharedSec(each, { startSec: sec - 0.5, durationSec: 1 }) > 0),
    ),
  );
  return shareOf(found, Boolean);
}

/** A snorer is missed if under half of their snores are found. Any episode accuses the others. */
export function isWrong(outcome: Outcome): boolean {
  return outcome.label === 'snore' ? recallOf([outcome]) < 0.5 : outcome.episodes.length > 0;
}

function bySnorer(outcomes: Outcome[]): [group: string, own: Outcome[]][] {
  const snoring = outcomes.filter(({ label }) => label === 'snore');
  const groups = [...new Set(snoring.map(({ group }) => group))];
  return groups.map((group) => [group, snoring.filter((each) => each.group === group)]);
}

export function mistakesOf(outcomes: Outcome[]): Figure[] {
  const wrong = (label: SoundLabel) => {
    const labelled = outcomes.filter((each) => each.label === label);
    return percent(shareOf(labelled, isWrong));
  };
  // Each snorer counts once, however many recordings there are of them.
  const snorers = bySnorer(outcomes);
  const missed = sumOf(snorers, ([, own]) => shareOf(own, isWrong));
  return [
    ['Snorers missed', percent(missed / snorers.length)],
    ['Breathers accused', wrong('breathing')],
    ['Other sounds accused', wrong('other')],
  ];
}

export function summaryOf(outcomes: Outcome[]): Figure[] {
  const others = outcomes.filter(({ label }) => label !== 'snore');
  const hours = sumOf(others, ({ seconds }) => seconds) / 3600;
  const falseEpisodes = sumOf(others, ({ episodes }) => episodes.length);
  return [
    ...mistakesOf(outcomes),
    ['Snores found', percent(recallOf(outcomes))],
    ['False episodes an hour of sound', hours > 0 ? (falseEpisodes / hours).toFixed(1) : '-'],
  ];
}

export function recallBySnorer(outcomes: Outcome[]): Figure[] {
  return bySnorer(outcomes).map(([group, own]) => [group, percent(recallOf(own))]);
}

/** A column of figures for each detector's outcomes. */
export function formatTable<T>(
  title: string,
  outcomes: Record<string, T>,
  figuresOf: (outcomes: T) => Figure[],
): string {
  const columns = Object.entries(outcomes).map(([detector, own]): Figure[] => [
    [title, detector],
    ...figuresOf(own),
  ]);
  const names = columns[0]!.map(([name]) => name);
  const width = Math.max(...names.map(({ length }) => length));
  const valuesIn = (row: number) => columns.map((each) => each[row]![1].padStart(COLUMN_WIDTH));
  return names.map((name, row) => name.padEnd(width) + valuesIn(row).join('')).join('\n');
}
