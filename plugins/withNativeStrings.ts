import { join } from 'node:path';

import {
  AndroidConfig,
  withPlugins,
  withStringsXml,
  withXcodeProject,
  type ConfigPlugin,
  type XcodeProject,
} from 'expo/config-plugins';

import * as locales from '../locales';
import { writeFile } from './files';

const PHRASES = 'AppShortcuts.strings';
const UTF_8 = 4;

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

/** Xcode takes files for translations of one another only in a variant group. Expo makes none. */
function addLocalisedResource(project: XcodeProject, name: string, paths: Record<string, string>) {
  if (project.findPBXVariantGroupKey({ name })) return;
  const group = project.pbxCreateVariantGroup(name);
  for (const [language, path] of Object.entries(paths)) {
    const fileRef = project.generateUuid();
    project.addToPbxFileReferenceSection({
      fileRef,
      basename: language,
      path,
      sourceTree: 'SOURCE_ROOT',
      lastKnownFileType: 'text.plist.strings',
      fileEncoding: UTF_8,
      explicitFileType: 'text.plist.strings',
      includeInIndex: 0,
    });
    project.addToPbxVariantGroup({ fileRef, basename: language }, group);
  }
  const resource = {
    uuid: project.generateUuid(),
    fileRef: group,
    basename: name,
    group: 'Resources',
  };
  project.addToPbxGroup(resource, project.getFirstProject().firstProject.mainGroup);
  project.addToPbxBuildFileSection(resource);
  project.addToPbxResourcesBuildPhase({ ...resource, target: project.getFirstTarget().uuid });
}

// A string catalog for phrases would need iOS 17, and the app runs on 16.
const withVoicePhrases: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const { platformProjectRoot, projectName } = mod.modRequest;
    const paths = mapValues(NATIVE_STRINGS, ({ voice_phrase }, language) => {
      const path = `${projectName}/Supporting/${language}.lproj/${PHRASES}`;
      writeFile(
        join(platformProjectRoot, path),
        `"${NATIVE_STRINGS.en.voice_phrase}" = "${voice_phrase}";\n`,
      );
      return path;
    });
    addLocalisedResource(mod.modResults, PHRASES, paths);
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
