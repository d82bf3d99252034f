import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, mergeConfig } from 'vite';
import { webApps } from '../../../dev/server/serveWebApps';

/** Bundles the preview and the console once per run, since bundles load much faster than modules. */
export default async function buildWebApps() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'pov-web-'));
  for (const { config } of webApps) {
    await build(
      mergeConfig(config, {
        logLevel: 'error',
        build: { outDir: join(outputDirectory, config.base), minify: false },
      }),
    );
  }
  process.env.TEST_WEB_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
