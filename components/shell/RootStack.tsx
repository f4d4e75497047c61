import { DarkTheme, Stack, ThemeProvider } from 'expo-router';

import { palette } from '@/theme/palette';

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palette.ground, primary: palette.periwinkle },
};

export function RootStack() {
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  );
}
