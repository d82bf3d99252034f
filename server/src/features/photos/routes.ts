import { createApiError, hasErrorCode, idempotencyKeyHeader, photoSizes } from '@pov/contract';
import { bulkhead } from 'cockatiel';
import sql from 'sql-template-tag';
import type { Services } from '../../feature';
import { defineManualRoute, type Route } from '../../http/defineRoute';
import { verifyPhotoGrant } from './addresses';
import { buildStoreKey } from './buildStoreKey';
import { derivePhotoId } from './derivePhotoId';
import { encodePhoto } from './encodePhoto';

/** Decoding takes many times an upload's memory, and threads that DNS and files also need. */
const concurrentEncodingCount = 2;

export function createPhotoRoutes({ database, ports, signer }: Services): Route[] {
  const encodingQueue = bulkhead(concurrentEncodingCount, Infinity);
  return [
    defineManualRoute('uploadPhoto', async ({ input, session, reply, runTransaction }) => {
      // Refuses a revoked session before any time is spent on decoding.
      await runTransaction(() => Promise.resolve());
      const { width, height, files } = await encodingQueue.execute(() => encodePhoto(input));
      const idempotencyKey = reply.request.headers[idempotencyKeyHeader]?.toString();
      const id = derivePhotoId(signer, { userId: session.userId, idempotencyKey, bytes: input });

      // The row comes first, so that the store never holds a file that no purge would find.
      const needsFiles = await runTransaction((db) =>
        db.queryValue<boolean>(sql`select begin_photo_upload(${id}, ${width}, ${height})`),
      );
      if (!needsFiles) return { id };
      await Promise.all(
        photoSizes.map((size) => ports.photoStore.putPhoto(buildStoreKey(id, size), files[size])),
      );
      await runTransaction((db) => db.execute(sql`select finish_photo_upload(${id})`));
      return { id };
    }),

    defineManualRoute('getPhoto', async ({ input: { photoId, grant, size = 'full' }, reply }) => {
      const session = verifyPhotoGrant(signer, photoId, grant);
      if (!session) throw createApiError('not_found');
      await database
        .runRequest(session, 'account', (db) =>
          db.queryRow(sql`select id from photos where id = ${photoId}`),
        )
        .catch((error: unknown) => {
          throw hasErrorCode(error, 'signed_out') ? createApiError('not_found') : error;
        });

      const bytes = await ports.photoStore.getPhoto(buildStoreKey(photoId, size));
      if (!bytes) throw createApiError('not_found');
      reply.type('image/jpeg').header('cache-control', 'private, max-age=86400, immutable');
      return bytes;
    }),
  ];
}
