import { randomBytes } from 'node:crypto';

/** Returns 128 random bits in the form that `linkTokenParamSchema` accepts. */
export function createLinkToken(): string {
  return randomBytes(16).toString('base64url');
}
