import { saveTrial } from '@/data/trials';
import type { ServiceContext } from '@/services/context';
import { planOf, TRIAL_LENGTHS } from '@/services/trials/plan';
import { seededRandom } from '@/tools/simulation/sounds';
import { momentIn } from '@/utils/bedroomClock';

import { sampleNight } from './night';
import { storeNights } from './storeNights';

export interface SampleTrial {
  /** How many of its 14 nights have been slept. */
  nights?: number;
  /** How much worse the strip makes a night. */
  effect?: number;
}

/** A running trial of the nasal strip, whose latest night is last night and waits for its answer. */
export async function storeSampleTrial(
  context: ServiceContext,
  { nights = TRIAL_LENGTHS[0], effect = -0.55 }: SampleTrial,
): Promise<string> {
  const random = seededRandom(3);
  const plan = planOf(TRIAL_LENGTHS[0], () => random.between(0, 1));
  const factorId = 'nasalStrip';
  const records = plan.slice(0, nights).map((withFactor, at) => {
    const severity = (withFactor ? effect : 0) + random.between(-0.4, 0.4);
    const snoring = { snoreMin: 37 * Math.exp(severity), meanDb: 51 + 7 * severity };
    return sampleNight(
      { daysAgo: nights - at, factorIds: withFactor ? [factorId] : [], ...snoring },
      context.clock.now(),
    );
  });
  const answers = records.slice(0, -1).map(({ facts, measurements }, at) => ({
    recordingId: facts.id,
    withFactor: plan[at]!,
    answeredAt: momentIn(facts, measurements.elapsedSec).toISOString(),
  }));
  const startedAt = momentIn(records[0]!.facts, -60).toISOString();

  await context.database.write((db) =>
    saveTrial(db, {
      ...{ id: context.newId(), factorId, startedAt, runningSince: startedAt, endedAt: null },
      ...{ stoppedEarly: false, extensions: 0, plan, nights: answers },
    }),
  );
  await storeNights(context, records);
  return records.at(-1)!.facts.id;
}
