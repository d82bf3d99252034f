import { fileURLToPath } from 'node:url';

/** The directory that holds `migrations/`, and under `src/` the SQL that is loaded at start. */
export const serverDirectory = fileURLToPath(new URL('..', import.meta.url));
