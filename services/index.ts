import { openDatabase, type Database } from '@/data/database';
import { loadFactors } from '@/data/factors';
import { listNights } from '@/data/nightQueries';
import { loadSettings } from '@/data/settings';
import type { Adapters } from '@/types/adapters';
import type { ReadableStores, Stores } from '@/types/state';
import { attempt } from '@/utils/attempt';
import { Listeners } from '@/utils/Listeners';
import { twice } from '@/utils/twice';

import { createAccess } from './access';
import { createClipFolders } from './clipFolders';
import type { ServiceContext } from './context';
import { deleteAllData } from './deleteAllData';
import { createFactors } from './factors';
import { createHistory } from './history';
import { createInsights } from './insights';
import { createNights } from './nights';
import { createPlayback } from './playback';
import { createReadiness } from './readiness';
import { createSession } from './session/session';
import { createSettings } from './settings';
import { createSoundCheck } from './soundCheck';
import { obeySurfaces } from './surfaceCommands';
import { feedSurfaces } from './surfaceFeed';
import { createTonightTags } from './tonightTags';
import { createTransfer } from './transfer';
import { createTrials } from './trials';
import { createVoices } from './voices';
import { waitBriefly } from './waitBriefly';

/** With the context that the services are built on, which only tests and developer tools use. */
export type OpenApp = Awaited<ReturnType<typeof openServices>>;
/** What the screens may call. */
export type Services = Omit<OpenApp, 'context'>;

async function openAndLoad(adapters: Adapters, stores: Stores): Promise<Database> {
  const connection = await adapters.connect();
  try {
    const database = await openDatabase(connection, new Date(adapters.clock.now()));
    stores.settings.setState(await database.read(loadSettings));
    stores.factors.setState({ factors: await database.read(loadFactors) });
    // Damaged nights should show as a damaged database now, not as failures on every screen.
    await database.read((db) => listNights(db, 1));
    return database;
  } catch (error) {
    await attempt(() => connection.close());
    throw error;
  }
}

/**
 * Launches the app's logic, with or without a screen. It rejects, leaving storage untouched, if
 * the database cannot be read or is newer than this release (`NewerDatabaseError`).
 */
export async function openServices(adapters: Adapters, stores: Stores) {
  const database = await twice(() => openAndLoad(adapters, stores));
  const clipFolders = createClipFolders(database, adapters);
  const nightsChanged = new Listeners();
  const context: ServiceContext = { ...adapters, database, stores, clipFolders, nightsChanged };

  const access = createAccess(context);
  const playback = createPlayback(context);
  const nights = createNights(context, playback);
  const soundCheck = createSoundCheck(context, access);
  const surfaceFeed = feedSurfaces(context);
  const session = createSession(context, { access, playback, soundCheck, surfaceFeed });

  await Promise.all([access.refresh(), session.recover()]);
  await waitBriefly(adapters.clock, attempt(nights.applyRetention).then(clipFolders.tidy));
  adapters.device.onForeground(() => void access.refresh());
  // An app that listens every night may go for weeks without another launch.
  stores.session.subscribe(({ night }, before) => {
    if (night && !before.night) void attempt(nights.applyRetention);
  });
  obeySurfaces(context, session);

  return {
    context,
    stores: stores as ReadableStores,
    clock: { now: () => adapters.clock.now(), steadyMs: () => adapters.clock.steadyMs() },
    /** What is stored has changed, or time has passed while the app was away. */
    onAnswersStale(listener: () => void): void {
      nightsChanged.add(listener);
      adapters.device.onForeground(listener);
    },
    access,
    playback,
    nights,
    soundCheck,
    session,
    settings: createSettings(context),
    tonightTags: createTonightTags(context),
    factors: createFactors(context),
    readiness: createReadiness(context),
    voices: createVoices(context, nights),
    history: createHistory(context),
    insights: createInsights(context),
    trials: createTrials(context),
    transfer: createTransfer(context, nights),
    deleteAllData: () => deleteAllData(context, session, playback),
  };
}
