/** Tests in .tsx files render the app or call a native library, once as iOS and once as Android. */
function phoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
