import * as Notifications from 'expo-notifications';

import { i18n } from '@/i18n';
import { NightWatch } from '@/modules/night-watch';
import type { Unsubscribe } from '@/types/adapters';

import { isActive, linger } from './appState';

const HOUR_MS = 3_600_000;
const LIFETIME_MS = 8 * HOUR_MS;
const RENEW_AFTER_MS = HOUR_MS;
const STOP_NOTICE = 'stopNight';

const t = i18n.getFixedT(null, 'system');

async function showStopNotice(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(STOP_NOTICE, [
    {
      identifier: STOP_NOTICE,
      buttonTitle: t('live.stop'),
      options: { opensAppToForeground: false },
    },
  ]);
  await Notifications.scheduleNotificationAsync({
    identifier: STOP_NOTICE,
    content: {
      title: t('live.running'),
      body: t('live.stopHint'),
      categoryIdentifier: STOP_NOTICE,
      sound: false,
      // It leaves the screen dark.
      interruptionLevel: 'passive',
    },
    trigger: null,
  });
}

export function onStopNoticeAction(listener: () => void): Unsubscribe {
  const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
    if (response.actionIdentifier !== STOP_NOTICE) return;
    linger();
    listener();
  });
  return () => subscription.remove();
}

/**
 * Keeps a Stop on the iPhone's Lock Screen all night. A Live Activity lasts 8 hours and can begin
 * only while the app is in front, so a silent notification stands in whenever there is none.
 */
export class LiveActivity {
  private begunAtMs: number | null = null;
  private noticeShown = false;

  async show(card: string): Promise<void> {
    const renewed =
      isActive() && this.ageMs() >= RENEW_AFTER_MS && (await NightWatch.renewStatus(card));
    const outcome = renewed ? 'started' : await NightWatch.showStatus(card);
    if (outcome === 'started') this.begunAtMs = NightWatch.steadyMs();

    const needsNotice = outcome === 'unavailable' || this.ageMs() >= LIFETIME_MS;
    // A tap on the notice opens the app and removes the notice.
    if (needsNotice === this.noticeShown && !isActive()) return;
    await (needsNotice ? showStopNotice() : Notifications.dismissNotificationAsync(STOP_NOTICE));
    this.noticeShown = needsNotice;
  }

  async end(): Promise<void> {
    this.begunAtMs = null;
    this.noticeShown = false;
    await NightWatch.endStatus();
    await Notifications.dismissNotificationAsync(STOP_NOTICE);
  }

  private ageMs(): number {
    return this.begunAtMs === null ? 0 : NightWatch.steadyMs() - this.begunAtMs;
  }
}
