import type { PhotoSize } from '@pov/contract';
import type { Session } from '../../db/createDatabase';
import type { Signer } from '../../http/createSigner';

const secondsPerDay = 86_400;

export function buildStoreKey(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}.jpg`;
}

/** Bound to the viewer's session. It is the same for a UTC day, and expires a day after that. */
export function buildPhotoUrl(signer: Signer, session: Session, photoId: string): string {
  const today = Math.floor(Date.now() / 1000 / secondsPerDay);
  const grant = signer.photoGrants.signToken({ ...session, photoId }, (today + 2) * secondsPerDay);
  return `/api/photos/${photoId}?grant=${grant}`;
}
