// The app's own tests run under jest-expo: see mobile/jest.config.js.
export default {
  roots: ['backend', 'common', 'dev', 'mobile/services/offline'],
  testMatch: ['**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/backend/__tests__/support/closeWorkers.js'],
  transform: {},
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1GB',
};
