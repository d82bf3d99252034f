import type { EndpointGroup, ErrorGroup } from '../core/endpoint';

export const pointEndpoints = {} satisfies EndpointGroup;

export const pointErrors = {} satisfies ErrorGroup;
