import type { ErrorDetails, ErrorGroup } from './core/endpoint';
import { errors, type ErrorCode } from './registry';

/** A refusal or failure whose `message` can be shown to the user. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly status: number,
    message: string,
  ) {
    super(message);
  }

  /** True where the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

export function createApiError(code: ErrorCode, details: ErrorDetails = {}): ApiError {
  const { status, message }: ErrorGroup[string] = errors[code];
  return new ApiError(code, status, typeof message === 'string' ? message : message(details));
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
