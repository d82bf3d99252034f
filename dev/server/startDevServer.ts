import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createServer, disabledMonitor, type Ports } from '@pov/server';
import { seedOnce } from '../seed/seedOnce';
import { createDiskPhotoStore } from './createDiskPhotoStore';
import { createLocalMessageSender } from './createLocalMessageSender';
import { createLocalPushSender } from './createLocalPushSender';
import { createLocalSettings } from './localSettings';
import type { SentMessage } from './SentMessage';
import { serveWebApps } from './serveWebApps';

interface DevServerOptions {
  databaseUrl: string;
  dataDirectory: string;
  port: number;
}

const shownMessageCount = 20;

/** Random, and kept so that sessions outlast a restart. */
async function loadSecret(dataDirectory: string): Promise<string> {
  const path = join(dataDirectory, 'secret');
  await mkdir(dataDirectory, { recursive: true });
  if (!existsSync(path)) await writeFile(path, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFile(path, 'utf8');
}

export async function startDevServer({ databaseUrl, dataDirectory, port }: DevServerOptions) {
  let sentMessages: SentMessage[] = [];
  const settings = createLocalSettings(await loadSecret(dataDirectory), `http://localhost:${port}`);
  const ports: Ports = {
    messageSender: createLocalMessageSender((message) => {
      sentMessages = [message, ...sentMessages].slice(0, shownMessageCount);
      console.log(`Sign-in code for ${message.recipient}: ${message.code}`);
    }),
    photoStore: createDiskPhotoStore(join(dataDirectory, 'photos')),
    // Every new photo waits in the console.
    photoScreen: { screenPhoto: () => Promise.resolve('unsure') },
    pushSender: createLocalPushSender(databaseUrl),
    monitor: {
      ...disabledMonitor,
      // The server logs its own errors.
      captureError: (error, source) => source === 'app' && console.error(error),
    },
  };

  await seedOnce({ databaseUrl, settings, ports });
  const server = await createServer({ databaseUrl, settings, ports });
  server.get('/dev/messages', () => sentMessages);
  await serveWebApps(server);
  const address = new URL(await server.listen({ host: '127.0.0.1', port }));
  return { server, serverUrl: `http://localhost:${address.port}` };
}
