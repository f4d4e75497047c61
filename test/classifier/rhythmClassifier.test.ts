import { SNORE_CONFIDENCE } from '@/detection/Pipeline';
import { createRhythmClassifier } from '@/detection/classifier/rhythmClassifier';
import { SAMPLE_RATE } from '@/types/detection';

const wave = (gain = 0.01, offset = 0) =>
  new Float32Array(SAMPLE_RATE).fill(offset + gain).fill(offset - gain, SAMPLE_RATE / 2);

const saying = (snore) => [snore, (1 - snore) / 4, (3 * (1 - snore)) / 4];

/** Overlapping frames from `atSec`, to which the model gives these probabilities of a snore. */
const sound = (atSec, probabilities, gain?) =>
  probabilities.map((snore, index) => ({ startSec: atSec + index / 2, snore, gain }));

const LIKELY = [0.93, 0.93, 0.93];
const SURE = [0.99, 0.99, 0.99];
const breaths = (times, probabilities) => times.flatMap((atSec) => sound(atSec, probabilities));

async function judge(frames, { advancing = false } = {}) {
  const script = frames.toSorted((a, b) => a.startSec - b.startSec);
  let next = 0;
  const classifier = createRhythmClassifier(() => saying(script[next++].snore));
  const verdicts = [];
  for (const { startSec, gain } of script) {
    if (advancing) verdicts.push(...classifier.advance(startSec));
    verdicts.push(...(await classifier.classify({ startSec, samples: wave(gain) })));
  }
  return [...verdicts, ...classifier.flush()];
}

const startsOf = (frames) => frames.map(({ startSec }) => startSec);
const snoresAmong = async (frames) =>
  startsOf((await judge(frames)).filter(({ snore }) => snore >= SNORE_CONFIDENCE));

describe('what the model is given', () => {
  async function given(samples) {
    const model = jest.fn(() => saying(0.5));
    await createRhythmClassifier(model).classify({ startSec: 0, samples });
    return model.mock.calls[0][0];
  }

  it.each([
    [0.5, 0],
    [0.0001, 0],
    [0.01, 0.3],
  ])('has no offset and an RMS of 1 (gain %d, offset %d)', async (gain, offset) => {
    const samples = await given(wave(gain, offset));
    expect(samples[0]).toBeCloseTo(1, 4);
    expect(samples.at(-1)).toBeCloseTo(-1, 4);
  });

  it('is silence for digital silence', async () => {
    expect(new Set(await given(wave(0)))).toEqual(new Set([0]));
  });
});

describe('rhythm', () => {
  it('confirms likely snores that come at the pace of breathing', async () => {
    const frames = breaths([0, 4, 8], LIKELY);
    expect(await snoresAmong(frames)).toEqual(startsOf(frames));
  });

  it('leaves out the same sounds when they are too far apart to be breaths', async () => {
    expect(await snoresAmong(breaths([0, 15, 30], LIKELY))).toEqual([]);
  });

  it('makes no snore of an unlikely sound, however regular', async () => {
    expect(await snoresAmong(breaths([0, 4, 8, 12, 16], [0.55, 0.55]))).toEqual([]);
  });

  it('leaves out the snore-like moments of an unbroken noise', async () => {
    const saw = breaths([0, 4, 8, 12], [...LIKELY, 0.02, 0.02, 0.02, 0.02, 0.02]);
    expect(await snoresAmong(saw)).toEqual([]);
  });

  it('hears snores over a quieter unbroken noise', async () => {
    const snores = breaths([0, 4, 8], LIKELY);
    const television = [1.5, 5.5].flatMap((atSec) => sound(atSec, Array(5).fill(0.02), 0.001));
    expect(await snoresAmong([...snores, ...television])).toEqual(startsOf(snores));
  });

  it('follows snoring that grows less clear, until it pauses', async () => {
    const unclear = breaths([8, 12, 16, 20, 24, 28], [0.75, 0.75]);
    const frames = [...breaths([0, 4], SURE), ...unclear];
    const afterPause = breaths([40, 44, 48], [0.75, 0.75]);
    expect(await snoresAmong([...frames, ...afterPause])).toEqual(startsOf(frames));
  });

  it('includes the doubtful first and last frames of a snore', async () => {
    const frames = breaths([0, 5, 10], [0.2, ...SURE, 0.7]);
    expect(await snoresAmong(frames)).toEqual(startsOf(frames));
    const doubtful = (await judge(frames)).filter(({ isDoubtful }) => isDoubtful);
    expect(startsOf(doubtful)).toEqual([0, 2, 5, 7, 10, 12]);
  });

  it('doubts a sure frame only if a louder one that overlaps it is no snore', async () => {
    const others = [...sound(6.5, [0.02], 0.1), ...sound(11.5, [0.02], 0.001)];
    const verdicts = await judge([...breaths([0, 5, 10], SURE), ...others]);
    expect(startsOf(verdicts.filter(({ isDoubtful }) => isDoubtful))).toEqual([6]);
  });

  it('leaves out talk that touches a snore, and a doubtful sound between snores', async () => {
    const snores = breaths([0, 5, 10, 15], SURE);
    const others = [...sound(6.5, [0.02, 0.02]), ...sound(12.5, [0.5, 0.5])];
    expect(await snoresAmong([...snores, ...others])).toEqual(startsOf(snores));
  });
});

describe('verdicts', () => {
  const frames = [0, 3.3, 8.9, 12.4, 21.9, 26, 60].flatMap((atSec, index) =>
    sound(atSec, [0, 0.9, 1, index / 7], 0.01 * (1 + index)),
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

  it('wait for the next breath, and for less than 10 s', async () => {
    const classifier = createRhythmClassifier(async () => saying(0.9));
    expect(await classifier.classify({ startSec: 100, samples: wave() })).toEqual([]);
    expect(classifier.advance(109)).toEqual([]);
    expect(startsOf(classifier.advance(110))).toEqual([100]);
    expect(classifier.flush()).toEqual([]);
  });

  it('survive a frame for which the model gives no number', async () => {
    const model = jest.fn().mockReturnValueOnce(saying(0.9)).mockReturnValueOnce(saying(NaN));
    const classifier = createRhythmClassifier(model);
    await classifier.classify({ startSec: 0, samples: wave() });
    await expect(classifier.classify({ startSec: 0.5, samples: wave() })).rejects.toThrow(
      'no number',
    );
    expect(classifier.flush()).toEqual(await judge(sound(0, [0.9])));
  });
});
