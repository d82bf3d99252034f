import { performance } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';

const minDelayMs = 5;
const maxDelayMs = 100;

/** Polls until `readValue` gives a truthy value, and returns that value. */
export async function waitUntil(readValue, timeoutMs = 30_000) {
  // Some tests shift `Date.now`.
  const deadline = performance.now() + timeoutMs;
  for (let delayMs = minDelayMs; ; delayMs = Math.min(delayMs * 1.5, maxDelayMs)) {
    const value = await readValue();
    if (value) return value;
    if (performance.now() > deadline)
      throw new Error(`Timed out after ${timeoutMs} ms waiting for ${readValue}`);
    await setTimeout(delayMs);
  }
}
