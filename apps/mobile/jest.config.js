const preset = require('jest-expo/android/jest-preset');

/** Packages that ship ES modules, JSX or TypeScript. */
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@reduxjs',
  '@rnmapbox',
  'immer',
  'react-redux',
  'standard-navigation',
  'toastify-react-native',
  'lucide-react-native',
  'kdbush',
  'geokdbush',
  'tinyqueue',
  'any-ascii',
];

const babel = preset.transform['\\.[jt]sx?$'];

module.exports = {
  ...preset,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  transform: { ...preset.transform, '\\.mjs$': babel, '\\.txt$': '<rootDir>/test/asset-path.js' },
  transformIgnorePatterns: [
    `/node_modules/(?!\\.pnpm|${UNCOMPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testTimeout: 120_000,
  maxWorkers: 2,
};
