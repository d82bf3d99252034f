import type { EndpointGroup, ErrorGroup } from '../core/endpoint';

export const chatEndpoints = {} satisfies EndpointGroup;

export const chatErrors = {} satisfies ErrorGroup;

export type ChatEvent = { type: 'message.received' };
