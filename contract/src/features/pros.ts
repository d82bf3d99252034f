import type { EndpointGroup, ErrorGroup } from '../core/endpoint';

export const proEndpoints = {} satisfies EndpointGroup;

export const proErrors = {} satisfies ErrorGroup;
