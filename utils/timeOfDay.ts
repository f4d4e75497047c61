import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

/** The first moment after `afterMs` at which the local clock shows this HH:mm. */
export function nextOccurrence(time: string, afterMs: number): number {
  const [hours, minutes] = time.split(':').map(Number);
  const on = (day: Date | number) => +set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
  return on(afterMs) > afterMs ? on(afterMs) : on(addDays(afterMs, 1));
}
