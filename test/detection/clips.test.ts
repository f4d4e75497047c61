import fc from 'fast-check';

import { Pipeline } from '@/detection/Pipeline';
import { type Cue, endOfCue, snore, speech } from '@/tools/simulation/sounds';
import { scriptedClassifier, snoresDuring } from '@/test/fakes/scriptedClassifier';

import { type Burst, listen, loudestSample, times, tones } from './listen';

const everyFourSeconds = (count: number, db: number) =>
  Array.from({ length: count }, (_, i): Burst => [10 + 4 * i, 12 + 4 * i, db]);

describe('a clip', () => {
  it('spans its episode, with silence and short fades between the snores', async () => {
    const { clips } = await listen(tones(30, ...everyFourSeconds(3, 55)));
    expect(times(clips)).toEqual([[10, 20]]);
    expect(clips[0].samples).toHaveLength(160_000);
    expect(loudestSample(clips, 12, 14)).toBe(0);
    expect(loudestSample(clips, 14, 14.002)).toBeLessThan(0.1);
    expect(loudestSample(clips, 14.02, 14.03)).toBeCloseTo(0.7);
    expect(loudestSample(clips, 15.998, 16)).toBeLessThan(0.1);
  });

  it.each([42, 90])('plays a snore of %d dB at one level and keeps its true peak', async (db) => {
    const { clips } = await listen(tones(20, [10, 12, db]).map((sample) => sample + 0.1));
    expect(clips[0].peakDb).toBe(db);
    expect(Math.max(...clips[0].samples)).toBeCloseTo(0.7);
    expect(Math.min(...clips[0].samples)).toBeCloseTo(-0.7);
  });

  describe.each([0, 19])('with verdicts %d s late', (lateSec) => {
    const late = () => ({ classifier: scriptedClassifier(() => 'snore', { lateSec }) });

    it.each([10, 30, 150, 306])('keeps the 30 s around a peak at %d s', async (atSec) => {
      const audio = tones(340, ...everyFourSeconds(75, 50), [atSec, atSec + 2, 70]);
      const { clips } = await listen(audio, late());
      expect(clips).toMatchObject([{ peakDb: 70 }]);
      const [[from, to]] = times(clips);
      expect(to - from).toBeGreaterThan(26);
      expect(to - from).toBeLessThanOrEqual(30);
      for (let sec = from + 0.5; sec < to; sec++) {
        const isPeak = sec > atSec && sec < atSec + 2;
        const expected = (sec - 10) % 4 > 2 ? 0 : isPeak ? 0.7 : 0.07;
        expect(loudestSample(clips, sec, sec + 0.1)).toBeCloseTo(expected);
      }
    });

    it('is whole just after an episode that outlasted the memory', async () => {
      const audio = tones(260, ...everyFourSeconds(50, 50), [212.5, 215, 60]);
      const { clips } = await listen(audio, late());
      expect(times(clips)[1]).toEqual([212.5, 215]);
      expect(loudestSample(clips, 212.5, 212.6)).toBeCloseTo(0.7);
    });
  });

  it('replaces the quietest of 20 only if it is louder', async () => {
    const levels = [...new Array(20).fill(60).fill(50, 7, 8), 49, 50, 55, 70];
    const bursts = levels.map((db, i): Burst => [10 + 10 * i, 12 + 10 * i, db]);
    const { clips, episodes } = await listen(tones(260, ...bursts));
    expect(episodes).toHaveLength(24);
    expect(clips.slice(0, 20).every(({ replaces }) => replaces === null)).toBe(true);
    expect(clips.slice(20)).toMatchObject([
      { peakDb: 55, replaces: { startSec: 80, durationSec: 2 } },
      { peakDb: 70, replaces: { startSec: 230, durationSec: 2 } },
    ]);
  });

  it('that cannot be handed over does not stop the scoring', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const onClip = () => {
      throw new Error('storage is full');
    };
    const night = await listen(tones(40, [10, 12, 60], [25, 27, 60]), { onClip });
    expect(night.episodes).toHaveLength(2);
    expect(night.gaps).toEqual([]);
    warn.mockRestore();
  });
});

