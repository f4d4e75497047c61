// Expo compiles only this file. This lets it import the palette and our plugins.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { version } from './package.json';
import { NATIVE_STRINGS } from './plugins/withNativeStrings';
import { palette } from './theme/palette';

const APP_ID = 'app.hushmoon';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
const MANROPE = './node_modules/@expo-google-fonts/manrope';

const androidWidgets: WithAndroidWidgetsParams = {
  fonts: [
    `${MANROPE}/700Bold/Manrope_700Bold.ttf`,
    `${MANROPE}/800ExtraBold/Manrope_800ExtraBold.ttf`,
  ],
  widgets: [
    {
      name: 'Score',
      label: '@string/widget_title',
      description: '@string/widget_description',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
    },
  ],
};

/** Apple's codes for why the app, React Native and Expo call these system functions. */
const ACCESS_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Hushmoon',
  slug: 'hushmoon',
  version,
  // expo-router needs a scheme. A link only ever opens a screen.
  scheme: 'hushmoon',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: palette.ground,
  primaryColor: palette.blue,
  icon: './assets/images/icon.png',
  updates: { enabled: false },
  experiments: { typedRoutes: true },

  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [`group.${APP_ID}`] },
    infoPlist: { NSSupportsLiveActivities: true, UIBackgroundModes: ['audio'] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESS_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },

  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: palette.skyNavy,
    },
  },

  plugins: [
    './plugins/withPrivacy.ts',
    './plugins/withNativeStrings.ts',
    './plugins/withSurfaces.ts',
    'expo-router',
    // Built with Xcode 27, an app without UIKit scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-audio',
      // Its own Android services are for its file recorder and media controls. Ours is in modules/.
      {
        microphonePermission: NATIVE_STRINGS.en.microphone_reason,
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(NATIVE_STRINGS) }],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: palette.blue,
        sounds: ['./assets/sounds/bedtime.wav', './assets/sounds/wake.wav'],
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 200, backgroundColor: palette.ground },
    ],
    ['react-native-android-widget', androidWidgets],
    '@bacons/apple-targets',
  ],
};

export default config;
