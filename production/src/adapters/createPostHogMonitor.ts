import { flagDefaults } from '@pov/contract';
import type { Monitor } from '@pov/server';
import { noop } from 'es-toolkit';
import { PostHog } from 'posthog-node';

export interface PostHogOptions {
  host: string;
  projectKey: string;
  /** Reads the flag definitions. Without it, every flag has its default. */
  secretKey?: string;
  timeoutMs?: number;
  flagPollIntervalMs?: number;
}

/** Bounds the sockets that an unresponsive PostHog can hold. */
const maxPendingCaptureCount = 500;
const eventOptions = { process_person_profile: false };

export function createPostHogMonitor(
  options: PostHogOptions,
): Monitor & { close(): Promise<void> } {
  const { host, projectKey, secretKey, timeoutMs = 3000, flagPollIntervalMs = 30_000 } = options;
  let isReachable = false;
  let pendingCaptureCount = 0;

  /** The SDK keeps its last flag definitions through an outage, so the outage is detected here. */
  async function fetchAndTrackReachability(url: string, request: RequestInit): Promise<Response> {
    try {
      const response = await fetch(url, request);
      isReachable = response.status < 500;
      return response;
    } catch (error) {
      isReachable = false;
      throw error;
    }
  }

  const client = new PostHog(projectKey, {
    host,
    secretKey,
    fetch: fetchAndTrackReachability,
    fetchRetryCount: 0,
    requestTimeout: timeoutMs,
    featureFlagsPollingInterval: flagPollIntervalMs,
    disableGeoip: true,
  });

  /** `capture` must use an immediate method, since the SDK's queue resends after an outage. */
  function captureOrDrop(capture: () => Promise<void>): void {
    if (pendingCaptureCount >= maxPendingCaptureCount) return;
    pendingCaptureCount += 1;
    void capture()
      .catch(noop)
      .finally(() => (pendingCaptureCount -= 1));
  }

  return {
    captureEvent({ userId, name, properties }) {
      const event = { distinctId: userId, event: name, properties, options: eventOptions };
      captureOrDrop(() => client.captureImmediate(event));
    },
    captureError(error, source) {
      const context = { distinctId: source, properties: { source }, options: eventOptions };
      captureOrDrop(() => client.captureExceptionImmediate(error, context));
    },
    // Local evaluation waits for no request, and sends PostHog nothing about the user.
    async isFlagEnabled(flag, userId) {
      const defaultValue = flagDefaults[flag];
      if (!isReachable || !client.isLocalEvaluationReady()) return defaultValue;
      const flags = await client.evaluateFlags(userId, { onlyEvaluateLocally: true });
      return flags.isEnabled(flag, { defaultValue, sendFeatureFlagEvents: false });
    },
    close: () => client.shutdown(timeoutMs).catch(noop),
  };
}
