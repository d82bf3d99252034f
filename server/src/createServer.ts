import type { FastifyInstance } from 'fastify';
import { createPool } from './db/connection';
import { createDatabase } from './db/createDatabase';
import { migrateDatabase } from './db/migrateDatabase';
import type { Services } from './feature';
import { features } from './features';
import { createHttpServer } from './http/createHttpServer';
import { createSigner } from './http/createSigner';
import { redactError } from './http/redactError';
import { registerErrorHandlers } from './http/registerErrorHandlers';
import { registerRoutes } from './http/registerRoutes';
import { registerLiveChannel } from './live/registerLiveChannel';
import { startJobs } from './jobs/startJobs';
import type { Ports } from './ports';
import type { Settings } from './settings';

export type Server = FastifyInstance;

export interface ServerOptions {
  databaseUrl: string;
  settings: Settings;
  ports: Ports;
}

/** Migrates the database and starts the jobs. The caller adds its pages, then calls `listen`. */
export async function createServer({
  databaseUrl,
  settings,
  ports,
}: ServerOptions): Promise<Server> {
  await migrateDatabase(databaseUrl);
  const server = await createHttpServer(settings);

  function reportError(error: unknown): void {
    server.log.error({ err: error }, 'unexpected error');
    ports.monitor.captureError(redactError(error), 'server');
  }

  const pool = createPool(
    databaseUrl,
    { size: settings.databasePoolSize, queryTimeoutMs: settings.databaseQueryTimeoutMs },
    reportError,
  );
  const database = createDatabase(pool);
  const signer = createSigner(settings.secret);
  const services: Services = { database, settings, ports, signer, logger: server.log, reportError };

  registerErrorHandlers(server, reportError);
  for (const feature of features) await feature.extendServer?.(server, services);

  const routes = features.flatMap((feature) => feature.createRoutes?.(services) ?? []);
  await registerRoutes(server, routes, { database, signer });

  const topicRules = Object.fromEntries(
    features.flatMap((feature) => Object.entries(feature.topicRules ?? {})),
  );
  await registerLiveChannel(server, { databaseUrl, database, signer, topicRules, reportError });

  const jobs = features.flatMap((feature) => feature.createJobs?.(services) ?? []);
  const jobRunner = await startJobs(pool, jobs, reportError);

  server.addHook('onClose', async () => {
    await jobRunner.stop();
    await pool.end();
  });
  return server;
}
