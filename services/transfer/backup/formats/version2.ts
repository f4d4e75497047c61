import { z } from 'zod';

import { packVersion2, unpackVersion2 } from '@/data/packing/version2';

import * as fields from './fields';
import { MAX_CLIPS, MAX_ELAPSED_SEC, VOICEPRINT } from './sound';

const CENTURY_MIN = 100 * 366 * 24 * 60;

// Ranges stand in for the pickers' choices, so that a new choice needs no new version.
const delayMin = z.int().min(0).max(600);
const moment = z.number().min(0).max(MAX_ELAPSED_SEC);
const voiceprints = z
  .array(
    z.array(z.int().min(-VOICEPRINT.maxSize).max(VOICEPRINT.maxSize)).max(VOICEPRINT.maxLength),
  )
  .max(100);

const settings = z.object({
  delayMin,
  sensitivity: fields.sensitivity,
  chimesOn: z.boolean(),
  wakeChime: fields.timeOfDay.nullable(),
  clipRetentionDays: z.int().min(1).max(36_600).nullable(),
  language: z.string().regex(/^[A-Za-z-]{2,16}$/),
  stopAt: fields.timeOfDay.nullable(),
  bedtimeReminder: fields.timeOfDay.nullable(),
  nudgesOn: z.boolean(),
  nudgeKind: z.enum(['sound', 'vibration']),
  nudgeLevel: z.enum(['low', 'medium', 'high']),
  nudgeRestMin: z.int().min(1).max(120),
  nudgeLimit: z.int().min(1).max(100),
  sharesRoom: z.boolean().nullable(),
  keepsOthersClips: z.boolean(),
  rememberedVoices: z.object({ own: voiceprints, others: voiceprints }),
});

const factor = fields.factor.extend({ everyNight: z.boolean() });

const trial = z.object({
  id: fields.factorId,
  factorId: fields.factorId,
  startedAt: fields.instant,
  runningSince: fields.instant,
  endedAt: fields.instant.nullable(),
  stoppedEarly: z.boolean(),
  extensions: z.int().nonnegative(),
  plan: z.array(z.boolean()).max(366),
  nights: z.array(
    z.object({
      recordingId: fields.recordingId,
      withFactor: z.boolean(),
      answeredAt: fields.instant,
    }),
  ),
});

const facts = fields.facts
  .extend({
    clockShifts: z
      .array(z.object({ atSec: moment, byMin: z.int().min(-CENTURY_MIN).max(CENTURY_MIN) }))
      .max(1000),
    delayMin,
    detectorVersion: z.int().positive(),
    levelOffsetDb: z.number().nullable(),
    nudgesOn: z.boolean(),
    // Joining and restoring put notes together, so one may be far longer than can be typed.
    note: fields.textUpTo(100_000),
  })
  .refine(fields.isDatedNearItsStart);

const corrections = z.object({
  asleepSec: moment.nullable(),
  wokeSec: moment.nullable(),
  claims: z
    .array(z.object({ startSec: moment, durationSec: moment.positive(), isOwn: z.boolean() }))
    .refine((claims) =>
      claims.every((claim, at) => !at || claims[at - 1]!.startSec < claim.startSec),
    ),
  voiceChoice: z.object({ own: z.array(z.literal([1, 2])).max(2), byUser: z.boolean() }).nullable(),
  standsApart: z.boolean(),
  isNap: z.boolean().nullable(),
  leftOut: z.boolean(),
  changedAt: fields.instant.nullable(),
  erased: z.object({
    factorIds: z.array(fields.factorId),
    noteLines: z.array(z.uint32()),
    stars: z.array(moment).max(MAX_CLIPS),
    corrections: z.array(z.uint32()),
  }),
});

export const VERSION_2 = {
  settings,
  factor,
  trial,
  manifest: z.object({
    recordingCount: z.int().nonnegative(),
    settings: settings.partial(),
    factors: fields.listWithIds(factor),
    trials: fields.listWithIds(trial),
  }),
  record: z.object({ facts, corrections }),
  pack: packVersion2,
  unpack: unpackVersion2,
};
