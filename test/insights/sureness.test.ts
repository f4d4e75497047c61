import { inv } from 'jstat';

import { BUILT_IN_FACTORS } from '@/data/factors';
import { describeRange, insightsOf } from '@/services/insights';
import { filterFor } from '@/services/insights/drift';
import { chance, plainNight, shareFairlySure, TAGGINGS } from '@/tools/simulation/sleepers';
import { seededRandom } from '@/tools/simulation/sounds/random';

/** `nightOn` gives each day's true score and tags, and up to 8 points of noise are added. */
function rowsOf(length, nightOn, factors = BUILT_IN_FACTORS) {
  const random = seededRandom(3);
  const nights = Array.from({ length }, (_, at) => {
    const { score, tags, day = at, ...kind } = nightOn(at, random);
    const factorIds = Object.keys(tags).filter((id) => tags[id]);
    return { ...plainNight(day, Math.round(score + 8 * random.noise()), factorIds), ...kind };
  });
  return Object.fromEntries(insightsOf(nights, factors).rows.map((row) => [row.factor.id, row]));
}

test('a useless remedy begun during a slow improvement keeps its mark, but is not sure', () => {
  const rows = rowsOf(60, (day) => ({ score: 70 - 0.7 * day, tags: { nasalStrip: day >= 30 } }));
  expect(rows.nasalStrip).toMatchObject({ mark: 'helps', sure: false, tangledWith: 'time' });
  expect(rows.nasalStrip.difference).toBeLessThan(-18);
});

test('forgetting that remedy on two nights does not untangle it from time', () => {
  const { nasalStrip } = rowsOf(90, (day) => ({
    score: 70 - 0.5 * day,
    tags: { nasalStrip: day >= 45 && day !== 60 && day !== 71 },
  }));
  expect(nasalStrip).toMatchObject({ mark: 'helps', sure: false, tangledWith: 'time' });
});

test('a remedy that ends the snoring overnight is sure, unless months lie between the sides', () => {
  const begunAfter = (daysOff) =>
    rowsOf(40, (at) => ({
      ...(at < 20 ? { score: 60 } : { score: 20, day: at + daysOff }),
      tags: { nasalStrip: at >= 20 },
    })).nasalStrip;
  expect(begunAfter(0)).toMatchObject({ sure: true, tangledWith: null });
  expect(begunAfter(365)).toMatchObject({ sure: false, tangledWith: 'time' });
});

test.each([{ sensitivity: 'low' }, { detectorVersion: 2 }])(
  'a remedy gets no credit for a change to %j',
  (setUp) => {
    const tagged = (isOn) =>
      rowsOf(60, (day, random) => ({
        ...(day < 30 ? { score: 60 } : { score: 20, ...setUp }),
        tags: { nasalStrip: isOn(day, random) },
      })).nasalStrip;
    expect(tagged((day) => day >= 30)).toMatchObject({
      sure: false,
      effect: null,
      tangledWith: 'setUp',
    });
    const mostly = tagged((day, random) => chance(random, day < 30 ? 0.15 : 0.85));
    expect(mostly).toMatchObject({ mark: 'helps', sure: false });
    expect(mostly.effect.low).toBeGreaterThan(mostly.difference / 2);
  },
);

test('a late meal gets no blame for the drinks that come with it, even if they are hidden', () => {
  function evening(_, random) {
    const alcohol = chance(random, 0.35);
    const lateMeal = chance(random, alcohol ? 0.75 : 0.15);
    return { score: alcohol ? 65 : 35, tags: { alcohol, lateMeal } };
  }
  const { alcohol, lateMeal } = rowsOf(80, evening);
  expect(alcohol.sure).toBe(true);
  expect(alcohol.effect.points).toBeCloseTo(30, -1);
  expect(lateMeal).toMatchObject({ mark: 'worse', sure: false });

  const factors = BUILT_IN_FACTORS.map((each) => ({ ...each, hidden: each.id === 'alcohol' }));
  expect(rowsOf(80, evening, factors).lateMeal.effect).toEqual(lateMeal.effect);
});

