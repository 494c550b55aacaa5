// Runs the real screens, with the real server in the same process.

const NEED_BABEL = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@noble',
  'flatbush',
  'flatqueue',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src'],
  testMatch: ['**/__tests__/*.test.js'],
  // With a cold cache, each worker's first test compiles React Native.
  maxWorkers: 2,
  testTimeout: 120_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./src/__tests__/support/setUp.js'],
  moduleNameMapper: {
    // The entry that Metro takes.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
  },
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      { plugins: ['babel-plugin-transform-import-meta'] },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${NEED_BABEL.join('|')})`],
};
