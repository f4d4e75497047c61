import type { Clock } from '@/types/adapters';
import { attempt } from '@/utils/attempt';

const PATIENCE_MS = 8000;

/** Waits for work that may hang, but not for so long that Stop seems stuck. */
export function waitBriefly(clock: Clock, work: Promise<unknown>): Promise<void> {
  const untilMs = clock.steadyMs() + PATIENCE_MS;
  return new Promise((resolve) => {
    const unsubscribe = clock.onHeartbeat(() => {
      if (clock.steadyMs() >= untilMs) done();
    });
    function done(): void {
      unsubscribe();
      resolve();
    }
    void attempt(() => work).then(done);
  });
}
