import type { AnyObjectSchema, Schema } from 'yup';
import type { Resource } from '../live/resources';

/**
 * - `public`: no session.
 * - `account`: any session, also before sign-up and while suspended.
 * - `member`: a signed-up, active user.
 * - `moderator`: an account with the moderator role.
 */
export type Access = 'public' | 'account' | 'member' | 'moderator';

export interface RateLimit {
  maxCount: number;
  windowSeconds: number;
}

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `/api`. Each `:name` segment is a field of `input`. */
  path: `/${string}`;
  summary: string;
  access: Access;
  /** Path parameters together with the query (GET, DELETE) or the JSON body (other methods). */
  input?: AnyObjectSchema | 'image';
  /** Absent where the response is 204. */
  output?: Schema | 'image';
  /** A `resource.changed` event for this resource makes cached responses stale. */
  resource?: Resource;
  /** Counted per account, or per client address on a public endpoint. */
  rateLimit?: RateLimit;
}

export type EndpointGroup = Record<string, Endpoint>;

export type ErrorDetails = Record<string, string | number>;

export type ErrorGroup = Record<
  string,
  { status: number; message: string | ((details: ErrorDetails) => string) }
>;

export const pathParameterPattern = /:(\w+)/g;

export function hasRequestBody({ method }: Endpoint): boolean {
  return method !== 'GET' && method !== 'DELETE';
}

export function limitPerHour(maxCount: number): RateLimit {
  return { maxCount, windowSeconds: 3600 };
}
