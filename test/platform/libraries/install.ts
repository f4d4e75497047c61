// Puts fakes in place of the native modules, under the libraries' real JavaScript. The libraries
// look their modules up as they load, so import this before any adapter.
import { createHash, randomUUID } from 'node:crypto';

import { NativeModules } from 'react-native';

import { FakeAudio } from './FakeAudio';
import { FakeFileSystem } from './FakeFileSystem';
import { fakeNitro } from './fakeNitro';
import { fakeSqlite } from './fakeSqlite';
import { FakeSystem } from './FakeSystem';

// In development expo-sqlite would look for a debugger.
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));

/** Each test has a new system, so a module looks its members up on use. */
function live(part: 'audio' | 'notifications' | 'nightWatch' | 'files', classes = {}) {
  return new Proxy<any>(
    { __expo_module_name__: part, ...classes },
    {
      get(fixed, key) {
        if (key in fixed) return fixed[key];
        const owner = FakeSystem.current[part];
        return typeof owner[key] === 'function' ? owner[key].bind(owner) : owner[key];
      },
    },
  );
}

const notifications = live('notifications');

const EXPO_MODULES = {
  NightWatch: live('nightWatch'),
  ExpoAudio: live('audio', FakeAudio.classes),
  FileSystem: live('files', FakeFileSystem.classes),
  ExpoSQLite: fakeSqlite,
  ExpoNotificationCategoriesModule: notifications,
  ExpoNotificationChannelGroupManager: notifications,
  ExpoNotificationChannelManager: notifications,
  ExpoNotificationPermissionsModule: notifications,
  ExpoNotificationPresenter: notifications,
  ExpoNotificationScheduler: notifications,
  ExpoNotificationsEmitter: notifications,
  ExpoNotificationsHandlerModule: notifications,
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  ExpoAsset: { downloadAsync: async (uri: string) => uri.replace('asset:', 'file:') },
  ExpoBattery: {
    getBatteryLevelAsync: async () => FakeSystem.current.power.level,
    getBatteryStateAsync: async () => FakeSystem.current.power.state,
  },
  ExpoCrypto: {
    randomUUID,
    digest: (algorithm: string, output: Uint8Array, bytes: Uint8Array) =>
      output.set(createHash(algorithm).update(bytes).digest()),
  },
  ExpoPrint: {
    async printToFileAsync({ html }: { html: string }) {
      const uri = 'file:///app/Caches/Print/1.pdf';
      FakeSystem.current.files.plant(uri, new TextEncoder().encode(html));
      return { uri };
    },
  },
  // A release build is not Expo Go.
  ExpoGo: null,
};

const core = jest.requireMock('expo-modules-core');
for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const fromPreset = core[lookUp];
  core[lookUp] = (name: string) => (name in EXPO_MODULES ? EXPO_MODULES[name] : fromPreset(name));
}

Object.assign(globalThis, { NitroModulesProxy: fakeNitro });

NativeModules.AndroidWidget = {
  getWidgetInfo: async () => [{ widgetId: 1, width: 160, height: 160 }],
  drawWidgetById: ({ light }: any) => (FakeSystem.current.widget = light),
};
