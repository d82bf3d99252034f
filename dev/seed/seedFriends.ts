import type { Demo } from './Demo';

export function seedFriends(demo: Demo): Promise<void> {
  return demo.waitForJobs();
}
