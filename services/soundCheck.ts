import { Mutex } from 'async-mutex';

import { Detector } from '@/detection/Detector';
import { SNORE_CONFIDENCE } from '@/detection/Pipeline';
import type { Classifier, Verdict } from '@/types/classifier';
import type { SoundCheckReading, StartProblem } from '@/types/state';
import { attempt } from '@/utils/attempt';

import type { Access } from './access';
import type { ServiceContext } from './context';
import { orRefuse, problemOf, StartRefused } from './session/startRefused';

const VERDICT_SHOWN_SEC = 2.5;

export type SoundCheck = ReturnType<typeof createSoundCheck>;

function labelOf({ snore, breathing, other }: Verdict): SoundCheckReading['heard'] {
  if (snore >= SNORE_CONFIDENCE) return 'snore';
  return breathing > other ? 'breathing' : 'other';
}

/** The night's detector with nothing saved and no waiting for rhythm. */
export function createSoundCheck(context: ServiceContext, access: Access) {
  const { microphone, stores } = context;
  const lock = new Mutex();
  let listening = false;

  async function listen(onReading: (reading: SoundCheckReading) => void): Promise<void> {
    if (stores.session.getState().phase !== 'idle') throw new StartRefused('microphoneUnavailable');
    if (!(await access.requestMicrophone())) throw new StartRefused('microphoneDenied');
    const patient = await orRefuse('detectorUnavailable', context.createClassifier());
    let latest: Verdict | undefined;
    const classifier: Classifier = {
      async classify(frame) {
        const verdicts = [...(await patient.classify(frame)), ...patient.flush()];
        latest = verdicts.at(-1);
        return verdicts;
      },
      advance: (sec) => patient.advance(sec),
      flush: () => patient.flush(),
    };
    const { sensitivity } = stores.settings.getState();
    const detector = new Detector({ classifier, sensitivity, dbOffset: microphone.dbOffset });

    async function onAudio(samples: Float32Array): Promise<void> {
      await detector.push(samples);
      const { levelDb, thresholdDb, elapsedSec } = detector;
      const heard =
        latest && elapsedSec - latest.startSec < VERDICT_SHOWN_SEC ? labelOf(latest) : 'quiet';
      onReading({ levelDb, thresholdDb, heard });
    }
    const onBusy = () =>
      onReading({ levelDb: 0, thresholdDb: detector.thresholdDb, heard: 'quiet' });

    await orRefuse('microphoneUnavailable', microphone.open({ onAudio, onBusy }, 'soundCheck'));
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
