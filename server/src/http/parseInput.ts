import { createApiError, hasRequestBody, type Endpoint } from '@pov/contract';
import { isPlainObject, isPrimitive, omitBy, pick } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { ArraySchema } from 'yup';

/** No input nests deeper than a list of primitives, and yup's casts throw on other shapes. */
function isFlatValue(value: unknown, field: unknown): boolean {
  if (!Array.isArray(value)) return isPrimitive(value);
  return field instanceof ArraySchema && value.every(isPrimitive);
}

/** False where all of the endpoint's input is in its path. */
export function hasJsonBody(endpoint: Endpoint): boolean {
  if (!hasRequestBody(endpoint) || typeof endpoint.input !== 'object') return false;
  const pathSegments = endpoint.path.split('/');
  return Object.keys(endpoint.input.fields).some((name) => !pathSegments.includes(`:${name}`));
}

export function parseInput(endpoint: Endpoint, request: FastifyRequest): unknown {
  const schema = endpoint.input;
  if (!schema) return undefined;
  if (schema === 'image') return request.body ?? Buffer.alloc(0);

  const isJson = hasJsonBody(endpoint);
  // An empty query parameter, as in `?cursor=`, is an absent one.
  const query = omitBy(request.query as Record<string, unknown>, (value) => value === '');
  const payload = isJson ? (request.body ?? {}) : query;
  if (isJson && !isPlainObject(payload)) {
    throw createApiError('invalid_input', { message: 'The request body must be a JSON object.' });
  }

  const allFields: Record<string, unknown> = { ...payload, ...(request.params as object) };
  const fields = pick(allFields, Object.keys(schema.fields));
  const nestedName = Object.keys(fields).find(
    (name) => !isFlatValue(fields[name], schema.fields[name]),
  );
  if (nestedName)
    throw createApiError('invalid_input', { message: `${nestedName} has the wrong type.` });
  return schema.validateSync(fields);
}
