import fc from 'fast-check';

import { packDetail, unpackDetail } from '@/data/packing';
import { seededRandom } from '@/tools/simulation/sounds';
import { GAP_REASONS } from '@/types/detection';

import { freshApp } from '../support/app';
import { addNights, nightRecord } from '@/tools/simulation/records';

const db = fc.nat(254).map((halves) => halves / 2);
const tenths = fc.nat(20_000);

const spans = (fields) =>
  fc.array(fc.tuple(tenths, tenths, fields)).map((parts) => {
    let end = 0;
    return parts.map(([pause, length, rest]) => {
      end += pause + length;
      return { startSec: (end - length) / 10, durationSec: length / 10, ...rest };
    });
  });

const snoring = fc.tuple(db, db, fc.constantFrom(undefined, 1, 2)).map(([a, b, voice]) => ({
  meanDb: Math.min(a, b),
  peakDb: Math.max(a, b),
  voice,
}));
const part = fc
  .tuple(snoring, tenths)
  .map(([rest, length]) => ({ ...rest, durationSec: length / 10 }));
const episode = fc
  .tuple(snoring, fc.nat(100), fc.option(fc.array(part, { minLength: 2 }), { nil: undefined }))
  .map(([rest, percent, parts]) => ({ ...rest, confidence: percent / 100, parts }));

test('packing loses nothing', () => {
  const detail = fc.record({
    measurements: fc.record({
      elapsedSec: fc.nat(504_000).map((n) => n / 10),
      listenedSec: fc.nat(504_000).map((n) => n / 10),
      minuteMaxDb: fc.array(fc.option(db)),
      minuteRoomDb: fc.array(fc.option(db)),
      voiceprints: fc.array(fc.array(fc.integer({ min: -127, max: 127 })), { maxLength: 2 }),
      episodes: spans(episode),
      gaps: spans(fc.record({ reason: fc.constantFrom(...GAP_REASONS) })),
    }),
    clips: spans(
      fc.record({
        sizeBytes: fc.nat(2e6),
        peakDb: fc.constantFrom(undefined, 41, 88.5),
        starred: fc.boolean(),
      }),
    ),
  });
  fc.assert(
    fc.property(detail, (night) => void expect(unpackDetail(packDetail(night))).toEqual(night)),
    { seed: 1 },
  );
});

test('each further episode takes at most 8 bytes', () => {
  const size = (episodes) =>
    packDetail(nightRecord({ minutes: 840, episodes, episodeSec: 13 })).length;
  expect((size(1900) - size(1000)) / 900).toBeLessThanOrEqual(8);
});

test.each([
  [1000, 10_000],
  [200, 4096],
])(
  'an 8 h night with %i episodes grows the database by at most %i bytes',
  async (episodes, limit) => {
    const { phone, app } = await freshApp();
    const before = phone.storage.closeDatabase().length;
    const shape = { episodes, episodeSec: 14, clips: 20 };
    await addNights(
      app,
      Array.from({ length: 50 }, () => nightRecord(shape)),
    );
    expect((phone.storage.closeDatabase().length - before) / 50).toBeLessThanOrEqual(limit);
  },
);

test('any changed byte is noticed', () => {
  const packed = packDetail(nightRecord({ minutes: 30, clips: 2 }));
  for (let at = 1; at < packed.length; at++) {
    expect(() => unpackDetail(packed.with(at, packed[at] ^ 0x90))).toThrow();
  }
});

test('a restless 8 h night of two voices, with 1,000 episodes and a part a minute, fits 10 KB', async () => {
  const random = seededRandom(3);
  const level = (low, high) => Math.round(random.between(low, high) * 2) / 2;
  const sound = (durationSec, meanDb = level(45, 75)) => ({
    durationSec,
    meanDb,
    peakDb: meanDb + level(2, 12),
    voice: random.pick([1, 2]),
  });
  function restless() {
    const night = nightRecord({ episodes: 1000, episodeSec: 14, clips: 20, clipBytes: 1 });
    Object.assign(night.measurements, {
      minuteMaxDb: night.measurements.minuteMaxDb.map(() => level(55, 80)),
      minuteRoomDb: night.measurements.minuteRoomDb.map(() => level(31, 33)),
      voiceprints: [1, 2].map(() => Array(64).fill(-127)),
      episodes: night.measurements.episodes.map((episode, index) => ({
        ...episode,
        ...sound(14),
        parts: index < 240 ? [sound(7), sound(7)] : undefined,
      })),
    });
    return night;
  }
  const { phone, app } = await freshApp();
  const before = phone.storage.closeDatabase().length;
  await addNights(app, Array.from({ length: 30 }, restless));
  expect((phone.storage.closeDatabase().length - before) / 30).toBeLessThanOrEqual(10_000);
});
