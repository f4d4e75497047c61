import type { Trial } from '@/types/trials';

export const TRIAL_LENGTHS = [14, 20] as const;
export const EXTENSION_NIGHTS = 10;

export type TrialLength = (typeof TRIAL_LENGTHS)[number];

export interface Sides {
  withFactor: number;
  without: number;
}

/** Blocks of one night with and one without, each in a random order, so that drift hits both alike. */
export function planOf(nights: number, random = Math.random): boolean[] {
  const firsts = Array.from({ length: nights / 2 }, () => random() < 0.5);
  return firsts.flatMap((first) => [first, !first]);
}

export function sidesOf(nights: { withFactor: boolean }[]): Sides {
  const withFactor = nights.filter((night) => night.withFactor).length;
  return { withFactor, without: nights.length - withFactor };
}

/**
 * Which of the plan's nights are done. Each night that counts takes the first free place of its
 * kind, so one that is missed, or later deleted or left out, comes round again.
 */
export function tickOff(plan: Trial['plan'], done: Sides): boolean[] {
  const left = { ...done };
  return plan.map((withFactor) => left[withFactor ? 'withFactor' : 'without']-- > 0);
}

/** Whether the next night is one with the remedy. Null once the plan is done. */
export function nextOf(plan: Trial['plan'], done: Sides): boolean | null {
  return plan[tickOff(plan, done).indexOf(false)] ?? null;
}
