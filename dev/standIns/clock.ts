import type { Clock } from '@/types/adapters';

import { changePhone, phoneTimeMs } from './phone';

let skippedMs = 0;
let unsharedMs = 0;

/** Real time, plus the length of all the audio that was fed at full speed. */
export const clock: Clock = {
  now: () => Math.round(phoneTimeMs() + unsharedMs),
  steadyMs: () => performance.now() + skippedMs,
  onHeartbeat(listener) {
    const timer = setInterval(listener, 1000);
    return () => clearInterval(timer);
  },
};

export function jumpAhead(ms: number): void {
  skippedMs += ms;
  unsharedMs += ms;
}

/** Tells the rest of the phone about the jumps so far, which is too slow to do for each. */
export function shareClock(): void {
  const ms = Math.round(unsharedMs);
  unsharedMs = 0;
  changePhone(({ clockAheadMs }) => ({ clockAheadMs: clockAheadMs + ms }));
}
