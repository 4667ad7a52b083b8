const SHIPPED_UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@bugsnag',
  'clipper2-ts',
  'flatbush',
  'flatqueue',
];

module.exports = {
  // A file's first test also waits for React Native to be compiled.
  testTimeout: 90_000,
  maxWorkers: '100%',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/unit/app'],
    testMatch: ['**/*.test.jsx'],
    setupFilesAfterEnv: ['nativeModules', 'patience'].map(
      (name) => `<rootDir>/test/unit/app/support/${name}.js`,
    ),
    transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`],
  })),
};
