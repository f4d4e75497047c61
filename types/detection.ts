import type { Voice, Voiceprint } from './voices';

/** Stored with each recording. It rises with every release that would score a night differently. */
export const DETECTOR_VERSION = 4;

/** All audio in the app is mono float32 at this rate. */
export const SAMPLE_RATE = 16_000;

export const SENSITIVITIES = ['low', 'medium', 'high'] as const;
export type Sensitivity = (typeof SENSITIVITIES)[number];

/** Times count from the night's start, in steps of 0.1 s. Levels come in steps of 0.5 dB. */
export interface Span {
  startSec: number;
  durationSec: number;
}

/** Snoring in one voice and at about one level. */
export interface EpisodePart {
  durationSec: number;
  peakDb: number;
  meanDb: number;
  /** Missing where no voice was told. */
  voice?: Voice;
}

export interface Episode extends Span, EpisodePart {
  /** Where it is long or changes voice: two or more parts, in order, that fill it exactly. */
  parts?: EpisodePart[];
  /** 0 to 1, in hundredths. */
  confidence: number;
}

/** Stored by position, so only append. */
export const GAP_REASONS = [
  'microphoneBusy',
  'noAudio',
  'detectorFailed',
  'chime',
  'nudge',
] as const;
export type GapReason = (typeof GAP_REASONS)[number];

/** Time that was not analysed. */
export interface Gap extends Span {
  reason: GapReason;
}

/** Everything that the detector has measured. Lists are in time order and never overlap. */
export interface Measurements {
  elapsedSec: number;
  /** Time really analysed: no delay and no gaps. */
  listenedSec: number;
  /** The loudest 100 ms of each minute, or null where nothing was analysed. */
  minuteMaxDb: (number | null)[];
  /** The room's steady level in each of those minutes. Empty where it was never measured. */
  minuteRoomDb: (number | null)[];
  episodes: Episode[];
  gaps: Gap[];
  /** Of voice 1 and, if there is one, voice 2. */
  voiceprints: Voiceprint[];
}

/** The sound of one episode, ready to encode. Its span lies within that episode's. */
export interface ClipAudio extends Span {
  peakDb: number;
  samples: Float32Array;
}
