import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  AndroidConfig,
  IOSConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { withAndroidXml } from './files';

const ROOT = join(__dirname, '..');
const MODULE_PACKAGE = 'app.hushmoon.nightwatch';

const TILE = {
  $: {
    'android:name': `${MODULE_PACKAGE}.StartTileService`,
    'android:label': '@string/start_title',
    'android:icon': '@drawable/night_watch_moon',
    'android:exported': 'true' as const,
    // Only the system holds this permission.
    'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'android.service.quicksettings.action.QS_TILE' } }] },
  ],
};

const SHORTCUTS = {
  $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' },
};

function shortcutsXml(appPackage: string | undefined): string {
  return `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:shortcutId="start"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/start_title">
    <intent
      android:action="android.intent.action.VIEW"
      android:targetPackage="${appPackage}"
      android:targetClass="${MODULE_PACKAGE}.StartActivity" />
  </shortcut>
</shortcuts>
`;
}

const withTileAndShortcut: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = application.service?.filter(
      ({ $ }) => $['android:name'] !== TILE.$['android:name'],
    );
    application.service = [...(others ?? []), TILE];
    const launcher = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    Object.assign(launcher, { 'meta-data': [SHORTCUTS] });
    return mod;
  });

const withSharedContract: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      copyFileSync(
        join(ROOT, 'modules/night-watch/ios/SurfaceContract.swift'),
        join(ROOT, 'targets/surfaces/_shared/SurfaceContract.swift'),
      );
      return mod;
    },
  ]);

const withVoiceShortcuts: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: 'VoiceShortcuts.swift',
    contents: readFileSync(join(ROOT, 'targets/app/VoiceShortcuts.swift'), 'utf8'),
    overwrite: true,
  });

/** Adds the ways to start a night from outside the app. */
const withSurfaces: ConfigPlugin = (config) =>
  withPlugins(config, [
    withTileAndShortcut,
    [withAndroidXml, { name: 'shortcuts', xml: shortcutsXml(config.android?.package) }],
    withSharedContract,
    withVoiceShortcuts,
  ]);

export default withSurfaces;
