import fc from 'fast-check';

import { BUILT_IN_FACTORS } from '@/data/factors';
import { insightsAmong } from '@/services/statistics/insights';
import { marginOfDifference, meanOf } from '@/services/statistics/tally';
import { sumOf } from '@/utils/numbers';

import { freshApp } from '../support/app';
import { addNights } from '@/tools/simulation/records';
import { scoredNight } from './scoredNight';

const nightsOf = (scores: number[], ...factorIds: string[]) =>
  scores.map((score) => scoredNight(score, { factorIds }));

const tallyOf = (scores: number[]) => ({
  nights: scores.length,
  sum: sumOf(scores, (score) => score),
  sumOfSquares: sumOf(scores, (score) => score ** 2),
});

async function appWith(...groups: ReturnType<typeof nightsOf>[]) {
  const { app } = await freshApp();
  await addNights(app, groups.flat());
  return app;
}

async function rowsFor(...groups: ReturnType<typeof nightsOf>[]) {
  return (await (await appWith(...groups)).statistics.insights()).rows;
}

test('a factor gets its row with the third night on each side', async () => {
  const app = await appWith(nightsOf([60, 70, 80], 'alcohol'), nightsOf([20, 30]));
  const before = await app.statistics.insights();
  expect(before.rows).toEqual([]);
  expect(before.waiting.slice(0, 2)).toMatchObject([
    { factor: { id: 'alcohol' }, moreTagged: 0, moreUntagged: 1 },
    { factor: { id: 'lateMeal' }, moreTagged: 3, moreUntagged: 0 },
  ]);

  await addNights(app, nightsOf([40]));
  expect((await app.statistics.insights()).rows).toMatchObject([
    {
      factor: { id: 'alcohol' },
      tagged: { nights: 3, meanScore: 70 },
      untagged: { nights: 3, meanScore: 30 },
      difference: 40,
      mark: 'worse',
    },
  ]);
});

test('partial and unscored nights do not count, and a score of 0 does', async () => {
  const app = await appWith(nightsOf([0, 0, 0], 'mouthTape'), nightsOf([30, 30, 30]), [
    scoredNight(90, { state: 'interrupted', factorIds: ['mouthTape'] }),
    scoredNight(90, { minutes: 20 }),
  ]);
  const insights = await app.statistics.insights();
  expect(insights.rows).toMatchObject([
    { tagged: { nights: 3 }, untagged: { nights: 3 }, difference: -30, mark: 'helps' },
  ]);
  expect(insightsAmong(await app.nights.list(30), BUILT_IN_FACTORS)).toEqual(insights);
});

test('a hidden factor leaves Insights', async () => {
  const app = await appWith(nightsOf([60, 70, 80], 'alcohol', 'lateMeal'), nightsOf([20, 30, 40]));
  await app.factors.setHidden('alcohol', true);
  const { rows, waiting } = await app.statistics.insights();
  expect(rows).toMatchObject([{ factor: { id: 'lateMeal' }, companions: [] }]);
  expect(waiting.map(({ factor }) => factor.id)).not.toContain('alcohol');
});

// As floats, 49/3 − 34/3 is just under 5.
test.each([
  [[16, 16, 17], [11, 11, 12], 'worse'],
  [[11, 11, 12], [16, 16, 17], 'helps'],
  [[16, 16, 16], [11, 11, 12], null],
  [[11, 11, 12], [16, 16, 16], null],
])('%j against %j is marked %s', async (tagged, untagged, mark) => {
  expect(await rowsFor(nightsOf(tagged, 'alcohol'), nightsOf(untagged))).toMatchObject([{ mark }]);
});

test('a factor names those that nearly always come with it, but not a nightly habit', async () => {
  const rows = await rowsFor(
    nightsOf([70, 72, 74, 76], 'alcohol', 'lateMeal', 'mouthTape'),
    nightsOf([68], 'alcohol', 'mouthTape'),
    nightsOf([50, 52, 54], 'lateMeal', 'mouthTape'),
    nightsOf([20, 22, 24, 26], 'mouthTape'),
  );
  expect(rows).toMatchObject([
    { factor: { id: 'alcohol' }, companions: [{ factor: { id: 'lateMeal' }, nights: 4 }] },
    { factor: { id: 'lateMeal' }, companions: [] },
  ]);
});

describe('the interval', () => {
  // Student's t at 97.5% is 2.7764 for 4 degrees of freedom and 4.3027 for 2.
  test.each([
    [[60, 70, 80], [20, 30, 40], 2.7764 * Math.sqrt(200 / 3)],
    [[40, 70, 100], [0, 0, 0], 4.3027 * Math.sqrt(900 / 3)],
  ])('of %j against %j agrees with the t table', (tagged, untagged, expected) => {
    expect(marginOfDifference(tallyOf(tagged), tallyOf(untagged)) / expected).toBeCloseTo(1, 2);
  });

  test('has a width even when every score is the same', async () => {
    const [row] = await rowsFor(nightsOf([0, 0, 0], 'alcohol'), nightsOf([0, 0, 0]));
    expect(row.interval.low).toBeLessThan(0);
    expect(row.interval.high).toBeGreaterThan(0);
  });

  test.each([
    [3, 3],
    [3, 30],
    [20, 20],
  ])('holds the truth about 19 times in 20 with %i and %i nights', (tagged, untagged) => {
    const trials = 3000;
    const uniform = fc.sample(fc.noBias(fc.integer({ min: 1, max: 1e6 })), {
      seed: 7,
      numRuns: 2 * trials * (tagged + untagged),
    });
    const next = () => uniform.pop()! / 1e6;
    const normal = () => Math.sqrt(-2 * Math.log(next())) * Math.cos(2 * Math.PI * next());
    const draw = (length: number, mean: number, spread: number) =>
      tallyOf(Array.from({ length }, () => Math.round(mean + spread * normal())));

    let held = 0;
    for (let trial = 0; trial < trials; trial++) {
      const [a, b] = [draw(tagged, 55, 14), draw(untagged, 45, 9)];
      if (Math.abs(meanOf(a) - meanOf(b) - 10) <= marginOfDifference(a, b)) held++;
    }
    // Welch's interval runs a little narrow when the smaller group is also the more varied.
    expect(held / trials).toBeGreaterThan(0.92);
    expect(held / trials).toBeLessThan(0.975);
  });
});
