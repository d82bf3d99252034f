import type { EndpointGroup, ErrorGroup } from '../core/endpoint';

export const friendEndpoints = {} satisfies EndpointGroup;

export const friendErrors = {} satisfies ErrorGroup;
