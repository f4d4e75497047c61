import { DarkTheme, Stack, ThemeProvider } from 'expo-router';

import { TapShield } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useMotion } from '@/hooks/useMotion';
import { palette } from '@/theme/palette';

import { SessionNavigator } from './SessionNavigator';

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palette.ground, primary: palette.periwinkle },
};

export function RootStack() {
  const onboardingDone = useAppStore('settings', (settings) => settings.onboardingDone);
  const animation = useMotion() ? 'default' : 'fade';

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false, animation }}>
        <Stack.Protected guard={onboardingDone}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="sleep" options={{ animation: 'fade', gestureEnabled: false }} />
          <Stack.Screen name="sound-check" />
          <Stack.Screen name="night/[id]" />
          <Stack.Screen name="nudge" />
          <Stack.Screen name="shortcuts" />
          <Stack.Screen name="factors" />
          <Stack.Screen name="trials" />
          <Stack.Screen name="new-trial" />
          <Stack.Screen name="transfer" />
          <Stack.Screen name="summary" />
          <Stack.Screen name="privacy" />
          <Stack.Screen name="about" />
        </Stack.Protected>
        <Stack.Protected guard={!onboardingDone}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <SessionNavigator />
      <TapShield />
    </ThemeProvider>
  );
}
