import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload } from 'jose';
import type { Clock } from '../services';

export const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const CLOCK_TOLERANCE_SECONDS = 30;
/** jose's codes for a failure to load the key set, which says nothing about the token. */
const KEY_SET_ERROR_CODES: string[] = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

interface IdTokenOptions {
  keysUrl: string;
  issuers: string[];
  audiences: string[];
  clock: Clock;
}

/** Returns the claims of a valid token and null for any other. Rejects when the key set cannot be loaded. */
export type IdTokenVerifier = (idToken: string) => Promise<JWTPayload | null>;

/** Checks an OpenID Connect ID token's RS256 signature, issuer, audience and expiry. */
export function createIdTokenVerifier({ keysUrl, issuers, audiences, clock }: IdTokenOptions): IdTokenVerifier {
  const keySet = createRemoteJWKSet(new URL(keysUrl));
  return async function verifyIdToken(idToken) {
    try {
      const { payload } = await jwtVerify(idToken, keySet, {
        algorithms: ['RS256'],
        issuer: issuers,
        audience: audiences,
        requiredClaims: ['exp'],
        currentDate: clock.now(),
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code)) return null;
      throw error;
    }
  };
}
