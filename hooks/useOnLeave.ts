import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { isInFront, onFrontChange } from './useInFront';

/** Calls back when the user leaves the screen or the app, for what would be stale on their return. */
export function useOnLeave(listener: () => void): void {
  const navigation = useNavigation();
  const leave = useEffectEvent(listener);
  useEffect(() => {
    const subscriptions = [
      navigation.addListener('blur', () => leave()),
      onFrontChange(() => isInFront() || leave()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [navigation]);
}
