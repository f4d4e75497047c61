// app.config.ts has already taught Node to load TypeScript.
const { palette } = require('../../theme/palette.ts');

const { ground, text, textSoft, moon, peach } = palette;

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'Surfaces',
  displayName: config.name,
  bundleIdentifier: '.surfaces',
  // The first version with buttons in a Live Activity.
  deploymentTarget: '17.0',
  colors: { ground, ink: text, softInk: textSoft, moon, peach },
  entitlements: {
    'com.apple.security.application-groups':
      config.ios.entitlements['com.apple.security.application-groups'],
  },
});
