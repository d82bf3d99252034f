import { createServer } from '@pov/server';
import { createCheckedClient } from '../../support/createCheckedClient';

/** Another server on the database of `world`, with which it shares only the ports. */
export async function startSecondServer(world, settingOverrides = {}) {
  const { databaseUrl, ports } = world;
  const server = await createServer({
    databaseUrl,
    ports,
    settings: { ...world.settings, databasePoolSize: 3, ...settingOverrides },
  });
  const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    serverUrl,
    /** `user` with a client of this server. */
    connectUser: (user) => ({ ...user, api: createCheckedClient(serverUrl, user.token) }),
    isListening: () => server.server.listening,
    close: () => server.close(),
  };
}
