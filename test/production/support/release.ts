import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { repositoryDirectory } from '../../../production/build/assertNoTooling';
import { buildRelease } from '../../../production/build/buildRelease';
import { waitUntil } from '../../support/waitUntil';

/** Builds outside the checkout, so that a file that the build leaves out is missed. */
export async function buildTemporaryRelease() {
  const directory = await mkdtemp(join(tmpdir(), 'pov-release-'));
  await buildRelease(directory);
  await writeFile(join(directory, 'package.json'), '{ "type": "module" }');
  await symlink(join(repositoryDirectory, 'node_modules'), join(directory, 'node_modules'));
  return directory;
}

/** Runs `bin/<name>.js` with `env` as its whole environment. */
export function spawnProgram(releaseDirectory, name, env, args = []) {
  const child = spawn(process.execPath, [join(releaseDirectory, `bin/${name}.js`), ...args], {
    env,
  });
  const program = {
    stdout: '',
    stderr: '',
    hasExited: () => child.exitCode !== null,
    sendSignal: (signal) => child.kill(signal),
    waitForExit: () => exit,
  };
  const exit = once(child, 'close').then(([exitCode]) => {
    return { exitCode, stdout: program.stdout, stderr: program.stderr };
  });
  child.stdout.on('data', (chunk) => (program.stdout += chunk));
  child.stderr.on('data', (chunk) => (program.stderr += chunk));
  return program;
}

export async function startReleaseServer(releaseDirectory, env) {
  const program = spawnProgram(releaseDirectory, 'main', { ...env, HOST: '127.0.0.1', PORT: '0' });
  const [, serverUrl] = await waitUntil(() => {
    if (program.hasExited()) throw new Error(`The server exited: ${program.stderr}`);
    return program.stdout.match(/listening at (http:[^"]+)/);
  }, 80_000);
  return Object.assign(program, { serverUrl });
}
