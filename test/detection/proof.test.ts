import { scriptedClassifier } from '@/test/fakes/scriptedClassifier';

import {
  type Burst,
  everyFourSeconds,
  listen,
  loudestSample,
  startDetector,
  times,
  tones,
} from './listen';

/** Every sound is a snore, and those before `provenSec` await proof. */
const provingAt = (provenSec: number, more = {}) => ({
  classifier: {
    ...scriptedClassifier(({ startSec }) => (startSec < provenSec ? 'unclear' : 'snore')),
    ...more,
  },
});

const snoresAt = (...starts: number[]) => starts.map((sec): Burst => [sec, sec + 2, 60]);

describe('snoring that awaits proof', () => {
  it('leaves no episode and no clip if none comes', async () => {
    const night = await listen(tones(120, ...everyFourSeconds(20, 60)), provingAt(Infinity));
    expect([night.episodes, night.clips, night.detector.episodeCount]).toEqual([[], [], 0]);
  });

  it('is not shown or saved while it waits, and then counts from its first breath', async () => {
    const audio = tones(100, ...everyFourSeconds(20, 60));
    const { detector } = startDetector(provingAt(60));
    await detector.push(audio.subarray(0, 58 * 16_000));
    expect([detector.measurements().episodes, detector.episodeCount]).toEqual([[], 0]);
    await detector.push(audio.subarray(58 * 16_000));
    expect(times(detector.measurements().episodes)).toEqual([[10, 88]]);
  });

  it('is measured as if it had been plain, short snores too', async () => {
    const slow = [10, 18, 26, 34, 42].map((sec): Burst => [sec, sec + 0.6, 50 + sec / 2]);
    const audio = tones(60, ...slow);
    const [late, plain] = [await listen(audio, provingAt(40)), await listen(audio)];
    expect(late.episodes).toHaveLength(5);
    expect(late.episodes).toEqual(plain.episodes);
    expect(times(late.clips)).toEqual(times(plain.clips));
  });

  it('is dropped after five minutes, with its clip', async () => {
    const { episodes, clips } = await listen(tones(370, ...snoresAt(50, 70, 360)), provingAt(350));
    expect(episodes.map(({ startSec }) => startSec)).toEqual([70, 360]);
    expect(times(clips)).toEqual(times(episodes));
  });

  it('is dropped after five minutes even if it has never paused', async () => {
    const { episodes } = await listen(tones(420, ...everyFourSeconds(100, 60)), provingAt(400));
    expect(episodes).toMatchObject([{ startSec: expect.closeTo(310, -1) }]);
  });

  it('outlasts a gap', async () => {
    const { detector, clips } = startDetector(provingAt(25));
    await detector.push(tones(20, ...snoresAt(10)));
    detector.skip(5, 'microphoneBusy');
    await detector.push(tones(20, ...snoresAt(10)));
    await detector.finish();
    expect(times(detector.measurements().episodes).flat()).toEqual([10, 12, 35, 37]);
    expect(times(clips).flat()).toEqual([10, 12, 35, 37]);
  });

  it('keeps its own voice and clip when a partner gives the proof minutes later', async () => {
    const voiceprintOf = (samples) =>
      Math.max(...samples) < 0.01 ? Float32Array.of(1, 0) : Float32Array.of(0, 1);
    const partner = everyFourSeconds(15, 70).map(([from, to, db]): Burst => [
      from + 200,
      to + 200,
      db,
    ]);
    const audio = tones(280, ...everyFourSeconds(15, 50), ...partner);
    const { episodes, clips } = await listen(audio, provingAt(200, { voiceprintOf }));
    expect(episodes.map(({ voice }) => voice)).toEqual([1, 2]);
    expect(clips.map(({ peakDb }) => peakDb)).toEqual([50, 70]);
    expect(loudestSample(clips, 10, 12)).toBeGreaterThan(0.1);
  });

  it('leaves no trace in the voices or the loudness once it is dropped', async () => {
    const voiceprintOf = (samples) => Float32Array.of(0.01, Math.max(...samples));
    const hear = async (...before) => {
      const audio = tones(420, ...before, [400, 402, 65]);
      const { episodes, voiceprints } = await listen(audio, provingAt(390, { voiceprintOf }));
      return { episodes, voiceprints };
    };
    const night = await hear(...everyFourSeconds(8, 42));
    expect(night.episodes).toMatchObject([{ startSec: 400, peakDb: 65 }]);
    expect(night).toEqual(await hear());
  });
});
