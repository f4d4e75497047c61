import type { Chime, NoticeId, Notifier } from '@/types/adapters';
import { attempt } from '@/utils/attempt';
import { coalesce } from '@/utils/coalesce';
import { twice } from '@/utils/twice';

interface Plan {
  time: Date;
  sound: Chime | null;
}

/** One notification, which follows its latest plan however slow or faulty the notifier is. */
export class Notice {
  private wanted: Plan | null = null;
  private scheduled: Plan | null = null;
  private readonly sync: () => Promise<void>;

  constructor(id: NoticeId, notifier: Notifier) {
    const schedule = async (plan: Plan) => {
      if ((await notifier.permission()) !== 'granted') return;
      await notifier.schedule(id, plan.time, plan.sound);
      this.scheduled = plan;
    };
    this.sync = coalesce(async () => {
      const plan = this.wanted;
      if (plan) {
        await attempt(() => schedule(plan));
        // One that could not be moved must not appear at its old time.
        if (!this.scheduled || +this.scheduled.time === +plan.time) return;
      }
      await twice(() => notifier.cancel(id));
      this.scheduled = null;
    });
  }

  /** Resolves with whether this plan took effect and still stands. */
  async set(timeMs: number, sound: Chime | null): Promise<boolean> {
    const plan = { time: new Date(timeMs), sound };
    this.wanted = plan;
    await this.sync();
    return this.wanted === plan && this.scheduled === plan;
  }

  clear(): Promise<void> {
    this.wanted = null;
    return this.sync();
  }
}

export type Notices = Record<NoticeId, Notice>;

export function createNotices(notifier: Notifier): Notices {
  return {
    bedtime: new Notice('bedtime', notifier),
    wake: new Notice('wake', notifier),
    listeningStopped: new Notice('listeningStopped', notifier),
  };
}

export async function clearNotices(notices: Notices): Promise<void> {
  await Promise.all(Object.values(notices).map((notice) => notice.clear()));
}
