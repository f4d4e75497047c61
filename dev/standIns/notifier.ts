import type { NoticeId, Notifier } from '@/types/adapters';

import { changePhone, phone } from './phone';

const noticesBut = (id: NoticeId) => phone.getState().notices.filter((notice) => notice.id !== id);

/** Notices are listed in the panel, and appear on its Lock Screen when due. */
export const notifier: Notifier = {
  schedule: async (id, time, sound) =>
    changePhone({ notices: [...noticesBut(id), { id, timeMs: time.getTime(), sound }] }),
  cancel: async (id) => changePhone({ notices: noticesBut(id) }),
  permission: async () => phone.getState().notifications,
};
