import { findUnendedRecord, findUnreadNight } from '@/data/nightQueries';
import { updateNight } from '@/data/nightWrites';
import type { NightRecord } from '@/types/records';

import { announceNightsChanged, type ServiceContext } from '../context';

/** Sees to it that a night which is no longer running is saved as ended. Use it while none runs. */
export function createEndedNights({ database, stores }: ServiceContext) {
  let unsaved: { record: NightRecord; afterSave(): Promise<void> } | null = null;

  /** Saves the night held in memory, or else turns what a kill left into a partial night. */
  async function settle(): Promise<void> {
    const left = await database.read(findUnendedRecord);
    if (left) {
      const partial: NightRecord = { ...left, facts: { ...left.facts, state: 'interrupted' } };
      await database.write((db) => updateNight(db, unsaved?.record ?? partial));
    }
    const unread = await database.read(findUnreadNight);
    await unsaved?.afterSave();
    unsaved = null;
    stores.session.setState({ night: null, unreadNightId: unread?.id ?? null, savePending: false });
    announceNightsChanged(stores);
  }

  return {
    settle,
    hold(record: NightRecord, afterSave: () => Promise<void>): void {
      unsaved = { record, afterSave };
    },
  };
}
