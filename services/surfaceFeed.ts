import { findLastNight } from '@/data/nightQueries';
import type { ActiveNight } from '@/types/state';
import { coalesce } from '@/utils/coalesce';

import type { ServiceContext } from './context';

const RENEW_EVERY_SEC = 5 * 60;

export type SurfaceFeed = ReturnType<typeof feedSurfaces>;

function isPaused({ status }: ActiveNight): boolean {
  return status !== 'listening' && status !== 'waiting';
}

/** Otherwise the live status needs sending; the system runs the timer itself. */
function looksTheSame(a: ActiveNight | null, b: ActiveNight | null): boolean {
  if (!a || !b) return a === b;
  return (
    a.id === b.id &&
    a.state === b.state &&
    a.snoreCount === b.snoreCount &&
    isPaused(a) === isPaused(b) &&
    Math.floor(a.elapsedSec / RENEW_EVERY_SEC) === Math.floor(b.elapsedSec / RENEW_EVERY_SEC)
  );
}

/** Keeps the Lock Screen and the widgets in step with the stores. */
export function feedSurfaces(context: ServiceContext) {
  const { surfaces, stores, database, clock, device } = context;
  const sendLiveStatus = coalesce(() => {
    const { night } = stores.session.getState();
    if (!night) return surfaces.endLiveStatus();
    return surfaces.showLiveStatus({
      startedAtMs: clock.now() - night.elapsedSec * 1000,
      ...(night.state === 'delaying' && { listensAtMs: clock.now() + night.delayLeftSec * 1000 }),
      snoreCount: night.snoreCount,
      paused: isPaused(night),
    });
  });
  const sendSnapshot = coalesce(async () => {
    const last = await database.read((db) => findLastNight(db, new Date(clock.now())));
    const night = last?.score === null ? null : last;
    await surfaces.publishSnapshot({
      score: night?.score ?? null,
      nightDate: night?.nightDate ?? null,
    });
  });

  let liveStatusSent = sendLiveStatus();
  let snapshotSent = Promise.resolve();
  stores.session.subscribe((now, before) => {
    if (!looksTheSame(now.night, before.night)) liveStatusSent = sendLiveStatus();
  });
  context.nightsChanged.add(() => (snapshotSent = sendSnapshot()));
  stores.settings.subscribe((now, before) => {
    if (now.language !== before.language) void Promise.all([sendSnapshot(), sendLiveStatus()]);
  });
  // The clock may have been put right meanwhile, which can change what last night is.
  device.onForeground(() => void Promise.all([sendSnapshot(), sendLiveStatus()]));

  return { settled: () => Promise.all([liveStatusSent, snapshotSent]) };
}
