import { findNight } from '@/data/nightQueries';
import { findRecording } from '@/data/recordingQueries';
import { updateRecording } from '@/data/recordingWrites';
import type { Sql } from '@/data/schema';
import { loadSettings, saveSettings } from '@/data/settings';
import { listIdsSince } from '@/data/voiceQueries';
import type { Corrections, Recording } from '@/types/recordings';
import type { RememberedVoices, Voice } from '@/types/voices';

import { recognise, remember } from './recognition';

/** An answer about an old night should neither take long nor rewrite years of scores. */
const REACH_RECORDINGS = 30;

function correct(db: Sql, recording: Recording, change: Partial<Corrections>): Promise<void> {
  return updateRecording(db, {
    ...recording,
    corrections: { ...recording.corrections, ...change },
  });
}

async function recogniseIn(db: Sql, id: string, remembered: RememberedVoices): Promise<void> {
  const recording = await findRecording(db, id);
  const chosen = recording?.corrections.voiceChoice;
  if (!recording || recording.isDamaged || chosen?.byUser) return;
  const own = recognise(recording.measurements.voiceprints, remembered);
  if (own?.join() === chosen?.own.join()) return;
  await correct(db, recording, { voiceChoice: own && { own, byUser: false } });
}

/** Call it in the transaction that ends a recording, so that no wrong score is ever seen. */
export async function recogniseVoices(db: Sql, { facts, measurements }: Recording): Promise<void> {
  if (measurements.voiceprints.length === 0) return;
  const { sharesRoom, rememberedVoices } = await loadSettings(db);
  if (sharesRoom) await recogniseIn(db, facts.id, rememberedVoices);
}

/** Also settles the rest of that night and the nights after it, where the user has said nothing. */
export async function saveAnswer(db: Sql, id: string, own: Voice[], changedAt: string) {
  const [recording, night] = [await findRecording(db, id), await findNight(db, id)];
  if (!recording || !night) throw new Error('That night is gone.');
  const before = (await loadSettings(db)).rememberedVoices;
  const rememberedVoices = remember(before, recording.measurements.voiceprints, own);
  await saveSettings(db, { rememberedVoices });
  await correct(db, recording, { voiceChoice: { own, byUser: true }, changedAt });
  for (const later of await listIdsSince(db, night.startedAt, REACH_RECORDINGS)) {
    await recogniseIn(db, later, rememberedVoices);
  }
  return rememberedVoices;
}
