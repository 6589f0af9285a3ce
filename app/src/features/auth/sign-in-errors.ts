import { ApiError } from '@golf/core';
import { NetworkError } from '../../api/errors';

/** Rethrows `error`, worded for sign-in when the server gave no usable answer. */
export function rethrowSignInError(error: unknown): never {
  const isUnreachable = error instanceof NetworkError || (error instanceof ApiError && error.code === 'internal');
  throw isUnreachable ? new NetworkError("Can't sign in right now. Check your connection and try again.") : error;
}
