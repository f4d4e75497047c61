import { findUnendedRecording, findUnreadNightId } from '@/data/recordingQueries';
import { endRecording } from '@/data/recordingWrites';
import type { Recording } from '@/types/recordings';
import { attempt } from '@/utils/attempt';

import type { ServiceContext } from '../context';
import { spendPlannedTags } from '../tonightTags';
import { recogniseVoices } from '../voices/choices';

const SAVE_TRIES = 3;

export interface EndedNight {
  record: Recording;
  afterSave(): Promise<void>;
}

/** Sees to it that a night which is no longer running is saved as ended. Use it while none runs. */
export function createEndedNights({ database, stores, nightsChanged }: ServiceContext) {
  let unsaved: EndedNight | null = null;

  async function saveOnce(): Promise<void> {
    const left = await database.read(findUnendedRecording);
    if (left) {
      const partial: Recording = { ...left, facts: { ...left.facts, state: 'interrupted' } };
      const plannedTags = await database.write(async (db) => {
        const ended = unsaved?.record ?? partial;
        await endRecording(db, ended);
        await recogniseVoices(db, ended);
        return spendPlannedTags(db, left.facts.id);
      });
      stores.settings.setState({ plannedTags });
    }
    const unreadNightId = await database.read(findUnreadNightId);
    // Tidying waits on files, which must not hold up the Report.
    void unsaved?.afterSave();
    unsaved = null;
    stores.session.setState({ night: null, unreadNightId, savePending: false });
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
