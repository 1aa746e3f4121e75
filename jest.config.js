const shared = {
  preset: '@react-native/jest-preset',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|standard-navigation|uuid|node-diff3)/)',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    // The preset loads each library's iOS files.
    { ...shared, testMatch: ['<rootDir>/test/**/*.test.js'] },
    {
      ...shared,
      displayName: 'Android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/test/phone/*.test.js'],
    },
  ],
};
