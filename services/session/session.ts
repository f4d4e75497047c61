import { Mutex } from 'async-mutex';

import { insertNight } from '@/data/nightWrites';
import { saveSettings } from '@/data/settings';
import type { Clock } from '@/types/adapters';
import type { StartProblem } from '@/types/state';
import { attempt } from '@/utils/attempt';

import type { Access } from '../access';
import type { ServiceContext } from '../context';
import type { Playback } from '../playback';
import type { SoundCheck } from '../soundCheck';
import type { SurfaceFeed } from '../surfaceFeed';
import { createEndedNights } from './endedNights';
import { newNightFacts } from './nightFacts';
import { NightRecorder } from './NightRecorder';
import { clearNotices, createNotices } from './Notices';
import { RunningNight, type Ending } from './RunningNight';
import { orRefuse, problemOf, StartRefused } from './startRefused';

const PATIENCE_TICKS = 8;
const SAVE_TRIES = 3;

interface Collaborators {
  access: Access;
  playback: Playback;
  soundCheck: SoundCheck;
  surfaceFeed: SurfaceFeed;
}

export type Session = ReturnType<typeof createSession>;

/** Waits for work that may hang, but not for so long that Stop seems stuck. */
function waitBriefly(clock: Clock, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    let ticks = 0;
    const unsubscribe = clock.onTick(() => {
      if (++ticks >= PATIENCE_TICKS) done();
    });
    function done(): void {
      unsubscribe();
      resolve();
    }
    void attempt(() => work).then(done);
  });
}

/** Starts and stops nights, one step at a time, whoever asks. */
export function createSession(context: ServiceContext, collaborators: Collaborators) {
  const { database, stores, microphone, clock, clipFolders } = context;
  const { access, playback, soundCheck, surfaceFeed } = collaborators;
  const lock = new Mutex();
  const notices = createNotices(context.notifier);
  const endedNights = createEndedNights(context);
  let endCurrent: ((ending: Ending, save?: () => Promise<void>) => Promise<void>) | null = null;

  async function saveEnded(): Promise<void> {
    for (let tries = 0; tries < SAVE_TRIES; tries++) {
      if (await attempt(endedNights.settle)) return;
    }
    stores.session.setState({ night: null, savePending: true });
  }

  // The user may have made room, in another app or by deleting something here.
  function retrySave(): void {
    void lock.runExclusive(() => (stores.session.getState().savePending ? saveEnded() : undefined));
  }
  context.device.onForeground(retrySave);
  stores.nights.subscribe(retrySave);

  async function begin(): Promise<void> {
    if (!stores.settings.getState().onboardingDone) throw new StartRefused('onboarding');
    if (!(await access.requestMicrophone())) throw new StartRefused('microphoneDenied');
    playback.stop();
    await soundCheck.stop();
    if (stores.session.getState().savePending) {
      await orRefuse('storageUnavailable', endedNights.settle());
    }
    const classifier = await orRefuse('detectorUnavailable', context.createClassifier());
    const facts = newNightFacts(context.newId(), new Date(clock.now()), stores.settings.getState());
    const recorder = new NightRecorder(context, facts, classifier);
    const night = new RunningNight(context, {
      recorder,
      notices,
      access,
      end: (ending) => void lock.runExclusive(() => (endCurrent === end ? end(ending) : undefined)),
    });
    const closeFolder = await orRefuse(
      'storageUnavailable',
      clipFolders.openForWriting([facts.id]),
    );

    async function end(ending: Ending, save = saveEnded): Promise<void> {
      endCurrent = null;
      stores.session.setState({ phase: 'stopping' });
      night.halt();
      const noticesCleared = clearNotices(notices);
      await waitBriefly(clock, recorder.finish());
      recorder.close();
      endedNights.hold(recorder.record(ending), closeFolder);
      await save();
      await waitBriefly(clock, Promise.all([noticesCleared, surfaceFeed.settled()]));
      await attempt(() => microphone.close());
      stores.session.setState({ phase: 'idle' });
    }

    try {
      await openAndSave(night, recorder);
    } catch (error) {
      night.halt();
      recorder.close();
      await closeFolder();
      throw error;
    }
    endCurrent = end;
    stores.settings.setState({ plannedFactorIds: [] });
    stores.session.setState({ unreadNightId: null });
    night.begin();
  }

  /** The microphone comes first, so that one which cannot open leaves no empty night. */
  async function openAndSave(night: RunningNight, recorder: NightRecorder): Promise<void> {
    await orRefuse('microphoneUnavailable', microphone.open(night.listener, 'night'));
    const saved = await attempt(() =>
      database.write(async (db) => {
        await insertNight(db, recorder.record());
        await saveSettings(db, { plannedFactorIds: [] });
      }),
    );
    if (saved) return;
    await attempt(() => microphone.close());
    throw new StartRefused('storageUnavailable');
  }

  return {
    /** Does nothing during a night. Resolves with why no night began, or null. */
    start: (): Promise<StartProblem | null> =>
      lock.runExclusive(async () => {
        let startProblem: StartProblem | null = null;
        try {
          if (endCurrent) return null;
          stores.session.setState({ phase: 'starting', startProblem });
          startProblem = await problemOf(begin());
          return startProblem;
        } finally {
          stores.session.setState(({ startsAnswered }) => ({
            phase: endCurrent ? 'running' : 'idle',
            startProblem,
            startsAnswered: startsAnswered + 1,
          }));
        }
      }),

    /** Does nothing unless a night is running. */
    stop: (): Promise<void> => lock.runExclusive(() => endCurrent?.('finished')),

    dismissStartProblem: () => stores.session.setState({ startProblem: null }),

    /** At launch: clears up after a kill. */
    recover(): Promise<void> {
      void clearNotices(notices);
      return lock.runExclusive(saveEnded);
    },

    /** Ends any night and lets none begin until `erase` has removed them all. */
    whileErasing: (erase: () => Promise<void>): Promise<void> =>
      lock.runExclusive(async () => {
        // Saving comes last, so that the Report of a night about to be erased never opens.
        await endCurrent?.('finished', async () => stores.session.setState({ night: null }));
        await erase().finally(saveEnded);
        stores.session.setState({ startProblem: null });
      }),
  };
}
