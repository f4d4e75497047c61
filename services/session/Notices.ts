import type { Chime, NoticeId, Notifier } from '@/types/adapters';
import { coalesce } from '@/utils/coalesce';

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
    this.sync = coalesce(async () => {
      const plan = this.wanted;
      if (!plan) return notifier.cancel(id);
      if ((await notifier.permission()) !== 'granted') return;
      await notifier.schedule(id, plan.time, plan.sound);
      this.scheduled = plan;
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
