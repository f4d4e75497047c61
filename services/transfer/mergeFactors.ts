import { BUILT_IN_FACTORS } from '@/data/factors';
import type { Factor } from '@/types/records';

import { findFactorNamed } from '../factorNames';
import type { PortableFactor } from './backupContents';

interface Circumstances {
  /** None of the backup's nights is here yet, so none of its choices can have been undone here. */
  firstTime: boolean;
  /** Factors that this phone's nights carry. Renaming one would change what those nights say. */
  taggedIds: Set<string>;
  newId(): string;
}

export interface MergedFactors {
  factors: Factor[];
  /** Turns the backup's factor ids into this phone's. */
  localIds(backupIds: string[]): string[];
}

function withId<T extends { id: string }>(factors: T[], id: string): T | undefined {
  return factors.find((factor) => factor.id === id);
}

/** Takes the backup's changes to the built-in factors wherever this phone has made none. */
function adoptEdits(local: Factor[], incoming: PortableFactor[], taggedIds: Set<string>): Factor[] {
  const edited = local.map((own) => {
    const seeded = withId(BUILT_IN_FACTORS, own.id);
    const theirs = withId(incoming, own.id);
    if (!seeded || !theirs || taggedIds.has(own.id)) return own;
    const pick = <Key extends keyof PortableFactor>(key: Key) =>
      own[key] === seeded[key] ? theirs[key] : own[key];
    return { ...own, name: pick('name'), icon: pick('icon'), hidden: pick('hidden') };
  });
  const clash = edited.find(
    (factor, index) =>
      factor.name !== local[index]?.name &&
      findFactorNamed(
        factor.name,
        edited.filter((other) => other !== factor),
      ),
  );
  if (!clash) return edited;
  const others = incoming.filter((factor) => factor.id !== clash.id);
  return adoptEdits(local, others, taggedIds);
}

/** Pairs factors by name, then by id, and adds the rest. No two names end up the same. */
export function mergeFactors(
  local: Factor[],
  incoming: PortableFactor[],
  { firstTime, taggedIds, newId }: Circumstances,
): MergedFactors {
  const factors = firstTime ? adoptEdits(local, incoming, taggedIds) : [...local];
  const namesakes = incoming.map((theirs) => findFactorNamed(theirs.name, factors));

  function partnerOf(theirs: PortableFactor): Factor {
    const sameId = withId(factors, theirs.id);
    if (sameId && !namesakes.includes(sameId)) return sameId;
    const justAdded = findFactorNamed(theirs.name, factors.slice(local.length));
    if (justAdded) return justAdded;
    const id = sameId ? newId() : theirs.id;
    const added = { ...theirs, id, order: factors.length, builtIn: false };
    factors.push(added);
    return added;
  }

  const partners = new Map(
    incoming.map((theirs, index) => [theirs.id, namesakes[index] ?? partnerOf(theirs)]),
  );
  const takesOrder = firstTime && BUILT_IN_FACTORS.every(({ id }, at) => local[at]?.id === id);
  const ordered = takesOrder ? [...new Set([...partners.values(), ...factors])] : factors;
  return {
    factors: ordered.map((factor, order) => ({ ...factor, order })),
    localIds: (backupIds) => [...new Set(backupIds.flatMap((id) => partners.get(id)?.id ?? []))],
  };
}
