import { ApiError } from '@pov/contract';

/** A message for the user. Only an `ApiError` has one that was written for them. */
export function describeError(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Please try again.';
}
