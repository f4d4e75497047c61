import { add } from 'date-fns/add';
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { sub } from 'date-fns/sub';

import type { Sql } from '@/data/schema';
import { findScoredDates, tallyByDate, type DateRange } from '@/data/statistics';

import { combine, differenceOfMeans, meanOf } from './tally';

export const TREND_PERIODS = ['week', 'month', 'year'] as const;
export type TrendPeriod = (typeof TREND_PERIODS)[number];

const BY_DAY = { unit: 'day', barsIn: eachDayOfInterval, barEnd: (day: Date) => day } as const;
const BY_MONTH = { unit: 'month', barsIn: eachMonthOfInterval, barEnd: lastDayOfMonth } as const;
const SHAPES = {
  week: { length: { weeks: 1 }, ...BY_DAY },
  // A fixed length pages evenly both ways.
  month: { length: { days: 31 }, ...BY_DAY },
  calendarMonth: { length: { months: 1 }, ...BY_DAY },
  year: { length: { years: 1 }, ...BY_MONTH },
};

/** A date, or a calendar month in a year's trend. */
export interface TrendBar extends DateRange {
  nights: number;
  meanScore: number | null;
  /** The longest of its nights. */
  nightId: string | null;
}

export interface Trend extends DateRange {
  period: TrendPeriod;
  bars: TrendBar[];
  nights: number;
  meanScore: number | null;
  /** From the period before. Null unless both have a scored night. */
  change: number | null;
  /** Where the neighbouring periods end. Null beyond the oldest and newest scored nights. */
  earlier: string | null;
  later: string | null;
}

const dateOf = (day: Date) => formatISO(day, { representation: 'date' });

/** The period that ends on `until`, or with the newest scored night. Null if none has a score. */
export async function loadTrend(
  db: Sql,
  now: Date,
  period: TrendPeriod,
  until?: string,
): Promise<Trend | null> {
  const scored = await findScoredDates(db, now);
  if (!scored) return null;

  const asked = until ?? scored.to;
  // A year's bar must open the very nights that it averages.
  const isCalendarMonth = period === 'month' && isLastDayOfMonth(parseISO(asked));
  const { length, unit, barsIn, barEnd } = SHAPES[isCalendarMonth ? 'calendarMonth' : period];
  const to = isCalendarMonth || asked < scored.to ? asked : scored.to;
  const end = parseISO(to);
  const after = addDays(barEnd(end), 1);
  const start = sub(after, length);
  const from = dateOf(start);

  const tallies = await tallyByDate(db, now, { from: dateOf(sub(start, length)), to }, unit);
  const current = combine(tallies.filter(({ date }) => date >= from));
  const before = combine(tallies.filter(({ date }) => date < from));

  function barOf(day: Date): TrendBar {
    const range = { from: dateOf(day), to: dateOf(barEnd(day)) };
    const tally = tallies.find(({ date }) => date === range.from);
    if (!tally) return { ...range, nights: 0, meanScore: null, nightId: null };
    return { ...range, nights: tally.nights, meanScore: meanOf(tally), nightId: tally.longestId };
  }

  return {
    period,
    from,
    to,
    bars: barsIn({ start, end }).map(barOf),
    nights: current.nights,
    meanScore: current.nights > 0 ? meanOf(current) : null,
    change: current.nights > 0 && before.nights > 0 ? differenceOfMeans(current, before) : null,
    earlier: scored.from < from ? dateOf(addDays(start, -1)) : null,
    later: to < scored.to ? dateOf(addDays(add(after, length), -1)) : null,
  };
}
