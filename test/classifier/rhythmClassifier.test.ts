import { SNORE_CONFIDENCE } from '@/detection/Pipeline';

import {
  breaths,
  frameOf,
  isSnore,
  judge,
  LIKELY,
  paced,
  scriptedClassifier,
  snoresAmong,
  sound,
  startsOf,
  startsWhere,
  SURE,
  UNCLEAR,
} from './scriptedFrames';

describe('rhythm', () => {
  it('confirms likely snores that come at the pace of breathing', async () => {
    const frames = breaths([0, 4, 8], LIKELY);
    expect(await snoresAmong(frames)).toEqual(startsOf(frames));
  });

  it('confirms a sleeper who snores only on every other slow breath', async () => {
    const frames = breaths(paced(0, 5, 12), LIKELY);
    expect(await snoresAmong(frames)).toEqual(startsOf(frames.slice(LIKELY.length)));
  });

  it('leaves out the same sounds when they are too far apart to be breaths', async () => {
    expect(await snoresAmong(breaths([0, 20, 40], LIKELY))).toEqual([]);
  });

  it('makes no snore of an unlikely sound, however regular', async () => {
    expect(await snoresAmong(breaths([0, 4, 8, 12, 16], [0.55, 0.55]))).toEqual([]);
  });

  it('leaves out the snore-like moments of an unbroken noise', async () => {
    const strokes = [0.85, 0.85, 0.85];
    expect(await snoresAmong(breaths(paced(0, 4), strokes))).toHaveLength(12);
    const saw = breaths(paced(0, 4), [0.02, 0.02, ...strokes, 0.02, 0.02, 0.02]);
    expect(await snoresAmong(saw)).toEqual([]);
  });

  it('hears snores over a quieter unbroken noise', async () => {
    const snores = breaths([0, 4, 8], LIKELY);
    const television = [1.5, 5.5].flatMap((atSec) =>
      sound(atSec, Array(5).fill(0.02), { loudness: -5 }),
    );
    expect(await snoresAmong([...snores, ...television])).toEqual(startsOf(snores));
  });

  it('follows snoring that grows less clear, until it pauses', async () => {
    const unclear = breaths([8, 12, 16, 20, 24, 28], UNCLEAR);
    const frames = [...breaths([0, 4], SURE), ...unclear];
    const afterPause = breaths([50, 54, 58], UNCLEAR);
    expect(await snoresAmong([...frames, ...afterPause])).toEqual(startsOf(frames));
  });

  it('lets one false alarm carry unclear sounds for a minute at most', async () => {
    const frames = [
      ...breaths([0, 4], SURE),
      ...breaths(paced(8, 100), UNCLEAR, { bands: [-1, 1] }),
    ];
    expect((await snoresAmong(frames)).at(-1)).toBeLessThan(90);
  });

  it('finds the weak ones among a slow breather’s snores', async () => {
    const frames = paced(0, 20, 8).flatMap((sec, index) =>
      sound(sec, index % 5 === 3 ? [0.3, 0.3] : SURE),
    );
    expect(await snoresAmong(frames)).toEqual(startsOf(frames));
  });

  it.each([
    ['a loud, breathy snore', sound(16, [0.08, 0.15], { loudness: -1.5 }), 2],
    ['no quieter breath out', sound(16, [0.08, 0.15], { loudness: -3 }), 0],
    ['no louder knock', sound(16, [0.08, 0.15], { loudness: 3 }), 0],
    ['no word', sound(16, [0.08, 0.15], { speech: 0.8 }), 0],
    ['nothing that is plainly no snore', sound(16, [0.04, 0.04]), 0],
    ['no mumble that touches one of them', sound(9.5, [0.07, 0.07, 0.07, 0.07]), 0],
    ['nothing after the last of them', sound(38, [0.08, 0.15]), 0],
  ])('lets slow snores vouch for %s', async (_, weak, count) => {
    const snores = breaths([0, 8, 24, 32], SURE);
    expect(await snoresAmong([...snores, ...weak])).toHaveLength(snores.length + count);
  });

  it('finds weak, quiet snores once snoring is under way or proven, and not before', async () => {
    const weak = (atSec) => sound(atSec, [0.3, 0.3], { loudness: -3 });
    const bout = [...breaths([104, 108, 116], LIKELY), ...weak(112)];
    expect(await snoresAmong([...weak(100), ...bout])).toHaveLength(bout.length);
    const afterProof = [...breaths([0, 4, 8], SURE), ...weak(100), ...bout];
    expect(await snoresAmong(afterProof)).toHaveLength(afterProof.length);
  });

  it('includes the doubtful first and last frames of a snore', async () => {
    const frames = breaths([0, 5, 10], [0.2, ...SURE, 0.4]);
    expect(await snoresAmong(frames)).toEqual(startsOf(frames));
    const doubtful = (await judge(frames)).filter(({ isDoubtful }) => isDoubtful);
    expect(startsOf(doubtful)).toEqual([0, 2, 5, 7, 10, 12]);
  });

  it('doubts a sure frame only if a louder one that overlaps it is no snore', async () => {
    const others = [
      ...sound(6.5, [0.02], { loudness: 5 }),
      ...sound(11.5, [0.02], { loudness: -5 }),
    ];
    const verdicts = await judge([...breaths([0, 5, 10], SURE), ...others]);
    expect(startsOf(verdicts.filter((each) => isSnore(each) && each.isDoubtful))).toEqual([6]);
  });

  it('leaves out talk that touches a snore, and a faint, doubtful sound between snores', async () => {
    const snores = breaths([0, 5, 10, 15], SURE);
    const others = [...sound(6.5, [0.02, 0.02]), ...sound(12.5, [0.2, 0.2], { loudness: -3 })];
    expect(await snoresAmong([...snores, ...others])).toEqual(startsOf(snores));
  });
});

