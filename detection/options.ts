import type { Classifier, Network } from '@/types/classifier';
import type { ClipAudio, Sensitivity, Span } from '@/types/detection';

/** `replaces` is the span of an earlier clip that must make way for this one. */
export type ClipListener = (clip: ClipAudio, replaces: Span | null) => void;

export interface DetectorOptions {
  classifier: Classifier;
  /** The bundled `meter` graph. */
  meter: Network;
  sensitivity: Sensitivity;
  /** Added to RMS dBFS to estimate the sound level in the room. */
  dbOffset: number;
  /** Until this much of the night has passed, audio feeds only the baseline. */
  delaySec?: number;
  /** Each voice then gets its share of the clips. */
  sharesRoom?: boolean;
  onClip?: ClipListener;
}
