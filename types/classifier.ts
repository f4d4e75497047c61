import type { NETWORK_ASSETS } from '@/assets/models';

export type SoundLabel = 'snore' | 'breathing' | 'other';
export type Confidences = Record<SoundLabel, number>;

/** A bundled `.tflite` graph with one input and one output, which the next call may overwrite. */
export type Network = (input: Float32Array) => Float32Array | Promise<Float32Array>;
export type NetworkName = keyof typeof NETWORK_ASSETS;
export type LoadNetwork = (name: NetworkName) => Promise<Network>;

/** One second of raw audio. The samples are reused once `classify` resolves. */
export interface Frame {
  startSec: number;
  samples: Float32Array;
}

export interface Verdict extends Confidences {
  startSec: number;
  /** How like a snore the frame is by itself, without the breaths around it. */
  snoreAlone?: number;
  /** The frame may be a snore only for the company it keeps, and hold some other sound too. */
  isDoubtful?: boolean;
  /** Nobody has surely snored of late, so this snore counts only if one that awaits nothing follows. */
  awaitsProof?: boolean;
  /** Talk, a podcast or television can be heard in the frame, if only faintly or under a snore. */
  hasSpeech?: boolean;
}

/**
 * Gives every frame exactly one verdict, in frame order. A verdict may come some seconds late,
 * because snores come in rhythm and later frames are evidence too.
 */
export interface Classifier {
  /** Takes the next frame and returns the verdicts that are now settled. */
  classify(frame: Frame): Promise<Verdict[]>;
  /** Promises that no further frame starts before `sec`, and returns what that settles. */
  advance(sec: number): Verdict[];
  /** Settles every waiting frame on the evidence so far. More frames may follow. */
  flush(): Verdict[];
  /** Turns the sound of one snore into numbers that tell sleepers apart. */
  voiceprintOf?: Network;
}
