import type { NightKind } from '@/data/nightKinds';
import { en } from '@/locales/en';
import type { Factor } from '@/types/records';

import { setUpOf, type Observation } from './effects';

/** Nights with the nudge on are compared as if they were tagged with this. */
export const NUDGE: Factor = {
  id: 'nudge',
  name: en.factors.names.nudge,
  icon: 'hand-left',
  order: Infinity,
  hidden: false,
  builtIn: true,
  everyNight: false,
};

export const UNCOUNTED_REASONS = ['partial', 'leftOut', 'nap', 'tooShort'] as const;
export type UncountedReason = (typeof UNCOUNTED_REASONS)[number];
/** How many nights do not count, by the reason. */
export type Uncounted = Record<UncountedReason, number>;

export function whyUncounted(
  { isNap, leftOut, state }: Pick<NightKind, 'isNap' | 'leftOut' | 'state'>,
  score: number | null,
): UncountedReason | null {
  if (score === null) return 'tooShort';
  if (isNap) return 'nap';
  if (leftOut) return 'leftOut';
  return state === 'finished' ? null : 'partial';
}

/** Parts the nights that count, oldest first, from those that do not. */
export function sortOut(kinds: NightKind[]) {
  const counted: Observation[] = [];
  const skipped: { reason: UncountedReason; causes: readonly string[] }[] = [];
  for (const kind of kinds) {
    const setUp = setUpOf(kind);
    const causes = kind.nudgesOn ? [...kind.factorIds, NUDGE.id] : kind.factorIds;
    for (const [startedAt, score] of kind.nights) {
      const reason = whyUncounted(kind, score);
      if (reason) skipped.push({ reason, causes });
      else counted.push({ startMs: Date.parse(startedAt), score: score!, setUp, causes });
    }
  }
  return { counted: counted.sort((a, b) => a.startMs - b.startMs), skipped };
}

/** Answers how many of the skipped nights were with a cause, and how many without. */
export function tallySkipped(skipped: ReturnType<typeof sortOut>['skipped']) {
  const none = (): Uncounted => ({ partial: 0, leftOut: 0, nap: 0, tooShort: 0 });
  const all = none();
  const byCause = new Map<string, Uncounted>();
  for (const { reason, causes } of skipped) {
    all[reason]++;
    for (const cause of causes) {
      if (!byCause.has(cause)) byCause.set(cause, none());
      byCause.get(cause)![reason]++;
    }
  }
  return (cause: string) => {
    const [tagged, untagged] = [byCause.get(cause) ?? none(), none()];
    for (const reason of UNCOUNTED_REASONS) untagged[reason] = all[reason] - tagged[reason];
    return { tagged, untagged };
  };
}
