import type { Demo } from './Demo';

export function seedModeration(demo: Demo): Promise<void> {
  return demo.waitForJobs();
}
