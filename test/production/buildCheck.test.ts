import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { repositoryDirectory } from '../../production/build/assertNoTooling';
import { bundleServer, bundleWebPages } from '../../production/build/buildRelease';

const outputDirectory = await mkdtemp(join(tmpdir(), 'pov-build-'));
afterAll(() => rm(outputDirectory, { recursive: true }));

const standInPaths = [
  'dev/server/createLocalMessageSender.ts',
  'test/fakes/createFakeUncaughtErrors.ts',
];

test.each(standInPaths)('a server bundle that includes %s fails', async (path) => {
  await expect(bundleServer({ main: path }, outputDirectory)).rejects.toThrow(
    `must not include ${path}`,
  );
});

test.each(standInPaths)('a web bundle that includes %s fails', async (path) => {
  const input = join(repositoryDirectory, path);
  const config = { configFile: false, logLevel: 'silent', build: { rolldownOptions: { input } } };
  await expect(bundleWebPages(config, outputDirectory)).rejects.toThrow(`must not include ${path}`);
});
