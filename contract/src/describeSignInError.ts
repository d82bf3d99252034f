import { ApiError } from './ApiError';
import { errors } from './registry';

/** A refusal keeps its own message. Any failure of the server or the client has the same one. */
export function describeSignInError(error: Error | null): string | null {
  if (!error) return null;
  const isRefusal = error instanceof ApiError && error.status >= 400 && error.status < 500;
  return isRefusal ? error.message : errors.sign_in_unavailable.message;
}
