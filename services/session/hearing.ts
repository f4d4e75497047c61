import type { DetectorOptions } from '@/detection/options';

import type { ServiceContext } from '../context';
import { orRefuse } from './startRefused';

export type Hearing = Pick<DetectorOptions, 'classifier' | 'meter' | 'dbOffset'>;

/** What a detector needs from the phone. A night and a sound check must hear alike. */
export async function loadHearing(context: ServiceContext): Promise<Hearing> {
  return {
    classifier: await orRefuse('detectorUnavailable', context.createClassifier()),
    meter: await orRefuse('detectorUnavailable', context.loadMeter()),
    dbOffset: context.microphone.dbOffset,
  };
}
