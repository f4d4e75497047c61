import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { CHIME_SEC, type Chime } from '@/types/adapters';
import { attempt } from '@/utils/attempt';

import type { ServiceContext } from '../context';
import type { AudioIntake } from './AudioIntake';
import type { Notices } from './Notices';

const ECHO_SEC = 0.4;
const HANDOVER_MS = 5000;

function nextOccurrence(time: string, nowMs: number): number {
  const [hours, minutes] = time.split(':').map(Number);
  const on = (day: Date | number) => +set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
  return on(nowMs) > nowMs ? on(nowMs) : on(addDays(nowMs, 1));
}

/**
 * Silent mode mutes notifications, so while it is listening the app silences the notice and plays
 * the chime itself. Otherwise, even after a kill, the wake notice carries the sound.
 */
export class NightChimes {
  private wakeTime: string | null = null;
  private wakeAtMs: number | null = null;
  private zoneOffset = 0;
  private handover: Promise<boolean> | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly notices: Notices,
    private readonly intake: AudioIntake,
  ) {}

  async ringBedtime(): Promise<void> {
    const { stores, clock } = this.context;
    if (!stores.settings.getState().chimesOn) return;
    if (await this.notices.bedtime.set(clock.now(), null)) await this.play('bedtime');
  }

  update(): void {
    const nowMs = this.context.clock.now();
    // First, because a time-zone change at the very minute would plan for tomorrow.
    this.ringWakeIfDue(nowMs);
    this.planWake(nowMs);
  }

  private planWake(nowMs: number): void {
    const { chimesOn, wakeChime } = this.context.stores.settings.getState();
    const wakeTime = chimesOn ? wakeChime : null;
    const zoneOffset = new Date(nowMs).getTimezoneOffset();
    const zoneMoved = this.wakeAtMs !== null && zoneOffset !== this.zoneOffset;
    if (wakeTime === this.wakeTime && !zoneMoved) return;
    this.wakeTime = wakeTime;
    this.zoneOffset = zoneOffset;
    this.handover = null;
    this.wakeAtMs = wakeTime === null ? null : nextOccurrence(wakeTime, nowMs);
    const { wake } = this.notices;
    void (this.wakeAtMs === null ? wake.clear() : wake.set(this.wakeAtMs, 'wake'));
  }

  private ringWakeIfDue(nowMs: number): void {
    if (this.wakeAtMs === null || nowMs < this.wakeAtMs - HANDOVER_MS) return;
    if (nowMs < this.wakeAtMs) {
      if (!this.intake.pause) this.handover ??= this.notices.wake.set(this.wakeAtMs, null);
      return;
    }
    this.wakeAtMs = null;
    this.mute('wake');
    void this.handover?.then((silenced) => (silenced ? this.play('wake') : undefined));
  }

  private async play(chime: Chime): Promise<void> {
    this.mute(chime);
    await attempt(() => this.context.chimePlayer.play(chime));
    // The sound may have begun late.
    this.mute(chime);
  }

  private mute(chime: Chime): void {
    this.intake.muteFor(CHIME_SEC[chime] + ECHO_SEC);
  }
}
