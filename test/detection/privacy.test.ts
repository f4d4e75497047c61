import fc from 'fast-check';

import { Pipeline } from '@/detection/Pipeline';
import { ONE_BAND_METER } from '@/tools/simulation/oneBandMeter';
import { type Cue, endOfCue, snore, speech } from '@/tools/simulation/sounds';
import { scriptedClassifier, snoresDuring } from '@/test/fakes/scriptedClassifier';

import { type Burst, everyFourSeconds, listen, loudestSample, times, tones } from './listen';

describe('privacy', () => {
  it('keeps only the last 5 s of a room in memory', () => {
    const classifier = scriptedClassifier(() => 'other');
    const pipeline = new Pipeline({
      classifier,
      meter: ONE_BAND_METER,
      sensitivity: 'medium',
      dbOffset: 100,
    });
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

  /** Takes every frame for a snore, and sets a flag on those that hold any of these times. */
  function flagging(flag, ...spans) {
    const sure = scriptedClassifier(() => 'snore');
    const classify = async (frame) => {
      const isSet = spans.some(([from, to]) => frame.startSec > from - 1 && frame.startSec < to);
      return (await sure.classify(frame)).map((verdict) => ({ ...verdict, [flag]: isSet }));
    };
    return { classifier: { ...sure, classify } };
  }
  const doubting = (burst) => flagging('isDoubtful', burst);

  it('counts snoring under talk, but keeps no clip of it', async () => {
    const night = await listen(
      tones(140, ...everyFourSeconds(30, 60)),
      flagging('hasSpeech', [0, 140]),
    );
    expect(times(night.episodes)).toEqual([[10, 128]]);
    expect(times(night.clips)).toEqual([]);
  });

  it('takes the clip from after the talk, though the snoring under it was louder', async () => {
    const audio = tones(140, ...everyFourSeconds(30, 55), ...everyFourSeconds(12, 60));
    const { clips } = await listen(audio, flagging('hasSpeech', [0, 60]));
    expect(times(clips)).toEqual([[66, 80]]);
    expect(clips[0].peakDb).toBe(55);
  });

  it('leaves out snores that drowned the talk around them', async () => {
    const audio = tones(40, ...everyFourSeconds(5, 60));
    const { clips } = await listen(audio, flagging('hasSpeech', [10, 11], [27, 28]));
    expect(times(clips)).toEqual([]);
  });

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
