import { ApiError, type ApiClient, type AppErrorReport } from '@pov/contract';
import { noop } from 'es-toolkit';
import type { KeyValueStorage } from '../../device/storage';
import { buildErrorReport } from './buildErrorReport';

const storageKey = 'errorReport';

/**
 * Saves the latest report before sending it, since a fatal error ends the app before a request
 * completes. Nothing here rejects: a failure to report must not raise another error.
 */
export function createErrorReporter(api: ApiClient, storage: KeyValueStorage) {
  let previousSend = Promise.resolve();

  async function sendAndDeleteReport(): Promise<void> {
    try {
      const savedReport = await storage.getItem(storageKey);
      if (!savedReport) return;
      await api.reportAppError(JSON.parse(savedReport) as AppErrorReport);
    } catch (error) {
      // The report stays saved for the next launch.
      if (error instanceof ApiError && error.isTransient) return;
    }
    await storage.removeItem(storageKey).catch(noop);
  }

  /** Sends run in sequence, so that two of them never read the same report. */
  function sendSavedReport(): void {
    previousSend = previousSend.then(sendAndDeleteReport);
  }

  /** Resolves once the report is saved. */
  async function reportError(error: unknown, origin: AppErrorReport['origin']): Promise<void> {
    await storage.setItem(storageKey, JSON.stringify(buildErrorReport(error, origin))).catch(noop);
    sendSavedReport();
  }

  return { sendSavedReport, reportError };
}
