const UNTRANSPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@noble',
  'kysely',
  'make-plural',
  'i18n-js',
  'uuid',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/**/*.test.{js,jsx}'],
  setupFiles: ['<rootDir>/__tests__/nativeModules.js'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
});

// A cold run compiles React Native inside its first test.
module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 300_000 };
