import { subtle, type webcrypto } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';

const ALGORITHM = 'HS256';
const MAX_CACHED_TOKEN_COUNT = 50_000;

export interface SessionTokens {
  signToken(sessionId: string): Promise<string>;
  /** Returns null when the signature is invalid. */
  readSessionId(token: string): Promise<string | null>;
}

async function verifyToken(token: string, key: webcrypto.CryptoKey): Promise<string | null> {
  try {
    const { payload } = await jwtVerify(token, key, { algorithms: [ALGORITHM] });
    return payload.jti ?? null;
  } catch {
    return null;
  }
}

export async function createSessionTokens(secret: string): Promise<SessionTokens> {
  const key = await subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  // A signature's validity never changes. Revocation deletes the session's row, which every request still reads.
  const sessionIdsByVerifiedToken = new Map<string, string>();
  return {
    signToken: (sessionId) => new SignJWT().setProtectedHeader({ alg: ALGORITHM }).setJti(sessionId).sign(key),
    async readSessionId(token) {
      const sessionId = sessionIdsByVerifiedToken.get(token) ?? (await verifyToken(token, key));
      if (sessionIdsByVerifiedToken.size >= MAX_CACHED_TOKEN_COUNT) sessionIdsByVerifiedToken.clear();
      if (sessionId) sessionIdsByVerifiedToken.set(token, sessionId);
      return sessionId;
    },
  };
}
