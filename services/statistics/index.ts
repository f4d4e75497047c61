import { tallyByFactorSet } from '@/data/statistics';
import type { Factor } from '@/types/records';

import type { ServiceContext } from '../context';
import { insightsOf } from './insights';

/** Figures across nights. SQLite adds them up, so ten years cost little more than a month. */
export function createStatistics({ database, stores, clock }: ServiceContext) {
  return {
    insights: async (factors: Factor[] = stores.factors.getState().factors) =>
      insightsOf(await database.read((db) => tallyByFactorSet(db, new Date(clock.now()))), factors),
  };
}
