import { Clips } from '@/detection/Clips';
import { generate, setLevel, snore } from '@/tools/simulation/sounds';
import { scriptedClassifier } from '@/test/fakes/scriptedClassifier';
import { powerOf } from '@/utils/pcm';

import {
  type Burst,
  everyFourSeconds,
  listen,
  loudestSample,
  startDetector,
  times,
  TONE_PEAK,
  tones,
} from './listen';

const peaksOf = (clips) => clips.map(({ peakDb }) => peakDb);

describe('a clip', () => {
  it('spans its episode, with silence and short fades between the snores', async () => {
    const { clips } = await listen(tones(30, ...everyFourSeconds(3, 55)));
    expect(times(clips)).toEqual([[10, 20]]);
    expect(clips[0].samples).toHaveLength(160_000);
    expect(loudestSample(clips, 12, 14)).toBe(0);
    expect(loudestSample(clips, 14, 14.002)).toBeLessThan(0.1);
    expect(loudestSample(clips, 14.02, 14.03)).toBeCloseTo(TONE_PEAK);
    expect(loudestSample(clips, 15.998, 16)).toBeLessThan(0.1);
  });

  it.each([50, 90])('plays a snore of %d dB at one level and keeps its true peak', async (db) => {
    const { clips } = await listen(tones(20, [10, 12, db]).map((sample) => sample + 0.1));
    expect(clips[0].peakDb).toBe(db);
    expect(Math.max(...clips[0].samples)).toBeCloseTo(TONE_PEAK);
    expect(Math.min(...clips[0].samples)).toBeCloseTo(-TONE_PEAK);
  });

  /** Through a windowed sinc that is far steeper than the clips' own filter. */
  function dbfsAbove400Hz(samples) {
    const taps = Array.from({ length: 321 }, (_, tap) => {
      const at = tap - 160;
      const lowPass = at ? Math.sin(0.05 * Math.PI * at) / (Math.PI * at) : 0.05;
      return +!at - lowPass * Math.cos((Math.PI * at) / 322) ** 2;
    });
    const high = samples
      .slice(320)
      .map((_, i) => taps.reduce((sum, w, k) => sum + w * samples[i + k], 0));
    return 10 * Math.log10(powerOf(high));
  }

  it.each([
    ['a bright', 0],
    ['a deep', 72],
  ])('plays %s snore at about -18 dBFS above 400 Hz, without clipping', async (_, humDb) => {
    const hum = generate(1.5, (sec) => Math.sin((Math.PI * sec) / 1.5) * Math.sin(600 * sec));
    const cues = [snore(1.5, { db: 55 }), setLevel(hum, humDb)].map((samples) => ({
      atSec: 5,
      samples,
    }));
    const { clips } = await listen({ seconds: 10, cues });
    expect(Math.abs(dbfsAbove400Hz(clips[0].samples) + 18)).toBeLessThan(3);
    expect(loudestSample(clips)).toBeLessThan(0.801);
    expect(clips[0].samples.filter((sample) => Math.abs(sample) > 0.799).length).toBeLessThan(60);
  });

  describe.each([0, 19])('with verdicts %d s late', (lateSec) => {
    const late = () => ({ classifier: scriptedClassifier(() => 'snore', { lateSec }) });

    it.each([10, 30, 102, 166])('keeps the 30 s around a peak at %d s', async (atSec) => {
      const audio = tones(210, ...everyFourSeconds(40, 50), [atSec, atSec + 2, 70]);
      const { clips } = await listen(audio, late());
      expect(peaksOf(clips)).toEqual([70]);
      const [[from, to]] = times(clips);
      expect(to - from).toBeGreaterThan(26);
      expect(to - from).toBeLessThanOrEqual(30);
      for (let sec = from + 0.5; sec < to; sec++) {
        const isPeak = sec > atSec && sec < atSec + 2;
        const expected = (sec - 10) % 4 > 2 ? 0 : isPeak ? TONE_PEAK : TONE_PEAK / 10;
        expect(loudestSample(clips, sec, sec + 0.1)).toBeCloseTo(expected);
      }
    });

    it('is whole just after an episode that outlasted the memory', async () => {
      const audio = tones(160, ...everyFourSeconds(25, 50), [112.5, 115, 60]);
      const { clips } = await listen(audio, late());
      expect(times(clips)[1]).toEqual([112.5, 115]);
      expect(loudestSample(clips, 112.5, 112.6)).toBeCloseTo(TONE_PEAK);
    });

    it('is handed over within a minute of snoring that goes on', async () => {
      const { detector, clips } = startDetector(late());
      await detector.push(tones(72, ...everyFourSeconds(16, 50)));
      expect(times(clips)).toEqual([[10, 40]]);
    });
  });

  it('replaces the quietest of 20 only if it is louder', async () => {
    const levels = [...new Array(20).fill(60).fill(50, 7, 8), 49, 50, 55, 70];
    const bursts = levels.map((db, i): Burst => [10 + 10 * i, 12 + 10 * i, db]);
    const handedOver = [];
    const onClip = ({ peakDb }, replaces) => handedOver.push({ peakDb, replaces });
    const { episodes } = await listen(tones(260, ...bursts), { onClip });
    expect(episodes).toHaveLength(24);
    expect(handedOver.slice(0, 20).every(({ replaces }) => replaces === null)).toBe(true);
    expect(handedOver.slice(20)).toEqual([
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

describe('in a shared room', () => {
  /** Offers a second of each, ten seconds apart. Those over 60 dB are the partner's. */
  function keptOf(levels, episodeAt) {
    const kept = new Map();
    const clips = new Clips(
      ({ startSec, peakDb }, replaces) => {
        kept.delete(replaces?.startSec);
        kept.set(startSec, peakDb);
      },
      (tick) => (levels[tick / 100] > 60 ? 2 : 1),
    );
    levels.forEach((peakDb, index) => {
      const piece = { start: 100 * index, end: 100 * index + 10, samples: tones(1) };
      clips.offer({ episode: episodeAt(piece), peakTick: piece.start, peakDb, pieces: [piece] });
    });
    return [...kept.values()].sort();
  }
  const rising = (from, count) => Array.from({ length: count }, (_, i) => from + i);

  it.each([
    ['first', [...rising(61, 25), ...rising(40, 15)]],
    ['last', [...rising(40, 15), ...rising(61, 25)]],
  ])('a louder partner who snores %s gets half of the 20 clips', (_, levels) => {
    expect(keptOf(levels, (piece) => piece)).toEqual([...rising(45, 10), ...rising(76, 10)]);
  });

  it('each voice of one episode gets a clip', () => {
    const episode = { start: 0, end: 1000 };
    expect(keptOf([50, 52, 70, 75, 72, 51], () => episode)).toEqual([52, 75]);
  });
});
