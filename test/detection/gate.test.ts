import fc from 'fast-check';

import { Baseline } from '@/detection/Baseline';
import { fan, generate } from '@/tools/simulation/sounds';
import { scriptedClassifier } from '@/test/fakes/scriptedClassifier';

import {
  type Burst,
  listen,
  loudestSample,
  ROOM_DB,
  startDetector,
  times,
  TONE_PEAK,
  tones,
} from './listen';

describe('the meter', () => {
  it('reads the RMS of 100 ms in dBFS plus the offset', async () => {
    const { detector } = startDetector({ dbOffset: 110 });
    await detector.push(generate(0.1, (sec) => 0.1 * Math.sin(2 * Math.PI * 440 * sec)));
    expect(detector.levelDb).toBeCloseTo(110 - 20 - 3.01, 2);
  });

  it('does not hear a DC offset', async () => {
    const { detector } = await listen(tones(1).map((sample) => sample + 0.2));
    expect(detector.levelDb).toBeCloseTo(ROOM_DB, 1);
  });

  it('reads digital silence as 0 dB', async () => {
    const { minuteMaxDb, detector } = await listen(new Float32Array(160_000), { dbOffset: 90 });
    expect(minuteMaxDb).toEqual([0]);
    expect(detector.framesClassified).toBe(0);
  });

  it('keeps samples that are not numbers out of levels, frames and clips', async () => {
    const audio = tones(10, [4, 6, 60]).fill(NaN, 16_000, 20_000);
    audio.set([NaN, Infinity, -Infinity], 80_000);
    const classifier = scriptedClassifier(({ samples }) => +samples.every(Number.isFinite));
    const { episodes, minuteMaxDb, clips } = await listen(audio, { classifier });
    expect(episodes).toMatchObject([{ startSec: 4, durationSec: 2, meanDb: 60 }]);
    expect(minuteMaxDb).toEqual([60]);
    expect(loudestSample(clips, 5, 5.1)).toBeCloseTo(TONE_PEAK, 1);
  });

  it('records the loudest 100 ms of each minute, snore or not, in half decibels', async () => {
    const audio = tones(150, [59.9, 60, 71.3], [60, 60.1, 44.1]);
    const { minuteMaxDb } = await listen(audio, { classifier: scriptedClassifier(() => 'other') });
    expect(minuteMaxDb).toEqual([71.5, 44, ROOM_DB]);
  });
});

describe('the gate', () => {
  it.each([
    ['low', 12],
    ['medium', 8],
    ['high', 5],
  ])('opens at %s sensitivity %d dB over the baseline', async (sensitivity, marginDb) => {
    const gateDb = ROOM_DB + marginDb;
    const audio = tones(30, [10, 12, gateDb - 0.2], [20, 22, gateDb + 0.2]);
    const { episodes, detector } = await listen(audio, { sensitivity });
    expect(times(episodes)).toEqual([[20, 22]]);
    expect(detector.lastSoundSec).toBe(22);
  });

  it('never wakes the classifier in a quiet room', async () => {
    const { detector, listenedSec } = await listen({ seconds: 600 }, { sensitivity: 'high' });
    expect(detector.framesClassified).toBe(0);
    expect(detector.lastSoundSec).toBeNull();
    expect(listenedSec).toBe(600);
  });

  it('sends one second of raw audio every half second while it is open', async () => {
    const audio = tones(80, [69, 71, 60]);
    const classifier = scriptedClassifier(({ startSec, samples }) => {
      const from = Math.round(startSec * 16_000);
      return +(samples.length === 16_000 && samples.every((x, i) => x === audio[from + i])) || 0.6;
    });
    const { episodes } = await listen(audio, { classifier });
    expect(classifier.frameStarts).toEqual([68.6, 69.1, 69.6, 70.1, 70.6]);
    expect(episodes[0].confidence).toBe(1);
  });

  it('uses the audio of the delay for the baseline only', async () => {
    const audio = tones(140, [0, 140, 45], [100, 110, 80], [118, 122, 60]);
    const night = await listen(audio, { delaySec: 120 });
    expect(times(night.episodes)).toEqual([[120, 122]]);
    expect(times(night.clips)).toEqual([[120, 122]]);
    expect(night).toMatchObject({ listenedSec: 20, minuteMaxDb: [null, null, 60], gaps: [] });
  });
});

describe('the baseline', () => {
  it('is the median of what the last 60 s hold', () => {
    const reading = fc.option(fc.integer({ min: 0, max: 127 }));
    fc.assert(
      fc.property(fc.array(reading, { minLength: 700, maxLength: 900 }), (readings) => {
        const baseline = new Baseline();
        return readings.every((db, tick) => {
          baseline.set(tick % 600, db ?? NaN);
          const held = readings.slice(Math.max(0, tick - 599), tick + 1).filter((x) => x !== null);
          return baseline.db === (held.sort((a, b) => a - b)[(held.length - 1) >> 1] ?? 0);
        });
      }),
      { seed: 1, numRuns: 5 },
    );
  });

  describe.each([0, 9])('with verdicts %d s late', (lateSec) => {
    const hearing = (label) => ({ classifier: scriptedClassifier(() => label, { lateSec }) });

    it('leaves snores out, so a heavy snorer does not lift it', async () => {
      const snores = Array.from({ length: 50 }, (_, i): Burst => [10 + 4 * i, 13 + 4 * i, 65]);
      const { episodes, detector } = await listen(tones(210, ...snores), hearing('snore'));
      expect(times(episodes)).toEqual([[10, 209]]);
      expect(detector.roomDb).toBeCloseTo(ROOM_DB, 1);
    });

    it('keeps its last value when snoring fills the whole window', async () => {
      const { episodes } = await listen(tones(200, [10, 190, 65]), hearing('snore'));
      expect(times(episodes)).toEqual([[10, 190]]);
    });

    it('takes in a fan within a minute', async () => {
      const scene = { seconds: 200, cues: [{ atSec: 80, samples: fan(120, { db: 50 }) }] };
      const { detector } = await listen(scene, hearing('other'));
      expect(detector.lastSoundSec).toBeLessThan(140);
      expect(detector.roomDb).toBeCloseTo(50, 0);
    });

    it('needs only half a second of the room after the bedtime chime', async () => {
      const { detector } = startDetector(hearing('snore'));
      detector.skip(2, 'chime');
      await detector.push(tones(15, [0.5, 3.5, 60], [4.5, 7.5, 55], [8.5, 10.5, 50]));
      await detector.finish();
      expect(times(detector.measurements().episodes)).toEqual([[2.5, 12.5]]);
    });

    it('is not misled by the silence of a microphone warming up', async () => {
      const classifier = scriptedClassifier(({ samples }) => +samples.some((x) => x > 0.001), {
        lateSec,
      });
      const { episodes } = await listen(tones(20, [0, 0.3, -99], [3, 5, 50]), { classifier });
      expect(times(episodes)).toEqual([[3, 5]]);
    });
  });

  it('starts afresh after a long gap', async () => {
    const { detector } = startDetector();
    await detector.push(tones(60, [0, 60, 55]));
    detector.skip(300, 'microphoneBusy');
    await detector.push(tones(0.5));
    expect(detector.roomDb).toBeCloseTo(ROOM_DB, 1);
  });
});
