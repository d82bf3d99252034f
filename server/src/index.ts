export { createServer, type Server, type ServerOptions } from './createServer';
export { parseDatabaseUrl } from './db/connection';
export { migrateDatabase } from './db/migrateDatabase';
export * from './ports';
export * from './settings';
