import { object } from 'yup';
import type { EndpointGroup } from '../core/endpoint';
import { createEnumField } from '../core/fields';

export const systemEndpoints = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Succeeds while the server can reach its database',
    access: 'public',
    output: object({ status: createEnumField(['ok']) }),
  },
  getOpenApiDocument: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This API as an OpenAPI 3.1 document',
    access: 'public',
    output: object(),
  },
} satisfies EndpointGroup;
