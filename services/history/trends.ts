import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';

import { findCountedDates, tallyByDate, type DateRange, type DateTally } from '@/data/history';
import type { Sql } from '@/data/schema';
import { sumOf } from '@/utils/numbers';

export const TREND_PERIODS = ['week', 'month', 'year'] as const;
export type TrendPeriod = (typeof TREND_PERIODS)[number];

export const TREND_METRICS = ['score', 'snoreMin', 'meanDb'] as const;
export type TrendMetric = (typeof TREND_METRICS)[number];

/** Counted back from the newest night, so the first page follows new nights and paging returns to it. */
export interface TrendView {
  period: TrendPeriod;
  periodsBack: number;
  /** For a month that a year's bar opened, which must show the very nights that the bar averages. */
  byCalendar?: boolean;
}

const everyDays = (days: number) => (newest: Date, back: number) => addDays(newest, -back * days);
const everyMonths = (months: number) => (newest: Date, back: number) =>
  lastDayOfMonth(addMonths(newest, -back * months));

const BY_DAY = { unit: 'day', barsIn: eachDayOfInterval } as const;
const SHAPES = {
  week: { endOf: everyDays(7), ...BY_DAY },
  month: { endOf: everyDays(31), ...BY_DAY },
  calendarMonth: { endOf: everyMonths(1), ...BY_DAY },
  year: { endOf: everyMonths(12), unit: 'month', barsIn: eachMonthOfInterval },
} as const;

/** Whole numbers, as they are shown, so that a change is the difference of what the user reads. */
export interface Averages extends Record<TrendMetric, number | null> {
  nights: number;
}

/** A date, or a calendar month in a year's trend. */
export interface TrendBar extends Averages {
  date: string;
  /** The longest of its nights. */
  nightId: string | null;
}

export interface Trend extends DateRange, Averages {
  view: TrendView;
  bars: TrendBar[];
  before: Averages;
  hasEarlier: boolean;
}

const dateOf = (day: Date) => formatISO(day, { representation: 'date' });

function averagesOf(tallies: DateTally[]): Averages {
  const total = (field: 'nights' | 'score' | 'snoreMin' | 'dbMin') =>
    sumOf(tallies, (tally) => tally[field]);
  const mean = (sum: number, weight: number) => (weight > 0 ? Math.round(sum / weight) : null);
  const [nights, snoreMin] = [total('nights'), total('snoreMin')];
  return {
    nights,
    score: mean(total('score'), nights),
    // A little snoring must not read as none.
    snoreMin: mean(snoreMin > 0 ? Math.max(snoreMin, nights) : 0, nights),
    meanDb: mean(total('dbMin'), snoreMin),
  };
}

/** Null while no night counts. */
export async function loadTrend(db: Sql, now: Date, view: TrendView): Promise<Trend | null> {
  const counted = await findCountedDates(db, now);
  if (!counted) return null;

  const { endOf, unit, barsIn } = SHAPES[view.byCalendar ? 'calendarMonth' : view.period];
  const endBefore = (periods: number) => endOf(parseISO(counted.to), view.periodsBack + periods);
  const [start, end] = [addDays(endBefore(1), 1), endBefore(0)];
  const [from, to] = [dateOf(start), dateOf(end)];
  const tallies = await tallyByDate(db, now, { from: dateOf(addDays(endBefore(2), 1)), to }, unit);

  function barOf(date: string): TrendBar {
    const own = tallies.filter((tally) => tally.date === date);
    return { date, ...averagesOf(own), nightId: own[0]?.longestId ?? null };
  }

  return {
    view,
    from,
    to,
    ...averagesOf(tallies.filter(({ date }) => date >= from)),
    before: averagesOf(tallies.filter(({ date }) => date < from)),
    bars: barsIn({ start, end }).map(dateOf).map(barOf),
    hasEarlier: counted.from < from,
  };
}

export function monthOfBar({ view, bars }: Trend, bar: TrendBar): TrendView {
  const periodsBack = (view.periodsBack + 1) * bars.length - 1 - bars.indexOf(bar);
  return { period: 'month', periodsBack, byCalendar: true };
}

/** The first and last pages are open-ended, so that nights which count for nothing are listed too. */
export function datesListedWith({ view, from, to, hasEarlier }: Trend): Partial<DateRange> {
  return { from: hasEarlier ? from : undefined, to: view.periodsBack > 0 ? to : undefined };
}
