import { afterAll, afterEach, vi } from 'vitest';
import { createWorld } from './createWorld';
import { startTestServer } from './startTestServer';

/** A server for this test file, with the helpers of `createWorld`. Spy on `world.ports` to change a port. */
export async function setUpWorld(options = {}) {
  const server = await startTestServer(options);
  const world = createWorld(server);
  afterEach(() => {
    vi.restoreAllMocks();
    world.closeSockets();
  });
  afterAll(async () => {
    await world.close();
    await server.stopServer();
  });
  return { ...server, ...world };
}
