import { listNightKinds } from '@/data/nightKinds';
import type { Factor } from '@/types/records';

import type { ServiceContext } from '../context';
import { insightsOf } from './findings';

export { NUDGE, UNCOUNTED_REASONS, type Uncounted } from './counting';
export { isClear, type Effect } from './effects';
export * from './findings';
export { describeRange } from './words';

export function createInsights({ database, stores, clock }: ServiceContext) {
  return {
    load: async (factors: Factor[] = stores.factors.getState().factors) =>
      insightsOf(await database.read((db) => listNightKinds(db, new Date(clock.now()))), factors),
  };
}
