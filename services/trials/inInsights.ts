import type { Factor } from '@/types/records';
import { maxBy } from '@/utils/numbers';

import type { Effect, FactorInsight } from '../insights';
import { mayBeRemedy } from './remedies';
import type { TrialStatus } from './status';
import type { Verdict } from './verdict';

// A trial chose its nights by lot, so it overrules what the tags alone say of its remedy.

export interface TriedInsight extends FactorInsight {
  /** Where the factor's latest trial stands, if that says anything. */
  tried: 'running' | Exclude<Verdict, 'needsMoreNights'> | null;
  offersTrial: boolean;
}

export interface Headline {
  factor: Factor;
  effect: Effect;
  fromTrial: boolean;
}

/** Takes the trials newest first. */
const latestOf = (factor: Factor, trials: TrialStatus[]) =>
  trials.find((each) => each.factor.id === factor.id);

export function withTrials(rows: FactorInsight[], trials: TrialStatus[]): TriedInsight[] {
  const canStart = trials.every(({ result }) => result !== null);
  return rows.map((row) => {
    const latest = latestOf(row.factor, trials);
    const standing = latest ? (latest.result?.verdict ?? 'running') : null;
    const tried = standing === 'needsMoreNights' ? null : standing;
    return {
      ...row,
      tried,
      // Also while it runs: a row that turned sure then would be an early look by another door.
      sure: row.sure && (!tried || tried === row.mark),
      offersTrial: canStart && !tried && row.tangledWith !== null && mayBeRemedy(row.factor),
    };
  });
}

/** The finding that stands furthest clear of its own doubt. */
export function headlineOf(rows: TriedInsight[], trials: TrialStatus[]): Headline | null {
  const findings = rows.flatMap(({ factor, effect, sure, tried }): Headline | [] => {
    if (tried === 'helps' || tried === 'worse') {
      return { factor, effect: latestOf(factor, trials)!.result!.effect!, fromTrial: true };
    }
    return sure && !tried ? { factor, effect: effect!, fromTrial: false } : [];
  });
  const support = ({ effect }: Headline) => Math.abs(effect.points) / (effect.high - effect.low);
  return maxBy(findings, support) ?? null;
}
