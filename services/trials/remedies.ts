import { BUILT_IN_FACTORS } from '@/data/factors';
import { resources } from '@/i18n';
import type { Factor } from '@/types/records';
import { comparable } from '@/utils/text';

import { NUDGE } from '../insights';

const BUILT_IN_REMEDIES = ['nasalStrip', 'mouthTape'];
const NEVER_TRIED_ICONS = ['wine', 'beer', 'medkit'];
/** Drink, smoke, and what doctors prescribe, in every language. */
const NEVER_TRIED_NAMES = new RegExp(
  Object.values(resources)
    .map(({ trials }) => trials.neverTriedPattern)
    .join('|'),
);

/**
 * Whether a trial may be offered. Only its owner knows what a factor with a name of their own is,
 * so those that pass here are also asked before a trial starts.
 */
export function mayBeRemedy({ id, name, icon, hidden }: Factor): boolean {
  if (hidden || id === NUDGE.id) return false;
  if (BUILT_IN_FACTORS.some((seeded) => seeded.id === id && seeded.name === name)) {
    return BUILT_IN_REMEDIES.includes(id);
  }
  return !NEVER_TRIED_ICONS.includes(icon) && !NEVER_TRIED_NAMES.test(comparable(name));
}
