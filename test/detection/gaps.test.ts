import { scriptedClassifier } from '@/test/fakes/scriptedClassifier';
import { sumOf } from '@/utils/numbers';

import { type Burst, listen, startDetector, times, tones } from './listen';

const broken = () => {
  throw new Error('the model is broken');
};
const gapSec = ({ gaps }) => sumOf(gaps, (gap) => gap.durationSec);

describe('a gap', () => {
  it('is not listened time, and its minutes have no level', async () => {
    const { detector } = startDetector();
    await detector.push(tones(30));
    detector.skip(160, 'microphoneBusy');
    await detector.push(tones(20, [10, 12, 60]));
    expect(detector.listenedSec).toBe(50);
    expect(detector.measurements()).toMatchObject({
      elapsedSec: 210,
      listenedSec: 50,
      minuteMaxDb: [30, null, null, 60],
      gaps: [{ startSec: 30, durationSec: 160, reason: 'microphoneBusy' }],
      episodes: [{ startSec: 200, durationSec: 2 }],
    });
  });

  it('adds up from small pieces without drift, and merges by reason', async () => {
    const { detector } = startDetector();
    await detector.push(tones(1.1).subarray(0, 16_480));
    for (let piece = 0; piece < 30_000; piece++) detector.skip(1 / 30, 'noAudio');
    detector.skip(1.97, 'chime');
    for (const nonsense of [0, -1, NaN, Infinity]) detector.skip(nonsense, 'noAudio');
    expect(detector.elapsedSec).toBe(1003);
    expect(detector.measurements().gaps).toEqual([
      { startSec: 1, durationSec: 1000, reason: 'noAudio' },
      { startSec: 1001, durationSec: 2, reason: 'chime' },
    ]);
  });

  it('keeps the episode under way, also if its verdicts were still to come', async () => {
    const classifier = scriptedClassifier(() => 'snore', { lateSec: 9 });
    const { detector, clips } = startDetector({ classifier });
    detector.push(tones(5.1, [2, 6, 60]));
    detector.skip(0.9, 'microphoneBusy');
    detector.push(tones(3, [0, 3, 60]));
    expect(detector.elapsedSec).toBe(9);
    await detector.finish();
    const expected = [
      [2, 5.1],
      [6, 9],
    ];
    expect(times(detector.measurements().episodes)).toEqual(expected);
    expect(times(clips)).toEqual(expected);
  });
});

describe('a classifier that fails', () => {
  it('once costs seconds, even if the room is quiet afterwards', async () => {
    const classifier = scriptedClassifier(({ startSec }) => (startSec < 10 ? broken() : 'snore'));
    const night = await listen(tones(100, [10, 11, 60], [90, 92, 60]), { classifier });
    expect(night.gaps).toEqual([{ startSec: 9.6, durationSec: 2, reason: 'detectorFailed' }]);
    expect(night.listenedSec).toBe(98);
    expect(times(night.episodes)).toEqual([[90, 92]]);
  });

  it.each([
    ['throws', () => scriptedClassifier(broken)],
    ['answers NaN', () => scriptedClassifier(() => NaN, { lateSec: 9 })],
    ['gives no verdicts', () => ({ classify: async () => [], advance: () => [], flush: () => [] })],
    ['throws from every method', () => ({ classify: broken, advance: broken, flush: broken })],
  ])('leaves one gap if it %s all night', async (_, create) => {
    const night = await listen(tones(600, [10, 12, 60], [300, 302, 60]), { classifier: create() });
    expect(night.gaps).toEqual([{ startSec: 9.6, durationSec: 590.4, reason: 'detectorFailed' }]);
    expect(night.listenedSec).toBe(9.6);
    expect(night.minuteMaxDb.slice(1)).toEqual(new Array(9).fill(null));
  });

  it('on every other frame leaves about a gap a minute', async () => {
    let calls = 0;
    const classifier = scriptedClassifier(() => (calls++ % 2 ? 'snore' : broken()));
    const snores = Array.from({ length: 145 }, (_, i): Burst => [10 + 4 * i, 11 + 4 * i, 60]);
    const night = await listen(tones(600, ...snores), { classifier });
    expect(night.gaps.length).toBeLessThan(20);
    expect(night.listenedSec + gapSec(night)).toBeCloseTo(600);
  });

  it('in an episode keeps what was heard of it', async () => {
    const script = ({ startSec }) => (startSec > 15 ? broken() : 'snore');
    const classifier = scriptedClassifier(script, { lateSec: 9 });
    const night = await listen(tones(30, [10, 20, 60]), { classifier });
    expect(times(night.episodes)).toEqual([[10, 15.6]]);
    expect(times(night.gaps)).toEqual([[15.6, 30]]);
  });
});

describe('a classifier that hangs', () => {
  async function hangForAnHour() {
    let release;
    const released = new Promise<'snore'>((resolve) => (release = () => resolve('snore')));
    const classifier = scriptedClassifier(({ startSec }) => (startSec < 15 ? 'snore' : released));
    const { detector } = startDetector({ classifier });
    await detector.push(tones(20, [10, 12, 60]));
    detector.push(tones(2, [0, 2, 60]));
    const second = tones(1);
    for (let sec = 0; sec < 3600; sec++) detector.push(second);
    detector.skip(8, 'microphoneBusy');
    return { detector, release };
  }

  it('never lets the time count as quiet, though the finish never comes', async () => {
    const { detector } = await hangForAnHour();
    detector.finish();
    expect(detector.measurements()).toMatchObject({
      elapsedSec: 3630,
      listenedSec: 19.6,
      episodes: [{ startSec: 10 }],
      gaps: [
        { startSec: 19.6, durationSec: 3602.4, reason: 'detectorFailed' },
        { startSec: 3622, durationSec: 8, reason: 'microphoneBusy' },
      ],
    });
  });

  it('finds only 10 s of audio waiting when it returns, and the night goes on', async () => {
    const { detector, release } = await hangForAnHour();
    release();
    await new Promise(setImmediate);
    await detector.push(tones(20, [10, 12, 60]));
    const night = detector.measurements();
    expect(times(night.gaps)[0]).toEqual([32, 3622]);
    expect(night.episodes.map(({ startSec }) => startSec)).toEqual([10, 20, 3640]);
  });

  it('in an episode reports no more snoring than listened time', async () => {
    const script = ({ startSec }) => (startSec < 5 ? 'snore' : new Promise<never>(() => {}));
    const { detector } = startDetector({ classifier: scriptedClassifier(script) });
    detector.push(tones(9, [1, 9, 60]));
    detector.finish();
    await new Promise(setImmediate);
    expect(times(detector.measurements().episodes)).toEqual([[1, 5.6]]);
    expect(times(detector.measurements().gaps)).toEqual([[5.6, 9]]);
  });
});
