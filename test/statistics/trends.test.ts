import { TREND_PERIODS } from '@/services/statistics/trends';

import { freshApp } from '../support/app';
import { addNights } from '@/tools/simulation/records';
import { scoredNight } from './scoredNight';

async function statisticsOf(
  scores: Record<string, number>,
  ...more: ReturnType<typeof scoredNight>[]
) {
  const { app } = await freshApp();
  const nights = Object.entries(scores).map(([nightDate, score]) =>
    scoredNight(score, { nightDate }),
  );
  await addNights(app, [...nights, ...more]);
  return app.statistics;
}

test('there is no trend until a night has a score', async () => {
  const statistics = await statisticsOf({}, scoredNight(40, { minutes: 10 }));
  expect(await statistics.trend('week')).toBeNull();
});

test('a week ends with the newest scored night and is compared with the week before', async () => {
  const statistics = await statisticsOf(
    { '2026-12-21': 99, '2026-12-22': 60, '2026-12-28': 50, '2026-12-29': 40, '2027-01-04': 0 },
    scoredNight(40, { nightDate: '2027-01-06', minutes: 10 }),
  );
  const week = await statistics.trend('week');
  expect(week).toMatchObject({
    from: '2026-12-29',
    to: '2027-01-04',
    nights: 2,
    meanScore: 20,
    change: -35,
    earlier: '2026-12-28',
    later: null,
  });
  expect(week.bars.map((bar) => bar.meanScore)).toEqual([40, null, null, null, null, null, 0]);
});

test('two sessions of one date share a bar, which opens the longer', async () => {
  const [nap, night, doze] = [50, 400, 60].map((minutes, index) =>
    scoredNight(10 + 20 * index, { nightDate: '2027-01-04', minutes }),
  );
  const week = await (await statisticsOf({}, nap, night, doze)).trend('week');
  expect(week).toMatchObject({ nights: 3, change: null, earlier: null });
  expect(week.bars.at(-1)).toMatchObject({ nights: 3, meanScore: 30, nightId: night.facts.id });
});

test('a year is twelve calendar months, and each leads to its own days', async () => {
  const statistics = await statisticsOf({
    '2027-03-31': 90,
    '2027-04-01': 20,
    '2028-02-01': 30,
    '2028-02-29': 50,
    '2028-03-10': 60,
  });
  const year = await statistics.trend('year');
  expect(year).toMatchObject({ from: '2027-04-01', nights: 4, meanScore: 40, change: -50 });
  expect(year.bars).toHaveLength(12);
  expect(year.bars[10]).toMatchObject({ from: '2028-02-01', to: '2028-02-29', meanScore: 40 });

  const february = await statistics.trend('month', year.bars[10].to);
  expect(february).toMatchObject({ to: '2028-02-29', nights: 2, meanScore: 40 });
  expect(february.bars).toHaveLength(29);

  for (const { from, to, nights, meanScore } of year.bars) {
    expect(await statistics.trend('month', to)).toMatchObject({ from, to, nights, meanScore });
  }
});

const NEWEST_DATES = ['2027-03-30', '2027-04-30', '2027-07-01'];

test.each(TREND_PERIODS.flatMap((period) => NEWEST_DATES.map((newest) => ({ period, newest }))))(
  'paging by $period from $newest meets every night once, in both directions',
  async ({ period, newest }) => {
    const dates = Array.from(
      { length: 430 },
      (_, day) => new Date(Date.parse(newest) - day * 864e5),
    );
    const statistics = await statisticsOf(
      Object.fromEntries(dates.map((date) => [date.toISOString().slice(0, 10), 30])),
    );
    let trend = await statistics.trend(period);
    for (const direction of ['earlier', 'later']) {
      let met = trend.nights;
      while (trend[direction]) {
        trend = await statistics.trend(period, trend[direction]);
        met += trend.nights;
      }
      expect(met).toBe(430);
    }
  },
);
