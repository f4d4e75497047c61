const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

module.exports = {
  testTimeout: 300_000,
  // By default one core is left idle, which is half of a small machine.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/platform/'],
      // Node runs modern syntax as it is, and several times faster than the phones' transform.
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
      transformIgnorePatterns: ['/node_modules/(?!@litertjs/)'],
      // Looking up a global through Jest's sandbox is too slow for per-sample loops.
      sandboxInjectedGlobals: ['Math', 'Object', 'Array', 'Number', 'Symbol', 'JSON', 'Infinity'],
      moduleNameMapper,
    },
    // React Native's own components and each library's phone build show faults that the web hides.
    ...['ios', 'android'].map((os) => ({
      displayName: os,
      preset: `jest-expo/${os}`,
      testMatch: ['<rootDir>/test/platform/*.test.ts', '<rootDir>/test/screens/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      transform: {
        '\\.(wav|tflite)$': '<rootDir>/test/platform/libraries/assetTransformer.js',
        '/node_modules/@?tamagui/.+\\.m?js$': [
          'babel-jest',
          {
            configFile: false,
            plugins: [
              '@babel/plugin-transform-export-namespace-from',
              '@babel/plugin-transform-modules-commonjs',
            ],
          },
        ],
      },
      transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@?expo|@?tamagui|standard-navigation|gifted-charts-core|nitro-core))',
      ],
      moduleNameMapper,
    })),
  ],
};
