const androidPreset = require('jest-expo/android/jest-preset');

// Packages that publish only ES modules, which Jest cannot load as they are.
const ES_MODULE_PACKAGES = ['p-limit', 'p-timeout', 'yocto-queue'];

// Packages that publish JSX or ES modules for React Native.
const TRANSFORMED_PACKAGES = [
  ...ES_MODULE_PACKAGES,
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'firebase/',
  '@firebase',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
];

const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/__tests__/{domain,functions,rules}/**/*.test.js'],
  transform: {
    '\\.js$': [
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
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
  setupFilesAfterEnv: ['<rootDir>/test-utils/environment/runCleanups.js'],
};

const androidProject = {
  displayName: 'android',
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/__tests__/{services,screens,acceptance}/**/*.test.{js,jsx}'],
  testEnvironment: '<rootDir>/test-utils/environment/NetworkedEnvironment.cjs',
  transform: { '\\.mjs$': androidPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleFileExtensions: [...androidPreset.moduleFileExtensions, 'mjs', 'cjs'],
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  setupFiles: ['<rootDir>/test-utils/environment/setUpNativeMocks.cjs'],
  setupFilesAfterEnv: ['<rootDir>/test-utils/environment/runCleanups.js'],
};

module.exports = {
  projects: [nodeProject, androidProject],
  testTimeout: 120_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '1500MB',
  // The Firestore client SDK leaves reconnection timers running after its app is deleted.
  forceExit: true,
};
