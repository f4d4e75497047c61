import { join } from 'node:path';

import {
  AndroidConfig,
  IOSConfig,
  withPlugins,
  withStringsXml,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

import * as locales from '../locales';
import { writeFile } from './files';

/** What the system shows while no JavaScript runs. The app words everything else. */
export const NATIVE_STRINGS = mapValues({ ...locales }, ({ system }) => system.native);

function mapValues<Key extends string, T, U>(
  record: Record<Key, T>,
  map: (value: T, key: string) => U,
) {
  const entries = Object.entries<T>(record).map(([key, value]) => [key, map(value, key)]);
  return Object.fromEntries(entries) as Record<Key, U>;
}

const withAppStrings: ConfigPlugin = (config) => ({
  ...config,
  locales: mapValues(NATIVE_STRINGS, ({ microphone_reason, voice_phrase, ...labels }) => ({
    ios: { NSMicrophoneUsageDescription: microphone_reason, 'Localizable.strings': labels },
    android: labels,
  })),
});

const withAndroidDefaults: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const { microphone_reason, voice_phrase, ...labels } = NATIVE_STRINGS.en;
    const items = Object.entries(labels).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

const withExtensionCatalog: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const strings = mapValues(NATIVE_STRINGS.en, (_, key) => ({
      extractionState: 'manual',
      localizations: mapValues(NATIVE_STRINGS, (texts: Record<string, string>) => ({
        stringUnit: { state: 'translated', value: texts[key] },
      })),
    }));
    writeFile(
      join(mod.modRequest.projectRoot, 'targets/surfaces/Localizable.xcstrings'),
      JSON.stringify({ sourceLanguage: 'en', strings, version: '1.0' }, null, 2),
    );
    for (const language of Object.keys(NATIVE_STRINGS)) mod.modResults.addKnownRegion(language);
    return mod;
  });

// A string catalog for phrases would need iOS 17, and the app runs on 16.
const withVoicePhrases: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const { platformProjectRoot, projectName } = mod.modRequest;
    for (const [language, { voice_phrase }] of Object.entries(NATIVE_STRINGS)) {
      const groupName = `${projectName}/Supporting/${language}.lproj`;
      writeFile(
        join(platformProjectRoot, groupName, 'AppShortcuts.strings'),
        `"${NATIVE_STRINGS.en.voice_phrase}" = "${voice_phrase}";\n`,
      );
      IOSConfig.XcodeUtils.ensureGroupRecursively(mod.modResults, groupName);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: `${language}.lproj/AppShortcuts.strings`,
        groupName,
        project: mod.modResults,
        isBuildFile: true,
      });
    }
    return mod;
  });

const withNativeStrings: ConfigPlugin = (config) =>
  withPlugins(config, [
    withAppStrings,
    withAndroidDefaults,
    withExtensionCatalog,
    withVoicePhrases,
  ]);

export default withNativeStrings;
