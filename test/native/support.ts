import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const rootDirectory = join(import.meta.dirname, '../..');
export const appDirectory = join(rootDirectory, 'app');

/** Runs a command in the app's directory and returns its standard output. */
export async function runCommand(command, parameters, environment = {}) {
  const { stdout } = await promisify(execFile)(command, parameters, {
    cwd: appDirectory,
    env: { ...process.env, NODE_ENV: 'production', ...environment },
    maxBuffer: 2 ** 26,
  });
  return stdout;
}

export function runReactNative(parameters, environment = {}) {
  return runCommand(
    process.execPath,
    [join(rootDirectory, 'node_modules/react-native/cli.js'), ...parameters],
    environment,
  );
}
