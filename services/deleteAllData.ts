import { BUILT_IN_FACTORS, saveFactors } from '@/data/factors';
import { listIdsWithClips } from '@/data/recordingQueries';
import { deleteAllNights } from '@/data/recordingWrites';
import { saveSettings } from '@/data/settings';
import { deleteAllTrials } from '@/data/trials';
import { DEFAULT_SETTINGS } from '@/types/settings';
import { attempt } from '@/utils/attempt';

import type { ServiceContext } from './context';
import type { Playback } from './playback';
import type { Session } from './session/session';

/** Leaves the app as new, but for its language and the first-launch cards. */
export async function deleteAllData(
  { database, stores, clipFolders, nightsChanged }: ServiceContext,
  session: Session,
  playback: Playback,
): Promise<void> {
  playback.stop();
  await session.whileErasing(async () => {
    const { language, onboardingDone } = stores.settings.getState();
    const settings = { ...DEFAULT_SETTINGS, language, onboardingDone };
    await clipFolders.erase(await database.read(listIdsWithClips), async (db) => {
      await deleteAllNights(db);
      await deleteAllTrials(db);
      await saveFactors(db, BUILT_IN_FACTORS);
      await saveSettings(db, settings);
    });
    stores.settings.setState(settings);
    stores.factors.setState({ factors: BUILT_IN_FACTORS });
    nightsChanged.call();
  });
  await clipFolders.tidy();
  await attempt(database.shrink);
}
