import { snore } from '@/tools/simulation/sounds';
import { scriptedClassifier } from '@/test/fakes/scriptedClassifier';

import { type Burst, listen, loudestSample, startDetector, times, tones } from './listen';

describe('an episode', () => {
  it('runs from where the sound rises out of the room to where it sinks back', async () => {
    const { episodes } = await listen(tones(20, [10.1, 12.3, 33], [10.4, 11.9, 60]));
    expect(times(episodes)).toEqual([[10.1, 12.3]]);
  });

  it('stays inside its snore frames when the sound goes on', async () => {
    const classifier = scriptedClassifier(({ startSec }) => +(startSec > 12 && startSec < 13));
    const { episodes } = await listen(tones(30, [10, 18, 60]), { classifier });
    expect(times(episodes)).toEqual([[12.1, 13.6]]);
  });

  it.each([
    [0.6, 1],
    [0.599, 0],
    ['breathing', 0],
    ['other', 0],
  ])('with the verdict %s counts %d', async (answer, count) => {
    const classifier = scriptedClassifier(() => answer);
    const { episodes, clips } = await listen(tones(20, [10, 12, 60]), { classifier });
    expect([episodes.length, clips.length]).toEqual([count, count]);
  });

  // The first sound's last frame ends at 12.6 s, and a frame starts 0.4 s before its sound.
  it.each([
    [16, 1],
    [16.1, 2],
  ])('joins frames within 3 s: a second snore at %d s makes %d', async (atSec, count) => {
    const { episodes } = await listen(tones(30, [10, 12, 60], [atSec, 18, 60]));
    expect(episodes).toHaveLength(count);
  });

  it('is discarded if it is a lone sound under 1 s', async () => {
    const { episodes, clips } = await listen(tones(40, [10, 10.9, 70], [30, 31, 60]));
    expect(times(episodes)).toEqual([[30, 31]]);
    expect(times(clips)).toEqual([[30, 31]]);
  });

  it.each([6, 8, 15])('is the 1 s frame of a short snore that comes every %d s', async (pace) => {
    const starts = [10, 10 + pace, 10 + 2 * pace];
    const night = await listen(tones(50, ...starts.map((sec): Burst => [sec, sec + 0.6, 60])));
    expect(times(night.episodes)).toEqual(starts.map((sec) => [sec - 0.2, sec + 0.8]));
    expect(night.episodes.map(({ meanDb }) => meanDb)).toEqual([60, 60, 60]);
    expect(times(night.clips)).toEqual(starts.map((sec) => [sec, sec + 0.6]));
  });

  it.each([0.3, 0.5, 0.9, 1.2, 1.4])('keeps a snore that began %d s before Stop', async (sec) => {
    const { episodes } = await listen(tones(14 + sec, [10, 12, 55], [14, 15.2, 58]));
    expect(times(episodes)).toEqual([[10, Math.min(14 + sec, 15.2)]]);
    expect(episodes[0].peakDb).toBe(58);
  });

  it('is made of short snores that follow each other', async () => {
    const { episodes } = await listen(tones(30, [10, 10.3, 60], [14, 14.3, 60]));
    expect(times(episodes)).toEqual([[10, 14.3]]);
  });

  it('keeps a faint snore of 1.5 s that passes the gate only at its peak', async () => {
    const cues = Array.from({ length: 20 }, (_, seed) => ({
      atSec: 20 + 10.03 * seed,
      samples: snore(1.5, { db: 54, seed }),
    }));
    const { episodes } = await listen({ seconds: 230, roomDb: 45, cues });
    expect(episodes).toHaveLength(20);
    expect(Math.max(...episodes.map(({ durationSec }) => durationSec))).toBeLessThan(1.8);
  });

  it('reports the mean confidence of its snore frames, in hundredths', async () => {
    const answers = [0.7, 0.2, 0.8, 0.95];
    const classifier = scriptedClassifier(() => answers.shift() ?? 0);
    const { episodes } = await listen(tones(20, [10, 12, 60]), { classifier });
    expect(episodes[0].confidence).toBe(0.82);
  });

  it('is measured and counted while it is still under way', async () => {
    const { detector } = startDetector();
    await detector.push(tones(300.1, [10, 301, 60]));
    expect(detector.episodeCount).toBe(1);
    expect(detector.measurements().episodes).toMatchObject([
      { startSec: 10, durationSec: 290.1, peakDb: 60, meanDb: 60, confidence: 0.9 },
    ]);
  });

  it.each([9, 19, Infinity])('is the same when verdicts come %d s late', async (lateSec) => {
    const audio = tones(120, [10, 12, 55], [14, 16, 60], [60, 62, 50], [116, 118, 65]);
    const prompt = await listen(audio);
    const late = await listen(audio, {
      classifier: scriptedClassifier(() => 'snore', { lateSec }),
    });
    expect(late.episodes).toHaveLength(3);
    expect(late.episodes).toEqual(prompt.episodes);
    expect(loudestSample(late.clips, 10, 10.1)).toBe(loudestSample(prompt.clips, 10, 10.1));
  });
});
