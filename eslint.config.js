import expoConfig from 'eslint-config-expo/flat.js';
import jestPlugin from 'eslint-plugin-jest';
import globals from 'globals';

// Imports run one way through these layers. Each may import only the layers after it.
const LAYERS = [
  ['navigation/*.jsx', 'navigation/screens/**'],
  ['screens/**'],
  ['components/**', 'hooks/**'],
  ['redux/**'],
  ['services/**'],
  ['utils/**', 'constants/**', 'localization/**', 'navigation/routes/**'],
];
const APP_FILES = ['*.jsx', ...LAYERS.flat()];
const SHIPPED_FILES = ['index.{js,jsx}', ...APP_FILES, 'functions/**'];
const TOOLING_FILES = ['dev/**', 'test-utils/**', '__tests__/**', 'benchmarks/**', 'scripts/**'];
const KIOSK_FILES = ['{screens,components,hooks,redux}/kiosk/**'];
const STAFF_FILES = ['{screens,components,hooks}/{staff,setup,integrations}/**'];

const SDK_PACKAGES = [
  'firebase',
  'firebase/*',
  'expo-*',
  '!expo-status-bar',
  '!expo-font',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'react-native-fast-tflite',
];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run from navigation to screens, components and hooks, redux, then services.',
  })),
  { target: KIOSK_FILES, from: STAFF_FILES, message: 'Kiosk code does not import staff code.' },
  { target: STAFF_FILES, from: KIOSK_FILES, message: 'Staff code does not import kiosk code.' },
  { target: SHIPPED_FILES, from: TOOLING_FILES, message: 'Shipped code does not import tooling.' },
  { target: APP_FILES, from: ['functions/!(domain)/**'], message: 'Import @shiftmark/domain.' },
  {
    target: ['functions/domain/**'],
    from: ['functions/!(domain|node_modules)/**'],
    message: 'The domain does not import server code.',
  },
  { target: ['functions/**'], from: APP_FILES, message: 'Functions do not import app code.' },
];

export default [
  { ignores: ['**/.expo/', 'dist/', 'android/', 'ios/', 'screenshots/'] },
  ...expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Plain Node loads app modules in scripts and benchmarks, and needs their extensions.
      'import/extensions': ['error', 'ignorePackages'],
      // The plugin's graph precomputation repeats for each file, and takes most of the lint time.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // The plugin's resolver does not read the `exports` field of these packages.
      'import/no-unresolved': [
        'error',
        { ignore: ['^firebase-(admin|functions)/', '^execa$', '^(read|write)-excel-file'] },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: ['services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: SDK_PACKAGES, message: 'Only services/ imports an SDK.' }] },
      ],
    },
  },
  {
    files: ['index.js', ...APP_FILES],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['__DEV__', 'window', 'document', 'localStorage', 'crypto', 'Buffer', 'structuredClone'],
      ],
    },
  },
  {
    files: ['functions/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'firebase*', 'react*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Take random values as an argument.' },
      ],
    },
  },
  {
    files: [...TOOLING_FILES, 'functions/**', '*.cjs', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['__tests__/**', 'test-utils/**'],
    plugins: { jest: jestPlugin },
    languageOptions: { globals: globals.jest },
    rules: {
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect', 'expect*', 'assert*', 'fc.assert'] },
      ],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
      'jest/valid-expect': 'error',
    },
  },
];
