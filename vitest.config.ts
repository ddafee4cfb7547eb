import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,test/api}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Far from every Brazilian zone, so that any use of the machine's zone shows.
    env: { TZ: 'Asia/Tokyo' },
  },
});
