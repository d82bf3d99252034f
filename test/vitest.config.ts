import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: import.meta.dirname,
  test: {
    globalSetup: 'support/templateDatabase.ts',
    // Each file has a database and a server of its own, so files can share loaded modules.
    isolate: false,
    maxWorkers: 3,
    testTimeout: 90_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
    projects: [
      { extends: true, test: { name: 'native', include: ['native/**/*.test.ts'] } },
      {
        extends: true,
        test: { name: 'server', include: ['{contract,server,production}/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          globalSetup: 'browser/support/buildWebApps.ts',
          include: ['browser/**/*.test.ts'],
        },
      },
    ],
  },
});
