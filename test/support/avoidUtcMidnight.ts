import { waitUntil } from './waitUntil';

const dayMs = 86_400_000;
const marginMs = 60_000;

/** Waits out the last minute of a UTC day, since the vote cap and photo addresses change with the day. */
export async function avoidUtcMidnight() {
  await waitUntil(() => Date.now() % dayMs < dayMs - marginMs, 2 * marginMs);
}
