import { flagDefaults } from '@pov/contract';
import {
  bulkhead,
  isBulkheadRejectedError,
  isTaskCancelledError,
  timeout,
  TimeoutStrategy,
} from 'cockatiel';
import { attempt } from 'es-toolkit';
import type { FastifyBaseLogger } from 'fastify';
import type { Monitor, Ports } from './ports';
import type { Capacity } from './settings';

/** A port threw, timed out, or already had `Capacity.callCountPerPort` calls in flight. */
export class PortUnavailableError extends Error {
  override readonly name = 'PortUnavailableError';

  constructor(cause: unknown) {
    super(cause instanceof Error ? cause.message : String(cause), { cause });
  }
}

const flagTimeoutMs = 1000;

/** Each guard counts its own calls, so one port's outage takes no capacity from another. */
function createCallGuard(portName: keyof Ports, capacity: Capacity) {
  const concurrencyPolicy = bulkhead(capacity.callCountPerPort);
  const timeoutPolicy = timeout(capacity.portTimeoutMs, TimeoutStrategy.Aggressive);
  return <Result>(callPort: () => Promise<Result>): Promise<Result> =>
    concurrencyPolicy
      .execute(() => timeoutPolicy.execute(callPort))
      .catch((error: unknown) => {
        const isOverLimit = isTaskCancelledError(error) || isBulkheadRejectedError(error);
        const cause = isOverLimit ? new Error(`${portName}: ${error.message}`) : error;
        throw new PortUnavailableError(cause);
      });
}

/** The monitor's failures go to the log alone, since reporting them would call it again. */
function guardMonitor(monitor: Monitor, logger: FastifyBaseLogger): Monitor {
  const flagPolicy = timeout(flagTimeoutMs, TimeoutStrategy.Aggressive);

  function logFailure(error: unknown): void {
    logger.warn({ err: error }, 'monitor failed');
  }

  function callMonitor(callback: () => void): void {
    const [error] = attempt(callback);
    if (error) logFailure(error);
  }

  return {
    captureEvent: (event) => callMonitor(() => monitor.captureEvent(event)),
    captureError: (error, source) => callMonitor(() => monitor.captureError(error, source)),
    async isFlagEnabled(flag, userId) {
      try {
        return await flagPolicy.execute(() => monitor.isFlagEnabled(flag, userId));
      } catch (error) {
        logFailure(error);
        return flagDefaults[flag];
      }
    },
  };
}

/** Bounds the duration and the number of concurrent calls of each port, whatever its adapter does. */
export function guardPorts(ports: Ports, capacity: Capacity, logger: FastifyBaseLogger): Ports {
  const { messageSender, photoStore, photoScreen, pushSender, monitor } = ports;
  const guardEmail = createCallGuard('messageSender', capacity);
  const guardSms = createCallGuard('messageSender', capacity);
  const guardStore = createCallGuard('photoStore', capacity);
  const guardScreen = createCallGuard('photoScreen', capacity);
  const guardPush = createCallGuard('pushSender', capacity);
  return {
    messageSender: {
      sendEmail: (email) => guardEmail(() => messageSender.sendEmail(email)),
      sendSms: (sms) => guardSms(() => messageSender.sendSms(sms)),
    },
    photoStore: {
      putPhoto: (key, bytes) => guardStore(() => photoStore.putPhoto(key, bytes)),
      getPhoto: (key) => guardStore(() => photoStore.getPhoto(key)),
      deletePhoto: (key) => guardStore(() => photoStore.deletePhoto(key)),
    },
    photoScreen: { screenPhoto: (photo) => guardScreen(() => photoScreen.screenPhoto(photo)) },
    pushSender: { sendPush: (push) => guardPush(() => pushSender.sendPush(push)) },
    monitor: guardMonitor(monitor, logger),
  };
}
