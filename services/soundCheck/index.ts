import { Mutex } from 'async-mutex';

import type { SoundCheckReading, StartProblem } from '@/types/state';
import { attempt } from '@/utils/attempt';

import type { Access } from '../access';
import type { ServiceContext } from '../context';
import { loadHearing } from '../session/hearing';
import { orRefuse, problemOf, StartRefused } from '../session/startRefused';
import { SoundCheckListener } from './SoundCheckListener';

export type SoundCheck = ReturnType<typeof createSoundCheck>;

/** Lends the microphone to a sound check while no night needs it. */
export function createSoundCheck(context: ServiceContext, access: Access) {
  const { microphone, stores } = context;
  const lock = new Mutex();
  let listening = false;

  async function listen(onReading: (reading: SoundCheckReading) => void): Promise<void> {
    if (stores.session.getState().phase !== 'idle') throw new StartRefused('microphoneUnavailable');
    if (!(await access.requestMicrophone())) throw new StartRefused('microphoneDenied');
    const listener = new SoundCheckListener(await loadHearing(context), onReading);
    await orRefuse('microphoneUnavailable', microphone.open(listener, 'soundCheck'));
    listening = true;
  }

  async function release(): Promise<void> {
    if (listening) await attempt(() => microphone.close());
    listening = false;
  }

  return {
    start: (onReading: (reading: SoundCheckReading) => void): Promise<StartProblem | null> =>
      lock.runExclusive(async () => {
        await release();
        return problemOf(listen(onReading));
      }),
    stop: () => lock.runExclusive(release),
  };
}
