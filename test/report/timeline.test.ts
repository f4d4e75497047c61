import fc from 'fast-check';

import { reportOf } from '@/data/night/report';
import { spacedClips } from '@/services/statistics/loudestClips';
import { snoreSecByIntensity, snoringByHour } from '@/services/statistics/snoring';
import { TIMELINE_SLOTS, timelineOf, wholeNight } from '@/services/statistics/timeline';
import { loudestSecIn, readingAt, snappedToSnoring } from '@/services/statistics/timelineReading';
import { nextZoomSec, viewAround } from '@/services/statistics/timelineZoom';
import { sumOf } from '@/utils/numbers';
import { sharedSec, spanBetween } from '@/utils/spans';

import { episode, recording, report } from './reports';

const read = (night, sec) => readingAt(night, timelineOf(night), sec);

test('snoring is light under 50 dB and heavy from 60, part by part', () => {
  const episodes = [49.5, 50, 59.5, 60].map((db, index) => episode(index * 20, 2 ** index, db));
  expect(snoreSecByIntensity(episodes)).toEqual({ light: 1, moderate: 6, heavy: 8 });
  const parts = [episode(0, 60, 45), episode(0, 30, 65)];
  expect(snoreSecByIntensity([{ ...episode(0, 90, 60), parts }])).toEqual({
    light: 60,
    moderate: 0,
    heavy: 30,
  });
});

