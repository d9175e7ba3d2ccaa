/** Packages that are published as untranspiled source. */
const sourcePackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
];

const buildPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/mobile/src/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['\\.node\\.test\\.ts$'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpNativeTests.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${sourcePackages.join('|')}))`],
});

/** Tests that need real sockets or child processes, which the phone presets replace. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{dev,mobile}/**/*.node.test.ts'],
};

module.exports = {
  // The first test of a file also waits for Babel to transform what the app imports lazily.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: [buildPhoneProject('ios'), buildPhoneProject('android'), nodeProject],
};
