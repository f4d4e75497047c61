import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import { loadFactors } from '@/data/factors';
import { findNight } from '@/data/nightQueries';
import { findUnendedRecording } from '@/data/recordingQueries';
import { tagUnendedRecording } from '@/data/recordingWrites';
import type { Sql } from '@/data/schema';
import { loadSettings, saveSettings } from '@/data/settings';
import type { Factor, Night } from '@/types/records';
import type { PlannedTags } from '@/types/settings';

import type { ServiceContext } from './context';
import { findRunningTrial, tagsRemedyAt } from './trials/status';

const DAWN_HOUR = 6;
const NOON_HOUR = 12;

/** An evening lasts until noon. Tags from the morning are for a day's sleep or the night to come. */
function endOfEvening(plannedAt: Date): Date {
  const at = (daysOn: number, hour: number) =>
    setHours(startOfDay(addDays(plannedAt, daysOn)), hour);
  if (plannedAt.getHours() < DAWN_HOUR) return at(0, NOON_HOUR);
  return at(1, plannedAt.getHours() < NOON_HOUR ? DAWN_HOUR : NOON_HOUR);
}

/** While a trial runs, its plan says whether its remedy is tagged, in place of "every night". */
async function loadFactorsForTonight(db: Sql, now: Date): Promise<Factor[]> {
  const running = await findRunningTrial(db);
  return (await loadFactors(db)).map((factor) =>
    factor.id === running?.factor.id
      ? { ...factor, everyNight: tagsRemedyAt(running, now) }
      : factor,
  );
}

/** What a night that starts now is tagged with. */
export async function loadTagsAtStart(db: Sql, now: Date): Promise<string[]> {
  const planned = (await loadSettings(db)).plannedTags;
  const plan = planned && now < endOfEvening(new Date(planned.plannedAt)) ? planned : null;
  return (await loadFactorsForTonight(db, now))
    .filter(
      ({ id, hidden, everyNight }) =>
        !hidden && (plan?.on.includes(id) || (everyNight && !plan?.off.includes(id))),
    )
    .map(({ id }) => id);
}

function leftOf(plan: PlannedTags, { isNap, score, startedAt }: Night): PlannedTags | null {
  // Tags that were chosen during a nap are the nap's.
  if (isNap) return plan.plannedAt === startedAt ? null : plan;
  if (score === null) return plan;
  // What was taken off stays off for a sleeper who gets up and starts again.
  return plan.off.length > 0 ? { ...plan, on: [] } : null;
}

/**
 * Planned tags are used up by a night with a score, so a false start or a nap leaves them for the
 * real one. Resolves with what is left of the plan.
 */
export async function spendPlannedTags(db: Sql, recordingId: string): Promise<PlannedTags | null> {
  const night = await findNight(db, recordingId);
  const plan = (await loadSettings(db)).plannedTags;
  if (!night || !plan) return plan;
  const plannedTags = leftOf(plan, night);
  await saveSettings(db, { plannedTags });
  return plannedTags;
}

/** The tags of the night that is running, or else of the one to come. */
export function createTonightTags({ database, stores, clock }: ServiceContext) {
  const isRunning = () => stores.session.getState().night !== null;

  /** Rejects, changing nothing, if it cannot be saved. */
  async function set(ids: string[]): Promise<void> {
    const now = new Date(clock.now());
    const change = await database.write(async (db) => {
      const nightly = (await loadFactorsForTonight(db, now))
        .filter((each) => each.everyNight)
        .map(({ id }) => id);
      const running = isRunning() ? await findUnendedRecording(db) : null;
      const plannedTags = {
        // A tap in the morning is still about the evening before.
        plannedAt: running?.facts.startedAt ?? now.toISOString(),
        on: ids.filter((id) => !nightly.includes(id)),
        off: nightly.filter((id) => !ids.includes(id)),
      };
      await saveSettings(db, { plannedTags });
      if (running) await tagUnendedRecording(db, ids);
      return { plannedTags };
    });
    stores.settings.setState(change);
  }

  const get = () =>
    database.read(async (db) => {
      const running = isRunning() && (await findUnendedRecording(db));
      return running ? running.facts.factorIds : loadTagsAtStart(db, new Date(clock.now()));
    });

  return {
    get,
    set,
    /** Adds another night's tags to tonight's, leaving a trial's remedy to its plan. */
    async repeat(ids: string[]): Promise<void> {
      const remedyId = (await database.read(findRunningTrial))?.factor.id;
      await set([...new Set([...(await get()), ...ids.filter((id) => id !== remedyId)])]);
    },
  };
}
