import { serverTimeHeader } from '@pov/contract';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { createServerConnection } from '../../app/src/api/createServerConnection';
import { createAccountStorage } from '../../app/src/api/storage/createAccountStorage';
import { openOutbox } from '../../app/src/features/outbox/openOutbox';
import { createKeyValueFileStore } from '../../dev/preview/device/createKeyValueFileStore';
import { createNetworkError } from '../../dev/preview/device/createSimulatedNetwork';
import { createMemoryStorage } from '../fakes/createMemoryStorage';
import { sendHttpRequest } from './sendHttpRequest';
import { waitUntil } from './waitUntil';

const weekMs = 7 * 86_400_000;
const neverSettle = () => new Promise(noop);

/** When the server gets the request. `late` is after the outbox has emptied. */
export const deliveries = ['at once', 'never', 'late'];
/** What the phone gets in place of the response. */
export const outcomes = ['no response', '503', 'kill', 'kill, restart offline', 'kill for a week'];

/**
 * The app's real outbox, with no screens, on a phone whose requests suffer `faults` in turn. A
 * fault is `{ delivery, outcome }`, or null for a request that succeeds.
 */
export function createFaultyPhone(serverUrl, user, faults) {
  const device = {
    storage: createMemoryStorage(),
    files: createKeyValueFileStore(createMemoryStorage(), null),
  };
  const remainingFaults = [...faults];
  const lateRequests = [];
  let app;

  async function launchApp() {
    const storage = createAccountStorage(device, user.id);
    const queryClient = new QueryClient();
    const connection = createServerConnection({
      serverUrl,
      token: user.token,
      retryDelayMs: 0,
      network: { httpAdapter: (config) => handleRequest(launchedApp, config) },
    });
    const launchedApp = {
      outbox: null,
      killOutcome: null,
      kill(outcome) {
        launchedApp.killOutcome = outcome;
        storage.close();
        connection.close();
        queryClient.unmount();
      },
    };
    const listener = {
      onVoteCast: noop,
      onAskCreated: noop,
      onUploadProgress: noop,
      onSentLate: noop,
      onFailure: noop,
    };
    launchedApp.outbox = await openOutbox({ queryClient, api: connection.api, storage, listener });
    queryClient.mount();
    void queryClient.resumePausedMutations();
    app = launchedApp;
    return app.outbox;
  }

  async function handleRequest(sender, config) {
    if (sender.killOutcome) return neverSettle();
    const fault = remainingFaults.shift();
    if (!fault) return sendHttpRequest(config);

    if (fault.delivery === 'at once') await sendHttpRequest(config);
    if (fault.delivery === 'late') lateRequests.push(config);
    if (fault.outcome === 'no response') throw createNetworkError(config);
    if (fault.outcome === '503')
      return {
        config,
        status: 503,
        headers: { [serverTimeHeader]: Date.now() },
        data: { code: 'unavailable' },
      };
    if (!sender.killOutcome) sender.kill(fault.outcome);
    return neverSettle();
  }

  async function backdateQueue(elapsedMs) {
    const key = `${user.id}.outbox`;
    const document = JSON.parse(await device.storage.getItem(key));
    for (const { item } of document.data) item.queuedAtMs -= elapsedMs;
    await device.storage.setItem(key, JSON.stringify(document));
  }

  async function restartApp() {
    if (app.killOutcome === 'kill for a week') await backdateQueue(weekMs);
    if (app.killOutcome === 'kill, restart offline') {
      onlineManager.setOnline(false);
      await launchApp();
      app.kill('kill');
    }
    await launchApp();
  }

  /** Reconnects, restarts the app after each kill and confirms overdue asks, until nothing is queued. */
  async function drainOutbox() {
    await waitUntil(async () => {
      if (app.killOutcome) await restartApp();
      onlineManager.setOnline(true);
      const entries = app.outbox.listEntries();
      for (const { item, failure } of entries.filter((entry) => entry.failure)) {
        if (failure.code !== 'overdue')
          throw new Error(`The ${item.kind} failed with ${failure.code}.`);
        await app.outbox.enqueueItem({ ...item, queuedAtMs: Date.now() });
      }
      return entries.length === 0;
    });
    app.kill('kill');
    await Promise.all(lateRequests.map(sendHttpRequest));
  }

  return { launchApp, drainOutbox };
}
