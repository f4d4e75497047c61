import { randomUUID } from 'node:crypto';

import { clipPath } from '@/data/night/clips';
import { addRecordings } from '@/data/recordingWrites';
import { DEFAULT_SETTINGS } from '@/types/settings';
import type { OpenApp } from '@/services';
import { newRecordingFacts } from '@/services/session/recordingFacts';
import { NO_CORRECTIONS, type RecordingFacts, type Recording } from '@/types/recordings';

interface RecordShape extends Partial<RecordingFacts> {
  start?: Date;
  minutes?: number;
  episodes?: number;
  episodeSec?: number;
  meanDb?: number;
  clips?: number;
  clipBytes?: number;
}

/** A finished night with evenly spread episodes, the first of which have clips. */
export function nightRecord({
  start = new Date(2027, 0, 5, 23),
  minutes = 480,
  episodes: episodeCount = 10,
  episodeSec = 20,
  meanDb = 55,
  clips = 0,
  clipBytes = 64,
  ...facts
}: RecordShape = {}): Recording {
  const episodes = Array.from({ length: episodeCount }, (_, index) => ({
    startSec: Math.floor((index * minutes * 60) / episodeCount),
    durationSec: episodeSec,
    meanDb,
    peakDb: meanDb + 6.5,
    confidence: 0.9,
  }));
  return {
    facts: {
      ...newRecordingFacts(randomUUID(), start, DEFAULT_SETTINGS),
      state: 'finished',
      ...facts,
    },
    corrections: NO_CORRECTIONS,
    measurements: {
      elapsedSec: minutes * 60,
      listenedSec: minutes * 60,
      minuteMaxDb: Array.from({ length: minutes }, () => meanDb + 6.5),
      minuteRoomDb: Array.from({ length: minutes }, () => 30),
      episodes,
      gaps: [],
      voiceprints: [],
    },
    clips: episodes.slice(0, clips).map(({ startSec }) => ({
      startSec,
      durationSec: Math.min(30, episodeSec),
      sizeBytes: clipBytes,
      starred: false,
    })),
  };
}

/** Stores ended nights, each clip with a file of its own content. */
export async function addNights({ context }: OpenApp, records: Recording[]) {
  for (const { facts, clips } of records) {
    for (const [index, clip] of clips.entries()) {
      const bytes = new Uint8Array(clip.sizeBytes).fill(facts.id.charCodeAt(0) + index);
      await context.clipStore.write(clipPath(facts.id, clip), bytes);
    }
  }
  await context.database.write((db) => addRecordings(db, records));
  context.nightsChanged.call();
}
