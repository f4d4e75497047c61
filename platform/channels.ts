import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';
import type { Chime } from '@/types/adapters';

/** Android ties the sound to the channel. Without `sound` it is the system's, and with null none. */
export async function prepareChannel(id: Chime | 'quiet' | 'reminder', sound?: string | null) {
  if (Platform.OS === 'android') {
    const { DEFAULT, LOW } = Notifications.AndroidImportance;
    await Notifications.setNotificationChannelAsync(id, {
      name: i18n.t(`system:channels.${id}`),
      importance: sound === null ? LOW : DEFAULT,
      ...(sound !== undefined && { sound }),
      ...(id === 'wake' && { audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM } }),
      enableVibrate: false,
      showBadge: false,
    });
  }
  return id;
}
