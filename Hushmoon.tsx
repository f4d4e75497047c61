import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TamaguiProvider } from 'tamagui';
import { useStore } from 'zustand';

import { ProblemScreen } from '@/components/shell/ProblemScreen';
import { ServicesProvider } from '@/components/shell/ServicesProvider';
import { i18n } from '@/i18n';
import { routes } from '@/routes';
import type { LaunchStore } from '@/stores/launch';
import { fontFiles } from '@/theme/fonts';
import { palette } from '@/theme/palette';
import { tamaguiConfig } from '@/theme/tamagui';

/** The whole app, around the services that an entry point has launched with its adapters. */
export function createHushmoon(launchStore: LaunchStore): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  return function Hushmoon() {
    const launch = useStore(launchStore);
    const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...Ionicons.font });
    const ready = (fontsLoaded || fontError !== null) && launch.status !== 'opening';

    useEffect(() => {
      if (ready) SplashScreen.hide();
    }, [ready]);

    return (
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.ground }}>
        <TamaguiProvider config={tamaguiConfig} defaultTheme="dark">
          <I18nextProvider i18n={i18n}>
            <StatusBar style="light" />
            {ready && launch.status === 'failed' && (
              <ProblemScreen problem={launch.problem} onAction={launch.retry} />
            )}
            {ready && launch.status === 'ready' && (
              <ServicesProvider services={launch.services}>
                <ExpoRoot context={routes} />
              </ServicesProvider>
            )}
          </I18nextProvider>
        </TamaguiProvider>
      </GestureHandlerRootView>
    );
  };
}
