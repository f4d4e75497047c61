import * as Notifications from 'expo-notifications';

import { i18n } from '@/i18n';
import type { Notifier } from '@/types/adapters';

import { prepareChannel } from './channels';
import { setReminder } from './reminder';

// iOS rounds a date down to the second, and refuses it if it is then in the past.
const SOONEST_MS = 1500;

const t = i18n.getFixedT(null, 'system');

export function createNotifier(): Notifier {
  // While the app is in front. A banner would light up the dark Sleep screen.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(id, time, sound) {
      const channelId = await prepareChannel(sound ?? 'quiet', sound && `${sound}.wav`);
      await Notifications.dismissNotificationAsync(id);
      const atOnce = time.getTime() - Date.now() < SOONEST_MS;
      // Only a dated notice replaces a waiting one by itself.
      if (atOnce) await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title: t(`notices.${id}.title`),
          body: t(`notices.${id}.body`),
          sound: sound ? `${sound}.wav` : false,
        },
        trigger: atOnce
          ? { channelId }
          : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId },
      });
    },
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    setReminder,
    permission: async () => (await Notifications.getPermissionsAsync()).status,
  };
}
