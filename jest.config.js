/** Every component and adapter test runs as iOS and again as Android. */
export default {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    // Projects with the same id share a transform cache directory.
    id: 'aprumo',
    testMatch: [
      '<rootDir>/client/**/*.test.{ts,tsx}',
      '<rootDir>/test/components/**/*.test.{ts,tsx}',
    ],
    transform: {
      '\\.[jt]sx?$': [
        '<rootDir>/test/components/babel-transformer.mjs',
        { platform },
      ],
    },
    setupFiles: ['<rootDir>/test/components/native-mocks.ts'],
    clearMocks: true,
  })),
};
