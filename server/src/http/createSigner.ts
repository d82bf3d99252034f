import { createHmac } from 'node:crypto';
import { createApiError } from '@pov/contract';
import { createSigner as createTokenSigner, createVerifier } from 'fast-jwt';
import type { Session } from '../db/createDatabase';

interface TokenCodec<Claims extends Session> {
  signToken(claims: Claims, expiresAtSeconds?: number): string;
  /** Null for a token that is missing, forged, expired or signed for another purpose. */
  verifyToken(token: string | undefined): Claims | null;
}

export interface Signer {
  /** A keyed hash. Each `purpose` gives unrelated results. */
  computeKey(purpose: string, value: string): string;
  /** These carry no expiry, since the session's row decides that. */
  sessionTokens: TokenCodec<Session>;
  photoGrants: TokenCodec<Session & { photoId: string }>;
}

function createTokenCodec<Claims extends Session>(key: string): TokenCodec<Claims> {
  const sign = createTokenSigner({ key, algorithm: 'HS256', noTimestamp: true });
  const verify = createVerifier({ key, algorithms: ['HS256'] });
  return {
    signToken: ({ userId, ...claims }, expiresAtSeconds) =>
      sign({ ...claims, sub: userId, exp: expiresAtSeconds }),
    verifyToken(token) {
      try {
        const claims = verify(token ?? '') as Claims & { sub: string };
        return { ...claims, userId: claims.sub };
      } catch {
        return null;
      }
    },
  };
}

export function createSigner(secret: string): Signer {
  const computeKey = (purpose: string, value: string) =>
    createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
  return {
    computeKey,
    sessionTokens: createTokenCodec(computeKey('token', 'session')),
    photoGrants: createTokenCodec(computeKey('token', 'photo')),
  };
}

export function readBearerSession(signer: Signer, authorization: string | undefined): Session {
  const session = signer.sessionTokens.verifyToken(authorization?.replace(/^Bearer +/i, ''));
  if (!session) throw createApiError('signed_out');
  return session;
}
