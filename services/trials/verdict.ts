import { i18n } from '@/i18n';
import type { Trial } from '@/types/trials';
import { sumOf } from '@/utils/numbers';

import { describeRange, MARKED_FROM_POINTS, MIN_GROUP_NIGHTS } from '../insights';
import { effectOf, estimateCauses, isClear } from '../insights/effects';
import type { Effect, Observation } from '../insights/effects';

/** The effect that a trial is sized to find. */
const LARGE_EFFECT_POINTS = 12;
/** They show what the other factors do, so that the trial's few nights are not spent on that. */
export const NIGHTS_BEFORE = 90;
const KNOWN_WITHIN_POINTS = 6;

// Every look is another chance of a false verdict, so the looks share out the risk: at the planned
// end, after each extension, and on any night at which the user stops early.
const RISK_AT_END = [0.04, 0.01, 0.005];
const RISK_WHEN_EARLY = 0.0005;

export const MAX_EXTENSIONS = RISK_AT_END.length - 1;

export type Verdict = 'helps' | 'worse' | 'noLargeEffect' | 'needsMoreNights';

export interface TrialResult {
  verdict: Verdict;
  effect: Effect | null;
}

function verdictOf(effect: Effect | null): Verdict {
  if (!effect) return 'needsMoreNights';
  const atMost = Math.max(-effect.low, effect.high);
  if (isClear(effect) && atMost >= MARKED_FROM_POINTS) return effect.points < 0 ? 'helps' : 'worse';
  return atMost < LARGE_EFFECT_POINTS ? 'noLargeEffect' : 'needsMoreNights';
}

/**
 * Takes out of a trial's night what the nights before it show the other factors to do. Those nights
 * were not chosen by lot, so they have no say on the remedy itself, or on how much nights vary.
 */
export function allowingForHabits(factorId: string, before: Observation[]) {
  const known = new Map(
    [...estimateCauses(before)]
      .filter(([cause, each]) => cause !== factorId && each.standardError <= KNOWN_WITHIN_POINTS)
      .map(([cause, { points }]) => [cause, points]),
  );
  return (night: Observation): Observation => ({
    ...night,
    score: night.score - sumOf(night.causes, (cause) => known.get(cause) ?? 0),
    causes: night.causes.filter((cause) => !known.has(cause)),
  });
}

/** Takes the trial's nights that count, oldest first. */
export function judgeTrial(
  { factorId, stoppedEarly, extensions }: Pick<Trial, 'factorId' | 'stoppedEarly' | 'extensions'>,
  nights: Observation[],
): TrialResult {
  const withFactor = nights.filter(({ causes }) => causes.includes(factorId)).length;
  const isEnough = Math.min(withFactor, nights.length - withFactor) >= MIN_GROUP_NIGHTS;
  const risk = (stoppedEarly ? undefined : RISK_AT_END[extensions]) ?? RISK_WHEN_EARLY;
  const effect = isEnough ? effectOf(estimateCauses(nights).get(factorId), risk) : null;
  return { verdict: verdictOf(effect), effect };
}

/** "It helps", and two sentences on the size and range of the effect. */
export function describeResult({ verdict, effect }: TrialResult, language: string) {
  const t = i18n.getFixedT(language, 'trials');
  const words = { verdict: t(`verdict.${verdict}`), detail: t('size.unknown') };
  if (!effect) return words;
  const count = Math.round(Math.abs(effect.points));
  const direction = effect.points < 0 ? 'lower' : 'higher';
  const range = describeRange(effect, language);
  return { ...words, detail: t(`size.${count === 0 ? 'same' : direction}`, { count, range }) };
}
