import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { unpackDetail } from '@/data/packing';
import { unpackVersion1 } from '@/data/packing/version1';
import { MAX_CLIP_SEC, MAX_CLIPS } from '@/detection/Clips';
import { LANGUAGES } from '@/i18n';
import { SENSITIVITIES, type Span } from '@/types/detection';
import { type RecordingDetail, type RecordingFacts } from '@/types/recordings';
import { MAX_NIGHT_SEC, MAX_NOTE_LENGTH, type Factor } from '@/types/records';
import { DELAY_CHOICES_MIN, RETENTION_CHOICES_DAYS, type Settings } from '@/types/settings';
import { endOf, overlaps } from '@/utils/spans';

import { checkFactorName, tidyFactorName } from '../factorNames';
import { MAX_BLOCK_BYTES } from './blocks';
import { TransferError } from './problems';

const MAX_BACKUP_NIGHTS = 20_000;
const MAX_BACKUP_FACTORS = 500;
const MAX_DB = 200;
// Rounding may carry the last gap a moment past the automatic stop.
const MAX_ELAPSED_SEC = MAX_NIGHT_SEC + 60;

/** The other settings are about one phone, so they stay with it. */
export type PortableSettings = Pick<
  Settings,
  'delayMin' | 'sensitivity' | 'chimesOn' | 'wakeChime' | 'clipRetentionDays' | 'language'
>;
export type PortableFactor = Omit<Factor, 'order' | 'builtIn'>;

export interface Manifest {
  nightCount: number;
  settings: PortableSettings;
  factors: PortableFactor[];
}

// A night's id names its clip folder: no separator, no dot and, as some disks ignore it, no case.
const nightId = z.string().regex(/^[a-z0-9-]{1,64}$/);
const factorId = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
const delayMin = z.literal(DELAY_CHOICES_MIN);
const sensitivity = z.enum(SENSITIVITIES);

const factorSchema = z.object({
  id: factorId,
  name: z
    .string()
    .transform(tidyFactorName)
    .refine((name) => checkFactorName(name, []) === null),
  icon: z.string().regex(/^[a-z0-9-]{1,64}$/),
  hidden: z.boolean(),
  everyNight: z.boolean().default(false),
});

const manifestSchema = z.object({
  nightCount: z.int().nonnegative(),
  settings: z.object({
    delayMin,
    sensitivity,
    chimesOn: z.boolean(),
    wakeChime: z.iso.time({ precision: -1 }).nullable(),
    clipRetentionDays: z.literal(RETENTION_CHOICES_DAYS),
    language: z.enum(['system', ...LANGUAGES]),
  }),
  factors: z
    .array(factorSchema)
    .refine((factors) => new Set(factors.map((factor) => factor.id)).size === factors.length),
});

const factsSchema = z
  .object({
    id: nightId,
    startedAt: z.iso.datetime({ precision: 3 }),
    utcOffsetMin: z
      .int()
      .min(-18 * 60)
      .max(18 * 60),
    clockShifts: z.array(z.object({ atSec: z.number(), byMin: z.int() })).default([]),
    detectorVersion: z.int().default(1),
    levelOffsetDb: z.number().nullable().default(null),
    nudgesOn: z.boolean().default(false),
    nightDate: z.iso.date(),
    delayMin,
    sensitivity,
    state: z.enum(['finished', 'interrupted']),
    factorIds: z.array(factorId),
    note: z.string().refine((note) => [...note].length <= MAX_NOTE_LENGTH),
  })
  .refine(({ startedAt, nightDate }) => {
    const startMs = Date.parse(startedAt);
    return startMs >= 0 && Math.abs(startMs - Date.parse(nightDate)) < 3 * millisecondsInDay;
  });

function isUpTo(limit: number, value: number): boolean {
  return value >= 0 && value <= limit;
}

function areInOrder(spans: Span[], untilSec: number): boolean {
  let freeFromSec = 0;
  for (const span of spans) {
    if (span.startSec < freeFromSec || span.durationSec < 0) return false;
    freeFromSec = endOf(span);
  }
  return freeFromSec <= untilSec;
}

function haveAnEpisodeEach(clips: Span[], episodes: Span[]): boolean {
  let matched = 0;
  for (const episode of episodes) {
    const clip = clips[matched];
    if (!clip) break;
    if (overlaps(clip, episode)) matched++;
  }
  return matched === clips.length;
}

function isPossible({ measurements, clips }: RecordingDetail): boolean {
  const { elapsedSec, listenedSec, minuteMaxDb, episodes, gaps } = measurements;
  return (
    isUpTo(MAX_ELAPSED_SEC, elapsedSec) &&
    isUpTo(elapsedSec, listenedSec) &&
    minuteMaxDb.length <= Math.ceil(elapsedSec / 60) &&
    minuteMaxDb.every((db) => isUpTo(MAX_DB, db ?? 0)) &&
    [episodes, gaps, clips].every((spans) => areInOrder(spans, elapsedSec)) &&
    episodes.every(
      ({ peakDb, meanDb, confidence }) =>
        isUpTo(MAX_DB, peakDb) && isUpTo(peakDb, meanDb) && isUpTo(1, confidence),
    ) &&
    clips.length <= MAX_CLIPS &&
    clips.every(
      (clip) => isUpTo(MAX_CLIP_SEC, clip.durationSec) && isUpTo(MAX_BLOCK_BYTES, clip.sizeBytes),
    ) &&
    haveAnEpisodeEach(clips, episodes)
  );
}

function orDamaged<T>(parse: () => T): T {
  try {
    return parse();
  } catch (cause) {
    throw new TransferError('damaged', cause);
  }
}

function parseJson<T>(schema: z.ZodType<T>, bytes: Uint8Array): T {
  return orDamaged(() => schema.parse(JSON.parse(new TextDecoder().decode(bytes))));
}

export function parseManifest(bytes: Uint8Array): Manifest {
  const manifest = parseJson(manifestSchema, bytes);
  if (manifest.nightCount > MAX_BACKUP_NIGHTS || manifest.factors.length > MAX_BACKUP_FACTORS) {
    throw new TransferError('oversized');
  }
  return manifest;
}

export function parseFacts(bytes: Uint8Array): RecordingFacts {
  return parseJson(factsSchema, bytes);
}

export function parseDetail(bytes: Uint8Array, version: number): RecordingDetail {
  const detail = orDamaged(() => (version === 1 ? unpackVersion1 : unpackDetail)(bytes));
  if (!isPossible(detail)) throw new TransferError('damaged');
  return detail;
}
