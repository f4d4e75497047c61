import WEIGHTS from '@/assets/models/rhythm.json';
import type { Classifier, Network, Verdict } from '@/types/classifier';
import { SAMPLE_RATE } from '@/types/detection';

import { SNORE_CONFIDENCE } from '../Pipeline';
import { evidenceFor, type HeardFrame, MAX_BREATH_TICKS, toLogOdds } from './rhythmEvidence';
import { HOP_TICKS, toTicks } from '../ticks';

/** A verdict rests on the frames that overlap its own, and on their evidence. */
const REACH_TICKS = HOP_TICKS + MAX_BREATH_TICKS;
/** Under this, a frame beside a snore holds some other sound, which must stay out of the clips. */
const MIN_EDGE_PROBABILITY = 0.1;
/** Under this, what a snore frame holds may be a word next to the snore. */
const MIN_CLEAR_PROBABILITY = 0.8;
/** Snoring under way needs this much less evidence, which can start no false alarm. */
const UNDER_WAY_LOG_ODDS = 2;
/** Far under any microphone's noise. It keeps digital silence from dividing by zero. */
const SILENT_POWER = 1e-16;

interface ModelledFrame extends HeardFrame {
  raw: Verdict;
}

/** Writes `samples` without their mean and at an RMS of 1, and returns the power they had. */
export function normaliseLevel(samples: Float32Array, into: Float32Array): number {
  let sum = 0;
  let squares = 0;
  for (let i = 0; i < samples.length; i++) {
    const sample = samples[i]!;
    sum += sample;
    squares += sample * sample;
  }
  const mean = sum / samples.length;
  const power = Math.max(squares / samples.length - mean * mean, SILENT_POWER);
  const gain = 1 / Math.sqrt(power);
  for (let i = 0; i < samples.length; i++) into[i] = (samples[i]! - mean) * gain;
  return power;
}

/** Rhythm can only confirm the model, so talk between snores is never raised to a snore. */
function confidenceIn(frame: ModelledFrame, heard: ModelledFrame[], isUnderWay: boolean): number {
  const evidence = evidenceFor(frame, heard);
  const logOdds =
    WEIGHTS.bias +
    (isUnderWay ? UNDER_WAY_LOG_ODDS : 0) +
    WEIGHTS.thisSound * evidence.thisSound +
    WEIGHTS.secondSnore * evidence.secondSnore +
    WEIGHTS.thirdSnore * evidence.thirdSnore +
    WEIGHTS.surroundings * evidence.surroundings +
    WEIGHTS.length * evidence.length;
  return Math.min(frame.raw.snore, 1 / (1 + Math.exp(-logOdds)));
}

function verdictOn(frame: ModelledFrame, heard: ModelledFrame[], isUnderWay: boolean): Verdict {
  const { raw, tick } = frame;
  if (raw.snore < MIN_EDGE_PROBABILITY) return raw;
  // A snore's first and last frames hold too little of it to be sure of on their own.
  const overlapping = heard.filter((each) => Math.abs(each.tick - tick) <= HOP_TICKS);
  const snore = Math.max(...overlapping.map((each) => confidenceIn(each, heard, isUnderWay)));
  // The tail of a word can pass for a snore, but not in the frame that holds more of the word.
  const isOverruled = overlapping.some(
    (each) => each.power > frame.power && each.raw.snore < MIN_EDGE_PROBABILITY,
  );
  const breathingShare = raw.breathing / (raw.breathing + raw.other || 1);
  return {
    startSec: raw.startSec,
    isDoubtful: isOverruled || raw.snore < MIN_CLEAR_PROBABILITY,
    snore,
    breathing: (1 - snore) * breathingShare,
    other: (1 - snore) * (1 - breathingShare),
  };
}

/** Runs the model on each frame, and judges the frame together with the breaths around it. */
export function createRhythmClassifier(model: Network): Classifier {
  const normalised = new Float32Array(SAMPLE_RATE);
  const waiting: ModelledFrame[] = [];
  const heard: ModelledFrame[] = [];
  let lastSnoreTick = -Infinity;

  function settleBefore(tick: number): Verdict[] {
    const verdicts = [];
    while (waiting[0] && waiting[0].tick < tick) {
      const frame = waiting[0];
      const verdict = verdictOn(frame, heard, frame.tick - lastSnoreTick <= MAX_BREATH_TICKS);
      if (verdict.snore >= SNORE_CONFIDENCE) lastSnoreTick = frame.tick;
      verdicts.push(verdict);
      waiting.shift();
    }
    return verdicts;
  }

  return {
    async classify({ startSec, samples }) {
      const power = normaliseLevel(samples, normalised);
      const [snore = NaN, breathing = NaN, other = NaN] = await model(normalised);
      const raw = { startSec, snore, breathing, other };
      // Kept as evidence, it would spoil every verdict within reach.
      if (!Number.isFinite(raw.snore))
        throw new Error(`The model gave no number at ${startSec} s.`);
      const frame = { tick: toTicks(startSec), power, logOdds: toLogOdds(raw.snore), raw };
      const neededSince = (waiting[0] ?? frame).tick - REACH_TICKS;
      while (heard[0] && heard[0].tick < neededSince) heard.shift();
      heard.push(frame);
      waiting.push(frame);
      return settleBefore(frame.tick - REACH_TICKS);
    },
    advance: (sec) => settleBefore(toTicks(sec) - REACH_TICKS),
    flush: () => settleBefore(Infinity),
  };
}
