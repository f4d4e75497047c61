import type { NightKind } from '@/data/nightKinds';
import { sortOut } from '@/services/insights/counting';
import { EXTENSION_NIGHTS, planOf } from '@/services/trials/plan';
import {
  allowingForHabits,
  judgeTrial,
  MAX_EXTENSIONS,
  NIGHTS_BEFORE,
  type Verdict,
} from '@/services/trials/verdict';

import { REMEDY, sleeperOf, type Crowd } from './sleepers';
import { seededRandom, type Random } from './sounds/random';

export interface TrialCrowd extends Crowd {
  /** Ends the trial after every night to see a verdict, and takes it up again if there is none. */
  looksEarly?: boolean;
  /** Has recorded nights before the trial. */
  hasHistory?: boolean;
}

/** The verdict by the planned end, and the last one after every extension that was offered. */
function runTrial(crowd: TrialCrowd, random: Random): { planned: Verdict; last: Verdict } {
  const sleep = sleeperOf(crowd, random);
  const observe = (nights: NightKind[]) => sortOut(nights).counted;
  const follow = (nights: number) => observe(planOf(nights, () => random.between(0, 1)).map(sleep));
  const length = crowd.hasHistory ? NIGHTS_BEFORE : 0;
  const before = observe(Array.from({ length }, () => sleep(false)));
  const allowForHabits = allowingForHabits(REMEDY.id, before);
  const slept: typeof before = [];

  function runStage(extensions: number): Verdict {
    const stage = follow(extensions === 0 ? crowd.nights : EXTENSION_NIGHTS);
    for (const night of stage) {
      slept.push(allowForHabits(night));
      const stoppedEarly = night !== stage.at(-1);
      if (stoppedEarly && !crowd.looksEarly) continue;
      const trial = { factorId: REMEDY.id, extensions, stoppedEarly };
      const { verdict } = judgeTrial(trial, slept);
      if (verdict !== 'needsMoreNights') return verdict;
    }
    return 'needsMoreNights';
  }

  const planned = runStage(0);
  let last = planned;
  for (let stage = 1; last === 'needsMoreNights' && stage <= MAX_EXTENSIONS; stage++) {
    last = runStage(stage);
  }
  return { planned, last };
}

/** Answers for what share of the sleepers the verdict was one of those given. */
export function simulateTrials(crowd: TrialCrowd) {
  const random = seededRandom(crowd.seed);
  const trials = Array.from({ length: crowd.sleepers }, () => runTrial(crowd, random));
  return (when: 'planned' | 'last', ...verdicts: Verdict[]) =>
    trials.filter((trial) => verdicts.includes(trial[when])).length / trials.length;
}
