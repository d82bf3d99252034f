import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { Database } from './db/createDatabase';
import type { Route } from './http/defineRoute';
import type { Signer } from './http/createSigner';
import type { Job } from './jobs/Job';
import type { TopicRules } from './live/topicRules';
import type { Ports } from './ports';
import type { Settings } from './settings';

export interface Services {
  database: Database;
  settings: Settings;
  ports: Ports;
  signer: Signer;
  logger: FastifyBaseLogger;
  /** Logs an unexpected error and passes it to the monitor. */
  reportError: (error: unknown) => void;
}

/** A feature's SQL files need no entry here: all that are under `src/` are loaded at start. */
export interface Feature {
  createRoutes?: (services: Services) => Route[];
  createJobs?: (services: Services) => Job[];
  topicRules?: TopicRules;
  /** For what is not an API endpoint, such as a hook or a page. */
  extendServer?: (server: FastifyInstance, services: Services) => void | Promise<void>;
}
