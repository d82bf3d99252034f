import type { Demo } from './Demo';

export function seedPros(demo: Demo): Promise<void> {
  return demo.waitForJobs();
}
