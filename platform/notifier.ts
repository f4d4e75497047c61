import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';
import type { Chime, Notifier } from '@/types/adapters';

// iOS rounds a date down to the second, and refuses it if it is then in the past.
const SOONEST_MS = 1500;

const t = i18n.getFixedT(null, 'system');

/** Android ties the sound to the channel, so each chime has one and silent notices share one. */
async function prepareChannel(sound: Chime | null): Promise<string> {
  const id = sound ?? 'quiet';
  if (Platform.OS === 'android') {
    const { DEFAULT, LOW } = Notifications.AndroidImportance;
    await Notifications.setNotificationChannelAsync(id, {
      name: t(`channels.${id}`),
      importance: sound ? DEFAULT : LOW,
      sound: sound && `${sound}.wav`,
      enableVibrate: false,
      showBadge: false,
    });
  }
  return id;
}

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
      const channelId = await prepareChannel(sound);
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
    permission: async () => (await Notifications.getPermissionsAsync()).status,
  };
}
