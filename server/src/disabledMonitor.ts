import { flagDefaults } from '@pov/contract';
import { noop } from 'es-toolkit';
import type { Monitor } from './ports';

/** For a server that reports to no monitoring service. Every flag has its default. */
export const disabledMonitor: Monitor = {
  captureEvent: noop,
  captureError: noop,
  isFlagEnabled: (flag) => Promise.resolve(flagDefaults[flag]),
};
