import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import type { SoundCheckReading, StartProblem } from '@/types/state';

import { isInFront, onFrontChange } from './useInFront';
import { useServices } from './useServices';

/** The threshold means little until the baseline has heard some of the room. */
const LEARNING_MS = 3000;

export interface LiveReading extends SoundCheckReading {
  learning: boolean;
}

/** Listens from `start` until `stop`, or until the screen or the app is left. */
export function useSoundCheck() {
  const { soundCheck, access, clock } = useServices();
  const [listening, setListening] = useState(false);
  const [reading, setReading] = useState<LiveReading | null>(null);
  const [problem, setProblem] = useState<StartProblem | null>(null);
  const stop = useCallback(() => setListening(false), []);

  useFocusEffect(useCallback(() => stop, [stop]));

  useEffect(() => {
    if (!listening) return;
    let wanted = true;
    let firstHeardMs: number | undefined;

    function show(latest: SoundCheckReading): void {
      const nowMs = clock.steadyMs();
      firstHeardMs ??= nowMs;
      if (wanted) setReading({ ...latest, learning: nowMs - firstHeardMs < LEARNING_MS });
    }

    void soundCheck.start(show).then((refusal) => {
      if (!wanted || !refusal) return;
      setProblem(refusal);
      stop();
    });

    const unsubscribe = onFrontChange(() => {
      if (isInFront()) return;
      // Closed here, since React may not render again until the app is back.
      void soundCheck.stop();
      stop();
    });

    return () => {
      wanted = false;
      unsubscribe();
      void soundCheck.stop();
    };
  }, [listening, soundCheck, clock, stop]);

  async function start(): Promise<void> {
    setProblem(null);
    setReading(null);
    // Asked first, because Android sends the app to the background behind its question.
    if (await access.requestMicrophone()) setListening(true);
  }

  return { listening, reading: listening ? reading : null, problem, start, stop };
}
