import type { Measurements, Sensitivity, Span } from './detection';
import type { VoiceChoice } from './voices';

// What is stored. Every Start makes a recording, and nights are worked out from them.

export const NIGHT_STATES = ['delaying', 'listening', 'finished', 'interrupted'] as const;
export type NightState = (typeof NIGHT_STATES)[number];

/** The phone's clock moved by itself, as for summer time, or was moved. */
export interface ClockShift {
  atSec: number;
  byMin: number;
}

/** Enough to say what the phone's clock showed at any moment, wherever the phone is later. */
export interface BedroomClock {
  startedAt: string;
  /** Minutes east of UTC at Start. */
  utcOffsetMin: number;
  clockShifts: ClockShift[];
}

/** How a night was measured. Scores from different set-ups do not compare exactly. */
export interface MeasuredWith {
  sensitivity: Sensitivity;
  detectorVersion: number;
  /** What was added to dBFS. Null where that was not stored. */
  levelOffsetDb: number | null;
  nudgesOn: boolean;
}

/** What is known of a recording apart from its sound. */
export interface RecordingFacts extends BedroomClock, MeasuredWith {
  id: string;
  /** The local date of the evening, as YYYY-MM-DD. */
  nightDate: string;
  delayMin: number;
  state: NightState;
  factorIds: string[];
  note: string;
}

export interface StoredClip extends Span {
  sizeBytes: number;
  /** Missing from version 1, where a clip always holds its episode's peak. */
  peakDb?: number;
  /** Keep clips spares it. */
  starred: boolean;
}

/** The user's word on whose snoring a stretch holds. It overrules the voices. */
export interface Claim extends Span {
  isOwn: boolean;
}

/** A recording's tags, the fingerprints of its note's lines, and the starts of its starred clips. */
export interface Jottings {
  factorIds: string[];
  noteLines: number[];
  stars: number[];
  /** A fingerprint of each. */
  corrections: number[];
}

/** Kept beside what was measured, never over it, so that each can be undone. */
export interface Corrections {
  /** Time before and after these counts for nothing. */
  asleepSec: number | null;
  wokeSec: number | null;
  /** In time order, and never overlapping. */
  claims: Claim[];
  voiceChoice: VoiceChoice | null;
  /** The user split it from the recording before it. */
  standsApart: boolean;
  /** Null leaves it to the rule for naps. */
  isNap: boolean | null;
  leftOut: boolean;
  /** When any of these last changed, so that a restore can tell which copy is newer. */
  changedAt: string | null;
  /** What the user took off, so that a restore does not bring it back. */
  erased: Jottings;
}

export const NO_CORRECTIONS: Corrections = {
  asleepSec: null,
  wokeSec: null,
  claims: [],
  voiceChoice: null,
  standsApart: false,
  isNap: null,
  leftOut: false,
  changedAt: null,
  erased: { factorIds: [], noteLines: [], stars: [], corrections: [] },
};

/** The larger part of a recording, which is stored packed. */
export interface RecordingDetail {
  measurements: Measurements;
  clips: StoredClip[];
}

/** One whole recording with nothing derived: what is saved, corrected and backed up. */
export interface Recording extends RecordingDetail {
  facts: RecordingFacts;
  corrections: Corrections;
  /** Its stored detail cannot be read, and is empty here. */
  isDamaged?: true;
}
