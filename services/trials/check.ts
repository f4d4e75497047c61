import { findNight } from '@/data/nightQueries';
import type { Sql } from '@/data/schema';
import type { Night } from '@/types/records';
import type { Trial } from '@/types/trials';

import { whyUncounted } from '../insights/counting';
import { nextOf, sidesOf } from './plan';
import { listProgress, whyMissed, type TrialProgress } from './status';

/** What a night's Report says about the trial that it belongs to. */
export interface NightInTrial {
  night: Night;
  progress: TrialProgress;
  /** What the plan asked for. */
  withFactor: boolean;
  standing: 'unanswered' | 'counted' | NonNullable<ReturnType<typeof whyMissed>>;
}

function checkIn(progress: TrialProgress, night: Night): NightInTrial | null {
  const { trial, answered, counted, next } = progress;
  const answer = answered.find((each) => each.night.id === night.id);
  if (answer) {
    const standing = whyMissed(answer, trial.factorId) ?? 'counted';
    return { night, progress, withFactor: answer.withFactor, standing };
  }
  if (next === null || night.startedAt < trial.runningSince) return null;

  // What Tonight said that evening rested on the answers given by then.
  const byThen = sidesOf(counted.filter(({ answeredAt }) => answeredAt <= night.startedAt));
  const withFactor = nextOf(trial.plan, byThen) ?? next;
  return {
    night,
    progress,
    withFactor,
    standing: whyUncounted(night, night.score) ?? 'unanswered',
  };
}

export async function findCheck(db: Sql, nightId: string): Promise<NightInTrial | null> {
  const night = await findNight(db, nightId);
  if (!night) return null;
  const spansNight = ({ startedAt, endedAt }: Trial) =>
    startedAt <= night.endedAt && (endedAt === null || night.startedAt <= endedAt);
  const checks = (await listProgress(db, spansNight)).map((each) => checkIn(each, night));
  return checks.find((check) => check !== null) ?? null;
}
