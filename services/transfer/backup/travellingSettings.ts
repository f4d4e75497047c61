import type { z } from 'zod';

import type { Settings } from '@/types/settings';

import { VERSION_2 } from './formats/version2';

/** The settings that are about one phone or one evening. A backup carries all the others. */
type Staying =
  | 'onboardingDone'
  | 'batteryTipDismissed'
  | 'shortcutsTipDismissed'
  | 'plannedTags'
  | 'sharedSince';

export type TravellingSettings = Omit<Settings, Staying>;

// This stops compiling when a setting is neither carried nor named above.
const CHECKS: { [Key in keyof TravellingSettings]: z.ZodType } = VERSION_2.settings.shape;

/** A value that was damaged in storage stays behind too, or it would spoil the whole file. */
export function travellingSettings(settings: z.input<typeof VERSION_2.settings>) {
  return Object.fromEntries(
    Object.entries(CHECKS).map(([key, check]) => [
      key,
      check.safeParse(settings[key as keyof typeof settings]).data,
    ]),
  );
}
