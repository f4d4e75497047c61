import type { Sensitivity } from '@/types/detection';

import { GATE_MARGIN_DB } from './Gate';
import { MODERATE_FROM_DB } from './score';

/** In a quieter room, moderate snoring opens the gate in some band whatever its pitch. */
export function couldHideSnoring(roomDb: number, sensitivity: Sensitivity): boolean {
  return roomDb + GATE_MARGIN_DB[sensitivity] > MODERATE_FROM_DB;
}
