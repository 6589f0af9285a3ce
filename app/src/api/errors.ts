import { ApiError, type ErrorCode } from '@golf/core';

const ACCESS_ERROR_CODES: readonly ErrorCode[] = ['forbidden', 'notFound', 'gone'];

/** The API gave no answer: no connection, a timeout, or a response from something else. */
export class NetworkError extends Error {
  constructor(message = 'No connection. Check your signal and try again.') {
    super(message);
    this.name = 'NetworkError';
  }
}

export function isAccessError(error: unknown): boolean {
  return error instanceof ApiError && ACCESS_ERROR_CODES.includes(error.code);
}

/** Returns the text to show the user for `error`. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError || error instanceof NetworkError) return error.message;
  return 'Something went wrong. Try again.';
}
