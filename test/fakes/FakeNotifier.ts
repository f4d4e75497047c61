import type { Chime, NoticeId, Notifier, PermissionState } from '@/types/adapters';

export class FakeNotifier implements Notifier {
  state: PermissionState = 'granted';
  readonly scheduled = new Map<NoticeId, { time: Date; sound: Chime | null }>();
  /** Every notice that has appeared, in order. */
  readonly fired: { id: NoticeId; sound: Chime | null }[] = [];

  async schedule(id: NoticeId, time: Date, sound: Chime | null) {
    this.scheduled.set(id, { time, sound });
  }

  async cancel(id: NoticeId) {
    this.scheduled.delete(id);
  }

  async permission() {
    return this.state;
  }

  fireDue(nowMs: number) {
    for (const [id, { time, sound }] of this.scheduled) {
      if (+time > nowMs) continue;
      this.scheduled.delete(id);
      this.fired.push({ id, sound });
    }
  }
}
