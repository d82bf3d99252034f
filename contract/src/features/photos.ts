import { object, string } from 'yup';
import { limitPerHour, type EndpointGroup, type ErrorGroup } from '../core/endpoint';
import { createEnumField, idField } from '../core/fields';
import { limits } from '../limits';

export const photoSizes = ['full', 'card'] as const;
export type PhotoSize = (typeof photoSizes)[number];

export const photoStateField = createEnumField(['pending', 'approved', 'rejected']);

/** The server's photo addresses are relative to it, and name the full size. */
export function resolvePhotoUrl(serverUrl: string, photoUrl: string, size: PhotoSize): string {
  return `${serverUrl}${photoUrl}&size=${size}`;
}

export const photoEndpoints = {
  uploadPhoto: {
    method: 'POST',
    path: '/photos',
    summary:
      'Upload a photo, which is re-encoded and screened. An Idempotency-Key header makes a repeat harmless',
    access: 'member',
    rateLimit: limitPerHour(200),
    input: 'image',
    output: object({ id: idField }),
  },
  getPhoto: {
    method: 'GET',
    path: '/photos/:photoId',
    summary: 'Read a photo as the viewer to whom `grant` was issued',
    access: 'public',
    input: object({
      photoId: idField,
      grant: string(),
      size: createEnumField(photoSizes).optional(),
    }),
    output: 'image',
  },
} satisfies EndpointGroup;

export const photoErrors = {
  not_an_image: { status: 400, message: "That file isn't a photo, or it is damaged." },
  unsupported_photo_format: {
    status: 415,
    message: ({ format }) => `${format} photos can't be opened here. Use a JPEG, PNG or WebP.`,
  },
  photo_too_large: {
    status: 413,
    message: `A photo can be up to ${limits.photoBytes / 2 ** 20} MB.`,
  },
  too_many_pixels: {
    status: 413,
    message: `A photo can be up to ${limits.photoPixels / 1e6} megapixels.`,
  },
  photo_not_found: { status: 404, message: "That photo isn't available. Add it again." },
} satisfies ErrorGroup;
