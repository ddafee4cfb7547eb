import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Far from every Brazilian zone, so that any use of the machine's zone shows.
    env: { TZ: 'Asia/Tokyo' },
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{domain,server}/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'api',
          include: ['test/api/**/*.test.ts'],
          // Each file has its own server and database, so a worker imports the
          // server's modules once. These files must not mock modules or globals.
          isolate: false,
        },
      },
    ],
  },
});
