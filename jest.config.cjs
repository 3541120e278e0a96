/** Published as ES modules, Flow or TypeScript. */
const UNCOMPILED_PACKAGES = [
  '[^/]*react-native[^/]*',
  '@[^/]+/react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@material-design-icons',
  '@sentry',
  'kdbush',
  'standard-navigation',
  'supercluster',
  'thumbhash',
  'uuid',
];

const onPlatform = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: '<rootDir>/src/testing/jest/resolver.cjs',
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    '\\.svg$': '<rootDir>/src/testing/jest/svg-file.cjs',
    '\\.png$': '<rootDir>/src/testing/jest/png-file.cjs',
  },
  transform: {
    '^.+\\.(js|ts|tsx)$': '<rootDir>/src/testing/jest/transformer.cjs',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/jest/set-up.ts'],
});

module.exports = {
  projects: [onPlatform('ios'), onPlatform('android')],
  // The first run compiles React Native as the tests reach it.
  testTimeout: 120_000,
};
