import type { Language } from '@/i18n';

import type { Nudge } from './adapters';
import type { Sensitivity } from './detection';
import { DEFAULT_VOICE_SETTINGS, type VoiceSettings } from './voices';

export const DELAY_CHOICES_MIN = [0, 15, 30, 45, 60] as const;
export const RETENTION_CHOICES_DAYS = [7, 30, null] as const;
export const NUDGE_REST_CHOICES_MIN = [5, 10, 20, 30] as const;
export const NUDGE_LIMIT_CHOICES = [3, 5, 10, 20] as const;

/** Tags chosen before bed. They hold for that evening only. */
export interface PlannedTags {
  plannedAt: string;
  on: string[];
  /** Every-night factors that the user took off. */
  off: string[];
}

export interface Settings extends VoiceSettings {
  delayMin: number;
  sensitivity: Sensitivity;
  chimesOn: boolean;
  /** These three are HH:mm, local time. */
  wakeChime: string | null;
  stopAt: string | null;
  bedtimeReminder: string | null;
  nudgesOn: boolean;
  nudgeKind: Nudge['kind'];
  nudgeLevel: Nudge['level'];
  nudgeRestMin: number;
  /** The most nudges in one night. */
  nudgeLimit: number;
  clipRetentionDays: number | null;
  onboardingDone: boolean;
  language: Language | 'system';
  plannedTags: PlannedTags | null;
  batteryTipDismissed: boolean;
  shortcutsTipDismissed: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  delayMin: 0,
  sensitivity: 'medium',
  chimesOn: true,
  wakeChime: null,
  stopAt: null,
  bedtimeReminder: null,
  nudgesOn: false,
  nudgeKind: 'sound',
  nudgeLevel: 'medium',
  nudgeRestMin: 10,
  nudgeLimit: 5,
  clipRetentionDays: null,
  onboardingDone: false,
  language: 'system',
  plannedTags: null,
  batteryTipDismissed: false,
  shortcutsTipDismissed: false,
  ...DEFAULT_VOICE_SETTINGS,
};
