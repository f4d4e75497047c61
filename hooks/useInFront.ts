import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function isInFront(): boolean {
  return AppState.currentState !== 'background';
}

export function onFrontChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useInFront(): boolean {
  return useSyncExternalStore(onFrontChange, isInFront);
}
