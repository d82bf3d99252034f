import type { Demo } from './Demo';

export function seedCircles(demo: Demo): Promise<void> {
  return demo.waitForJobs();
}
