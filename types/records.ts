import type { Language } from '@/i18n';

import type { Episode, Gap, Measurements, Sensitivity, Span } from './detection';

export const NIGHT_STATES = ['delaying', 'listening', 'finished', 'interrupted'] as const;
export type NightState = (typeof NIGHT_STATES)[number];

export const MAX_NIGHT_SEC = 14 * 3600;
export const MAX_NOTE_LENGTH = 500;
export const MAX_FACTOR_NAME_LENGTH = 30;
export const DELAY_CHOICES_MIN = [0, 15, 30, 45, 60] as const;
export const RETENTION_CHOICES_DAYS = [7, 30, null] as const;

/** Always derived from the episodes and the listened time. */
export interface NightTotals {
  listenedMin: number;
  snoreMin: number;
  snorePct: number;
  meanDb: number | null;
  peakDb: number | null;
  score: number | null;
}

/** What is known of a night apart from its sound. */
export interface NightFacts {
  id: string;
  startedAt: string;
  /** Minutes east of UTC at Start, so that travel changes no old night's clock times. */
  utcOffsetMin: number;
  /** The local date of the evening, as YYYY-MM-DD. */
  nightDate: string;
  delayMin: number;
  sensitivity: Sensitivity;
  state: NightState;
  factorIds: string[];
  note: string;
}

export interface Night extends NightFacts, NightTotals {
  endedAt: string | null;
}

export interface StoredClip extends Span {
  sizeBytes: number;
}

/** One whole night with nothing derived: what is saved, edited and backed up. */
export interface NightRecord {
  facts: NightFacts;
  measurements: Measurements;
  clips: StoredClip[];
}

export interface MinuteSample {
  nightId: string;
  minuteIndex: number;
  maxDb: number;
  snoreSec: number;
}

export interface SnoreEpisode extends Episode {
  id: string;
  nightId: string;
  startAt: string;
  clipId: string | null;
}

export interface Clip extends StoredClip {
  id: string;
  episodeId: string;
  /** Relative to the clip store, whose own place changes when iOS updates the app. */
  filePath: string;
  peakDb: number;
  createdAt: string;
}

/** One whole night as the screens read it. Minutes that were not analysed have no sample. */
export interface NightReport {
  night: Night;
  elapsedSec: number;
  listenedSec: number;
  minutes: MinuteSample[];
  episodes: SnoreEpisode[];
  clips: Clip[];
  /** Pauses worth showing, so without the moments of our own chimes. */
  gaps: Gap[];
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
}

export interface Settings {
  delayMin: number;
  sensitivity: Sensitivity;
  chimesOn: boolean;
  /** HH:mm, local time. */
  wakeChime: string | null;
  clipRetentionDays: number | null;
  onboardingDone: boolean;
  language: Language | 'system';
  /** Tagged before bed. They move to the next night that starts. */
  plannedFactorIds: string[];
  batteryTipDismissed: boolean;
}

/** Both are null when no night has a score. */
export interface WidgetSnapshot {
  score: number | null;
  nightDate: string | null;
}
