import type { ErrorCode } from '@buddy/core';

/** `unreachable` is the app's own code: no answer came, or it was not from our server. */
export type FailureCode = ErrorCode | 'unreachable';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: FailureCode,
    message: string = code,
  ) {
    super(message);
  }
}

export function failedWith(error: unknown, ...codes: FailureCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** The same call may well succeed later. */
export function isOutage(error: unknown): boolean {
  return failedWith(error, 'unreachable', 'unavailable');
}

/** Null if what was asked for does not exist. A malformed id can come from an address typed into a browser. */
export function nullIfGone(error: unknown): null {
  if (failedWith(error, 'not_found', 'invalid_input')) return null;
  throw error;
}
