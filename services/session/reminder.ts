import { MAX_NIGHT_SEC } from '@/types/records';
import { coalesce } from '@/utils/coalesce';
import { twice } from '@/utils/twice';

import type { ServiceContext } from '../context';

/**
 * Keeps the bedtime reminder in step with its setting, and quiet while a night runs. Returns a
 * function that resolves once it is.
 */
export function keepReminder({ stores, notifier, clock, device }: ServiceContext) {
  let settledOn: string | null = null;

  const update = coalesce(async () => {
    const { bedtimeReminder: time, language } = stores.settings.getState();
    const isWanted = time !== null && (await notifier.permission()) === 'granted';
    const { night } = stores.session.getState();
    const key = isWanted ? `${time} ${language} ${night?.id}` : 'off';
    if (key === settledOn) return;
    settledOn = null;
    // It returns by itself after the longest night, even if the app is killed meanwhile.
    const quietUntilMs = night && clock.now() + (MAX_NIGHT_SEC - night.elapsedSec) * 1000;
    await twice(() => notifier.setReminder(isWanted ? { time, quietUntilMs } : null));
    settledOn = key;
  });

  stores.settings.subscribe(() => void update());
  stores.permissions.subscribe(() => void update());
  stores.session.subscribe(({ night }, before) => {
    if (night?.id !== before.night?.id) void update();
  });
  device.onForeground(() => void update());
  void update();
  return update;
}
