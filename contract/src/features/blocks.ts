import type { EndpointGroup } from '../core/endpoint';

export const blockEndpoints = {} satisfies EndpointGroup;
