import { openDatabase } from '@/data/database';
import { unpackDetail } from '@/data/packing';
import { createClassifier } from '@/detection/classifier';
import { idleAdapters } from '@/dev/standIns/idle';
import { ZeroFilter } from '@/platform/ZeroFilter';
import { createAccess } from '@/services/access';
import { createClipFolders } from '@/services/clipFolders';
import { createPlayback } from '@/services/playback';
import { createSession } from '@/services/session/session';
import { createSoundCheck } from '@/services/soundCheck';
import { feedSurfaces } from '@/services/surfaceFeed';
import { createStores } from '@/stores';
import type { Adapters, SqlConnection } from '@/types/adapters';
import type { LoadNetwork } from '@/types/classifier';
import type { RecordingDetail } from '@/types/recordings';
import { Listeners } from '@/utils/Listeners';

const BEDTIME_MS = Date.UTC(2027, 0, 7, 23);

/** What is native code on a phone. */
export interface Natives {
  loadNetwork: LoadNetwork;
  query: SqlConnection['query'];
  /** The microphone's next second, or nothing in the morning. */
  nextBuffer(): ArrayBuffer | undefined;
}

/** Only the services that a night uses, since the others would make the bundle five times larger. */
async function openSession(adapters: Adapters) {
  const database = await openDatabase(await adapters.connect(), new Date(BEDTIME_MS));
  const clipFolders = createClipFolders(database, adapters);
  const stores = createStores();
  stores.settings.setState({ onboardingDone: true });
  const context = { ...adapters, database, stores, clipFolders, nightsChanged: new Listeners() };
  const access = createAccess(context);
  return createSession(context, {
    access,
    playback: createPlayback(context),
    soundCheck: createSoundCheck(context, access),
    surfaceFeed: feedSurfaces(context),
  });
}

/** Runs the app from Start to Stop, on any engine, and returns what it last stored. */
export async function playNight({
  loadNetwork,
  query,
  nextBuffer,
}: Natives): Promise<RecordingDetail> {
  const heartbeat = new Listeners();
  let microphone: ZeroFilter | undefined;
  let packed: Uint8Array = new Uint8Array();
  let steadyMs = 0;

  const session = await openSession({
    ...idleAdapters,
    createClassifier: () => createClassifier(loadNetwork),
    loadMeter: () => loadNetwork('meter'),
    microphone: {
      ...idleAdapters.microphone,
      open: async (listener) => void (microphone = new ZeroFilter(listener)),
    },
    clock: {
      now: () => BEDTIME_MS + steadyMs,
      steadyMs: () => steadyMs,
      onHeartbeat: (listener) => heartbeat.add(listener),
    },
    connect: async () => ({
      close: async () => {},
      query(sql, params) {
        packed = params.find((param) => param instanceof Uint8Array) ?? packed;
        return query(sql, params);
      },
    }),
    newId: () => 'night',
    sha256: () => Promise.reject(new Error('A night needs no hash.')),
  });

  const problem = await session.start();
  if (problem) throw new Error(`The night did not start: ${problem}`);
  // As on a phone, each buffer is a task of its own, and what it set off is over before the next.
  await new Promise<void>((wake) => {
    const deliver = () => {
      const buffer = nextBuffer();
      if (!buffer) return wake();
      steadyMs += 1000;
      void Promise.resolve(microphone?.hear(buffer)).then(() => {
        heartbeat.call();
        setImmediate(deliver);
      });
    };
    setImmediate(deliver);
  });
  await session.stop();
  // Tidying up goes on after Stop.
  await new Promise(setImmediate);
  return unpackDetail(packed);
}
