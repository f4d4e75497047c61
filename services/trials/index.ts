import { loadFactors } from '@/data/factors';
import { tagNight } from '@/data/recordingWrites';
import type { Sql } from '@/data/schema';
import { deleteTrial, listCountedSince, saveTrial } from '@/data/trials';
import type { Night } from '@/types/records';

import type { ServiceContext } from '../context';
import { whyUncounted } from '../insights/counting';
import { findCheck } from './check';
import { EXTENSION_NIGHTS, planOf, type TrialLength } from './plan';
import { mayBeRemedy } from './remedies';
import { findRunningTrial, listProgress, listTrials, progressOf } from './status';
import type { TrialStatus } from './status';
import { MAX_EXTENSIONS } from './verdict';

export type { NightInTrial } from './check';
export { headlineOf, withTrials, type Headline, type TriedInsight } from './inInsights';
export { EXTENSION_NIGHTS, TRIAL_LENGTHS, type TrialLength } from './plan';
export { mayBeRemedy } from './remedies';
export { listTrials, type TrialProgress, type TrialStatus } from './status';
export { describeResult, type TrialResult, type Verdict } from './verdict';

/** Further back, nobody remembers. */
const NIGHTS_TO_ASK_ABOUT = 3;

export function canGoOn({ trial, factor, result }: TrialStatus): boolean {
  const hasNightsLeft = trial.stoppedEarly || trial.extensions < MAX_EXTENSIONS;
  return result?.verdict === 'needsMoreNights' && hasNightsLeft && mayBeRemedy(factor);
}

/** A correction may have completed a plan without the trial's end being saved. */
async function makeWayForTrial(db: Sql): Promise<void> {
  for (const { trial } of await listProgress(db, ({ endedAt }) => endedAt === null)) {
    if (trial.endedAt === null) throw new Error('Only one trial can run at a time.');
    await saveTrial(db, trial);
  }
}

/** A change that cannot be saved rejects, and changes nothing. */
export function createTrials({ database, clock, newId, nightsChanged }: ServiceContext) {
  const now = () => new Date(clock.now());

  async function save<T>(work: (db: Sql, time: string) => Promise<T>): Promise<T> {
    const outcome = await database.write((db) => work(db, now().toISOString()));
    nightsChanged.call();
    return outcome;
  }

  return {
    list: () => database.read((db) => listTrials(db, now())),
    running: () => database.read(findRunningTrial),
    checkOf: (nightId: string) => database.read((db) => findCheck(db, nightId)),

    /** The running trial's latest nights that still wait for an answer, newest first. */
    unanswered: () =>
      database.read(async (db): Promise<Night[]> => {
        const running = await findRunningTrial(db);
        if (!running) return [];
        const { trial, answered } = running;
        const latest = await listCountedSince(db, now(), trial.runningSince, NIGHTS_TO_ASK_ABOUT);
        return latest.filter(
          (night) =>
            !whyUncounted(night, night.score) &&
            !answered.some((each) => each.night.id === night.id),
        );
      }),

    /** Resolves with the new trial's id. */
    start: (factorId: string, nights: TrialLength) =>
      save(async (db, startedAt) => {
        const factor = (await loadFactors(db)).find(({ id }) => id === factorId);
        if (!factor || !mayBeRemedy(factor)) throw new Error('Only a remedy can be tried.');
        await makeWayForTrial(db);
        const id = newId();
        await saveTrial(db, {
          ...{ id, factorId, startedAt, runningSince: startedAt, endedAt: null },
          ...{ stoppedEarly: false, extensions: 0, plan: planOf(nights), nights: [] },
        });
        return id;
      }),

    /** Says whether a night went as planned, and tags it with what really happened. */
    answer: (nightId: string, asPlanned: boolean) =>
      save(async (db, answeredAt) => {
        const check = await findCheck(db, nightId);
        if (check?.standing !== 'unanswered') return;
        const { night, withFactor } = check;
        const { trial, factor } = check.progress;
        const others = night.factorIds.filter((id) => id !== factor.id);
        await tagNight(db, night.id, withFactor === asPlanned ? [...others, factor.id] : others);
        const nights = [...trial.nights, { recordingId: night.id, withFactor, answeredAt }];
        await saveTrial(db, (await progressOf(db, { ...trial, nights }, factor)).trial);
      }),

    /** Ends the running trial. One without a single answer leaves nothing behind. */
    stop: () =>
      save(async (db, endedAt) => {
        const trial = (await findRunningTrial(db))?.trial;
        if (trial?.nights.length === 0) await deleteTrial(db, trial.id);
        else if (trial) await saveTrial(db, { ...trial, endedAt, stoppedEarly: true });
      }),

    /** Takes up a trial that needs more nights: the rest of its plan, or else an extension. */
    goOn: (id: string) =>
      save(async (db, runningSince) => {
        await makeWayForTrial(db);
        const status = (await listTrials(db, now())).find(({ trial }) => trial.id === id);
        if (!status || !canGoOn(status)) throw new Error('This trial cannot go on.');
        const { trial } = status;
        const extension = !trial.stoppedEarly && {
          extensions: trial.extensions + 1,
          plan: [...trial.plan, ...planOf(EXTENSION_NIGHTS)],
        };
        const resumed = { runningSince, endedAt: null, stoppedEarly: false };
        await saveTrial(db, { ...trial, ...extension, ...resumed });
      }),

    /** Its nights and their tags stay. */
    remove: (id: string) => save((db) => deleteTrial(db, id)),
  };
}
