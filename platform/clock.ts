import { NightWatch } from '@/modules/night-watch';
import type { Clock } from '@/types/adapters';

export const clock: Clock = {
  now: () => Date.now(),
  steadyMs: () => NightWatch.steadyMs(),
  onTick(listener) {
    const subscription = NightWatch.addListener('tick', listener);
    return () => subscription.remove();
  },
};
