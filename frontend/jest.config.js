const underPreset = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.tsx'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform },
        plugins: [require.resolve('./test/native/support/importAsRequire')],
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@sentry|@shopify|@gorhom|@notifee|axios|csv-))',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
});

// A first run compiles React Native, so the limit is one that only a hang reaches.
module.exports = { projects: ['ios', 'android'].map(underPreset), testTimeout: 400_000 };
