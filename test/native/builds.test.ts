import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { appDirectory, rootDirectory, runCommand, runReactNative } from './support';

const outputDirectory = await mkdtemp(join(tmpdir(), 'pov-native-'));
afterAll(() => rm(outputDirectory, { recursive: true }));

const readJson = async (...segments) => JSON.parse(await readFile(join(...segments), 'utf8'));
const hermesCompiler = join(
  rootDirectory,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const javaScriptOnlyLibraries = ['react-native', 'react-native-tab-view', 'lucide-react-native'];
const nativeLibraries = Object.keys(
  (await readJson(appDirectory, 'package.json')).dependencies,
).filter((name) => name.includes('react-native') && !javaScriptOnlyLibraries.includes(name));

test('autolinking finds every native library for both platforms', async () => {
  const { dependencies } = JSON.parse(await runReactNative(['config']));
  const linkedNames = Object.values(dependencies)
    .filter(({ platforms }) => platforms.ios && platforms.android)
    .map(({ name }) => name);
  expect(linkedNames.sort()).toEqual(nativeLibraries.sort());
});

describe.each(['ios', 'android'])('%s', (platform) => {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  let sourcePaths;

  beforeAll(async () => {
    const outputOptions = [
      '--bundle-output',
      bundlePath,
      '--sourcemap-output',
      `${bundlePath}.map`,
    ];
    await runReactNative(
      [
        'bundle',
        '--platform',
        platform,
        '--dev',
        'false',
        '--minify',
        'false',
        '--entry-file',
        'index.js',
        ...outputOptions,
      ],
      { SERVER_HOST: 'shouldi.example' },
    );
    sourcePaths = (await readJson(`${bundlePath}.map`)).sources.map((path) =>
      relative(rootDirectory, path),
    );
  }, 600_000);

  test('codegen generates the specification of every library that has one', async () => {
    const codegenDirectory = join(outputDirectory, `codegen-${platform}`);
    await runReactNative(['codegen', '--platform', platform, '--outputPath', codegenDirectory]);
    const generatedPaths = (await readdir(codegenDirectory, { recursive: true })).join();
    const { dependencies } = JSON.parse(await runReactNative(['config']));
    const packages = await Promise.all(
      nativeLibraries.map((name) => readJson(dependencies[name].root, 'package.json')),
    );
    const specificationNames = packages.flatMap(({ codegenConfig }) =>
      codegenConfig && !codegenConfig.includesGeneratedCode ? [codegenConfig.name] : [],
    );
    expect(specificationNames).not.toEqual([]);
    expect(specificationNames.filter((name) => !generatedPaths.includes(name))).toEqual([]);
  });

  test('Hermes compiles the release bundle', async () => {
    const bytecodePath = `${bundlePath}.hbc`;
    await runCommand(hermesCompiler, [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ]);
    const { size } = await stat(bytecodePath);
    console.log(`Hermes bytecode for ${platform}: ${(size / 1e6).toFixed(2)} MB`);
    expect(size).toBeLessThan(6e6);
  }, 600_000);

  test('the release bundle holds the app, the contract and packages, and nothing else', () => {
    const directories = sourcePaths
      .filter((path) => !path.includes('__prelude__'))
      .map((path) => path.split('/')[0]);
    expect([...new Set(directories)].sort()).toEqual(['app', 'contract', 'node_modules']);
  });

  test('the release bundle has the plural rules that Hermes lacks', () => {
    expect(sourcePaths).toContainEqual(expect.stringContaining('@formatjs/intl-pluralrules'));
  });

  test('the release bundle has the server address of its build setting', async () => {
    expect((await readFile(bundlePath, 'utf8')).includes('shouldi.example')).toBe(true);
  });
});
