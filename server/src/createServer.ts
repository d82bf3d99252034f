import type { FastifyInstance } from 'fastify';
import { createPool } from './db/connection';
import { createDatabase } from './db/createDatabase';
import { migrateDatabase } from './db/migrateDatabase';
import type { Services } from './feature';
import { features } from './features';
import { guardPorts, PortUnavailableError } from './guardPorts';
import { createHttpServer } from './http/createHttpServer';
import { createSigner } from './http/createSigner';
import { createUploadBudget } from './http/createUploadBudget';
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
export async function createServer(options: ServerOptions): Promise<Server> {
  const { databaseUrl, settings } = options;
  await migrateDatabase(databaseUrl);
  const server = createHttpServer(settings);
  const ports = guardPorts(options.ports, settings.capacity, server.log);

  function reportError(thrown: unknown): void {
    const error = thrown instanceof PortUnavailableError ? thrown.cause : thrown;
    server.log.error({ err: error }, 'unexpected error');
    ports.monitor.captureError(redactError(error), 'server');
  }

  const pool = createPool(
    databaseUrl,
    {
      size: settings.databasePoolSize,
      // A new connection must load the catalogue and plan each query again.
      minSize: settings.databasePoolSize,
      queryTimeoutMs: settings.databaseQueryTimeoutMs,
    },
    reportError,
  );
  const database = createDatabase(pool, settings.capacity.waitingQueryCount);
  const signer = createSigner(settings.secret);
  const services: Services = { database, settings, ports, signer, logger: server.log, reportError };

  registerErrorHandlers(server, reportError);
  for (const feature of features) await feature.extendServer?.(server, services);

  const routes = features.flatMap((feature) => feature.createRoutes?.(services) ?? []);
  const reserveUpload = createUploadBudget(settings.capacity);
  await registerRoutes(server, routes, { database, signer, reserveUpload });

  const topicRules = Object.fromEntries(
    features.flatMap((feature) => Object.entries(feature.topicRules ?? {})),
  );
  await registerLiveChannel(server, {
    databaseUrl,
    database,
    signer,
    topicRules,
    maxSocketCount: settings.capacity.socketCount,
    reportError,
  });

  const jobs = features.flatMap((feature) => feature.createJobs?.(services) ?? []);
  const stopJobs = await startJobs(jobs, { databaseUrl, db: database.system, reportError });

  server.addHook('onClose', async () => {
    await stopJobs();
    await pool.end();
  });
  return server;
}
