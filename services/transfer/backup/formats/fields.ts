import { z } from 'zod';

// This folder is frozen: users keep their backups for years. It imports none of the app's pickers,
// limits or languages, and a change to the format is a new version beside these.

const DAY_MS = 86_400_000;

/** It names a clip folder: no separator, no dot and, as some disks ignore it, no case. */
export const recordingId = z.string().regex(/^[a-z0-9-]{1,64}$/);
export const factorId = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
export const instant = z.iso.datetime({ precision: 3 });
export const timeOfDay = z.iso.time({ precision: -1 });
export const sensitivity = z.enum(['low', 'medium', 'high']);

export const textUpTo = (characters: number) =>
  z.string().refine((text) => text.length <= 2 * characters && [...text].length <= characters);

export const listWithIds = <Item extends z.ZodType<{ id: string }>>(item: Item) =>
  z.array(item).refine((items) => new Set(items.map(({ id }) => id)).size === items.length);

export const factor = z.object({
  id: factorId,
  name: textUpTo(30).regex(/[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u),
  icon: z.string().regex(/^[a-z0-9-]{1,64}$/),
  hidden: z.boolean(),
});

export const facts = z.object({
  id: recordingId,
  startedAt: instant,
  utcOffsetMin: z.int().min(-1080).max(1080),
  nightDate: z.iso.date(),
  sensitivity,
  state: z.enum(['finished', 'interrupted']),
  factorIds: z.array(factorId),
});

export function isDatedNearItsStart({ startedAt, nightDate }: z.output<typeof facts>): boolean {
  return Math.abs(Date.parse(startedAt) - Date.parse(nightDate)) < 3 * DAY_MS;
}
