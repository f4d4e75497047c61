import type { NoticeId, Notifier } from '@/types/adapters';
import { nextOccurrence } from '@/utils/timeOfDay';

import { changePhone, phone, phoneTimeMs } from './phone';

const noticesBut = (id: NoticeId) => phone.getState().notices.filter((notice) => notice.id !== id);

/** Notices are listed in the panel, and appear on its Lock Screen when due. */
export const notifier: Notifier = {
  schedule: async (id, time, sound) =>
    changePhone({ notices: [...noticesBut(id), { id, timeMs: time.getTime(), sound }] }),
  cancel: async (id) => changePhone({ notices: noticesBut(id) }),
  setReminder: async (reminder) =>
    changePhone({
      reminderAtMs:
        reminder &&
        nextOccurrence(reminder.time, Math.max(phoneTimeMs(), reminder.quietUntilMs ?? 0)),
    }),
  permission: async () => phone.getState().notifications,
};
