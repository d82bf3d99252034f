import { defineConfig } from 'vitest/config';
import { SlowFilesFirstSequencer } from './support/SlowFilesFirstSequencer.ts';

export default defineConfig({
  root: import.meta.dirname,
  test: {
    globalSetup: 'support/templateDatabase.ts',
    // Each file has a database and a server of its own, so files can share loaded modules.
    isolate: false,
    // A file opens up to 40 connections and Jest 15, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    // A larger young generation spares most garbage collections.
    execArgv: ['--max-semi-space-size=64'],
    sequence: { sequencer: SlowFilesFirstSequencer },
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
    projects: [
      { extends: true, test: { name: 'dev', include: ['dev/**/*.test.ts'] } },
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
