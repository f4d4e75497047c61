import type { Episode, GapReason, Span } from './detection';
import type { RecordingFacts, StoredClip } from './recordings';
import type { Voice, VoiceChoice, Voiceprint } from './voices';

// What the screens read. Times in seconds count from the night's first Start.

export const MAX_NIGHT_SEC = 14 * 3600;
export const MAX_NOTE_LENGTH = 500;
export const MAX_FACTOR_NAME_LENGTH = 30;

/** Always derived from the episodes and the listened time. */
export interface NightTotals {
  listenedMin: number;
  snoreMin: number;
  snorePct: number;
  meanDb: number | null;
  peakDb: number | null;
  score: number | null;
}

/** One sleep, of one recording or several, with the user's corrections applied. */
export interface Night extends RecordingFacts, NightTotals {
  endedAt: string;
  recordingCount: number;
  /** Where the user said that they fell asleep and woke. */
  asleepSec: number | null;
  wokeSec: number | null;
  /** The room's usual level. Null where it was not measured. */
  roomDb: number | null;
  /** How many voices were heard that nobody has said whose they are. They all count. */
  undecidedVoices: number;
  isNap: boolean;
  leftOut: boolean;
  /** Its detail cannot be read. The totals are the last that could be. */
  isDamaged: boolean;
}

export interface MinuteSample extends Span {
  nightId: string;
  minuteIndex: number;
  maxDb: number;
  roomDb: number | null;
  snoreSec: number;
}

/** Only `own` snoring counts. `disowned` is "Not my snore". */
export type Standing = 'own' | 'otherVoice' | 'disowned' | 'awake';

export interface SnoreEpisode extends Episode {
  id: string;
  nightId: string;
  startAt: string;
  clipId: string | null;
  standing: Standing;
}

export interface Clip extends StoredClip {
  id: string;
  episodeId: string;
  recordingId: string;
  /** Relative to the clip store, whose own place changes when iOS updates the app. */
  filePath: string;
  peakDb: number;
  createdAt: string;
  voice?: Voice;
  standing: Standing;
}

export interface NightGap extends Span {
  reason: Exclude<GapReason, 'chime' | 'nudge'> | 'betweenRecordings';
}

export interface ReportedRecording extends Span {
  id: string;
  voiceprints: Voiceprint[];
  voiceChoice: VoiceChoice | null;
}

/** One whole night. Lists are in time order. Minutes that were not analysed have no sample. */
export interface NightReport {
  night: Night;
  elapsedSec: number;
  listenedSec: number;
  recordings: ReportedRecording[];
  minutes: MinuteSample[];
  /** The snoring that counts, and at most 20 of its clips. */
  episodes: SnoreEpisode[];
  clips: Clip[];
  /** The snoring that does not count, and its clips. */
  uncountedEpisodes: SnoreEpisode[];
  uncountedClips: Clip[];
  /** Pauses worth showing, so without the moments of our own sounds. */
  gaps: NightGap[];
  delays: Span[];
  awake: Span[];
  nudges: Span[];
}

export interface Factor {
  id: string;
  /** Show it through `factorLabel`, which translates a built-in factor until it is renamed. */
  name: string;
  /** An Ionicons name. */
  icon: string;
  order: number;
  hidden: boolean;
  builtIn: boolean;
  /** Tagged on each new night until the user turns this off. */
  everyNight: boolean;
}

/** Both are null when no night has a score. */
export interface WidgetSnapshot {
  score: number | null;
  nightDate: string | null;
}
