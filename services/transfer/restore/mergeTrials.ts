import type { Trial } from '@/types/trials';

import type { LocalIdOf } from './mergeFactors';

/** It holds every answer given here, and has gone on or ended since. */
function continues(theirs: Trial, own: Trial): boolean {
  const answered = new Set(theirs.nights.map(({ recordingId }) => recordingId));
  if (own.nights.some(({ recordingId }) => !answered.has(recordingId))) return false;
  if (theirs.runningSince !== own.runningSince) return theirs.runningSince > own.runningSince;
  return !own.endedAt && (theirs.endedAt !== null || theirs.nights.length > own.nights.length);
}

/** The backup's trials that this phone lacks, or that got further there than they have here. */
export function arrivingTrials(own: Trial[], incoming: Trial[], localIdOf: LocalIdOf, now: Date) {
  const arriving = incoming.flatMap((theirs) => {
    const here = own.find(({ id }) => id === theirs.id);
    const factorId = here?.factorId ?? localIdOf(theirs.factorId);
    return factorId && (!here || continues(theirs, here)) ? { ...theirs, factorId } : [];
  });
  // One runs at a time, and this phone's goes first.
  const staying = own.filter((trial) => !arriving.some(({ id }) => id === trial.id));
  const running = [...staying, ...arriving].find(({ endedAt }) => !endedAt);
  return arriving.map((trial) =>
    trial.endedAt || trial === running
      ? trial
      : { ...trial, endedAt: now.toISOString(), stoppedEarly: true },
  );
}
