import { BUILT_IN_FACTORS } from '@/data/factors';
import { factorLabel } from '@/i18n/factorNames';
import { insightsAmong } from '@/services/insights';

import { appWith, nightsOf } from './nights';

const rowsFor = async (...groups) => (await (await appWith(...groups)).app.insights.load()).rows;
const all = (nights, shape) => nights.map((night) => ({ ...night, ...shape }));

test('a factor gets its row with the third night on each side', async () => {
  const { app, add } = await appWith(nightsOf([60, 70, 80], 'alcohol'), nightsOf([20, 30]));
  const before = await app.insights.load();
  expect(before.rows).toEqual([]);
  expect(before.waiting.slice(0, 2)).toMatchObject([
    { factor: { id: 'alcohol' }, moreTagged: 0, moreUntagged: 1 },
    { factor: { id: 'lateMeal' }, moreTagged: 3, moreUntagged: 0 },
  ]);

  await add(nightsOf([40]));
  expect((await app.insights.load()).rows).toMatchObject([
    {
      factor: { id: 'alcohol' },
      tagged: { nights: 3, meanScore: 70 },
      untagged: { nights: 3, meanScore: 30 },
      difference: 40,
      mark: 'worse',
    },
  ]);
});

test('only whole nights count, a score of 0 among them, and a row says which did not', async () => {
  const { app, ids } = await appWith(
    nightsOf([90, 90], 'mouthTape'),
    all(nightsOf([90], 'mouthTape'), { state: 'interrupted' }),
    all(nightsOf([90, 90], 'mouthTape'), { minutes: 20 }),
    all(nightsOf([90]), { state: 'interrupted' }),
    nightsOf([0, 0, 0], 'mouthTape'),
    nightsOf([30, 30, 30]),
  );
  await app.nights.correct(ids[0], { kind: 'leaveOut', leftOut: true });
  await app.nights.correct(ids[1], { kind: 'label', isNap: true });
  const insights = await app.insights.load();
  expect(insights.rows).toMatchObject([
    { tagged: { nights: 3 }, untagged: { nights: 3 }, difference: -30, mark: 'helps' },
  ]);
  expect(insights.rows[0].uncounted).toEqual({ partial: 1, leftOut: 1, nap: 1, tooShort: 2 });
  expect(insightsAmong(await app.nights.list(30), BUILT_IN_FACTORS)).toEqual(insights);
});

test('a factor that waits for nights says why those it has do not count', async () => {
  const { app } = await appWith(
    all(nightsOf([50, 50, 50], 'alcohol'), { state: 'interrupted' }),
    nightsOf([30, 30, 30], 'lateMeal'),
  );
  expect((await app.insights.load()).waiting.slice(0, 3)).toMatchObject([
    { factor: { id: 'alcohol' }, moreTagged: 3, uncounted: { partial: 3 } },
    { factor: { id: 'lateMeal' }, moreUntagged: 3, uncounted: { partial: 3 } },
    { factor: { id: 'congestion' }, moreTagged: 3, uncounted: { partial: 0 } },
  ]);
});

test('a night from the future waits for its date', async () => {
  const future = all(nightsOf([80], 'alcohol'), { start: new Date(2028, 0, 1) });
  expect(await rowsFor(nightsOf([60, 70], 'alcohol'), future, nightsOf([20, 30, 40]))).toEqual([]);
});

test('a hidden factor leaves Insights', async () => {
  const tagged = nightsOf([60, 70, 80], 'alcohol', 'lateMeal');
  const { app } = await appWith(tagged, nightsOf([20, 30, 40]));
  await app.factors.setHidden('alcohol', true);
  const { rows, waiting } = await app.insights.load();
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
    nightsOf([60, 82, 64, 86], 'alcohol', 'lateMeal', 'mouthTape'),
    nightsOf([68], 'alcohol', 'mouthTape'),
    nightsOf([60, 42, 54], 'lateMeal', 'mouthTape'),
    nightsOf([30, 12, 34, 16], 'mouthTape'),
  );
  expect(rows).toMatchObject([
    { factor: { id: 'alcohol' }, companions: [{ factor: { id: 'lateMeal' }, nights: 4 }] },
    { factor: { id: 'lateMeal' }, companions: [] },
  ]);
});

test('nights with the nudge are compared with those without, once there are any', async () => {
  const { app, add } = await appWith(nightsOf([50, 54, 48]));
  const names = (list) => list.map(({ factor }) => factorLabel(factor));
  expect(names((await app.insights.load()).waiting)).not.toContain('Snore nudge');

  await add([30, 52, 34, 49, 28, 53, 32].map((score) => ({ score, nudgesOn: score < 40 })));
  const { rows } = await app.insights.load();
  expect(names(rows)).toEqual(['Snore nudge']);
  expect(rows[0]).toMatchObject({ tagged: { nights: 4 }, difference: -20, sure: true });
});
