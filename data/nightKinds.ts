import { sql } from 'drizzle-orm';

import type { MeasuredWith } from '@/types/recordings';
import type { Night } from '@/types/records';

import { hasBegun } from './nightQueries';
import { nights, type Sql } from './schema';

/** Nights that differ only in when they were and what they scored. */
export interface NightKind
  extends MeasuredWith, Pick<Night, 'state' | 'isNap' | 'leftOut' | 'factorIds'> {
  nights: [startedAt: string, score: number | null][];
}

export const kindOf = (night: Night): NightKind => ({
  ...night,
  nights: [[night.startedAt, night.score]],
});

/** Every night so far. Ten years are a few dozen rows this way, which are quick to read. */
export function listNightKinds(db: Sql, now: Date): Promise<NightKind[]> {
  const { state, isNap, leftOut, factorIds } = nights;
  const { sensitivity, detectorVersion, levelOffsetDb, nudgesOn } = nights;
  const kind = {
    ...{ factorIds, state, isNap, leftOut },
    ...{ sensitivity, detectorVersion, levelOffsetDb, nudgesOn },
  };
  const members = sql`json_group_array(json_array(${nights.startedAt}, ${nights.score}))`;
  return db
    .select({ ...kind, nights: members.mapWith((json): NightKind['nights'] => JSON.parse(json)) })
    .from(nights)
    .where(hasBegun(now))
    .groupBy(...Object.values(kind));
}
