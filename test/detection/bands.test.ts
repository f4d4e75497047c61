import { couldHideSnoring } from '@/detection/room';
import { scriptedClassifier, snoresDuring } from '@/test/fakes/scriptedClassifier';
import { loadNetwork } from '@/tools/cli/networks';
import {
  fan,
  generate,
  resonances,
  seededRandom,
  setLevel,
  snoring,
} from '@/tools/simulation/sounds';

import { listen, times, tone, tones } from './listen';

let meter;
beforeAll(async () => void (meter = await loadNetwork('meter')));

const steady = (db, sampleAt) => setLevel(generate(50, sampleAt), db, Infinity);
const ROOMS = {
  hum: () => steady(55, (sec) => Math.sin(2 * Math.PI * 60 * sec)),
  fan: () => fan(50, { db: 46 }),
  'white noise': () => steady(52, seededRandom(1).noise),
  rumble() {
    const { noise } = seededRandom(1);
    const filters = Array.from({ length: 4 }, () => resonances([[35, 40, 1]]));
    return steady(55, () => filters.reduce((sample, filter) => filter(sample), noise()));
  },
};

describe("the meter's graph", () => {
  it.each([
    [120, 1],
    [300, 2],
    [830, 3],
    [2100, 4],
  ])('hears %d Hz in the whole sound and in band %d', async (hz, band) => {
    const readings = await meter(tone(0, 1, 70, hz).samples.map((sample) => sample + 0.2));
    const levels = readings.slice(0, 5);
    expect(levels[0]).toBeCloseTo(70, 1);
    expect(levels[band]).toBeCloseTo(70, 0);
    expect(levels.filter((db) => db > 60)).toHaveLength(2);
  });

  it('gets past samples that are not numbers', async () => {
    const audio = tones(10, [4, 6, 60]).fill(NaN, 16_000, 19_200);
    audio.set([Infinity, -Infinity], 80_000);
    const { episodes, gaps } = await listen(audio, { meter });
    expect(episodes).toMatchObject([{ startSec: 4, durationSec: 2, meanDb: 60 }]);
    expect(gaps).toEqual([]);
  });

  it.each([
    ['throws', () => JSON.parse('')],
    ['rejects', () => Promise.reject(new Error('broken'))],
  ])('leaves a gap, and no quiet time, while it %s', async (_, fail) => {
    const flaky = (samples) => (samples.some((sample) => sample > 0.1) ? fail() : meter(samples));
    const night = await listen(tones(40, [10, 15, 90], [30, 32, 60]), { meter: flaky });
    expect(night.gaps).toEqual([{ startSec: 10, durationSec: 7, reason: 'detectorFailed' }]);
    expect(times(night.episodes)).toEqual([[30, 32]]);
  });
});

describe.each(Object.keys(ROOMS))('%s', (name) => {
  it('hides no snore and adds nothing to its level', async () => {
    const snores = snoring(30, 15, { db: 55 });
    const [alone] = (await listen({ seconds: 50, cues: snores }, { meter })).episodes;
    const classifier = scriptedClassifier(snoresDuring([30, 45]));
    const cues = [{ atSec: 0, samples: ROOMS[name]() }, ...snores];
    const { episodes } = await listen({ seconds: 50, cues }, { meter, classifier });
    expect(episodes).toHaveLength(1);
    expect(episodes[0].durationSec).toBeGreaterThan(14);
    expect(episodes[0].durationSec).toBeLessThan(16);
    expect(Math.abs(episodes[0].peakDb - alone.peakDb)).toBeLessThanOrEqual(1.5);
    expect(Math.abs(episodes[0].meanDb - alone.meanDb)).toBeLessThanOrEqual(1.5);
  });
});

describe("the room's level", () => {
  it('is kept for each minute, without the snoring', async () => {
    const cues = [...snoring(5, 50), { atSec: 60, samples: fan(60, { db: 48 }) }];
    const classifier = scriptedClassifier(snoresDuring([5, 55]));
    const { minuteRoomDb } = await listen(
      { seconds: 120, roomDb: 32, cues },
      { meter, classifier },
    );
    expect(minuteRoomDb).toEqual([expect.closeTo(31, -0.5), expect.closeTo(48, -0.5)]);
  });

  it.each([
    ['hum', false],
    ['rumble', false],
    ['fan', true],
    ['white noise', true],
  ])('says whether %s could hide moderate snoring: %s', async (name, could) => {
    const night = await listen(ROOMS[name](), { meter });
    expect(couldHideSnoring(night.minuteRoomDb[0], 'medium')).toBe(could);
  });

  it.each([
    ['low', 38],
    ['medium', 42],
    ['high', 45],
  ])('hides none at %s sensitivity up to %d dB', async (sensitivity, db) => {
    expect([db, db + 0.5].map((each) => couldHideSnoring(each, sensitivity))).toEqual([
      false,
      true,
    ]);
    const cues = [{ atSec: 0, samples: fan(20, { db }) }, ...snoring(15, 2, { db: 50 })];
    const { episodes } = await listen(
      { seconds: 20, roomDb: 10, cues },
      { meter, sensitivity, delaySec: 10 },
    );
    expect(episodes).toHaveLength(1);
  });
});
