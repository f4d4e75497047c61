import { i18n } from '@/i18n';
import type { Trial } from '@/types/trials';

import { describeRange, MARKED_FROM_POINTS, MIN_GROUP_NIGHTS } from '../insights';
import { effectOf, estimateCauses, isClear } from '../insights/effects';
import type { Effect, Observation } from '../insights/effects';
import { sidesOf } from './plan';

/** The effect that a trial is sized to find. */
export const LARGE_EFFECT_POINTS = 12;
/** They show what the other factors do, so that the trial's few nights are not spent on that. */
export const NIGHTS_BEFORE = 30;

// Every look is another chance of a false verdict, so the looks share out the risk: at the planned
// end, after each extension, and on any night at which the user stops early.
const RISK_AT_END = [0.04, 0.01, 0.005];
const RISK_WHEN_EARLY = 0.0005;

export const MAX_EXTENSIONS = RISK_AT_END.length - 1;

/** Only the nights that the plan chose judge the remedy, not those on which the user did. */
const AS_PLANNED = 'remedy as planned';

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

/** Takes the nights that count, before the trial and in it, each oldest first. */
export function judgeTrial(
  { factorId, stoppedEarly, extensions }: Pick<Trial, 'factorId' | 'stoppedEarly' | 'extensions'>,
  before: Observation[],
  during: Observation[],
): TrialResult {
  const planned = during.map((night) => ({
    ...night,
    withFactor: night.causes.includes(factorId),
    causes: night.causes.map((cause) => (cause === factorId ? AS_PLANNED : cause)),
  }));
  const isEnough = Math.min(...Object.values(sidesOf(planned))) >= MIN_GROUP_NIGHTS;
  const risk = (stoppedEarly ? undefined : RISK_AT_END[extensions]) ?? RISK_WHEN_EARLY;
  const effect = isEnough
    ? effectOf(estimateCauses([...before, ...planned]).get(AS_PLANNED), risk)
    : null;
  return { verdict: verdictOf(effect), effect };
}

/** "It helps", and "About 12 points lower with it (likely 4 to 20 points lower)." */
export function describeResult({ verdict, effect }: TrialResult, language: string) {
  const t = i18n.getFixedT(language, 'trials');
  const words = { verdict: t(`verdict.${verdict}`), detail: t('size.unknown') };
  if (!effect) return words;
  const count = Math.round(Math.abs(effect.points));
  const direction = effect.points < 0 ? 'lower' : 'higher';
  const range = describeRange(effect, language);
  return { ...words, detail: t(`size.${count === 0 ? 'same' : direction}`, { count, range }) };
}
