import { once } from 'node:events';
import { render } from '@testing-library/react-native';
import WebSocket from 'ws';
import { writeSession } from '../../../app/src/api/session';
import { App } from '../../../app/src/App';
import { createFakeDevice } from '../../fakes/createFakeDevice';
import { avoidUtcMidnight } from '../../support/avoidUtcMidnight';
import { createWorld } from '../../support/createWorld';
import { setUpQueryTimers } from './setUpQueryTimers';

/**
 * Starts a real server for this test file. `world` has the helpers of `createWorld` once tests run.
 * `options` takes `settings` and `flags`.
 */
export function setUpApp(options = {}) {
  const world = {} as ReturnType<typeof createWorld>;
  let serverProcessSocket;
  setUpQueryTimers();

  beforeAll(async () => {
    serverProcessSocket = new WebSocket(process.env.TEST_SERVER_PROCESS_URL);
    await once(serverProcessSocket, 'open');
    serverProcessSocket.send(JSON.stringify(options));
    const [message] = await once(serverProcessSocket, 'message');
    Object.assign(world, createWorld(JSON.parse(message)));
  });

  beforeEach(avoidUtcMidnight);
  // Each test starts with empty feeds.
  beforeEach(() => world.query(`update asks set state = 'closed' where state = 'live'`));

  afterAll(async () => {
    await world.close();
    serverProcessSocket.close();
    await once(serverProcessSocket, 'close');
  });

  /** Renders the whole app: signed in as `user` if given, and opened by `linkPath` if given. */
  async function launchApp({
    user = undefined,
    linkPath = undefined,
    device = createFakeDevice(),
  } = {}) {
    if (user) await writeSession(device, { token: user.token, accountId: user.id });
    device.links.initialUrl = linkPath ? world.serverUrl + linkPath : null;
    const { unmount } = render(<App device={device} serverUrl={world.serverUrl} />);
    return { device, killApp: unmount };
  }

  return { world, launchApp };
}
