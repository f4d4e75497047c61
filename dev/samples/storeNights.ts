import { clipPath } from '@/data/night/clips';
import { addRecordings } from '@/data/recordingWrites';
import type { ServiceContext } from '@/services/context';
import { render, snoring } from '@/tools/simulation/sounds';
import type { Recording } from '@/types/recordings';

const PLAYBACK_DB = 82;

/** Saves ended nights as they are, with synthesised snoring behind each of their clips. */
export async function storeNights(
  { database, clipStore, nightsChanged }: ServiceContext,
  records: Recording[],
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
  await database.write((db) => addRecordings(db, records));
  nightsChanged.call();
}
