import { setTimeout } from 'node:timers/promises';

/** Polls until `readValue` gives a truthy value, and returns that value. */
export async function waitUntil(readValue, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await readValue();
    if (value) return value;
    if (Date.now() > deadline)
      throw new Error(`Timed out after ${timeoutMs} ms waiting for ${readValue}`);
    await setTimeout(10);
  }
}
