import { subtle } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';

const ALGORITHM = 'HS256';

export interface SessionTokens {
  signToken(sessionId: string): Promise<string>;
  /** Returns null when the signature is invalid. */
  readSessionId(token: string): Promise<string | null>;
}

export async function createSessionTokens(secret: string): Promise<SessionTokens> {
  const key = await subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  return {
    signToken: (sessionId) => new SignJWT().setProtectedHeader({ alg: ALGORITHM }).setJti(sessionId).sign(key),
    async readSessionId(token) {
      try {
        const { payload } = await jwtVerify(token, key, { algorithms: [ALGORITHM] });
        return payload.jti ?? null;
      } catch {
        return null;
      }
    },
  };
}
