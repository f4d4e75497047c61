import type { Classifier, Frame, SoundLabel, Verdict } from '@/types/classifier';

/** A label, the confidence that the frame is a snore, or a snore that awaits proof. */
type Answer = SoundLabel | number | 'unclear';

/** It may throw, reject or never resolve, as a broken classifier would. */
export type Script = (frame: Frame) => Answer | Promise<Answer>;

export interface ScriptedClassifier extends Classifier {
  /** The start of every frame that it was given. */
  readonly frameStarts: number[];
}

/** Answers from a script. Each verdict is held back until `lateSec` more have been heard. */
export function scriptedClassifier(script: Script, { lateSec = 0 } = {}): ScriptedClassifier {
  const frameStarts: number[] = [];
  const waiting: Verdict[] = [];
  const advance = (sec: number) =>
    waiting.splice(0, waiting.filter(({ startSec }) => startSec + lateSec <= sec).length);

  return {
    frameStarts,
    advance,
    flush: () => waiting.splice(0),
    async classify(frame) {
      frameStarts.push(frame.startSec);
      const said = await script(frame);
      const awaitsProof = said === 'unclear';
      const answer = awaitsProof ? 'snore' : said;
      const confidences =
        typeof answer === 'number'
          ? { snore: answer, breathing: 0, other: 1 - answer }
          : { snore: 0.05, breathing: 0.05, other: 0.05, [answer]: 0.9 };
      waiting.push({ startSec: frame.startSec, ...confidences, awaitsProof });
      return advance(frame.startSec);
    },
  };
}

/** Calls a frame a snore if it overlaps any of these [from, to] seconds at all. */
export function snoresDuring(...times: [number, number][]): Script {
  return ({ startSec }) =>
    times.some(([from, to]) => startSec < to && from < startSec + 1) ? 'snore' : 'other';
}
