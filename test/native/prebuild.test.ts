import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

import { namesIn, patchedFiles, read, ROOT } from './sources';

const INPUTS = 'app.config.ts package.json assets locales modules plugins targets theme'.split(' ');

// A copy, so that a developer's own ios/ and android/ are never touched.
const project = mkdtempSync(join(tmpdir(), 'hushmoon-prebuild-'));
const made = (path: string) => read(join(project, path));

function expo(tool: string, command: string, cwd: string): string {
  const script = join(ROOT, 'node_modules/expo/bin', tool);
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return String(
    execFileSync(process.execPath, [script, ...command.split(' ')], { cwd, env, stdio: 'pipe' }),
  );
}

const autolinked = (command: string, platform: string) =>
  JSON.parse(expo('autolinking', `${command} --json --platform ${platform}`, ROOT));

beforeAll(() => {
  for (const name of INPUTS) cpSync(join(ROOT, name), join(project, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  expo('cli', 'prebuild --clean --no-install', project);
});

afterAll(() => rmSync(project, { recursive: true }));

test('prebuild leaves package.json as it is', () => {
  expect(made('package.json')).toBe(read('package.json'));
});

describe('Android', () => {
  const MODULE = 'app.hushmoon.nightwatch';
  let expoModules: any;
  let libraries: any;
  let app: any;
  /** The app's manifest and those of all linked packages. */
  let manifests: any[];

  const nameOf = ({ $ }: any) => $['android:name'];
  const components = () =>
    manifests
      .flatMap(({ application = [] }) => application)
      .flatMap((owner) =>
        ['activity', 'service', 'receiver', 'provider'].flatMap((kind) => owner[kind] ?? []),
      );
  const component = (name: string) => components().find((entry) => nameOf(entry) === name);

  /** A library's build script may swap its manifest for another. */
  function manifestIn(folder: string) {
    const script = join(folder, 'build.gradle');
    const [swapped] = namesIn(
      existsSync(script) ? read(script) : '',
      /manifest\.srcFile\W+([\w/.]+)/g,
    );
    return join(folder, swapped ?? 'src/main/AndroidManifest.xml');
  }

  beforeAll(async () => {
    expoModules = autolinked('resolve', 'android');
    libraries = autolinked('react-native-config', 'android').dependencies;
    const paths = [
      { sourceDir: join(project, 'android/app') },
      ...expoModules.modules.flatMap(({ projects }: any) => projects),
      ...Object.values<any>(libraries).map(({ platforms }) => platforms.android),
    ].map(({ sourceDir }) => manifestIn(sourceDir));
    const files = paths.filter(existsSync).map(AndroidConfig.Manifest.readAndroidManifestAsync);
    manifests = (await Promise.all(files)).map(({ manifest }) => manifest);
    app = manifests[0].application[0];
  });

  test('a release asks only for what the privacy page explains, so not for INTERNET', () => {
    const listed = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
    const blocked = listed.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
    const asked = [...new Set(listed.map(nameOf))].filter((name) => !blocked.includes(name));
    expect(blocked).toContain('android.permission.INTERNET');
    expect(blocked).toContain('android.permission.READ_PHONE_STATE');
    const explained = /## Permissions[^#]+/.exec(read('docs/privacy.md'))![0];
    expect(asked.map((name) => name.replace('android.permission.', '')).sort()).toEqual(
      namesIn(explained, /`([A-Z_]+)`/g),
    );
    expect(made('android/app/src/debug/AndroidManifest.xml')).toContain('permission.INTERNET');
  });

  test('nothing is backed up or transferred, and Firebase stays off', () => {
    expect(app.$['android:allowBackup']).toBe('false');
    const rules = made(
      `android/app/src/main/res/${app.$['android:dataExtractionRules'].slice(1)}.xml`,
    );
    for (const section of ['cloud-backup', 'device-transfer']) {
      expect(namesIn(rules.split(section)[1]!, /<exclude domain="(\w+)" path="\."/g)).toEqual([
        'database',
        'external',
        'file',
        'root',
        'sharedpref',
      ]);
    }
    expect(app['meta-data']).toContainEqual({
      $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    });
    expect(made('android/app/build.gradle')).not.toContain('google-services');
    const firebase = components().filter((entry) => nameOf(entry).includes('.google.firebase.'));
    expect(firebase.map(({ $ }) => $['tools:node'])).toEqual(['remove', 'remove']);
  });

  test('the WebView that draws the PDF sends Google no usage statistics', () => {
    expect(app['meta-data']).toContainEqual({
      $: { 'android:name': 'android.webkit.WebView.MetricsOptOut', 'android:value': 'true' },
    });
  });

  test('another app can open the screen, and reach nothing else', () => {
    const open = components().filter(
      ({ $ }) => $['android:exported'] === 'true' && !$['android:permission'],
    );
    const removed = components()
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .map(nameOf);
    const kept = open.map(nameOf).filter((name) => !removed.some((full) => full.endsWith(name)));
    expect(kept).toEqual(['.MainActivity']);
  });

  test('the microphone service is ours alone', () => {
    const services = components().filter(({ $ }) => $['android:foregroundServiceType']);
    expect(services).toMatchObject([
      { $: { 'android:name': '.NightService', 'android:foregroundServiceType': 'microphone' } },
    ]);
  });

  test('the tile, the shortcut and the widget are declared', () => {
    expect(JSON.stringify(component(`${MODULE}.StartTileService`))).toContain('action.QS_TILE');
    expect(JSON.stringify(component('.MainActivity')['meta-data'])).toContain('@xml/shortcuts');
    expect(made('android/app/src/main/res/xml/shortcuts.xml')).toContain(`${MODULE}.StartActivity`);
    expect(component('.StartActivity').$['android:exported']).toBe('false');
    const [widget] = namesIn(read('widgets/homeScreen.tsx'), /widgetName: '(\w+)'/g);
    expect(JSON.stringify(component(`.widget.${widget}`))).toContain('APPWIDGET_UPDATE');
  });

  test.each(['values', 'values-b+ko'])('%s has their names', (folder) => {
    expect(
      namesIn(made(`android/app/src/main/res/${folder}/strings.xml`), /name="(\w+)"/g),
    ).toEqual(expect.arrayContaining(['start_title', 'widget_title', 'widget_description']));
  });

  test('our module and the model runner are linked, and patched modules build from source', () => {
    expect(JSON.stringify(expoModules.modules)).toContain(`${MODULE}.NightWatchModule`);
    expect(libraries).toHaveProperty('react-native-fast-tflite');
    const patched = expoModules.modules
      .filter(({ projects }: any) => projects.some(({ publication }: any) => publication))
      .map(({ packageName }: any) => packageName)
      .filter((name: string) =>
        patchedFiles().some((path) => path.includes(`node_modules/${name}/android/`)),
      );
    expect(expoModules.configuration.buildFromSource).toEqual(patched);
  });
});

describe('iOS', () => {
  let objects: any;

  const all = (kind: string) => Object.values<any>(objects[kind]).filter(({ isa }) => isa);
  const target = (name: string) => all('PBXNativeTarget').find((entry) => entry.name === name);
  const filesOf = (name: string, phase: string) =>
    target(name)
      .buildPhases.flatMap(({ value }: any) => objects[phase][value]?.files ?? [])
      .map(({ comment }: any) => comment.split(' in ')[0]);

  beforeAll(() => {
    objects = IOSConfig.XcodeUtils.getPbxproj(project).hash.project.objects;
  });

  test('the app may listen while locked, and asks for nothing but the microphone', () => {
    const info = plist.parse(made('ios/Hushmoon/Info.plist'));
    expect(info).toMatchObject({ UIBackgroundModes: ['audio'], NSSupportsLiveActivities: true });
    expect(Object.keys(info).filter((key) => /UsageDescription|FileSharing/.test(key))).toEqual([
      'NSMicrophoneUsageDescription',
    ]);
  });

  test('the app starts in a scene, which the iOS 27 SDK demands', () => {
    const info = plist.parse(made('ios/Hushmoon/Info.plist'));
    expect(JSON.stringify(info.UIApplicationSceneManifest)).toContain('EXExpoAppSceneDelegate');
    const delegate = made('ios/Hushmoon/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('startReactNative');
  });

  test.each(['Hushmoon/Hushmoon', '.targets/Surfaces/generated'])(
    '%s.entitlements has the app group of the Swift code, and no push',
    (name) => {
      const groups = namesIn(
        made('targets/surfaces/_shared/SurfaceContract.swift'),
        /"(group\..+)"/g,
      );
      expect({ ...plist.parse(made(`ios/${name}.entitlements`)) }).toEqual({
        'com.apple.security.application-groups': groups,
      });
    },
  );

  test.each(['ios/Hushmoon', 'targets/surfaces'])(
    '%s declares no tracking or collection',
    (path) => {
      expect(plist.parse(made(`${path}/PrivacyInfo.xcprivacy`))).toMatchObject({
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
      });
    },
  );

  test('the widget extension is built from its folder and embedded in the app', () => {
    expect(target('Surfaces').fileSystemSynchronizedGroups).toMatchObject([
      { comment: 'surfaces' },
    ]);
    expect(made('targets/surfaces/Info.plist')).toContain('com.apple.widgetkit-extension');
    expect(filesOf('Hushmoon', 'PBXCopyFilesBuildPhase')).toEqual(['Surfaces.appex']);
  });

  test('the intents are in both targets, and the shortcut provider in the app', () => {
    const exceptions = (name: string) =>
      all('PBXFileSystemSynchronizedBuildFileExceptionSet').find(
        (set) => set.target_comment === name,
      ).membershipExceptions;
    expect(exceptions('Hushmoon')).toEqual([
      '_shared/NightIntents.swift',
      '_shared/SurfaceContract.swift',
    ]);
    expect(String(exceptions('Surfaces'))).not.toContain('.swift');
    expect(filesOf('Hushmoon', 'PBXSourcesBuildPhase')).toContain('VoiceShortcuts.swift');
  });

  test('the chimes are bundled, and the system speaks both languages', () => {
    const resources = filesOf('Hushmoon', 'PBXResourcesBuildPhase');
    expect(resources).toEqual(expect.arrayContaining(['bedtime.wav', 'wake.wav']));
    for (const table of ['InfoPlist.strings', 'Localizable.strings']) {
      expect(resources.filter((name: string) => name === table)).toHaveLength(2);
      expect(made(`ios/Hushmoon/Supporting/ko.lproj/${table}`)).toMatch(/[가-힣]/);
    }
    const catalog = JSON.parse(made('targets/surfaces/Localizable.xcstrings'));
    expect(catalog.strings.widget_title.localizations.ko.stringUnit.value).toBe('코골이 점수');
  });

  test('the voice phrases are one variant group among the resources of the app', () => {
    const [group, ...others] = all('PBXVariantGroup');
    expect([group.name, others]).toEqual(['AppShortcuts.strings', []]);
    const files = group.children.map(({ value }: any) => objects.PBXFileReference[value]);
    expect(files.map(({ name, path }: any) => [name, made(`ios/${path}`)])).toEqual([
      ['en', '"Good night ${applicationName}" = "Good night ${applicationName}";\n'],
      ['ko', '"Good night ${applicationName}" = "잘 자 ${applicationName}";\n'],
    ]);
    const resources = filesOf('Hushmoon', 'PBXResourcesBuildPhase');
    expect(resources.filter((name: string) => name === group.name)).toHaveLength(1);
  });

  test('our module is linked, and the patched expo-audio builds from source', () => {
    const { modules, configuration } = autolinked('resolve', 'apple');
    expect(JSON.stringify(modules)).toContain('NightWatchModule');
    expect(configuration.buildFromSource).toContain('expo-audio');
  });
});
