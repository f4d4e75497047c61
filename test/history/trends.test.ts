import { datesListedWith, monthOfBar, TREND_PERIODS } from '@/services/history/trends';
import { addNights, nightRecord } from '@/tools/simulation/records';

import { scoredNight } from '../statistics/scoredNight';
import { freshApp } from '../support/app';

const WEEK = { period: 'week', periodsBack: 0 };

async function appWith(scores: Record<string, number>, ...more) {
  const { phone, app } = await freshApp();
  const nights = Object.entries(scores).map(([nightDate, score]) =>
    scoredNight(score, { nightDate }),
  );
  await addNights(app, [...nights, ...more]);
  return { phone, app, ...app.history };
}

test('there is no trend until a night has a score', async () => {
  const { trend } = await appWith({}, scoredNight(40, { minutes: 10 }));
  expect(await trend(WEEK)).toBeNull();
});

test('a week ends with the newest scored night and is compared with the week before', async () => {
  const { trend } = await appWith(
    { '2026-12-21': 99, '2026-12-22': 60, '2026-12-28': 50, '2026-12-29': 40, '2027-01-04': 0 },
    scoredNight(40, { nightDate: '2027-01-06', minutes: 10 }),
  );
  const week = await trend(WEEK);
  expect(week).toMatchObject({
    from: '2026-12-29',
    to: '2027-01-04',
    nights: 2,
    score: 20,
    before: { score: 55 },
    hasEarlier: true,
  });
  expect(week.bars.map((bar) => bar.score)).toEqual([40, null, null, null, null, null, 0]);
});

test('averages are compared as they are shown, so 39.5 against 38.3 differs by 2', async () => {
  const { trend } = await appWith({
    '2026-12-22': 38,
    '2026-12-23': 38,
    '2026-12-24': 39,
    '2027-01-03': 39,
    '2027-01-04': 40,
  });
  expect(await trend(WEEK)).toMatchObject({ score: 40, before: { score: 38 } });
});

test('minutes are averaged over the nights, and loudness over the snoring', async () => {
  const night = (nightDate, episodes, episodeSec, meanDb) =>
    nightRecord({ nightDate, episodes, episodeSec, meanDb });
  const { trend } = await appWith(
    {},
    night('2027-01-01', 90, 60, 60),
    night('2027-01-02', 30, 60, 40),
    night('2027-01-03', 0, 0, 0),
    night('2027-01-04', 1, 3, 55),
  );
  const week = await trend(WEEK);
  expect(week).toMatchObject({ snoreMin: 30, meanDb: 55 });
  expect(week.bars.slice(-2)).toMatchObject([{ snoreMin: 0, meanDb: null }, { snoreMin: 1 }]);
});

test('two nights of one date share a bar, which opens the longer', async () => {
  const nights = [50, 100, 60].map((minutes, index) => scoredNight(10 + 20 * index, { minutes }));
  const week = await (await appWith({}, ...nights)).trend(WEEK);
  expect(week.bars.at(-1)).toMatchObject({ nights: 3, score: 30, nightId: nights[1].facts.id });
});

test('a year is twelve calendar months, and each leads to its own days', async () => {
  const { trend } = await appWith({
    '2027-03-31': 90,
    '2027-04-01': 20,
    '2028-02-01': 30,
    '2028-02-29': 50,
    '2028-03-10': 60,
  });
  const years = [
    await trend({ period: 'year', periodsBack: 0 }),
    await trend({ period: 'year', periodsBack: 1 }),
  ];
  expect(years[0]).toMatchObject({
    from: '2027-04-01',
    nights: 4,
    score: 40,
    before: { score: 90 },
  });
  for (const year of years) {
    expect(year.bars).toHaveLength(12);
    for (const bar of year.bars) {
      expect(await trend(monthOfBar(year, bar))).toMatchObject({
        from: bar.date,
        nights: bar.nights,
        score: bar.score,
      });
    }
  }
});

test.each(['2027-03-30', '2027-04-30', '2027-12-01'])(
  'paging back from %s lists every night once, with or without a score',
  async (newest) => {
    const dateAt = (daysAgo) =>
      new Date(Date.parse(newest) - daysAgo * 864e5).toISOString().slice(0, 10);
    const { trend, list } = await appWith(
      Object.fromEntries(Array.from({ length: 400 }, (_, day) => [dateAt(day), 30])),
      ...[-40, 900].map((day) => scoredNight(0, { nightDate: dateAt(day), minutes: 5 })),
    );
    for (const period of TREND_PERIODS) {
      const met = { averaged: 0, listed: 0 };
      for (let periodsBack = 0, page; page?.hasEarlier ?? true; periodsBack++) {
        page = await trend({ period, periodsBack });
        met.averaged += page.nights;
        met.listed += (await list(datesListedWith(page), 1000)).length;
      }
      expect(met).toEqual({ averaged: 400, listed: 402 });
    }
  },
);

test('a trend reads only its own dates', async () => {
  const { phone, trend } = await appWith({ '2027-01-04': 40 });
  const queries = [];
  phone.storage.beforeOperation = (sql) => sql.includes('"left_out" and') && queries.push(sql);
  await trend({ period: 'year', periodsBack: 0 });
  const plans = queries.map((sql) => phone.storage.rows(`EXPLAIN QUERY PLAN ${sql}`).join());
  expect(plans).toEqual(Array(3).fill(expect.stringContaining('USING INDEX nights_by_date')));
});

describe('finding nights', () => {
  const NOTES = ['New PILLOW, didn’t help', 'ÉTÉ 100% humid', '코가 막힘'.normalize('NFD'), ''];
  const FACTORS = [['alcohol'], ['alcohol', 'lateMeal'], [], ['lateMeal']];

  test.each([
    [{ text: " didn't  pillow " }, [0]],
    [{ text: 'été' }, [1]],
    [{ text: '%' }, [1]],
    [{ text: '막힘' }, [2]],
    [{ text: ' ' }, [0, 1, 2, 3]],
    [{ factorIds: ['alcohol'] }, [0, 1]],
    [{ factorIds: ['alcohol', 'lateMeal'] }, [1]],
    [{ factorIds: ['lateMeal'], text: 'pillow' }, []],
  ])('%j', async (filter, found) => {
    const nights = NOTES.map((note, index) =>
      scoredNight(index, { note, factorIds: FACTORS[index] }),
    );
    const listed = await (await appWith({}, ...nights)).list(filter, 10);
    expect(listed.map(({ score }) => score).sort()).toEqual(found);
  });
});