test('at any zoom all snoring lies under a band, and every band reads as its snoring', () => {
  const tenths = fc.integer({ min: 10, max: 19_000 });
  const steps = fc.array(fc.tuple(tenths, fc.integer({ min: 10, max: 2000 })), {
    minLength: 1,
    maxLength: 25,
    size: 'max',
  });
  fc.assert(
    fc.property(steps, fc.constantFrom(300, 1800, Infinity), (list, zoomSec) => {
      let end = 0;
      const episodes = list.map(([wait, length]) => {
        end += wait + length;
        return episode((end - length) / 10, length / 10, 45 + (length % 20));
      });
      const night = report(Math.ceil(end / 600), { episodes });
      expect(sumOf(snoringByHour(night), (hour) => hour.snoreSec)).toBeCloseTo(
        night.night.snoreMin * 60,
      );

      const view = viewAround(
        wholeNight(night),
        episodes[0].startSec,
        Math.min(zoomSec, night.elapsedSec),
      );
      const snoreSecIn = (span) => sumOf(episodes, (each) => sharedSec(each, span));
      const timeline = timelineOf(night, view);
      expect(sumOf(timeline.bands, snoreSecIn)).toBeCloseTo(snoreSecIn(view));
      // A snore's level never spills into a slot beside it, where it would pass for another sound.
      const quiet = timeline.slots.flatMap(({ startSec, durationSec }, at) =>
        timeline.intensities[at]
          ? []
          : [timeline.levelsDb[at], readingAt(night, timeline, startSec + durationSec / 2).db],
      );
      expect(Math.max(...quiet)).toBeLessThanOrEqual(33);
      for (const { startSec, durationSec, intensity } of timeline.bands) {
        const reading = readingAt(night, timeline, startSec + durationSec / 2);
        expect(reading).toMatchObject({ heard: 'snoring', intensity, louderDb: null });
        expect(snoreSecIn({ startSec: reading.atSec, durationSec: 0.001 })).toBeGreaterThan(0);
      }
    }),
    { seed: 11, numRuns: 30 },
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
  const { levelsDb, bands } = timelineOf(night);
  expect(levelsDb).not.toContain(null);
  expect(bands).toEqual([{ startSec: 3, durationSec: 10, intensity: 'moderate' }]);
});

test('a zoom shows each episode and part rising from the room, and other sounds by their minute', () => {
  const parts = [episode(0, 20, 45), episode(0, 10, 65)];
  const record = recording(480, {
    episodes: [episode(3610, 5), { ...episode(3620, 30, 65), parts }],
  });
  record.measurements.minuteMaxDb[61] = 75;
  const { levelsDb, roomDb, bands } = timelineOf(reportOf([record]), spanBetween(3600, 3900));
  const levelAt = (sec) => levelsDb[sec / 2.5];
  expect([5, 10, 15, 20, 40, 50, 60, 115, 120].map(levelAt)).toEqual([
    30, 60, 30, 50, 70, 30, 75, 75, 33,
  ]);
  expect(bands.map(({ intensity }) => intensity)).toEqual(['moderate', 'light', 'heavy']);
  expect(new Set(roomDb)).toEqual(new Set([30]));
});

test('zooms run from the night to five minutes, and stay within it', () => {
  const night = spanBetween(0, 9000);
  expect([9000, 1800, 300].map((sec) => nextZoomSec(night, spanBetween(0, sec), 1))).toEqual([
    1800,
    300,
    undefined,
  ]);
  expect(nextZoomSec(night, night, -1)).toBeUndefined();
  expect([20, 4000, 8990].map((sec) => viewAround(night, sec, 300).startSec)).toEqual([
    0, 3850, 8700,
  ]);
});

test('"Loudest near" is the peak at 11:30, not the start of its episode at 11:20', () => {
  const record = recording(120, { episodes: [episode(2400, 900, 65)] });
  record.measurements.minuteMaxDb.fill(62, 40, 55);
  Object.assign(record.measurements.minuteMaxDb, { 44: 85, 50: 70 });
  const loudestOf = (night) => loudestSecIn(night, wholeNight(night));
  expect(loudestOf(reportOf([record]))).toBe(3000);
  expect(loudestOf(reportOf([{ ...record, clips: [spanBetween(3020, 3050)] }]))).toBe(3020);
  expect(loudestOf(report(120))).toBeNull();
});

test('the delay and gaps read as pauses, never as quiet', () => {
  const gaps = [{ startSec: 3600, durationSec: 300, reason: 'microphoneBusy' }];
  const night = report(120, { gaps, episodes: [episode(7170, 30, 62)] }, { delayMin: 15 });
  expect(timelineOf(night).levelsDb.filter((db) => db === null)).toHaveLength(20);
  expect(read(night, 899)).toMatchObject({ heard: 'pause', reason: 'delay' });
  expect(read(night, 900)).toEqual({ heard: 'room', atSec: 900, db: 33 });
  expect(read(night, 3700)).toMatchObject({ heard: 'pause', reason: 'microphoneBusy' });
  expect(read(night, 7200)).toMatchObject({ db: 67, episodeSec: 30, intensity: 'heavy' });
});

test('a reading tells a noise, the other voice and time awake from the user’s snoring', () => {
  const episodes = [
    { ...episode(600, 20), voice: 1 },
    { ...episode(1200, 20, 70), voice: 2 },
  ];
  const corrections = { voiceChoice: { own: [1], byUser: true }, wokeSec: 6000 };
  const record = recording(120, { episodes }, { corrections });
  Object.assign(record.measurements.minuteMaxDb, { 10: 80, 30: 66 });
  const night = reportOf([record]);
  expect(read(night, 630)).toMatchObject({ heard: 'snoring', db: 60, louderDb: 80 });
  expect(read(night, 1230)).toMatchObject({ heard: 'otherVoice', db: 75 });
  expect(read(night, 1830)).toMatchObject({ heard: 'otherSound', db: 66 });
  expect(read(night, 6030).heard).toBe('awake');
  expect(timelineOf(night).uncounted).toEqual([
    { startSec: 1200, durationSec: 60, standing: 'otherVoice' },
  ]);
});

test('a tap just beside a thin band goes to it', () => {
  const timeline = timelineOf(report(480, { episodes: [episode(2500, 5)] }));
  expect([2450, 2900, 4000].map((sec) => snappedToSnoring(timeline, sec, 600))).toEqual([
    2450, 2520, 4000,
  ]);
});

test('of clips that crowd each other, the loudest gets the marker', () => {
  const clips = [60, 70, 65, 50].map((peakDb, index) => ({ startSec: index * 100, peakDb }));
  expect(spacedClips(clips, 150).map((clip) => clip.peakDb)).toEqual([70, 50]);
});
