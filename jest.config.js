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
      preset.transformIgnorePatterns[0].replace('(?!(', '(?!(@shopify|@reduxjs|immer|'),
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment,
      testMatch: ['<rootDir>/tests/unit/**/*.test.ts'],
      transform: { '\\.[jt]s$': '@swc/jest' },
    },
    phone('ios'),
    phone('android'),
  ],
};
