import * as Notifications from 'expo-notifications';

import { i18n } from '@/i18n';
import type { Reminder } from '@/types/adapters';
import { nextOccurrence } from '@/utils/timeOfDay';

import { prepareChannel } from './channels';

const ID = 'reminder';
// iOS keeps 64 waiting notifications of an app.
const DATED_DAYS = 30;

/**
 * A daily trigger cannot leave out its first day. Dated ones then take its place, so that the
 * reminder goes on even if the app is killed that night and never sets it again.
 */
function triggersOf({ time, quietUntilMs }: Reminder) {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (quietUntilMs === null || nextOccurrence(time, Date.now()) > quietUntilMs) {
    const [hour = 0, minute = 0] = time.split(':').map(Number);
    return [{ type: DAILY, hour, minute } as const];
  }
  let date = quietUntilMs;
  return Array.from({ length: DATED_DAYS }, () => {
    date = nextOccurrence(time, date);
    return { type: DATE, date } as const;
  });
}

export async function setReminder(reminder: Reminder | null): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(ID)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    const { identifier } = request;
    if (identifier.startsWith(ID)) await Notifications.dismissNotificationAsync(identifier);
  }
  if (!reminder) return;

  const channelId = await prepareChannel(ID);
  const content = {
    title: i18n.t('system:notices.reminder.title'),
    body: i18n.t('system:notices.reminder.body'),
    sound: true,
  };
  for (const [day, trigger] of triggersOf(reminder).entries()) {
    await Notifications.scheduleNotificationAsync({
      identifier: `${ID}${day}`,
      content,
      trigger: { ...trigger, channelId },
    });
  }
}
