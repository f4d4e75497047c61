import { animations } from '@tamagui/config/animations-reanimated';
import { createV6Config } from '@tamagui/config/v6-base';
import { createTamagui } from 'tamagui';

import { fonts } from './fonts';
import { radii } from './metrics';
import { palette } from './palette';

const base = createV6Config({
  themes: { dark: { ...palette, background: palette.ground, color: palette.text } },
});

export const tamaguiConfig = createTamagui({
  ...base,
  animations,
  fonts,
  tokens: { ...base.tokens, radius: { ...base.tokens.radius, ...radii } },
  settings: {
    ...base.settings,
    onlyAllowShorthands: false,
    // There is one theme, whatever the system's scheme.
    fastSchemeChange: false,
    shouldAddPrefersColorThemes: false,
  },
});

type HushmoonConfig = typeof tamaguiConfig;

declare module 'tamagui' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui merges this in.
  interface TamaguiCustomConfig extends HushmoonConfig {}
}
