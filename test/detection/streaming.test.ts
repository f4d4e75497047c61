import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { scriptedClassifier } from '@/test/fakes/scriptedClassifier';
import { GAP_REASONS } from '@/types/detection';
import { sumOf } from '@/utils/numbers';
import { endOf } from '@/utils/spans';

import { type Burst, startDetector, tones } from './listen';

const tenths = (max: number) => fc.integer({ min: 1, max: max * 10 }).map((value) => value / 10);
const burst = fc
  .tuple(tenths(40), tenths(4), fc.integer({ min: 31, max: 90 }))
  .map(([from, seconds, db]): Burst => [from, from + seconds, db]);
const nights = fc.record({
  parts: fc.array(
    fc.record({
      samples: fc.noBias(fc.nat(40 * 16_000)),
      bursts: fc.array(burst, { maxLength: 25, size: 'max' }),
      gapSec: fc.nat(5000).map((ms) => ms / 1000),
      reason: fc.constantFrom(...GAP_REASONS),
    }),
    { minLength: 1, maxLength: 4 },
  ),
  /** Used in turn. Null throws. */
  answers: fc.array(fc.option(fc.constantFrom(0.1, 0.7, 1), { freq: 30 }), { minLength: 20 }),
  /** All other snores await proof. */
  plainEvery: fc.constantFrom(1, 1, 40),
  lateSec: fc.constantFrom(0, 3, 9),
});

async function run({ parts, answers, plainEvery, lateSec }, sizes = [Infinity], isSlow = false) {
  let calls = 0;
  const script = async () => {
    if (isSlow) await new Promise(setImmediate);
    const answer = answers[calls++ % answers.length];
    if (answer === null) throw new Error('broken');
    return answer > 0.6 && calls % plainEvery > 0 ? 'unclear' : answer;
  };
  const { detector, clips } = startDetector({
    classifier: scriptedClassifier(script, { lateSec }),
  });
  for (const { samples, bursts, gapSec, reason } of parts) {
    const audio = tones(40, ...bursts).subarray(0, samples);
    for (let at = 0, turn = 0; at < audio.length; turn++) {
      const buffer = audio.subarray(at, (at += sizes[turn % sizes.length]));
      const analysed = detector.push(buffer);
      buffer.fill(1);
      if (turn % 3 === 0 || at >= audio.length) await analysed;
      if (isSlow) detector.measurements();
    }
    detector.skip(gapSec, reason);
  }
  await detector.finish();
  const hashed = clips.map((clip) => ({
    ...clip,
    samples: createHash('md5').update(clip.samples).digest('hex'),
  }));
  return { ...detector.measurements(), clips: hashed, pushedSec: detector.elapsedSec };
}

it('gives one result whatever the buffer sizes and the speed of the classifier', async () => {
  const sizes = fc.array(fc.integer({ min: 1, max: 40_000 }), { maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(nights, sizes, async (night, someSizes) => {
      expect(await run(night, [...someSizes, 1023], true)).toEqual(await run(night));
    }),
    { seed: 1, numRuns: 60, endOnFailure: true },
  );
});

it('accounts for all time once, and keeps every clip inside its episode', async () => {
  await fc.assert(
    fc.asyncProperty(nights, async (night) => {
      const { elapsedSec, listenedSec, pushedSec, episodes, gaps, clips } = await run(night);
      expect(Math.abs(elapsedSec - pushedSec)).toBeLessThan(0.15);
      expect(listenedSec + sumOf(gaps, (gap) => gap.durationSec)).toBeCloseTo(elapsedSec);

      const spans = [...episodes, ...gaps].sort((a, b) => a.startSec - b.startSec);
      spans.forEach((span, index) => {
        expect(span.durationSec).toBeGreaterThan(0);
        expect(endOf(span)).toBeLessThanOrEqual(spans[index + 1]?.startSec ?? elapsedSec);
      });
      episodes.forEach((episode) => {
        expect(episode.durationSec).toBeGreaterThanOrEqual(1);
        expect(episode.meanDb).toBeLessThanOrEqual(episode.peakDb);
        expect(episode.meanDb % 0.5).toBe(0);
      });
      const holders = clips.map((clip) =>
        episodes.find((each) => each.startSec <= clip.startSec && endOf(clip) <= endOf(each)),
      );
      expect(new Set(holders).size).toBe(clips.length);
      clips.forEach(({ peakDb }, index) =>
        expect(peakDb).toBeLessThanOrEqual(holders[index].peakDb),
      );
    }),
    { seed: 2, numRuns: 150, endOnFailure: true },
  );
});
