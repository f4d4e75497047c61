import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { DEFAULT_SETTINGS } from '@/types/settings';
import { MAX_CLIP_SEC } from '@/detection/Clips';
import { roundDb } from '@/detection/decibels';
import { newRecordingFacts } from '@/services/session/recordingFacts';
import { type Random, ROOM_DB, seededRandom } from '@/tools/simulation/sounds';
import type { Episode, Gap, Span } from '@/types/detection';
import { NO_CORRECTIONS, type RecordingFacts, type Recording } from '@/types/recordings';
import { zoneShiftsDuring } from '@/utils/bedroomClock';
import { sumOf } from '@/utils/numbers';
import { endOf, overlaps, spanBetween } from '@/utils/spans';

import { loudestOfEachVoice, SAMPLE_VOICEPRINTS, takingTurns } from './voices';

const SHORTEST = { episodeSec: 1.2, pauseSec: 3.2 };
const BOUTS_PER_HOUR = 0.9;

export interface SampleNight extends Partial<RecordingFacts> {
  /** 1 is last night. */
  daysAgo?: number;
  hours?: number;
  snoreMin?: number;
  meanDb?: number;
  episodes?: number;
  /** How many of the loudest episodes have a clip. */
  clips?: number;
  gaps?: Gap[];
  roomDb?: number;
  /** How many sleepers were told apart. Without it, the night is from before voices were told. */
  voices?: 1 | 2;
}

function shareOut(total: number, atLeast: number, weights: number[]): number[] {
  const perWeight = (total - atLeast * weights.length) / sumOf(weights, Number);
  return weights.map((weight) => atLeast + weight * perWeight);
}

/** Snoring comes in bouts, each with its own loudness, and long quiet stretches between. */
function episodesIn(
  random: Random,
  listened: Span,
  count: number,
  snoreSec: number,
  meanDb: number,
): Episode[] {
  const boutChance = (BOUTS_PER_HOUR * listened.durationSec) / 3600 / count;
  const opensBout = Array.from(
    { length: count + 1 },
    (_, index) => index % count === 0 || random.between(0, 1) < boutChance,
  );
  const pauses = shareOut(
    listened.durationSec - snoreSec,
    SHORTEST.pauseSec,
    opensBout.map((opens) => random.between(0.3, 1) * (opens ? 3 / boutChance : 1)),
  );
  const lengths = shareOut(
    snoreSec,
    SHORTEST.episodeSec,
    Array.from({ length: count }, () => random.between(0.2, 1) ** 3),
  );

  let atSec = listened.startSec;
  let boutDb = 0;
  const drafts = lengths.map((length, index) => {
    if (opensBout[index]) boutDb = random.between(-7, 7);
    const startSec = atSec + pauses[index]!;
    atSec = startSec + length;
    return { ...spanBetween(startSec, atSec), db: boutDb + random.between(-3, 3) };
  });
  const baseDb = meanDb - sumOf(drafts, ({ db, durationSec }) => db * durationSec) / snoreSec;
  return drafts.map(({ db, ...span }) => ({
    ...span,
    meanDb: roundDb(baseDb + db),
    peakDb: roundDb(baseDb + db + random.between(3, 7)),
    confidence: Math.round(random.between(70, 99)) / 100,
  }));
}

function minuteLevels(random: Random, elapsedSec: number, episodes: Episode[], unheard: Span[]) {
  const levels = Array.from({ length: Math.ceil(elapsedSec / 60) }, (_, minute) => {
    const missed = unheard.some(
      (span) => span.startSec <= minute * 60 && endOf(span) >= minute * 60 + 60,
    );
    const rustleDb = 12 * random.between(0, 1) ** 12;
    return missed ? null : roundDb(ROOM_DB + random.between(0, 3) + rustleDb);
  });
  for (const episode of episodes) {
    for (let minute = Math.floor(episode.startSec / 60); minute * 60 < endOf(episode); minute++) {
      levels[minute] = Math.max(levels[minute] ?? 0, episode.peakDb);
    }
  }
  return levels;
}

/** Makes up an ended night with the given totals. Its clips get their files when it is stored. */
export function sampleNight(options: SampleNight, nowMs: number): Recording {
  const {
    daysAgo = 1,
    hours = 7.5,
    snoreMin = hours * 7,
    meanDb = 53,
    episodes: count = Math.ceil(snoreMin * 2),
    clips = 0,
    gaps = [],
    roomDb = ROOM_DB,
    voices,
    ...facts
  } = options;
  const random = seededRandom(daysAgo);
  // Until the morning, the night that began yesterday is not over.
  const evening = subDays(subHours(nowMs, 8), daysAgo);
  const bedtime = set(evening, {
    hours: 22,
    minutes: random.between(20, 95),
    seconds: 0,
    milliseconds: 0,
  });
  const start = new Date(facts.startedAt ?? bedtime);

  const elapsedSec = Math.round(hours * 3600);
  const delay = spanBetween(0, (facts.delayMin ?? 0) * 60);
  const unheard = [delay, ...gaps];
  const snoring = episodesIn(
    random,
    spanBetween(endOf(delay), elapsedSec),
    count,
    snoreMin * 60,
    meanDb,
  ).filter((episode) => !gaps.some((gap) => overlaps(gap, episode)));
  const episodes = voices ? takingTurns(snoring, voices) : snoring;
  const loudest = loudestOfEachVoice(episodes, clips);
  const atStart = newRecordingFacts(crypto.randomUUID(), start, DEFAULT_SETTINGS);
  const levels = minuteLevels(random, elapsedSec, episodes, unheard);
  return {
    facts: {
      ...atStart,
      clockShifts: zoneShiftsDuring(atStart, elapsedSec),
      state: 'finished',
      ...facts,
    },
    corrections: NO_CORRECTIONS,
    measurements: {
      elapsedSec,
      listenedSec: elapsedSec - sumOf(unheard, (span) => span.durationSec),
      minuteMaxDb: levels.map((db) => db && Math.max(db, roomDb)),
      minuteRoomDb: levels.map((db) => db && roomDb),
      episodes,
      gaps,
      voiceprints: SAMPLE_VOICEPRINTS.filter((_, index) =>
        episodes.some(({ voice }) => voice === index + 1),
      ),
    },
    clips: episodes
      .filter((episode) => loudest.includes(episode))
      .map(({ startSec, durationSec }) => ({
        startSec,
        durationSec: Math.min(durationSec, MAX_CLIP_SEC),
        sizeBytes: 0,
        starred: false,
      })),
  };
}
