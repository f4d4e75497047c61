import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';

import type { NightFacts, Settings } from '@/types/records';

/** The local date as YYYY-MM-DD, where any time before noon belongs to the evening before. */
export function nightDateOf(time: Date): string {
  return formatISO(time.getHours() < 12 ? subDays(time, 1) : time, { representation: 'date' });
}

export function newNightFacts(id: string, start: Date, settings: Settings): NightFacts {
  return {
    id,
    startedAt: start.toISOString(),
    utcOffsetMin: 0 - start.getTimezoneOffset(),
    nightDate: nightDateOf(start),
    delayMin: settings.delayMin,
    sensitivity: settings.sensitivity,
    state: settings.delayMin > 0 ? 'delaying' : 'listening',
    factorIds: settings.plannedFactorIds,
    note: '',
  };
}
