import fc from 'fast-check';

import { reportOf } from '@/data/night/report';
import { snoreSecByIntensity, snoreSecWithin, snoringByHour } from '@/services/statistics/snoring';
import { moveEdge, nextStop, stretchAround } from '@/services/statistics/stretch';
import { readingAt, spacedClips, TIMELINE_SLOTS, timelineOf } from '@/services/statistics/timeline';
import type { Measurements } from '@/types/detection';
import { sumOf } from '@/utils/numbers';

import { nightRecord } from '@/tools/simulation/records';

const episode = (startSec: number, durationSec: number, meanDb = 55) => ({
  startSec,
  durationSec,
  meanDb,
  peakDb: meanDb + 5,
  confidence: 0.9,
});

/** Starts at 22:40 in Kathmandu, whose hours do not begin with UTC's. */
function report(minutes: number, measured: Partial<Measurements> = {}, delayMin = 0) {
  const startedAt = '2027-01-05T16:55:00.000Z';
  const record = nightRecord({ minutes, episodes: 0, startedAt, utcOffsetMin: 345, delayMin });
  return reportOf([{ ...record, measurements: { ...record.measurements, ...measured } }]);
}

test('the night chart splits an episode at the hours of the night’s own clock', () => {
  const hours = snoringByHour(report(150, { episodes: [episode(15 * 60, 75 * 60)] }));
  expect(hours.map(({ startSec, snoreSec }) => [startSec / 60, snoreSec / 60])).toEqual([
    [-40, 5],
    [20, 60],
    [80, 10],
    [140, 0],
  ]);
});

test('snoring is light under 50 dB and heavy from 60', () => {
  const episodes = [49.5, 50, 59.5, 60].map((db, index) => episode(index * 20, 2 ** index, db));
  expect(snoreSecByIntensity(episodes)).toEqual({ light: 1, moderate: 6, heavy: 8 });
  expect(snoreSecWithin(episodes, { startSec: 21, durationSec: 42 })).toBe(8);
});

test('hours add up to the total, and every episode lies under a band', () => {
  const tenths = fc.integer({ min: 10, max: 9000 });
  fc.assert(
    fc.property(fc.array(fc.tuple(tenths, tenths), { maxLength: 25 }), (steps) => {
      let end = 0;
      const episodes = steps.map(([wait, length]) => {
        end += wait + length;
        return episode((end - length) / 10, length / 10, 45 + (length % 20));
      });
      const night = report(Math.ceil(end / 600), { episodes });
      const total = sumOf(snoringByHour(night), (hour) => hour.snoreSec);
      expect(total).toBeCloseTo(night.night.snoreMin * 60);
      const { bands } = timelineOf(night);
      expect(sumOf(bands, (band) => snoreSecWithin(episodes, band))).toBeCloseTo(total);
      expect(bands.every((band) => snoreSecWithin(episodes, band) > 0)).toBe(true);
    }),
    { seed: 11 },
  );
});

test('14 hours with 3,000 episodes shrink to the slots and keep their loudest minute', () => {
  const { levelsDb, bands } = timelineOf(
    report(840, {
      minuteMaxDb: Array.from({ length: 840 }, (_, minute) => (minute === 423 ? 88 : 40)),
      episodes: Array.from({ length: 3000 }, (_, at) => episode(at * 16, 4, 40 + (at % 31))),
    }),
  );
  expect(levelsDb).toHaveLength(TIMELINE_SLOTS);
  expect(levelsDb.indexOf(88)).toBe(TIMELINE_SLOTS / 2);
  expect(bands.length).toBeLessThanOrEqual(TIMELINE_SLOTS);
});

test('a night of 15 seconds fills the timeline, with its episode in place', () => {
  const night = report(1, { elapsedSec: 15, listenedSec: 15, episodes: [episode(3, 10)] });
  const { levelsDb, bands, stops } = timelineOf(night);
  expect(levelsDb).not.toContain(null);
  expect(bands).toEqual([{ startSec: 3, durationSec: 10, intensity: 'moderate' }]);
  expect(stops).toEqual(Array.from({ length: 16 }, (_, sec) => sec));
});

test('the delay and gaps read as pauses, never as quiet', () => {
  const gaps = [{ startSec: 3600, durationSec: 300, reason: 'microphoneBusy' as const }];
  const night = report(120, { gaps, episodes: [episode(7170, 30, 62)] }, 15);
  expect(timelineOf(night).levelsDb.filter((db) => db === null)).toHaveLength(20);
  expect(readingAt(night, 899)).toEqual({ pause: 'delay' });
  expect(readingAt(night, 900)).toMatchObject({ pause: null, snoreSec: 0, intensity: null });
  expect(readingAt(night, 3700)).toEqual({ pause: 'microphoneBusy' });
  expect(readingAt(night, 7200)).toMatchObject({ maxDb: 61.5, snoreSec: 30, intensity: 'heavy' });
});

test('of clips that crowd each other, the loudest gets the marker', () => {
  const clips = [60, 70, 65, 50].map((peakDb, index) => ({ startSec: index * 100, peakDb }));
  expect(spacedClips(clips, 150).map((clip) => clip.peakDb)).toEqual([70, 50]);
});

describe('a stretch', () => {
  const episodes = [episode(700, 100), episode(1000, 300), episode(7300, 20)];
  const { stops } = timelineOf(report(480, { episodes }));

  test.each([
    [0, { startSec: 600, durationSec: 900 }],
    [1100, { startSec: 600, durationSec: 900 }],
    [20_000, { startSec: 7200, durationSec: 300 }],
  ])('begun at %i s covers a whole run of snoring', (sec, expected) => {
    expect(stretchAround(stops, episodes, sec)).toEqual(expected);
  });

  test('snaps to round times, stays within the night and never turns inside out', () => {
    const stretch = { startSec: 600, durationSec: 900 };
    expect(moveEdge(stops, stretch, 'end', 1930)).toEqual({ startSec: 600, durationSec: 1200 });
    expect(moveEdge(stops, stretch, 'end', 0)).toEqual({ startSec: 600, durationSec: 300 });
    expect(moveEdge(stops, stretch, 'start', 9000)).toEqual({ startSec: 1200, durationSec: 300 });
    expect([nextStop(stops, 0, -1), nextStop(stops, 28_800, 1)]).toEqual([0, 28_800]);
  });
});
