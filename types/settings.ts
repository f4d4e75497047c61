import type { Language } from '@/i18n';

import type { Sensitivity } from './detection';
import { DEFAULT_VOICE_SETTINGS, type VoiceSettings } from './voices';

export const DELAY_CHOICES_MIN = [0, 15, 30, 45, 60] as const;
export const RETENTION_CHOICES_DAYS = [7, 30, null] as const;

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
  /** HH:mm, local time. */
  wakeChime: string | null;
  clipRetentionDays: number | null;
  onboardingDone: boolean;
  language: Language | 'system';
  plannedTags: PlannedTags | null;
  batteryTipDismissed: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  delayMin: 0,
  sensitivity: 'medium',
  chimesOn: true,
  wakeChime: null,
  clipRetentionDays: null,
  onboardingDone: false,
  language: 'system',
  plannedTags: null,
  batteryTipDismissed: false,
  ...DEFAULT_VOICE_SETTINGS,
};
