import type { SurfaceCommand } from '@/types/adapters';
import { coalesce } from '@/utils/coalesce';

import type { ServiceContext } from './context';
import type { Session } from './session/session';

// Long enough for a cold launch; after that an open microphone would be a surprise.
const START_FRESH_MS = 60_000;

/** Obeys Start and Stop from the system surfaces, those stored before launch included. */
export function obeySurfaces(context: ServiceContext, session: Session): void {
  const { surfaces, clock, device } = context;

  async function obey({ name, issuedAtMs }: SurfaceCommand): Promise<void> {
    const ageMs = clock.now() - issuedAtMs;
    if (name === 'stop') await session.stopAsOf(clock.steadyMs() - ageMs);
    else if (Math.abs(ageMs) <= START_FRESH_MS) await session.start();
  }

  const drain = coalesce(async () => {
    for (const command of await surfaces.takeCommands()) await obey(command);
  });
  surfaces.onCommand(() => void drain());
  device.onForeground(() => void drain());
  void drain();
}
