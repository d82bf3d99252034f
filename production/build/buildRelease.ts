import { cp, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { build as runEsbuild, type BuildOptions } from 'esbuild';
import { build as runVite, mergeConfig, type InlineConfig, type Plugin } from 'vite';
import { consoleViteConfig } from '../../console/viteConfig';
import { assertNoTooling, repositoryDirectory } from './assertNoTooling';

const serverEntryPoints = {
  main: 'production/src/main.ts',
  moderator: 'production/src/moderator.ts',
  scorePhoto: 'production/src/screening/scorePhoto.ts',
};

export const serverBuildOptions = {
  absWorkingDir: repositoryDirectory,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  sourcesContent: false,
  // Packages load from node_modules. The workspaces are TypeScript, so they are compiled in.
  packages: 'external',
  alias: { '@pov/contract': './contract/src', '@pov/server': './server/src' },
} satisfies BuildOptions;

export async function bundleServer(
  entryPoints: Record<string, string>,
  outputDirectory: string,
): Promise<void> {
  const { metafile } = await runEsbuild({
    ...serverBuildOptions,
    entryPoints,
    outdir: outputDirectory,
    metafile: true,
  });
  assertNoTooling(Object.keys(metafile.inputs));
}

export async function bundleWebPages(config: InlineConfig, outputDirectory: string): Promise<void> {
  const toolingCheck: Plugin = {
    name: 'assert-no-tooling',
    generateBundle() {
      assertNoTooling([...this.getModuleIds()]);
    },
  };
  await runVite(
    mergeConfig(config, {
      plugins: [toolingCheck],
      build: { outDir: outputDirectory, emptyOutDir: true },
    }),
  );
}

async function copySqlFiles(outputDirectory: string): Promise<void> {
  const serverDirectory = join(repositoryDirectory, 'server');
  const paths = await readdir(serverDirectory, { recursive: true });
  for (const path of paths.filter((path) => /^(migrations|src).*\.sql$/.test(path))) {
    await cp(join(serverDirectory, path), join(outputDirectory, path));
  }
}

/** The server finds `migrations/` and `src/` one level above its code, so the code goes in `bin/`. */
export async function buildRelease(outputDirectory: string): Promise<void> {
  await bundleServer(serverEntryPoints, join(outputDirectory, 'bin'));
  await bundleWebPages({ ...consoleViteConfig, logLevel: 'warn' }, join(outputDirectory, 'web'));
  await copySqlFiles(outputDirectory);
}
