import { useWindowDimensions } from 'react-native';

/** Whether the system's text is so large that two labels no longer fit side by side. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.2;
}
