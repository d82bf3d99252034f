import type { EndpointGroup, ErrorGroup } from '../core/endpoint';

export const circleEndpoints = {} satisfies EndpointGroup;

export const circleErrors = {} satisfies ErrorGroup;
