/** Every component and adapter test runs as iOS and again as Android. */
export default {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: [
      '<rootDir>/client/**/*.test.{ts,tsx}',
      '<rootDir>/test/components/**/*.test.{ts,tsx}',
    ],
    // Metro applies this preset by default; Jest has to be told.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          caller: { name: 'metro', bundler: 'jest', platform },
        },
      ],
    },
    setupFiles: ['<rootDir>/test/components/native-mocks.ts'],
    clearMocks: true,
  })),
};
