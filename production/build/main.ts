import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { buildRelease } from './buildRelease';

const outputDirectory = join(import.meta.dirname, '../dist');

await rm(outputDirectory, { recursive: true, force: true });
await buildRelease(outputDirectory);
console.log(`Built ${outputDirectory}`);
