import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useInFront } from './useInFront';

/** Whether a screen may animate: it is in view, the app is in front and Reduce Motion is off. */
export function useMotion(): boolean {
  // Reanimated knows the setting at once, but only as it was at launch.
  const [reduced, setReduced] = useState(useReducedMotion());
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  const inFront = useInFront();
  const focused = useIsFocused();
  return inFront && focused && !reduced;
}
