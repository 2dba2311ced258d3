const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that give React Native only ES modules, beyond those jest-expo knows of. */
const ES_MODULES = ['@formatjs', '@reduxjs', 'immer', 'react-redux', 'uuid', '@shopify/flash-list'];

module.exports = {
  // With a cold cache, the first test compiles the whole app.
  testTimeout: 900_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native/setup.ts'],
    // FormatJS has static class blocks, which are compiled only when the target is Hermes.
    transform: {
      '/@formatjs/.+\\.js$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform } },
      ],
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
    ),
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // There is no native networking here, so axios takes its Node build.
      '^axios$': require.resolve('axios'),
    },
  })),
};