describe('privacy', () => {
  it('keeps only the last 5 s of a room in memory', () => {
    const classifier = scriptedClassifier(() => 'other');
    const pipeline = new Pipeline({ classifier, sensitivity: 'medium', dbOffset: 100 });
    for (let sec = 0; sec < 20; sec++) {
      pipeline.sound.write(tones(1));
      pipeline.analyse();
    }
    const memory = new Float32Array(20 * 16_000);
    pipeline.sound.read(0, memory);
    expect(memory.findIndex((sample) => sample !== 0) / 16_000).toBeCloseTo(15);
  });

  it('leaves out a sound that only one of its frames takes for a snore', async () => {
    const classifier = scriptedClassifier(({ startSec }) => +(startSec < 13 || startSec > 14));
    const audio = tones(25, [9, 11, 60], [13, 13.6, 55], [15, 17, 60]);
    const { clips } = await listen(audio, { classifier });
    expect(times(clips)).toEqual([[9, 17]]);
    expect(loudestSample(clips, 11, 15)).toBe(0);
  });

  /** Takes every frame for a snore, and is doubtful of those that hold any of `burst`. */
  function doubting([from, to]: Burst) {
    const sure = scriptedClassifier(() => 'snore');
    const classify = async (frame) => {
      const isDoubtful = frame.startSec > from - 1 && frame.startSec < to;
      return (await sure.classify(frame)).map((verdict) => ({ ...verdict, isDoubtful }));
    };
    return { classifier: { ...sure, classify } };
  }

  it.each([5, 7.5, 13, 17.5, 20])('leaves out a loud but doubtful sound at %d s', async (atSec) => {
    const word: Burst = [atSec, atSec + 1, 70];
    const { clips } = await listen(tones(25, [9, 12.5, 60], [14.5, 17, 60], word), doubting(word));
    expect(times(clips)).toEqual([[9, 17]]);
    expect(clips[0].peakDb).toBe(60);
    expect(loudestSample(clips, 12.5, 14.5)).toBe(0);
  });

  it('counts an episode of doubtful frames alone, but keeps no clip of it', async () => {
    const sound: Burst = [9, 11, 60];
    const { episodes, clips } = await listen(tones(20, sound), doubting(sound));
    expect(episodes).toMatchObject([{ startSec: 9, durationSec: 2, peakDb: 60, meanDb: 60 }]);
    expect(clips).toEqual([]);
  });

  /** A bedroom's echo, which falls by 60 dB in 0.4 s. */
  const withEcho = (cue: Cue) => [
    cue,
    ...[23, 41, 67, 89, 113, 149, 181, 223, 269, 311].map((ms) => ({
      ...cue,
      atSec: cue.atSec + ms / 1000,
      gainDb: -5 - 0.15 * ms,
    })),
  ];
  const between = (min: number, max: number) =>
    fc.noBias(fc.integer({ min: min * 100, max: max * 100 })).map((value) => value / 100);
  const sound = (minSec: number, maxDb: number) =>
    fc.record({ seconds: between(minSec, 2), db: between(44, maxDb), seed: fc.nat(999) });

  it.each([
    ['a dry room', (cue: Cue) => [cue]],
    ['a room with an echo', withEcho],
  ])('leaves out speech half a second before, between or after snores in %s', async (_, room) => {
    const talk = sound(0.25, 75);
    const snored = sound(0.75, 70);
    await fc.assert(
      fc.asyncProperty(fc.tuple(talk, snored, talk, snored, talk), async (sounds) => {
        let atSec = 5;
        const cues = sounds.map(({ seconds, ...options }, index) => {
          const cue = { atSec, samples: (index % 2 ? snore : speech)(seconds, options) };
          atSec += seconds + 0.5;
          return cue;
        });
        const spans = cues.map((cue): [number, number] => [cue.atSec, endOfCue(cue)]);
        // The worst case: a frame counts as a snore if it holds a single sample of one.
        const classifier = scriptedClassifier(snoresDuring(spans[1], spans[3]));
        const { clips } = await listen({ seconds: 19, cues: cues.flatMap(room) }, { classifier });
        const isHeard = spans.map((span) => loudestSample(clips, ...span) > 0);
        expect([isHeard[0], isHeard[2], isHeard[4]]).toEqual([false, false, false]);
        expect(isHeard).toContain(true);
      }),
      { seed: 1, numRuns: 80, endOnFailure: true },
    );
  });
});
