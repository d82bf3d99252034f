import { createHmac, createSecretKey } from 'node:crypto';
import { createApiError } from '@pov/contract';
import { createSigner as createTokenSigner, createVerifier } from 'fast-jwt';
import type { Session } from '../db/createDatabase';

/** The tokens carry no expiry, since the session's row decides that. */
interface SessionTokens {
  signToken(session: Session): string;
  /** Null for a token that is missing or forged. */
  verifyToken(token: string | undefined): Session | null;
}

export interface Signer {
  /** A keyed hash. Each `purpose` gives unrelated results. */
  computeKey(purpose: string, value: string): string;
  sessionTokens: SessionTokens;
}

function createSessionTokens(key: string): SessionTokens {
  const sign = createTokenSigner({ key, algorithm: 'HS256', noTimestamp: true });
  const verify = createVerifier({ key, algorithms: ['HS256'] });
  return {
    signToken: ({ userId, sessionId }) => sign({ sessionId, sub: userId }),
    verifyToken(token) {
      try {
        const { sub, sessionId } = verify(token ?? '') as { sub: string; sessionId: string };
        return { userId: sub, sessionId };
      } catch {
        return null;
      }
    },
  };
}

export function createSigner(secret: string): Signer {
  const secretKey = createSecretKey(secret, 'utf8');
  const computeKey = (purpose: string, value: string) =>
    createHmac('sha256', secretKey).update(`${purpose}:${value}`).digest('base64url');
  return { computeKey, sessionTokens: createSessionTokens(computeKey('token', 'session')) };
}

export function readBearerSession(signer: Signer, authorization: string | undefined): Session {
  const session = signer.sessionTokens.verifyToken(authorization?.replace(/^Bearer +/i, ''));
  if (!session) throw createApiError('signed_out');
  return session;
}
