import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

export function writeFile(path: string, contents: string): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, contents);
}

/** Adds `@xml/NAME` to the Android app. */
export const withAndroidXml: ConfigPlugin<{ name: string; xml: string }> = (
  config,
  { name, xml },
) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      writeFile(join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${name}.xml`), xml);
      return mod;
    },
  ]);
