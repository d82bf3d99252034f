import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { timeoutManager } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { writeSession } from '../../../app/src/api/session';
import { App } from '../../../app/src/App';
import { createFakeDevice } from '../../fakes/createFakeDevice';
import { createWorld } from '../../support/createWorld';

// The query cache's clean-up timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

/**
 * Starts a real server for this test file. `world` has the helpers of `createWorld` once tests run.
 * `options` takes `settings` and `flags`.
 */
export function setUpApp(options = {}) {
  const world = {} as ReturnType<typeof createWorld>;
  let serverProcess;

  beforeAll(async () => {
    serverProcess = fork(join(__dirname, 'serverProcess.ts'), [JSON.stringify(options)], {
      execArgv: ['--import', 'tsx'],
    });
    const [server] = await once(serverProcess, 'message');
    Object.assign(world, createWorld(server));
  });

  // Each test starts with empty feeds.
  beforeEach(() => world.query(`update asks set state = 'closed' where state = 'live'`));

  afterAll(async () => {
    await world.close();
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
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
