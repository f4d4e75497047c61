import type { Clock } from '@/types/adapters';
import { attempt } from '@/utils/attempt';

const PATIENCE_MS = 8000;

/**
 * Waits for work that may hang, but not for so long that the app seems stuck, and says whether it
 * succeeded in time. Timers stop on a locked phone, and the heartbeat runs only during a night.
 */
export function waitBriefly(clock: Clock, work: Promise<unknown>): Promise<boolean> {
  const untilMs = clock.steadyMs() + PATIENCE_MS;
  return new Promise((resolve) => {
    const timer = setTimeout(() => done(false), PATIENCE_MS);
    const unsubscribe = clock.onHeartbeat(() => {
      if (clock.steadyMs() >= untilMs) done(false);
    });
    function done(succeeded: boolean): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(succeeded);
    }
    void attempt(() => work).then(done);
  });
}
