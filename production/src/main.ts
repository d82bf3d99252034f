import { createServer, listenBacklog, redactError } from '@pov/server';
import closeWithGrace from 'close-with-grace';
import { createPorts } from './createPorts';
import { exitWithMessage } from './exitWithMessage';
import { readConfiguration } from './settings/readConfiguration';
import { SettingsError } from './settings/validateEnvironment';
import { serveAssociationFiles } from './web/serveAssociationFiles';
import { serveWebPages } from './web/serveWebPages';

/** Under the 30 seconds after which most supervisors send SIGKILL. */
const shutdownTimeoutMs = 25_000;

async function startServer(): Promise<void> {
  const configuration = readConfiguration(process.env);
  const { databaseUrl, settings } = configuration;
  const { ports, closePorts } = await createPorts(configuration);
  const server = await createServer({ databaseUrl, settings, ports });
  // This file runs from the release's `bin/`.
  await serveWebPages(server, new URL('../web/', import.meta.url));
  serveAssociationFiles(server, configuration.apps);

  closeWithGrace({ delay: shutdownTimeoutMs, logger: server.log }, async ({ err, signal }) => {
    if (err) {
      server.log.fatal({ err }, 'uncaught error');
      ports.monitor.captureError(redactError(err), 'server');
    }
    server.log.info({ signal }, 'shutting down');
    await server.close();
    await closePorts();
  });

  for (const service of ['twilio', 'fcm', 'postHog'] as const) {
    if (!configuration[service]) server.log.warn({ service }, 'service is not configured');
  }
  await server.listen({ ...configuration.listen, backlog: listenBacklog });
}

await startServer().catch((error: unknown) => {
  if (error instanceof SettingsError) exitWithMessage(error.message);
  const { message, code } = redactError(error);
  exitWithMessage(`The server failed to start: ${message || code}`);
});
