const { cpSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// LiteRT loads its runtime by URL, so it is served from here and never from a CDN.
cpSync(
  path.join(path.dirname(require.resolve('@litertjs/core/package.json')), 'wasm'),
  path.join(__dirname, 'public/litert'),
  { recursive: true, filter: (file) => !/_(threaded|jspi)_/.test(path.basename(file)) },
);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm', 'tflite');

module.exports = config;
