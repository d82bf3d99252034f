import { NoSuchKey, S3 } from '@aws-sdk/client-s3';
import type { PhotoStore } from '@pov/server';

export interface S3Options {
  /** Absent for Amazon S3. */
  endpoint?: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
  forcePathStyle: boolean;
  /** For one attempt. */
  timeoutMs?: number;
}

const maxAttempts = 3;

export function createS3PhotoStore(options: S3Options): PhotoStore {
  const { endpoint, region, bucket, accessKeyId, secretAccessKey, timeoutMs = 10_000 } = options;
  const client = new S3({
    endpoint,
    region,
    forcePathStyle: options.forcePathStyle,
    credentials: { accessKeyId, secretAccessKey },
    maxAttempts,
    requestHandler: { requestTimeout: timeoutMs, throwOnRequestTimeout: true },
    // Several compatible stores refuse the checksums that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });

  return {
    async putPhoto(key, bytes) {
      await client.putObject({ Bucket: bucket, Key: key, Body: bytes, ContentType: 'image/jpeg' });
    },
    async getPhoto(key) {
      // `requestTimeout` ends with the response's headers. This also covers a body that stalls.
      const abortSignal = AbortSignal.timeout(timeoutMs * maxAttempts);
      try {
        const { Body } = await client.getObject({ Bucket: bucket, Key: key }, { abortSignal });
        return (await Body?.transformToByteArray()) ?? null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    async deletePhoto(key) {
      await client.deleteObject({ Bucket: bucket, Key: key }).catch((error: unknown) => {
        // Amazon answers 204 for an unknown key, but not every compatible store does.
        if (!(error instanceof NoSuchKey)) throw error;
      });
    },
  };
}
