import { createApiError, limits } from '@pov/contract';
import { clamp } from 'es-toolkit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Capacity } from '../settings';

/** A small upload still needs memory for its re-encoded files. */
const minReservationBytes = 512 * 1024;

/** Reserves memory for the request's body until the response ends, or else throws the refusal. */
export type ReserveUpload = (request: FastifyRequest, reply: FastifyReply) => void;

export function createUploadBudget(capacity: Capacity): ReserveUpload {
  const bytesByUser = new Map<string | undefined, number>();
  let totalBytes = 0;

  function addBytes(userId: string | undefined, delta: number): void {
    totalBytes += delta;
    const userBytes = (bytesByUser.get(userId) ?? 0) + delta;
    if (userBytes === 0) bytesByUser.delete(userId);
    else bytesByUser.set(userId, userBytes);
  }

  return (request, reply) => {
    const userId = request.session?.userId;
    const contentLength = Number(request.headers['content-length'] ?? limits.photoBytes);
    const bytes = clamp(contentLength, minReservationBytes, limits.photoBytes);

    if ((bytesByUser.get(userId) ?? 0) + bytes > capacity.uploadBytesPerUser) {
      throw createApiError('rate_limited');
    }
    if (totalBytes + bytes > capacity.uploadBytes) throw createApiError('unavailable');
    addBytes(userId, bytes);
    reply.raw.once('close', () => addBytes(userId, -bytes));
  };
}
