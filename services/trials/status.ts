import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { min } from 'date-fns/min';

import { loadFactors } from '@/data/factors';
import { MAX_GAP_SEC } from '@/data/night/grouping';
import { kindOf } from '@/data/nightKinds';
import { listCountedNights } from '@/data/nightQueries';
import type { Sql } from '@/data/schema';
import { loadTrials, nightsByRecording } from '@/data/trials';
import type { Factor, Night } from '@/types/records';
import type { Trial, TrialNight } from '@/types/trials';

import { sortOut, whyUncounted, type UncountedReason } from '../insights/counting';
import { nextOf, sidesOf, tickOff, type Sides } from './plan';
import { allowingForHabits, judgeTrial, NIGHTS_BEFORE, type TrialResult } from './verdict';

// A trial's standing is worked out from its nights as they are now, so it follows every correction.

export interface AnsweredNight extends TrialNight {
  night: Night;
}

export interface TrialProgress {
  trial: Trial;
  factor: Factor;
  answered: AnsweredNight[];
  /** The answered nights that count, oldest first. */
  counted: AnsweredNight[];
  done: Sides;
  /** For each night of the plan, whether it is done. */
  ticks: boolean[];
  /** Whether the next night is one with the remedy. Null once the trial has ended. */
  next: boolean | null;
}

export interface TrialStatus extends TrialProgress {
  /** Null while it runs, since looking early finds patterns by chance. */
  result: TrialResult | null;
}

export function whyMissed(
  { night, withFactor }: AnsweredNight,
  factorId: string,
): UncountedReason | 'offPlan' | null {
  const offPlan = night.factorIds.includes(factorId) !== withFactor;
  return whyUncounted(night, night.score) ?? (offPlan ? 'offPlan' : null);
}

export async function progressOf(db: Sql, trial: Trial, factor: Factor): Promise<TrialProgress> {
  const ids = trial.nights.map(({ recordingId }) => recordingId);
  const nightOf = await nightsByRecording(db, ids);
  // Two answered nights may since have been joined into one.
  const byNight = new Map<string, AnsweredNight>();
  for (const answer of trial.nights) {
    const night = nightOf.get(answer.recordingId);
    if (night && !byNight.has(night.id)) byNight.set(night.id, { ...answer, night });
  }
  const answered = [...byNight.values()];
  const counted = answered
    .filter((answer) => !whyMissed(answer, factor.id))
    .sort((a, b) => Date.parse(a.night.startedAt) - Date.parse(b.night.startedAt));
  const done = sidesOf(counted);
  const ticks = tickOff(trial.plan, done);
  const next = trial.endedAt ? null : nextOf(trial.plan, done);
  const lastAnswerAt = trial.nights.at(-1)?.answeredAt ?? trial.startedAt;
  const endedAt = trial.endedAt ?? (next === null ? lastAnswerAt : null);
  return { trial: { ...trial, endedAt }, factor, answered, counted, done, ticks, next };
}

export async function listProgress(
  db: Sql,
  isWanted: (trial: Trial) => boolean = () => true,
): Promise<TrialProgress[]> {
  const trials = (await loadTrials(db)).filter(isWanted);
  const factors = trials.length > 0 ? await loadFactors(db) : [];
  const list: TrialProgress[] = [];
  for (const trial of trials) {
    const factor = factors.find(({ id }) => id === trial.factorId);
    if (factor) list.push(await progressOf(db, trial, factor));
  }
  return list;
}

type RunningTrial = TrialProgress & { next: boolean };

export async function findRunningTrial(db: Sql): Promise<RunningTrial | null> {
  const unended = await listProgress(db, ({ endedAt }) => endedAt === null);
  return unended.find((each): each is RunningTrial => each.next !== null) ?? null;
}

/** Whether a recording that starts now is tagged. One that may join an answered night keeps to it. */
export function tagsRemedyAt({ factor, answered, next }: RunningTrial, now: Date): boolean {
  const joined = answered.find(
    ({ night }) => Math.abs(differenceInSeconds(now, night.endedAt)) <= MAX_GAP_SEC,
  );
  return joined ? joined.night.factorIds.includes(factor.id) : next;
}

async function resultOf(db: Sql, now: Date, { trial, counted }: TrialProgress) {
  const observe = (nights: Night[]) => sortOut(nights.map(kindOf)).counted;
  const before = await listCountedNights(db, min([now, trial.startedAt]), NIGHTS_BEFORE);
  const during = observe(counted.map(({ night }) => night));
  return judgeTrial(trial, during.map(allowingForHabits(trial.factorId, observe(before))));
}

/** Newest first. */
export async function listTrials(db: Sql, now: Date): Promise<TrialStatus[]> {
  const list: TrialStatus[] = [];
  for (const progress of await listProgress(db)) {
    const result = progress.next === null ? await resultOf(db, now, progress) : null;
    list.push({ ...progress, result });
  }
  return list;
}
