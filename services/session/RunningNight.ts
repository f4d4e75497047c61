import type { Unsubscribe } from '@/types/adapters';
import type { ActiveNight, PlaybackState } from '@/types/state';
import { coalesce } from '@/utils/coalesce';

import type { Access } from '../access';
import type { ServiceContext } from '../context';
import { NightChimes } from './NightChimes';
import { NightNudges } from './NightNudges';
import type { Ending, NightRecorder } from './NightRecorder';
import type { Notices } from './Notices';

const STOPPED_NOTICE_AFTER_MS = 5 * 60_000;
const POSTPONE_EVERY_MS = 60_000;
const PLAYBACK_LAG_SEC = 0.6;

/** Zustand's `shallow` builds two maps a call, which on Hermes took a tenth of the night's time. */
function isSame(night: ActiveNight, shown: ActiveNight | null): boolean {
  if (night.elapsedSec !== shown?.elapsedSec) return false;
  return (Object.keys(night) as (keyof ActiveNight)[]).every((key) => night[key] === shown[key]);
}

interface Collaborators {
  recorder: NightRecorder;
  notices: Notices;
  access: Access;
  end(ending: Ending): void;
}

/**
 * Drives a night from audio buffers and the native heartbeat. It sets no JavaScript timer, because
 * those stop on a locked Android phone.
 */
export class RunningNight {
  private readonly chimes: NightChimes;
  private readonly nudges: NightNudges;
  private readonly recheckPermission: () => Promise<void>;
  private subscriptions: Unsubscribe[] = [];
  private postponedAtMs = -Infinity;
  private nextStepSec = 0;

  constructor(
    private readonly context: ServiceContext,
    private readonly parts: Collaborators,
  ) {
    this.chimes = new NightChimes(context, parts.notices, parts.recorder.intake);
    this.nudges = new NightNudges(context, parts.recorder);
    this.recheckPermission = coalesce(parts.access.refreshMicrophone);
  }

  begin(): void {
    const { clock, stores } = this.context;
    this.subscriptions = [
      clock.onHeartbeat(() => {
        const { recorder } = this.parts;
        recorder.intake.checkForGap();
        // While audio flows, its buffers take the steps.
        if (recorder.intake.pause || recorder.elapsedSec >= this.nextStepSec) this.step();
      }),
      stores.settings.subscribe(() => this.step()),
      // A clip may end between two buffers.
      stores.playback.subscribe((_, before) => this.muteIfPlaying(before)),
      stores.permissions.subscribe(({ microphone }) => {
        if (microphone !== 'granted') this.parts.end('interrupted');
      }),
    ];
    void this.chimes.ringBedtime();
    void this.nudges.countEarlierOnes();
    this.step();
  }

  hear(samples: Float32Array): Promise<void> | undefined {
    const { recorder } = this.parts;
    const { intake } = recorder;
    this.muteIfPlaying(this.context.stores.playback.getState());
    const wasPaused = intake.pause !== null;
    const analysed = intake.hear(samples);
    if (wasPaused || recorder.elapsedSec >= this.nextStepSec) this.step();
    return analysed;
  }

  loseMicrophone(): void {
    this.parts.recorder.intake.loseMicrophone();
    this.step();
  }

  halt(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  /** An old clip played during the night is not tonight's snoring. */
  private muteIfPlaying({ status }: PlaybackState): void {
    if (status === 'playing') this.parts.recorder.intake.muteFor(PLAYBACK_LAG_SEC);
  }

  /** Does its work about once a second, when the night looks different. */
  private step(): void {
    const { recorder, end } = this.parts;
    const { session } = this.context.stores;
    recorder.followClock();
    const night = recorder.view();
    this.nextStepSec = night.elapsedSec + 1;
    if (isSame(night, session.getState().night)) return;
    session.setState({ night });
    if (night.elapsedSec >= recorder.schedule.endSec) return end('finished');
    this.nudges.update();
    recorder.saveIfDue();
    this.chimes.planWake(recorder.schedule.wakeAtMs);
    this.chimes.ringWakeIfDue();
    if (recorder.intake.pause) void this.recheckPermission();
    else this.postponeStoppedNotice();
  }

  /** The notice appears only if audio stops for good, when nothing may be left to send it. */
  private postponeStoppedNotice(): void {
    const nowMs = this.context.clock.now();
    if (Math.abs(nowMs - this.postponedAtMs) < POSTPONE_EVERY_MS) return;
    this.postponedAtMs = nowMs;
    void this.parts.notices.listeningStopped.set(nowMs + STOPPED_NOTICE_AFTER_MS, null);
  }
}
