import { listUncounted, pageOfCountedNights } from '@/data/transfer';
import type { Factor, NightReport } from '@/types/records';
import { maxBy, medianOf } from '@/utils/numbers';

import type { ServiceContext } from '../../context';
import { insightsAmong, MIN_GROUP_NIGHTS } from '../../insights';
import type { Nights } from '../../nights';
import { listTrials, withTrials, type TrialStatus, type TriedInsight } from '../../trials';
import type { Sharing } from '../../voices/heardVoices';
import { exclusionOf, type Exclusion } from '../nightFacts';
import { averageOf, monthsOf, type Figures, type Month, type ScoredNight } from './averages';

/** In nights that count. Null is all of them. */
export const SUMMARY_LENGTHS = [14, 30, 90, 365, null] as const;
export const USUAL_PERIOD: SummaryPeriod = { length: 30, periodsBack: 0 };
/** A longer period is shown by month. */
const MAX_LISTED_NIGHTS = 90;
const ALL_NIGHTS = 1e6;

export interface SummaryPeriod {
  length: number | null;
  periodsBack: number;
}

export interface TaggedFactor {
  factor: Factor;
  /** Partial nights too, which the comparison leaves out. */
  nights: number;
  /** Missing where it is on too few of the nights, or on nearly all. */
  insight?: TriedInsight;
}

export interface Summary {
  period: SummaryPeriod;
  /** Oldest first. */
  nights: ScoredNight[];
  from: string;
  to: string;
  hasEarlier: boolean;
  average: Figures;
  /** Null while the nights are few enough to be shown one by one. */
  months: Month[] | null;
  /** The mean scores of the first and last `nights`. Null while they would be too few to compare. */
  trend: { nights: number; earlier: number; later: number } | null;
  examples: { kind: 'typical' | 'worst'; report: NightReport }[];
  /** The largest difference comes first, and then the most used. */
  factors: TaggedFactor[];
  /** Newest first, whatever the period: a doctor asks about all that was tried. */
  trials: TrialStatus[];
  /** One for each row of History within the period that is not among `nights`. */
  uncounted: Exclusion[];
  sharing: Sharing;
}

function trendOf(nights: ScoredNight[]): Summary['trend'] {
  const half = Math.floor(nights.length / 2);
  if (half < MIN_GROUP_NIGHTS) return null;
  return {
    nights: half,
    earlier: averageOf(nights.slice(0, half)).score,
    later: averageOf(nights.slice(-half)).score,
  };
}

/** A hidden factor stays on past nights, so the doctor sees it. */
function factorsOf(
  nights: ScoredNight[],
  factors: Factor[],
  trials: TrialStatus[],
): TaggedFactor[] {
  const counts = new Map<string, number>();
  for (const id of nights.flatMap((night) => night.factorIds))
    counts.set(id, (counts.get(id) ?? 0) + 1);
  const tagged = factors.flatMap((each) => (counts.has(each.id) ? { ...each, hidden: false } : []));
  const rows = withTrials(insightsAmong(nights, tagged).rows, trials);
  const sizeOf = ({ insight }: TaggedFactor) => (insight ? Math.abs(insight.difference) : -1);
  return tagged
    .map((factor) => ({
      factor,
      nights: counts.get(factor.id)!,
      insight: rows.find((row) => row.factor.id === factor.id),
    }))
    .sort((a, b) => sizeOf(b) - sizeOf(a) || b.nights - a.nights);
}

/** The whole night nearest the median score, and the one with the highest. Ties go to the latest. */
async function examplesOf(nights: ScoredNight[], readReport: Nights['report']) {
  const [worst, ...others] = [...nights]
    .reverse()
    .sort((a, b) => b.score - a.score || b.snoreMin - a.snoreMin);
  const median = medianOf(nights.map(({ score }) => score))!;
  const likeness = ({ score, state, isDamaged }: ScoredNight) =>
    (state === 'finished' && !isDamaged ? 100 : 0) - Math.abs(score - median);
  const typical = maxBy(others, likeness);
  const chosen = typical ? { typical, worst } : { typical: worst };

  const examples: Summary['examples'] = [];
  for (const kind of ['typical', 'worst'] as const) {
    const report = chosen[kind] && (await readReport(chosen[kind].id));
    if (report && !report.night.isDamaged) examples.push({ kind, report });
  }
  return examples;
}

/** Null if no night of the period counts. */
export async function loadSummary(
  { database, stores, clock }: ServiceContext,
  readReport: Nights['report'],
  period: SummaryPeriod,
): Promise<Summary | null> {
  const now = new Date(clock.now());
  const { periodsBack } = period;
  const length = period.length ?? ALL_NIGHTS;
  // With a night to spare on either side, which shows where the neighbouring periods begin.
  const spare = Math.min(1, periodsBack);
  const page = (await database.read((db) =>
    pageOfCountedNights(db, now, spare + length + 1, periodsBack * length - spare),
  )) as ScoredNight[];
  const [later] = page.splice(0, spare);
  const hasEarlier = page.length > length;
  const nights = page.slice(0, length).reverse();
  const [first, last] = [nights[0], nights.at(-1)];
  if (!first || !last) return null;

  const uncounted = await database.read((db) =>
    listUncounted(db, now, hasEarlier ? first.startedAt : undefined, later?.startedAt),
  );
  const trials = await database.read((db) => listTrials(db, now));
  return {
    period,
    nights,
    from: first.nightDate,
    to: last.nightDate,
    hasEarlier,
    average: averageOf(nights),
    months: nights.length > MAX_LISTED_NIGHTS ? monthsOf(nights) : null,
    trend: trendOf(nights),
    examples: await examplesOf(nights, readReport),
    factors: factorsOf(nights, stores.factors.getState().factors, trials),
    trials,
    uncounted: uncounted.flatMap((night) => exclusionOf(night, now) ?? []),
    sharing: stores.settings.getState(),
  };
}
