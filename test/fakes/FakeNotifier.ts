import type { Chime, NoticeId, Notifier, PermissionState, Reminder } from '@/types/adapters';
import { nextOccurrence } from '@/utils/timeOfDay';

export class FakeNotifier implements Notifier {
  state: PermissionState = 'granted';
  readonly scheduled = new Map<NoticeId, { time: Date; sound: Chime | null }>();
  /** Every notice that has appeared, in order. */
  readonly fired: { id: NoticeId; sound: Chime | null }[] = [];
  reminder: Reminder | null = null;
  /** When each bedtime reminder came. */
  readonly reminded: Date[] = [];
  private remindsAtMs = 0;

  constructor(private readonly now: () => number) {}

  async schedule(id: NoticeId, time: Date, sound: Chime | null) {
    this.scheduled.set(id, { time, sound });
  }

  async cancel(id: NoticeId) {
    this.scheduled.delete(id);
  }

  async setReminder(reminder: Reminder | null) {
    this.reminder = reminder;
    if (!reminder) return;
    const afterMs = Math.max(this.now(), reminder.quietUntilMs ?? 0);
    this.remindsAtMs = nextOccurrence(reminder.time, afterMs);
  }

  async permission() {
    return this.state;
  }

  fireDue() {
    const nowMs = this.now();
    while (this.reminder && this.remindsAtMs <= nowMs) {
      this.reminded.push(new Date(this.remindsAtMs));
      this.remindsAtMs = nextOccurrence(this.reminder.time, this.remindsAtMs);
    }
    for (const [id, { time, sound }] of this.scheduled) {
      if (+time > nowMs) continue;
      this.scheduled.delete(id);
      this.fired.push({ id, sound });
    }
  }
}
