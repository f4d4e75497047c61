import { Platform } from 'react-native';

import { NightWatch } from '@/modules/night-watch';
import type { Microphone, Unsubscribe } from '@/types/adapters';
import { attempt } from '@/utils/attempt';
import { statusCard } from '@/widgets/cards';

import { linger, onForeground } from './appState';
import type { AudioSession } from './AudioSession';
import { Capture } from './Capture';
import { clock } from './clock';

// Android's Compatibility Definition, 5.4.2: VOICE_RECOGNITION hears 90 dB at an RMS of 2500.
const ANDROID_DB_OFFSET = 112.4;
// An estimate for measurement mode, good to about 10 dB. The device checklist calibrates it.
const IPHONE_DB_OFFSET = 120;
const SIRI_LETS_GO_SEC = 3;
// Each buffer wakes JavaScript, and only a sound check has a meter to keep moving.
const BUFFER_MS = { night: 1000, soundCheck: 100 };

function nextHeartbeat(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = clock.onHeartbeat(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Siri may still hold the microphone when its phrase has opened the app. */
async function startAfterSiri(capture: Capture): Promise<void> {
  for (let second = 0; second < SIRI_LETS_GO_SEC; second++) {
    if (await attempt(() => capture.start())) return;
    // An app suspended here would open the microphone whenever it was next opened.
    linger();
    await nextHeartbeat();
  }
  await capture.start();
}

export function createMicrophone(session: AudioSession): Microphone {
  let capture: Capture | null = null;
  let subscriptions: Unsubscribe[] = [];

  async function close(finishing?: Promise<unknown>): Promise<void> {
    for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
    linger();
    await attempt(() => capture?.stop());
    capture = null;
    session.capturing = false;
    await attempt(() => finishing);
    await NightWatch.endNight();
  }

  return {
    dbOffset: Platform.OS === 'ios' ? IPHONE_DB_OFFSET : ANDROID_DB_OFFSET,

    async open(listener, purpose) {
      await attempt(() => session.prepare());
      session.capturing = true;
      try {
        if (purpose === 'night') {
          const card = statusCard({ startedAtMs: clock.now(), snoreCount: 0, paused: false });
          await NightWatch.beginNight(JSON.stringify(card));
        }
        capture = new Capture(listener, BUFFER_MS[purpose]);
        const maybeByVoice = purpose === 'night' && Platform.OS === 'ios';
        await (maybeByVoice ? startAfterSiri(capture) : capture.start());
      } catch (error) {
        await close();
        throw error;
      }
      subscriptions = [
        clock.onHeartbeat(() => capture?.restartIfDead()),
        onForeground(() => capture?.restartUnlessHearing()),
      ];
    },

    close,
  };
}
