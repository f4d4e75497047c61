import { useWindowDimensions } from 'react-native';

/** Whether the screen, at the system's text size, has no height to spare. */
export function useShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < 680;
}
