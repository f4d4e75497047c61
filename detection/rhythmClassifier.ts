import { SAMPLE_RATE, type Classifier, type SoundModel, type Verdict } from '@/types/detection';

const NEXT_BREATH_SEC = { min: 2.5, max: 9 };

function normaliseLevel(samples: Float32Array, into: Float32Array) {
  let sum = 0;
  let squares = 0;
  for (let i = 0; i < samples.length; i++) {
    const sample = samples[i]!;
    sum += sample;
    squares += sample * sample;
  }
  const mean = sum / samples.length;
  const gain = 1 / Math.sqrt(Math.max(squares / samples.length - mean * mean, 1e-16));
  for (let i = 0; i < samples.length; i++) into[i] = (samples[i]! - mean) * gain;
}

function weigh(frame: Verdict, heard: Verdict[]): Verdict {
  let support = 0;
  for (const { startSec, snore } of heard) {
    const apart = Math.abs(startSec - frame.startSec);
    if (apart >= NEXT_BREATH_SEC.min && apart <= NEXT_BREATH_SEC.max)
      support = Math.max(support, snore);
  }
  const snore = frame.snore * (0.602 + 0.2 * support ** 8);
  const breathing = ((1 - snore) * frame.breathing) / (frame.breathing + frame.other || 1);
  return { startSec: frame.startSec, snore, breathing, other: 1 - snore - breathing };
}

/** Runs the model on each frame and trusts a snore more when another comes a breath away. */
export function createRhythmClassifier(model: SoundModel): Classifier {
  const normalised = new Float32Array(SAMPLE_RATE);
  const waiting: Verdict[] = [];
  let heard: Verdict[] = [];

  function advance(sec: number): Verdict[] {
    const due = waiting.filter(({ startSec }) => startSec + NEXT_BREATH_SEC.max < sec);
    waiting.splice(0, due.length);
    return due.map((frame) => weigh(frame, heard));
  }

  return {
    async classify({ startSec, samples }) {
      normaliseLevel(samples, normalised);
      const frame = { startSec, ...(await model(normalised)) };
      heard.push(frame);
      waiting.push(frame);
      const settled = advance(startSec);
      heard = heard.filter((old) => old.startSec >= startSec - 2 * NEXT_BREATH_SEC.max);
      return settled;
    },
    advance,
    flush: () => advance(Infinity),
  };
}
