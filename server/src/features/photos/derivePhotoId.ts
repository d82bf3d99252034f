import { createHash, randomUUID } from 'node:crypto';
import type { Signer } from '../../http/createSigner';

interface Upload {
  userId: string;
  idempotencyKey: string | undefined;
  bytes: Uint8Array;
}

/**
 * A repeated upload gets the same id. The bytes are part of it, so that no repeat can replace a
 * photo's files after it was screened.
 */
export function derivePhotoId(signer: Signer, { userId, idempotencyKey, bytes }: Upload): string {
  if (!idempotencyKey) return randomUUID();
  const contentHash = createHash('sha256').update(bytes).digest('hex');
  const key = signer.computeKey('photo-upload', `${userId}:${contentHash}:${idempotencyKey}`);
  // Formats the key as a version 4 UUID.
  return Buffer.from(key, 'base64url')
    .toString('hex', 0, 15)
    .replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}
