const path = require('node:path');

const testEnvironment = '<rootDir>/tests/support/environment.js';

/** The screens and services as a phone runs them. */
function phone(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testEnvironment,
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    testMatch: ['<rootDir>/tests/native/**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/native/setup.ts'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^lucide-react-native/icons/(.*)$': path.join(
        __dirname,
        'node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ),
    },
    transformIgnorePatterns: [
      preset.transformIgnorePatterns[0].replace('(?!(', '(?!(@shopify|@reduxjs|react-redux|immer|'),
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  // With a cold cache, the first test of each preset compiles the whole app.
  testTimeout: 400_000,
  maxWorkers: 2,
  globalSetup: '<rootDir>/tests/support/start-backend.js',
  globalTeardown: '<rootDir>/tests/support/stop-backend.js',
  projects: [
    {
      displayName: 'unit',
      // Globals are slow to reach from inside Jest's sandbox, and the pixel loops use this one.
      sandboxInjectedGlobals: ['Math'],
      testEnvironment,
      testMatch: ['<rootDir>/tests/unit/**/*.test.ts'],
      transform: { '\\.[jt]s$': '@swc/jest' },
      // OpenCC's tables are ES modules alone.
      transformIgnorePatterns: ['/node_modules/(?!opencc-js/dist/esm-lib)'],
    },
    phone('ios'),
    phone('android'),
  ],
};
