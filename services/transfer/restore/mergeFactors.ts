import { BUILT_IN_FACTORS } from '@/data/factors';
import { factorLabel } from '@/i18n/factorNames';
import type { Factor } from '@/types/records';
import { fingerprintOf } from '@/utils/fingerprint';
import { comparable } from '@/utils/text';

import { findFactorNamed, nameKeysOf, tidyFactorName } from '../../factorNames';
import type { TravellingFactor } from '../backup/contents';

interface Circumstances {
  /** None of the backup's nights is here yet, so none of its choices can have been undone here. */
  firstTime: boolean;
  /** Factors that this phone's nights, trials or plans carry. A rename would change what they say. */
  usedIds: Set<string>;
}

/** Turns the id of one of the backup's factors into this phone's. */
export type LocalIdOf = (backupId: string) => string | undefined;

export interface MergedFactors {
  localIdOf: LocalIdOf;
  /**
   * The whole list, given the ids that the restore has put to use. A factor that was renamed on
   * either phone comes back under its other name only for the sake of those.
   */
  listFor(arrivedIds: Set<string>): Factor[];
}

function withId<T extends { id: string }>(factors: T[], id: string): T | undefined {
  return factors.find((factor) => factor.id === id);
}

/** Takes the backup's changes to the built-in factors wherever this phone has made none. */
function adoptEdits(local: Factor[], incoming: TravellingFactor[], usedIds: Set<string>): Factor[] {
  const edited = local.map((own) => {
    const seeded = withId(BUILT_IN_FACTORS, own.id);
    const theirs = seeded && withId(incoming, own.id);
    if (!theirs || own.name !== seeded.name || own.everyNight || usedIds.has(own.id)) return own;
    const icon = own.icon === seeded.icon ? theirs.icon : own.icon;
    return { ...own, name: tidyFactorName(theirs.name), icon, hidden: own.hidden || theirs.hidden };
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
  return adoptEdits(local, others, usedIds);
}

/** Pairs factors by name and adds the rest, so that every tag goes on saying what it said. */
export function mergeFactors(
  local: Factor[],
  incoming: TravellingFactor[],
  { firstTime, usedIds }: Circumstances,
): MergedFactors {
  const own = firstTime ? adoptEdits(local, incoming, usedIds) : local;
  const byId = new Map(own.map((factor) => [factor.id, factor]));
  const idsByName = new Map(own.flatMap((each) => nameKeysOf(each).map((name) => [name, each.id])));
  const renamedIds = new Set<string>();

  function add(theirs: TravellingFactor): string {
    const isRenamed = byId.has(theirs.id);
    // The same at each restore, so that it is found again even after a further rename here.
    const id = isRenamed ? `renamed-${fingerprintOf(`${theirs.id} ${theirs.name}`)}` : theirs.id;
    if (byId.has(id)) return id;
    const name = tidyFactorName(factorLabel(theirs));
    byId.set(id, { ...theirs, id, name, order: byId.size, builtIn: false });
    idsByName.set(comparable(name), id);
    if (isRenamed) renamedIds.add(id);
    return id;
  }

  function pair(theirs: TravellingFactor): string {
    const id = nameKeysOf(theirs).flatMap((name) => idsByName.get(name) ?? [])[0] ?? add(theirs);
    const partner = byId.get(id)!;
    if (firstTime && theirs.everyNight && !partner.hidden) {
      byId.set(id, { ...partner, everyNight: true });
    }
    return id;
  }

  const localIds = new Map(incoming.map((theirs) => [theirs.id, pair(theirs)]));
  const takesOrder = firstTime && BUILT_IN_FACTORS.every(({ id }, at) => local[at]?.id === id);
  return {
    localIdOf: (backupId) => localIds.get(backupId),
    listFor: (arrivedIds) =>
      [...new Set([...(takesOrder ? localIds.values() : []), ...byId.keys()])]
        .filter((id) => firstTime || !renamedIds.has(id) || arrivedIds.has(id))
        .map((id, order) => ({ ...byId.get(id)!, order })),
  };
}
