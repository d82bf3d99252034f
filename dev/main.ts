import { homedir } from 'node:os';
import { join } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { exitWithMessage } from '../production/src/exitWithMessage';
import { buildDatabaseUrl, ensureDatabase, getServerUrl } from './server/databases';
import { startDevServer } from './server/startDevServer';

const port = Number(process.env.PORT || 3000);
const databaseUrl = process.env.DATABASE_URL
  ? getServerUrl()
  : buildDatabaseUrl('photo_opinion_voting_dev');
const { host, pathname } = new URL(databaseUrl);

await ensureDatabase(databaseUrl).catch((error: NodeJS.ErrnoException) =>
  exitWithMessage(
    `Can't use PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
  ),
);

// Beside the database rather than in the checkout, since a new clone finds the same database.
const dataDirectory = join(
  homedir(),
  '.photo-opinion-voting',
  (host + pathname).replace(/\W/g, '_'),
);

const { server, serverUrl } = await startDevServer({ databaseUrl, dataDirectory, port }).catch(
  (error: NodeJS.ErrnoException) => {
    if (error.code === 'EADDRINUSE')
      exitWithMessage(`Port ${port} is in use. Set PORT to another one.`);
    throw error;
  },
);
closeWithGrace({ delay: 3000 }, async ({ err }) => {
  if (err) console.error(err);
  await server.close();
});

console.log(`Phones:  ${serverUrl}/\nConsole: ${serverUrl}/console`);
