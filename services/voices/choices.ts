import { corrected } from '@/data/night/corrections';
import { findNight } from '@/data/nightQueries';
import { findRecording } from '@/data/recordingQueries';
import { updateRecording } from '@/data/recordingWrites';
import type { Sql } from '@/data/schema';
import { loadSettings, saveSettings } from '@/data/settings';
import { listIdsSince } from '@/data/voiceQueries';
import type { Recording } from '@/types/recordings';
import type { Voice, VoiceChoice, VoiceSettings } from '@/types/voices';

import { wasShared } from './heardVoices';
import { recognise, remember } from './recognition';

/** An answer about an old night should neither take long nor rewrite years of scores. */
const REACH_RECORDINGS = 30;

function choose(db: Sql, recording: Recording, choice: VoiceChoice | null): Promise<void> {
  const [chosen] = corrected([recording], {
    kind: 'voices',
    recordingId: recording.facts.id,
    choice,
  });
  return updateRecording(db, chosen!);
}

async function recogniseIn(db: Sql, id: string, settings: VoiceSettings): Promise<void> {
  const recording = await findRecording(db, id);
  const chosen = recording?.corrections.voiceChoice;
  if (!recording || recording.isDamaged || chosen?.byUser) return;
  if (!chosen && !wasShared(recording.facts, settings)) return;
  const own = recognise(recording.measurements.voiceprints, settings.rememberedVoices);
  if (own?.join() !== chosen?.own.join())
    await choose(db, recording, own && { own, byUser: false });
}

/** Call it in the transaction that ends a recording, so that no wrong score is ever seen. */
export async function recogniseVoices(db: Sql, { facts, measurements }: Recording): Promise<void> {
  if (measurements.voiceprints.length === 0) return;
  await recogniseIn(db, facts.id, await loadSettings(db));
}

/** Also settles the rest of that night and the nights after it, where the user has said nothing. */
export async function saveAnswer(db: Sql, id: string, own: Voice[], changedAt: string) {
  const [recording, night] = [await findRecording(db, id), await findNight(db, id)];
  if (!recording || !night) throw new Error('That night is gone.');
  const settings = await loadSettings(db);
  const { measurements, corrections } = recording;
  const rememberedVoices = remember(settings.rememberedVoices, measurements.voiceprints, own);
  await saveSettings(db, { rememberedVoices });
  await choose(
    db,
    { ...recording, corrections: { ...corrections, changedAt } },
    { own, byUser: true },
  );
  for (const later of await listIdsSince(db, night.startedAt, REACH_RECORDINGS)) {
    await recogniseIn(db, later, { ...settings, rememberedVoices });
  }
  return rememberedVoices;
}
