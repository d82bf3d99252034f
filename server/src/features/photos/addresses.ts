import { timingSafeEqual } from 'node:crypto';
import type { Session } from '../../db/createDatabase';
import type { Signer } from '../../http/createSigner';

const millisecondsPerDay = 86_400_000;

function getUtcDayNumber(): number {
  return Math.floor(Date.now() / millisecondsPerDay);
}

/** A JWT would be over twice as long and take several times longer to sign, 20 to 40 times a page. */
function buildGrant(signer: Signer, session: Session, photoId: string, dayNumber: number): string {
  const claims = `${session.userId}.${session.sessionId}.${dayNumber}`;
  return `${claims}.${signer.computeKey('photo-grant', `${claims}.${photoId}`)}`;
}

/** Bound to the viewer's session. It is the same for a UTC day, and expires a day after that. */
export function buildPhotoUrl(signer: Signer, session: Session, photoId: string): string {
  return `/api/photos/${photoId}?grant=${buildGrant(signer, session, photoId, getUtcDayNumber())}`;
}

/** The session to which `grant` was issued. Null if it is forged, expired or for another photo. */
export function verifyPhotoGrant(signer: Signer, photoId: string, grant = ''): Session | null {
  const [userId = '', sessionId = '', dayText] = grant.split('.');
  const session = { userId, sessionId };
  const dayNumber = Number(dayText);
  const actual = Buffer.from(grant);
  const expected = Buffer.from(buildGrant(signer, session, photoId, dayNumber));
  const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
  return isAuthentic && getUtcDayNumber() <= dayNumber + 1 ? session : null;
}
