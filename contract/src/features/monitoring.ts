import { object } from 'yup';
import type { EndpointGroup } from '../core/endpoint';
import { booleanField } from '../core/fields';

/** The value that each flag has unless the monitoring service says otherwise. */
export const flagDefaults = { boost_enabled: true };
export type FlagName = keyof typeof flagDefaults;

export const monitoringEndpoints = {
  getFlags: {
    method: 'GET',
    path: '/flags',
    summary: 'The feature flags for this user',
    access: 'member',
    output: object({ boost_enabled: booleanField }),
  },
} satisfies EndpointGroup;
