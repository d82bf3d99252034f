import type { EndpointGroup, ErrorGroup } from '../core/endpoint';

export const privacyEndpoints = {} satisfies EndpointGroup;

export const privacyErrors = {} satisfies ErrorGroup;
