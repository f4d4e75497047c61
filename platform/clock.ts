import { NightWatch } from '@/modules/night-watch';
import type { Clock } from '@/types/adapters';

export const clock: Clock = {
  now: () => Date.now(),
  steadyMs: () => NightWatch.steadyMs(),
  onHeartbeat(listener) {
    const subscription = NightWatch.addListener('heartbeat', listener);
    return () => subscription.remove();
  },
};
