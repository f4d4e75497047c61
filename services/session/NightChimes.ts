import { CHIME_SEC, type Chime } from '@/types/adapters';

import type { ServiceContext } from '../context';
import type { AudioIntake } from './AudioIntake';
import type { Notices } from './Notices';

const HANDOVER_MS = 5000;

/**
 * Silent mode mutes notifications, so while it is listening the app silences the notice and plays
 * the chime itself. Otherwise, even after a kill, the wake notice carries the sound.
 */
export class NightChimes {
  private wakeAtMs: number | null = null;
  private hasRung = false;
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

  planWake(wakeAtMs: number | null): void {
    if (wakeAtMs === this.wakeAtMs) return;
    this.wakeAtMs = wakeAtMs;
    this.hasRung = false;
    this.handover = null;
    const { wake } = this.notices;
    void (wakeAtMs === null ? wake.clear() : wake.set(wakeAtMs, 'wake'));
  }

  ringWakeIfDue(): void {
    if (this.wakeAtMs === null || this.hasRung) return;
    const leftMs = this.wakeAtMs - this.context.clock.now();
    if (leftMs > HANDOVER_MS) return;
    if (leftMs > 0) {
      if (!this.intake.pause) this.handover ??= this.notices.wake.set(this.wakeAtMs, null);
      return;
    }
    this.hasRung = true;
    this.intake.muteFor(CHIME_SEC.wake);
    void this.playWake();
  }

  private async playWake(): Promise<void> {
    if (!(await this.handover) || (await this.play('wake'))) return;
    // The app's own volume may be off while the ringer is on.
    this.intake.muteFor(CHIME_SEC.wake);
    await this.notices.wake.set(this.context.clock.now(), 'wake');
  }

  private play(chime: Chime): Promise<boolean> {
    return this.intake.playUnheard(() => this.context.chimePlayer.play(chime), CHIME_SEC[chime]);
  }
}