test('a mark is not sure when nearby nights point the other way', () => {
  const { nasalStrip } = rowsOf(80, (day, random) => {
    const isOn = chance(random, day / 80);
    return { score: 75 - 0.8 * day + (isOn ? 10 : 0), tags: { nasalStrip: isOn } };
  });
  expect(nasalStrip).toMatchObject({ mark: 'helps', sure: false });
  expect(nasalStrip.effect.low).toBeGreaterThan(0);
});

test('of two factors that never part, neither is sure', () => {
  const rows = rowsOf(40, (day) => ({
    score: day % 2 ? 20 : 80,
    tags: { nasalStrip: day % 2, mouthTape: day % 2 },
  }));
  expect(Object.values(rows)).toMatchObject([
    { effect: null, sure: false },
    { effect: null, sure: false },
  ]);
});

test('silent months do not narrow the range of a factor tagged in restless ones', () => {
  const widthAfter = (silentNights) => {
    const random = seededRandom(3);
    const nights = Array.from({ length: silentNights + 40 }, (_, day) =>
      day < silentNights
        ? plainNight(day, 0, [])
        : plainNight(
            day,
            Math.round(random.between(0, 40)),
            chance(random, 0.4) ? ['alcohol'] : [],
          ),
    );
    const { low, high } = insightsOf(nights, BUILT_IN_FACTORS).rows[0].effect;
    return high - low;
  };
  expect(widthAfter(300) / widthAfter(0)).toBeGreaterThan(0.8);
});

test('one dreadful night does not make a rare factor sure', () => {
  const { alcohol } = rowsOf(90, (day) => ({
    score: day === 40 ? 90 : 20,
    tags: { alcohol: day % 30 === 10 },
  }));
  expect(alcohol).toMatchObject({ mark: 'worse', sure: false });
});

test('a silent sleeper is sure of nothing', () => {
  const nights = Array.from({ length: 20 }, (_, day) =>
    plainNight(day, 0, day % 3 ? [] : ['alcohol']),
  );
  const [{ effect, sure }] = insightsOf(nights, BUILT_IN_FACTORS).rows;
  expect(sure).toBe(false);
  expect(describeRange(effect, 'en')).toBe('between 1 lower and 1 higher');
});

test.each([12, 400])(
  '600 useless factors on %i nights get their rows, and few are sure',
  (length) => {
    const factors = Array.from({ length: 600 }, (_, at) => ({
      ...BUILT_IN_FACTORS[0],
      id: `f${at}`,
    }));
    const tagsBy = (random) =>
      Object.fromEntries(factors.map(({ id }) => [id, chance(random, 6 / length)]));
    const rows = Object.values(
      rowsOf(length, (_, random) => ({ score: 40, tags: tagsBy(random) }), factors),
    );
    expect(rows.length).toBeGreaterThan(500);
    expect(rows.filter(({ sure }) => sure).length).toBeLessThan(15);
  },
);

test('the filter agrees with inverting the whole covariance matrix', () => {
  const [days, values] = [
    [0, 1, 2, 5, 6, 16],
    [40, 55, 38, 61, 47, 20],
  ];
  const { carry, wander } = { carry: 0.4, wander: 0.3 };
  const anywhere = 1e7;
  const covariance = days.map((a) =>
    days.map((b) => anywhere + wander ** 2 * Math.min(a, b) + carry ** Math.abs(a - b)),
  );
  const contrasts = filterFor([1, 1, 1, 3, 1, 10], { carry, wander }).contrastsIn(values);
  expect(contrasts).toEqual(
    inv(covariance).map((row) =>
      expect.closeTo(
        row.reduce((sum, weight, at) => sum + weight * values[at], 0),
        3,
      ),
    ),
  );
});

describe('among simulated sleepers', () => {
  const crowd = { wander: 1.5, sleepers: 400, seed: 5000 };

  test.each(Object.entries(TAGGINGS))('a useless factor tagged %s is seldom sure', (_, tagging) => {
    for (const nights of [30, 90]) {
      expect(shareFairlySure({ ...crowd, nights, effect: 0 }, tagging)).toBeLessThanOrEqual(0.07);
    }
  });

  test('a 12-point factor on a third of 60 nights is nearly always sure', () => {
    const found = shareFairlySure({ ...crowd, nights: 60, effect: 12 }, TAGGINGS['at random']);
    expect(found).toBeGreaterThanOrEqual(0.9);
  });
});
