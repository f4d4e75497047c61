import { scriptedClassifier } from '@/test/fakes/scriptedClassifier';

import { type Burst, everyFourSeconds, listen, loudestSample, tones } from './listen';

describe('the level of an episode', () => {
  it('averages the energy of its snores, without the pauses', async () => {
    const { episodes } = await listen(tones(30, [10, 12, 50], [14, 16, 60]));
    expect(episodes).toMatchObject([{ peakDb: 60, meanDb: 57.5 }]);
  });

  it('takes no loudness from a bang that shares its first frame', async () => {
    const classifier = scriptedClassifier(({ startSec }) => +(startSec > 10));
    const { episodes } = await listen(tones(30, [10, 10.3, 90], [10.8, 12.8, 50]), { classifier });
    expect(episodes).toMatchObject([{ peakDb: 50, meanDb: 50 }]);
  });

  it('leaves out the steady noise of the room', async () => {
    // 55 dB of snore and 50 dB of room make 56.2 dB.
    const audio = tones(20, [0, 20, 50], [10, 12, 56.2]);
    const { episodes } = await listen(audio, { sensitivity: 'high' });
    expect(episodes).toMatchObject([{ peakDb: 55, meanDb: 55 }]);
  });

  it.each([10.8, 29.8, 30, 30.4, 31.1, 31.9])(
    'leaves out a knock at %d s, as does its clip',
    async (sec) => {
      const { episodes, clips } = await listen(
        tones(50, ...everyFourSeconds(8, 55), [sec, sec + 0.3, 75]),
      );
      expect(episodes).toMatchObject([{ peakDb: 55, meanDb: 55 }]);
      expect(clips.map(({ peakDb }) => peakDb)).toEqual([55]);
      expect(loudestSample(clips, sec, sec + 0.3)).toBe(0);
    },
  );

  it('leaves out a rap on the door that outlasts half a second', async () => {
    const rap = [0, 0.2, 0.4, 0.6].map((sec): Burst => [30.5 + sec, 30.6 + sec, 78]);
    const { episodes } = await listen(
      tones(50, ...everyFourSeconds(8, 55), [30.5, 31.3, 68], ...rap),
    );
    expect(episodes).toMatchObject([{ peakDb: 55, meanDb: 55 }]);
  });

  it('leaves out a clock that ticks through every snore', async () => {
    const ticks = Array.from({ length: 30 }).flatMap((_, i): Burst[] => [
      [10.4 + i, 10.5 + i, 60],
      [10.5 + i, 10.6 + i, 55],
    ]);
    const { episodes } = await listen(tones(50, ...everyFourSeconds(8, 50), ...ticks));
    expect(episodes).toMatchObject([{ peakDb: 50, meanDb: 50 }]);
  });

  it('believes snoring that suddenly gets much louder', async () => {
    const audio = tones(50, ...everyFourSeconds(8, 75), ...everyFourSeconds(4, 50));
    expect((await listen(audio)).episodes).toMatchObject([{ peakDb: 75, meanDb: 72 }]);
  });
});
