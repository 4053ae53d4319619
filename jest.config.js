// Every machine tests in one time zone. It is not Mexico City's, so code that uses the device's fails.
process.env.TZ = 'UTC';

/** Every test runs under both platform presets. `--selectProjects ios` runs one of them. */
function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    modulePathIgnorePatterns: ['<rootDir>/(dev|server)/'],
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/__tests__/support/mockNativeModules.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@shopify/flash-list|gifted-charts-core|standard-navigation))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
};
