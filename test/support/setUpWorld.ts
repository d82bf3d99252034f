import { afterAll, afterEach, beforeEach, vi } from 'vitest';
import { avoidUtcMidnight } from './avoidUtcMidnight';
import { createWorld } from './createWorld';
import { startTestServer } from './startTestServer';

/** A server for this test file, with the helpers of `createWorld`. Spy on `world.ports` to change a port. */
export async function setUpWorld(options = {}) {
  const server = await startTestServer(options);
  const world = createWorld(server);
  beforeEach(avoidUtcMidnight);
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
