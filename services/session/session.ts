import { Mutex } from 'async-mutex';

import { NUDGE_SEC, type MicrophoneListener, type Nudge } from '@/types/adapters';
import type { StartProblem } from '@/types/state';
import { attempt } from '@/utils/attempt';

import type { Access } from '../access';
import type { ServiceContext } from '../context';
import type { Playback } from '../playback';
import type { SoundCheck } from '../soundCheck';
import type { SurfaceFeed } from '../surfaceFeed';
import { waitBriefly } from '../waitBriefly';
import { createEndedNights } from './endedNights';
import { loadHearing } from './hearing';
import { NightRecorder, type Ending } from './NightRecorder';
import { clearNotices, createNotices } from './Notices';
import { keepReminder } from './reminder';
import { RunningNight } from './RunningNight';
import { forgetOldProblems, orRefuse, problemOf, StartRefused } from './startRefused';

interface Collaborators {
  access: Access;
  playback: Playback;
  soundCheck: SoundCheck;
  surfaceFeed: SurfaceFeed;
}

export type Session = ReturnType<typeof createSession>;

/** Starts and stops nights, one step at a time, whoever asks. */
export function createSession(context: ServiceContext, collaborators: Collaborators) {
  const { stores, microphone, clock } = context;
  const { access, playback, soundCheck, surfaceFeed } = collaborators;
  const lock = new Mutex();
  const notices = createNotices(context.notifier);
  const endedNights = createEndedNights(context);
  const reminderSettled = keepReminder(context);
  const isSavePending = () => stores.session.getState().savePending;
  let current: { night: RunningNight; recorder: NightRecorder; askedAtMs: number } | null = null;

  const listener: MicrophoneListener = {
    onAudio: async (samples) => current?.night.hear(samples),
    onBusy: () => current?.night.loseMicrophone(),
  };

  /** The microphone comes first: the night begins when it is open, and not at all if it cannot. */
  async function openRecorder(): Promise<NightRecorder> {
    if (!stores.settings.getState().onboardingDone) throw new StartRefused('onboarding');
    if (!(await access.requestMicrophone())) throw new StartRefused('microphoneDenied');
    playback.stop();
    await soundCheck.stop();
    await retrySave();
    if (isSavePending()) throw new StartRefused('storageUnavailable');
    const hearing = await loadHearing(context);
    await orRefuse('microphoneUnavailable', microphone.open(listener, 'night'));
    try {
      return await orRefuse('storageUnavailable', NightRecorder.open(context, hearing));
    } catch (error) {
      await attempt(() => microphone.close());
      throw error;
    }
  }

  async function begin(): Promise<void> {
    const askedAtMs = clock.steadyMs();
    const recorder = await openRecorder();
    const end = (ending: Ending) => void endAsOf(askedAtMs, ending);
    const night = new RunningNight(context, { recorder, notices, access, end });
    current = { night, recorder, askedAtMs };
    stores.session.setState({ unreadNightId: null });
    night.begin();
  }

  async function endCurrent(ending: Ending, save = endedNights.save): Promise<void> {
    if (!current) return;
    const { night, recorder } = current;
    current = null;
    stores.session.setState({ phase: 'stopping' });
    night.halt();
    async function finish(): Promise<void> {
      const notified = Promise.all([
        clearNotices(notices),
        ending === 'interrupted' && notices.listeningStopped.set(clock.now(), null),
      ]);
      await waitBriefly(clock, recorder.finish());
      endedNights.hold(recorder.close(ending));
      if (!(await waitBriefly(clock, save())))
        stores.session.setState({ night: null, savePending: true });
      await waitBriefly(clock, Promise.all([notified, surfaceFeed.settled(), reminderSettled()]));
    }
    const finished = Promise.resolve().then(finish);
    const closed = attempt(() => microphone.close(finished));
    await finished;
    await waitBriefly(clock, closed);
    stores.session.setState({ phase: 'idle' });
  }

  /** Spares a night that was asked for after this moment on the steady clock. */
  function endAsOf(steadyMs: number, ending: Ending): Promise<void> {
    return lock.runExclusive(async () => {
      if (current && current.askedAtMs <= steadyMs) await endCurrent(ending);
    });
  }

  async function retrySave(): Promise<void> {
    if (isSavePending()) await endedNights.save();
  }

  /** A widget may launch the app while its user sleeps on, and still needs the wake chime. */
  function clearLeftNotices(): void {
    if (context.device.isActive()) return void clearNotices(notices);
    const unsubscribe = context.device.onForeground(() => {
      unsubscribe();
      if (!current) void clearNotices(notices);
    });
  }

  // The user may have made room, in another app or by deleting something here.
  context.device.onForeground(() => void lock.runExclusive(retrySave));
  context.nightsChanged.add(() => void lock.runExclusive(retrySave));
  // "Listening stopped" has done its job once that night's Report is open.
  stores.session.subscribe(({ unreadNightId }, before) => {
    if (before.unreadNightId && !unreadNightId) void notices.listeningStopped.clear();
  });

  return {
    /** Does nothing during a night. Resolves with why no night began, or null. */
    start: (): Promise<StartProblem | null> =>
      lock.runExclusive(async () => {
        let startProblem: StartProblem | null = null;
        try {
          if (current?.recorder.intake.isOver) await endCurrent('finished');
          if (current) return null;
          stores.session.setState({ phase: 'starting', startProblem });
          startProblem = await problemOf(begin());
          return startProblem;
        } finally {
          stores.session.setState(({ startsAnswered }) => ({
            phase: current ? 'running' : 'idle',
            startProblem,
            startsAnswered: startsAnswered + 1,
          }));
        }
      }),

    /** Does nothing unless a night is running. */
    stop: (): Promise<void> => endAsOf(Infinity, 'finished'),

    /** For a Stop that comes late. One from before this night was meant for another. */
    stopAsOf: (steadyMs: number): Promise<void> => endAsOf(steadyMs, 'finished'),

    /** Says whether it began. A night that is running neither hears it nor counts it. */
    previewNudge(nudge: Nudge): Promise<boolean> {
      const play = () => context.chimePlayer.nudge(nudge);
      return current ? current.recorder.intake.playUnheard(play, NUDGE_SEC) : attempt(play);
    },

    dismissStartProblem: () => stores.session.setState({ startProblem: null }),
    dismissOldStartProblem: forgetOldProblems(context),

    /** At launch: clears up after a kill. */
    recover(): Promise<void> {
      clearLeftNotices();
      return lock.runExclusive(endedNights.save);
    },

    /** Ends any night and lets none begin until `erase` has removed them all. */
    whileErasing: (erase: () => Promise<void>): Promise<void> =>
      lock.runExclusive(async () => {
        // Saving comes last, so that the Report of a night about to be erased never opens.
        await endCurrent('finished', async () => stores.session.setState({ night: null }));
        await erase().finally(endedNights.save);
        stores.session.setState({ startProblem: null });
      }),
  };
}
