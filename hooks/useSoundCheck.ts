import { useEffect, useState } from 'react';

import { isConcluded } from '@/services/soundCheck/answer';
import type { SoundCheckReading, StartProblem } from '@/types/state';

import { useOnLeave } from './useOnLeave';
import { useServices } from './useServices';

/**
 * Listens from `start` until `stop` or a conclusion, or until the screen or the app is left.
 * The last reading stays, since the phone may lock while the user is lying down.
 */
export function useSoundCheck() {
  const { soundCheck, access, stores } = useServices();
  const [listening, setListening] = useState(false);
  const [reading, setReading] = useState<SoundCheckReading | null>(null);
  const [problem, setProblem] = useState<StartProblem | null>(null);

  useOnLeave(() => {
    // Closed here, since React may not render again until the app is back.
    void soundCheck.stop();
    setListening(false);
    setProblem(null);
  });

  useEffect(() => {
    if (!listening) return;
    let wanted = true;

    function show(latest: SoundCheckReading): void {
      if (!wanted) return;
      setReading(latest);
      if (isConcluded(latest, stores.settings.getState().sensitivity)) setListening(false);
    }

    void soundCheck.start(show).then((refusal) => {
      if (!wanted || !refusal) return;
      setProblem(refusal);
      setListening(false);
    });

    return () => {
      wanted = false;
      void soundCheck.stop();
    };
  }, [listening, soundCheck, stores]);

  async function start(): Promise<void> {
    setProblem(null);
    setReading(null);
    // Asked first, because Android sends the app to the background behind its question.
    if (await access.requestMicrophone()) setListening(true);
  }

  return { listening, reading, problem, start, stop: () => setListening(false) };
}
