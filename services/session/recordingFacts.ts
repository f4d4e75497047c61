import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';

import { DETECTOR_VERSION } from '@/types/detection';
import type { RecordingFacts } from '@/types/recordings';
import type { Settings } from '@/types/settings';
import { utcOffsetMinAt } from '@/utils/bedroomClock';

/** The local date as YYYY-MM-DD, where any time before noon belongs to the evening before. */
export function nightDateOf(time: Date): string {
  return formatISO(time.getHours() < 12 ? subDays(time, 1) : time, { representation: 'date' });
}

export function newRecordingFacts(id: string, start: Date, settings: Settings): RecordingFacts {
  return {
    id,
    startedAt: start.toISOString(),
    utcOffsetMin: utcOffsetMinAt(+start),
    clockShifts: [],
    nightDate: nightDateOf(start),
    delayMin: settings.delayMin,
    sensitivity: settings.sensitivity,
    detectorVersion: DETECTOR_VERSION,
    levelOffsetDb: null,
    nudgesOn: settings.nudgesOn,
    state: settings.delayMin > 0 ? 'delaying' : 'listening',
    factorIds: [],
    note: '',
  };
}
