import { findUnendedRecord, findUnreadNight } from '@/data/nightQueries';
import { updateNight } from '@/data/nightWrites';
import type { NightRecord } from '@/types/records';
import { attempt } from '@/utils/attempt';

import type { ServiceContext } from '../context';

const SAVE_TRIES = 3;

export interface EndedNight {
  record: NightRecord;
  afterSave(): Promise<void>;
}

/** Sees to it that a night which is no longer running is saved as ended. Use it while none runs. */
export function createEndedNights({ database, stores, nightsChanged }: ServiceContext) {
  let unsaved: EndedNight | null = null;

  async function saveOnce(): Promise<void> {
    const left = await database.read(findUnendedRecord);
    if (left) {
      const partial: NightRecord = { ...left, facts: { ...left.facts, state: 'interrupted' } };
      await database.write((db) => updateNight(db, unsaved?.record ?? partial));
    }
    const unread = await database.read(findUnreadNight);
    await unsaved?.afterSave();
    unsaved = null;
    stores.session.setState({ night: null, unreadNightId: unread?.id ?? null, savePending: false });
    nightsChanged.call();
  }

  return {
    hold: (night: EndedNight) => void (unsaved = night),

    /**
     * Saves the night held in memory, or else turns what a kill left into a partial night. If
     * storage refuses, `savePending` says so.
     */
    async save(): Promise<void> {
      for (let tries = 0; tries < SAVE_TRIES; tries++) {
        if (await attempt(saveOnce)) return;
      }
      stores.session.setState({ night: null, savePending: true });
    },
  };
}
