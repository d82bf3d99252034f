import { ApiError, createApiError } from '@pov/contract';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ValidationError } from 'yup';
import { DatabaseUnavailableError } from '../db/createDatabase';
import { PortUnavailableError } from '../guardPorts';

/** Null for an error that is not the caller's fault. */
function toRefusal(error: FastifyError, request: FastifyRequest): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error instanceof ValidationError) {
    return createApiError('invalid_input', { message: error.message });
  }
  switch (error.code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE': {
      const isPhoto = request.routeOptions.config.endpointName === 'uploadPhoto';
      return createApiError(isPhoto ? 'photo_too_large' : 'body_too_large');
    }
    case 'FST_ERR_CTP_EMPTY_JSON_BODY':
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return createApiError('invalid_json');
  }
  const isClientError = error.statusCode !== undefined && error.statusCode < 500;
  return isClientError ? createApiError('invalid_input', { message: error.message }) : null;
}

export function sendError(reply: FastifyReply, { status, code, message }: ApiError): FastifyReply {
  return reply.code(status).type('application/json').send({ code, message });
}

export function registerErrorHandlers(
  server: FastifyInstance,
  reportError: (error: unknown) => void,
): void {
  server.setNotFoundHandler((_request, reply) => sendError(reply, createApiError('not_found')));
  server.setErrorHandler<FastifyError>((error, request, reply) => {
    const refusal = toRefusal(error, request);
    if (!refusal) reportError(error);
    // Closing while the client still sends would reset the socket before it reads the refusal.
    reply.removeHeader('connection');
    const isOutage =
      error instanceof DatabaseUnavailableError || error instanceof PortUnavailableError;
    const failureCode = isOutage ? 'unavailable' : 'internal_error';
    return sendError(reply, refusal ?? createApiError(failureCode));
  });
}
