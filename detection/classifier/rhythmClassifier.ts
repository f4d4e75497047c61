import RULE from '@/assets/models/rhythm.json';
import type { Classifier, Network, Verdict } from '@/types/classifier';

import { SNORE_CONFIDENCE } from '../Pipeline';
import { HOP_TICKS, toTicks } from '../ticks';
import { type HeardFrame, toHeardFrame, toProbability } from './heardFrame';
import { Proof } from './Proof';
import {
  evidenceFor,
  FUTURE_TICKS,
  MIN_CLEAR_PROBABILITY,
  MIN_OWN_PROBABILITY,
  PAST_TICKS,
  type Rule,
  takesASnoresPlace,
  weigh,
} from './rhythmEvidence';

/** A verdict rests on the frames that overlap its own, and on their evidence. */
const WAIT_TICKS = HOP_TICKS + FUTURE_TICKS;
/** Under this, a frame beside a snore holds some other sound, which must stay out of the clips. */
const MIN_EDGE_PROBABILITY = 0.1;
/** Snoring that is proven or under way vouches for a weaker breath too, most of all between snores. */
const MIN_VOUCHED_PROBABILITY = { any: 0.25, between: 0.05 };
/** How much less evidence is needed while snoring is under way. */
const UNDER_WAY_LOG_ODDS = 2;
/** Snoring must pass unaided this often, or one false alarm could feed itself all night. */
const UNAIDED_EVERY_TICKS = toTicks(60);
const SPEECH_PROBABILITY = 0.5;
/** Talk that a snore drowns is heard in the frames around it, if at least this much on average. */
const SPEECH_AROUND_PROBABILITY = 0.27;

interface JudgedFrame extends HeardFrame {
  rhythmLogOdds?: number;
}

const verdictOn = (frame: HeardFrame, snore: number): Verdict => ({
  startSec: frame.startSec,
  snore,
  breathing: (1 - snore) * frame.breathing,
  other: (1 - snore) * (1 - frame.breathing),
  snoreAlone: frame.snore,
  isDoubtful: false,
  awaitsProof: false,
  hasSpeech: frame.speech >= SPEECH_PROBABILITY,
});

function isAmidTalk(frame: HeardFrame, heard: HeardFrame[]): boolean {
  let excess = 0;
  for (let index = 0; index < heard.length; index++) {
    const { tick, speech } = heard[index]!;
    const later = tick - frame.tick;
    if (later <= FUTURE_TICKS && later >= -FUTURE_TICKS)
      excess += speech - SPEECH_AROUND_PROBABILITY;
  }
  return excess > 0;
}

/** Runs the network on each frame, and judges the frame together with the breaths around it. */
export function createRhythmClassifier(network: Network, rule: Rule = RULE): Classifier {
  const heard: JudgedFrame[] = [];
  const proof = new Proof(rule);
  /** How many of the frames heard have their verdict. */
  let settled = 0;
  let lastSnoreTick = -Infinity;
  let lastUnaidedTick = -Infinity;

  const isUnderWay = ({ tick }: HeardFrame) =>
    tick - lastSnoreTick <= PAST_TICKS && tick - lastUnaidedTick <= UNAIDED_EVERY_TICKS;

  function mayBeSnore(frame: HeardFrame): boolean {
    const { snore, speech, tick } = frame;
    if (snore >= MIN_OWN_PROBABILITY) return true;
    if (snore < MIN_VOUCHED_PROBABILITY.between) return false;
    if (!isUnderWay(frame) && !proof.reaches(tick)) return false;
    if (snore >= MIN_VOUCHED_PROBABILITY.any) return true;
    return speech < SPEECH_PROBABILITY && takesASnoresPlace(frame, heard);
  }

  /** A snore's first and last frames hold too little of it to be sure of, so the best one speaks. */
  function bestLogOdds(overlapping: JudgedFrame[]): number {
    let logOdds = -Infinity;
    for (const each of overlapping) {
      if (!mayBeSnore(each)) continue;
      each.rhythmLogOdds ??= weigh(evidenceFor(each, heard), rule);
      logOdds = Math.max(logOdds, each.rhythmLogOdds);
    }
    return logOdds;
  }

  function settleNext(): Verdict {
    const frame = heard[settled++]!;
    if (frame.snore < MIN_EDGE_PROBABILITY && !mayBeSnore(frame)) {
      proof.commotion.hear(frame);
      return verdictOn(frame, frame.snore);
    }
    const overlapping = heard
      .slice(Math.max(0, settled - 2), settled + 1)
      .filter(({ tick }) => Math.abs(tick - frame.tick) <= HOP_TICKS);
    const logOdds = bestLogOdds(overlapping);
    const allowance = isUnderWay(frame) ? UNDER_WAY_LOG_ODDS : 0;
    const verdict = verdictOn(frame, toProbability(logOdds + allowance));
    if (verdict.snore < SNORE_CONFIDENCE) return verdict;

    verdict.hasSpeech ||= isAmidTalk(frame, heard);
    // The tail of a word can pass for a snore, but not in the frame that holds more of the word.
    verdict.isDoubtful =
      frame.snore < MIN_CLEAR_PROBABILITY ||
      overlapping.some(
        (each) => each.loudness > frame.loudness && each.snore < MIN_EDGE_PROBABILITY,
      );
    lastSnoreTick = frame.tick;
    if (toProbability(logOdds) >= SNORE_CONFIDENCE) {
      lastUnaidedTick = frame.tick;
      proof.hear(frame, logOdds, !verdict.isDoubtful);
    }
    verdict.awaitsProof = !proof.reaches(frame.tick);
    return verdict;
  }

  function settleBefore(tick: number): Verdict[] {
    const verdicts = [];
    while (settled < heard.length && heard[settled]!.tick < tick) verdicts.push(settleNext());
    return verdicts;
  }

  return {
    async classify({ startSec, samples }) {
      heard.push(toHeardFrame(startSec, await network(samples)));
      const neededSince = heard[settled]!.tick - HOP_TICKS - PAST_TICKS;
      for (; heard[0]!.tick < neededSince; settled--) heard.shift();
      return settleBefore(toTicks(startSec) - WAIT_TICKS);
    },
    advance: (sec) => settleBefore(toTicks(sec) - WAIT_TICKS),
    flush: () => settleBefore(Infinity),
  };
}
