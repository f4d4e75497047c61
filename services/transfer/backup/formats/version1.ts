import { z } from 'zod';

import { unpackVersion1 } from '@/data/packing/version1';

import * as fields from './fields';

const delayMin = z.literal([0, 15, 30, 45, 60]);

export const VERSION_1 = {
  manifest: z.object({
    nightCount: z.int().nonnegative(),
    settings: z.object({
      delayMin,
      sensitivity: fields.sensitivity,
      chimesOn: z.boolean(),
      wakeChime: fields.timeOfDay.nullable(),
      clipRetentionDays: z.literal([7, 30, null]),
      language: z.enum(['system', 'en', 'ko']),
    }),
    factors: fields.listWithIds(fields.factor),
  }),

  facts: fields.facts
    .extend({ delayMin, note: fields.textUpTo(500) })
    .refine(fields.isDatedNearItsStart),

  unpack: unpackVersion1,
};
