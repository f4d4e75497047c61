import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { isInFront, onFrontChange } from '@/hooks/useInFront';

const LIT_MS = 6000;

/** The Sleep screen is lit for a moment when it opens, when the app returns and on `brighten`. */
export function useLight() {
  // Zero is dark. Each touch counts, so that it starts the wait afresh.
  const [touches, setTouches] = useState(1);
  const brighten = useCallback(() => setTouches((count) => count + 1), []);

  useEffect(() => {
    if (touches === 0) return;
    const timer = setTimeout(() => setTouches(0), LIT_MS);
    return () => clearTimeout(timer);
  }, [touches]);

  useEffect(() => onFrontChange(() => (isInFront() ? brighten() : setTouches(0))), [brighten]);

  // Android's back gesture is easily made while feeling for the phone, so it counts as a touch.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        brighten();
        return true;
      });
      return () => subscription.remove();
    }, [brighten]),
  );

  return { lit: touches > 0, brighten };
}
