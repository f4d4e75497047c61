import { millisecondsInMinute } from 'date-fns/constants';

import type { Clock } from '@/types/adapters';
import type { ClockShift } from '@/types/recordings';
import { MAX_NIGHT_SEC } from '@/types/records';
import { utcOffsetMinAt } from '@/utils/bedroomClock';

/** Notes each time that the phone's clock face moves against the steady clock. */
export class ClockWatch {
  readonly shifts: ClockShift[] = [];
  private knownLeadMs: number;

  constructor(private readonly clock: Clock) {
    this.knownLeadMs = this.leadMs();
  }

  /** Says whether it has moved since the last look. */
  look(elapsedSec: number): boolean {
    const byMin = Math.round((this.leadMs() - this.knownLeadMs) / millisecondsInMinute);
    if (byMin === 0 || elapsedSec >= MAX_NIGHT_SEC) return false;
    this.knownLeadMs = this.leadMs();
    this.shifts.push({ atSec: Math.floor(elapsedSec), byMin });
    return true;
  }

  private leadMs(): number {
    const nowMs = this.clock.now();
    return nowMs + utcOffsetMinAt(nowMs) * millisecondsInMinute - this.clock.steadyMs();
  }
}
