export { createServer, type Server, type ServerOptions } from './createServer';
export { parseDatabaseUrl } from './db/connection';
export { migrateDatabase } from './db/migrateDatabase';
export { setModeratorRole } from './db/setModeratorRole';
export { disabledMonitor } from './disabledMonitor';
export { redactError } from './http/redactError';
export { listenBacklog } from './live/attachWebSocketServer';
export * from './ports';
export * from './settings';
