import { clipPath } from '@/data/nightReport';
import { insertNight } from '@/data/nightWrites';
import type { ServiceContext } from '@/services/context';
import { render, snoring } from '@/tools/simulation/sounds';
import type { NightRecord } from '@/types/records';

const PLAYBACK_DB = 82;

/** Saves ended nights as they are, with synthesised snoring behind each of their clips. */
export async function storeNights(
  { database, clipStore, nightsChanged }: ServiceContext,
  records: NightRecord[],
): Promise<void> {
  for (const { facts, clips } of records) {
    for (const clip of clips) {
      const seconds = clip.durationSec;
      const samples = render({
        seconds,
        roomDb: 0,
        cues: snoring(0, seconds, { db: PLAYBACK_DB }),
      });
      clip.sizeBytes = await clipStore.encode(clipPath(facts.id, clip), samples);
    }
  }
  await database.write(async (db) => {
    for (const record of records) await insertNight(db, record);
  });
  nightsChanged.call();
}
