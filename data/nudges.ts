import { subSeconds } from 'date-fns/subSeconds';
import { between } from 'drizzle-orm';

import { MAX_GAP_SEC } from './night/grouping';
import { nightsWhere } from './nightQueries';
import { listRecordingsOfNight } from './recordingQueries';
import { nights, type Sql } from './schema';

/** The nudges of the night that a Start at this moment would carry on. */
export async function countEarlierNudges(db: Sql, now: Date): Promise<number> {
  const [from, to] = [MAX_GAP_SEC, -MAX_GAP_SEC].map((sec) => subSeconds(now, sec).toISOString());
  let count = 0;
  for (const { id } of await nightsWhere(db, between(nights.endedAt, from!, to!))) {
    const gaps = (await listRecordingsOfNight(db, id)).flatMap((each) => each.measurements.gaps);
    count += gaps.filter(({ reason }) => reason === 'nudge').length;
  }
  return count;
}
