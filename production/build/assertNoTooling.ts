import { join, relative, resolve } from 'node:path';

export const repositoryDirectory = join(import.meta.dirname, '../..');

/** Throws if one of a bundler's `inputPaths` is under `dev/`, `test/` or `bench/`. */
export function assertNoTooling(inputPaths: string[]): void {
  const toolingPaths = inputPaths
    .map((path) => relative(repositoryDirectory, resolve(repositoryDirectory, path)))
    .filter((path) => /^(dev|test|bench)[/\\]/.test(path));
  if (toolingPaths.length > 0) {
    throw new Error(`A release must not include ${toolingPaths.join(', ')}.`);
  }
}
