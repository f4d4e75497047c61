import { SNORE_CONFIDENCE } from '@/detection/Pipeline';
import { createRhythmClassifier } from '@/detection/classifier/rhythmClassifier';

const toLogOdds = (probability) => Math.log(probability / (1 - probability));

/** The samples are the frame's reading, and the network only hands them on. */
const frameOf = ({
  startSec,
  snore,
  breathing = 0.27,
  speech = 0.01,
  loudness = 0,
  bands = [1, -1],
}) => ({
  startSec,
  samples: Float32Array.of(...[snore, breathing, speech].map(toLogOdds), loudness, ...bands),
});
/** Near the shipped ones, but fixed, so that these cases outlive a calibration. */
const RULE = {
  thisSound: 0.1,
  likelySounds: 2.4,
  comesAgain: 1.05,
  length: -2.05,
  noRest: -1.5,
  bias: -4.4,
  lastingFrom: 1.5,
  plainFrom: 4,
  extraWhenBusy: 4,
};
const scriptedClassifier = () => createRhythmClassifier((reading) => reading, RULE);

/** Overlapping frames from `atSec`, to which the network gives these probabilities of a snore. */
const sound = (atSec, probabilities, more = {}) =>
  probabilities.map((snore, index) => ({ startSec: atSec + index / 2, snore, ...more }));

const LIKELY = [0.93, 0.93, 0.93];
const CERTAIN = [0.999, 0.999];
const SURE = [0.99, 0.99, 0.99];
const FAINTLY_LIKELY = [0.77, 0.77];
const UNCLEAR = [0.7, 0.7];
const breaths = (times, probabilities, more?) =>
  times.flatMap((atSec) => sound(atSec, probabilities, more));
const paced = (fromSec, count, everySec = 4) =>
  Array.from({ length: count }, (_, index) => fromSec + index * everySec);

async function judge(frames, { advancing = false } = {}) {
  const classifier = scriptedClassifier();
  const verdicts = [];
  for (const frame of frames.toSorted((a, b) => a.startSec - b.startSec)) {
    if (advancing) verdicts.push(...classifier.advance(frame.startSec));
    verdicts.push(...(await classifier.classify(frameOf(frame))));
  }
  return [...verdicts, ...classifier.flush()];
}

const startsOf = (frames) => frames.map(({ startSec }) => startSec);
const startsWhere = async (frames, holds) => startsOf((await judge(frames)).filter(holds));
const isSnore = ({ snore }) => snore >= SNORE_CONFIDENCE;
const snoresAmong = (frames) => startsWhere(frames, isSnore);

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

describe('proof', () => {
  const provenAmong = (frames) => startsWhere(frames, (each) => isSnore(each) && !each.awaitsProof);
  const unlike = { bands: [-1, 1] };

  it('comes from the second plain snore', async () => {
    expect(await provenAmong(breaths([0, 4, 8], SURE))).toEqual([5, 8, 8.5, 9]);
  });

  it.each([
    [3, 90],
    [4, 92],
    [8, 96],
    [14, 140],
  ])('comes from a likely snore every %d s after %d s', async (everySec, provenSec) => {
    const frames = breaths(paced(0, 40, everySec), LIKELY);
    const proven = await provenAmong(frames);
    expect(proven).toEqual(startsOf(frames).filter((sec) => sec >= provenSec));
  });

  it('comes within minutes for a sleeper who snores twice and then rests', async () => {
    const frames = paced(0, 20, 60).flatMap((atSec) => breaths(paced(atSec, 2), LIKELY));
    expect((await provenAmong(frames))[0]).toBe(420);
  });

  it('never comes from faintly likely sounds, as of a heavy breather, however long', async () => {
    const frames = breaths(paced(0, 500), FAINTLY_LIKELY);
    expect((await snoresAmong(frames)).length).toBeGreaterThan(900);
    expect(await provenAmong(frames)).toEqual([]);
  });

  it('does not come from one growl, however plain', async () => {
    const growl = breaths([0, 3], CERTAIN);
    expect(await snoresAmong(growl)).toEqual(startsOf(growl));
    expect(await provenAmong(growl)).toEqual([]);
  });

  it('never comes from short runs of different sounds, however many the night holds', async () => {
    const runs = paced(0, 30, 700).flatMap((atSec, index) =>
      breaths(paced(atSec, 12), LIKELY, { bands: [index, -index] }),
    );
    expect(await snoresAmong(runs)).toEqual(startsOf(runs));
    expect(await provenAmong(runs)).toEqual([]);
  });

  it('comes from short bouts of the same sound, even hours apart', async () => {
    const bouts = [0, 7000].flatMap((atSec) => breaths(paced(atSec, 12), LIKELY));
    expect((await provenAmong(bouts))[0]).toBe(7005);
  });

  it.each([
    ['holds for a sleeper who then turns over and sounds different', 12, 200, unlike, true],
    ['lets a short bout within half an hour prove itself', 3, 1700, unlike, true],
    ['runs out for other sounds', 12, 1900, unlike, false],
    ['holds all night for the same sound', 12, 9000, {}, true],
    ['does not hold all night after three snores', 3, 9000, {}, false],
  ])('%s', async (_, snores, atSec, more, isProven) => {
    const later = breaths(paced(atSec, 3), [0.9, 0.9, 0.9], more);
    const proven = await provenAmong([...breaths(paced(0, snores), CERTAIN), ...later]);
    expect(proven.at(-1) >= atSec).toBe(isProven);
  });

  it('reaches only five minutes into heavy breathing that follows without a pause', async () => {
    const frames = [
      ...breaths([0, 4, 8], CERTAIN),
      ...breaths(paced(12, 200), FAINTLY_LIKELY, unlike),
    ];
    expect((await provenAmong(frames)).at(-1)).toBeCloseTo(300, -2);
  });

  it('is not handed on all night from one creak to the next', async () => {
    const creaks = paced(1500, 10, 1500).flatMap((atSec) =>
      breaths([atSec, atSec + 4], LIKELY, { bands: [atSec, -atSec] }),
    );
    expect((await provenAmong([...breaths([0, 4, 8], CERTAIN), ...creaks])).at(-1)).toBe(1505);
  });

  it('comes as surely from a slow breather’s short snores', async () => {
    const frames = breaths(paced(0, 20, 12), [0.87, 0.87]);
    expect((await provenAmong(frames))[0]).toBe(120);
  });

  describe('in a busy room', () => {
    const noises = (untilSec, more?) => breaths(paced(0, untilSec / 4), [0.01, 0.01, 0.01], more);
    const bout = (atSec, more?) => breaths(paced(atSec, 8), [0.98, 0.98, 0.98], more);
    const allNight = [...noises(4100, { loudness: -9 }), ...bout(602)];

    it.each([
      ['does not come from one short bout', noises(600), bout(620), false],
      ['comes from a still plainer one', noises(600), breaths(paced(620, 3), CERTAIN), true],
      ['is as easy as before, once the room is quiet', noises(600), bout(2400), true],
      ['is no harder after breathing', noises(600, { breathing: 0.95 }), bout(620), true],
      ['is no harder after talk', noises(600, { speech: 0.95 }), bout(620), true],
      ['comes when the same sound returns', allNight, bout(4002), true],
      ['does not come from a second, different sound', allNight, bout(4002, unlike), false],
    ])('%s', async (_, before, snores, isProven) => {
      expect((await provenAmong([...before, ...snores])).length > 0).toBe(isProven);
    });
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
