import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';

import type { Manifest } from '../backup/contents';

export const areAlike = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** The backup's value for each setting that this phone has left at its default. */
export function arrivingSettings(
  own: Settings,
  theirs: Manifest['settings'],
  hasOwnClips: boolean,
): Partial<Settings> {
  // These delete clips. The user is asked about the first instead.
  const heldBack: (keyof Settings)[] = ['clipRetentionDays'];
  if (hasOwnClips) heldBack.push('keepsOthersClips');
  const arriving = (Object.keys(theirs) as (keyof typeof theirs)[]).filter(
    (key) =>
      !heldBack.includes(key) &&
      areAlike(own[key], DEFAULT_SETTINGS[key]) &&
      !areAlike(own[key], theirs[key]),
  );
  return Object.fromEntries(arriving.map((key) => [key, theirs[key]]));
}