describe('speech', () => {
  const snoresWithSpeech = (frames) =>
    startsWhere(frames, (each) => isSnore(each) && each.hasSpeech);

  it('is reported under a snore, which still counts', async () => {
    const frames = [...breaths([0, 4, 12], SURE), ...sound(8, [0.99], { speech: 0.7 })];
    expect(await snoresWithSpeech(frames)).toEqual([8]);
  });

  it('is taken to go on under snores that drown it, until it has stopped', async () => {
    const talk = breaths([2, 6, 10], [0.01, 0.01, 0.01], { speech: 0.95, loudness: -2 });
    const amidTalk = breaths([0, 4, 8], SURE);
    const frames = [...talk, ...amidTalk, ...breaths([24, 28], SURE)];
    expect(await snoresWithSpeech(frames)).toEqual(startsOf(amidTalk));
  });
});

describe('verdicts', () => {
  const frames = [0, 3.3, 8.9, 12.4, 21.9, 26, 60].flatMap((atSec, index) =>
    sound(atSec, [0, 0.9, 1, index / 7], { loudness: index }),
  );

  it('come once for each frame, in order, and add up to 1', async () => {
    const verdicts = await judge(frames);
    expect(startsOf(verdicts)).toEqual(startsOf(frames));
    for (const { snore, breathing, other } of verdicts) {
      expect(snore + breathing + other).toBeCloseTo(1, 9);
    }
  });

  it('are the same however early they are asked for', async () => {
    expect(await judge(frames, { advancing: true })).toEqual(await judge(frames));
  });

  it('tell how like a snore a lone sound is, which its rhythm cannot confirm', async () => {
    const [verdict] = await judge(sound(0, [0.9]));
    expect(verdict.snore).toBeLessThan(SNORE_CONFIDENCE);
    expect(verdict.snoreAlone).toBeCloseTo(0.9);
  });

  it('wait for the next breaths, and for less than 11 s', async () => {
    const classifier = scriptedClassifier();
    expect(await classifier.classify(frameOf({ startSec: 100, snore: 0.9 }))).toEqual([]);
    expect(classifier.advance(110)).toEqual([]);
    expect(startsOf(classifier.advance(111))).toEqual([100]);
    expect(classifier.flush()).toEqual([]);
  });

  it('survive a frame for which the model gives no number', async () => {
    const classifier = scriptedClassifier();
    const [good, bad] = sound(0, [0.9, NaN]);
    await classifier.classify(frameOf(good));
    await expect(classifier.classify(frameOf(bad))).rejects.toThrow('no number');
    expect(classifier.flush()).toEqual(await judge([good]));
  });
});
