import { subHours } from 'date-fns/subHours';

import type { Services } from '@/services';
import { nightDateOf } from '@/services/session/nightFacts';

/** A night's date turns over at noon, so this makes "last night" move on at six in the morning. */
const LAST_NIGHT_HOURS_AGO = 18;

/** `report` is the latest night that has a score, or failing that the latest night. */
export async function loadRecentNights({ nights }: Services) {
  const [latest] = await nights.list(1);
  const shown = (await nights.lastScored()) ?? latest;
  return {
    report: shown ? await nights.report(shown.id) : null,
    // A false start has no tags of its own worth repeating.
    lastFactorIds: (latest?.factorIds.length ? latest : shown)?.factorIds ?? [],
  };
}

export function isLastNight(nightDate: string, nowMs: number): boolean {
  return nightDate >= nightDateOf(subHours(nowMs, LAST_NIGHT_HOURS_AGO));
}
