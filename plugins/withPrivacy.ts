import { join } from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { withAndroidXml } from './files';

const { Manifest, Permissions } = AndroidConfig;

const INTERNET = 'android.permission.INTERNET';

/** What Expo's template and our libraries ask for, and the app never uses. */
const BLOCKED_PERMISSIONS = [
  INTERNET,
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // The manifest merger implies this for LiteRT's GPU library, which names no target SDK.
  'android.permission.READ_PHONE_STATE',
  // The rest come with expo-notifications: push, install referrer and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// These can report through Google Play services, which needs no INTERNET permission of ours.
const REPORTING_OFF = {
  firebase_messaging_auto_init_enabled: 'false',
  firebase_analytics_collection_enabled: 'false',
  firebase_data_collection_default_enabled: 'false',
  // A WebView draws the PDF summary.
  'android.webkit.WebView.MetricsOptOut': 'true',
  'android.webkit.WebView.EnableSafeBrowsing': 'false',
};

/** Firebase's start-up, its way in for a push, and a provider of widget pictures to any app. */
const REMOVED_COMPONENTS = [
  ['provider', 'com.google.firebase.provider.FirebaseInitProvider'],
  ['receiver', 'com.google.firebase.iid.FirebaseInstanceIdReceiver'],
  ['provider', 'com.reactnativeandroidwidget.RNWidgetImageProvider'],
] as const;

type Components = Partial<Record<'provider' | 'receiver', { $: { 'android:name': string } }[]>>;

function removeComponents(application: Components): void {
  for (const [kind, name] of REMOVED_COMPONENTS) {
    const others = application[kind]?.filter(({ $ }) => $['android:name'] !== name) ?? [];
    const removal = { $: { 'android:name': name, 'tools:node': 'remove' } };
    application[kind] = [...others, removal];
  }
}

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// From Android 12 on, allowBackup="false" alone no longer stops a phone-to-phone transfer.
const EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

const withClosedApplication: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    for (const [name, value] of Object.entries(REPORTING_OFF)) {
      Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    removeComponents(application);
    return mod;
  });

const withInternetForMetro: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const permission = { $: { 'android:name': INTERNET, 'tools:node': 'replace' } };
      for (const variant of ['debug', 'debugOptimized']) {
        const path = join(
          mod.modRequest.platformProjectRoot,
          'app/src',
          variant,
          'AndroidManifest.xml',
        );
        const document = await Manifest.readAndroidManifestAsync(path);
        document.manifest['uses-permission'] = [permission];
        await Manifest.writeAndroidManifestAsync(path, document);
      }
      return mod;
    },
  ]);

const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Undoes the defaults that would let data leave. Plugins run in reverse, so list this one first. */
const withPrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [
    [Permissions.withBlockedPermissions, BLOCKED_PERMISSIONS],
    [withAndroidXml, { name: 'data_extraction_rules', xml: EXTRACTION_RULES }],
    withClosedApplication,
    withInternetForMetro,
    withoutPush,
  ]);

export default withPrivacy;
