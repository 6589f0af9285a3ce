import type { KeyObject } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import { OutboundRequestError, postForm } from '../http/outbound-request';
import type { Clock } from '../services';
import { createIdTokenVerifier } from './id-tokens';
import type { IdentityProvider } from './identity-provider';

const APPLE_ISSUER = 'https://appleid.apple.com';
const CLIENT_SECRET_LIFETIME_MINUTES = 5;

interface AppleOptions {
  baseUrl: string;
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  clock: Clock;
}

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

function signClientSecret({ clientId, teamId, keyId, privateKey, clock }: AppleOptions): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt(clock.now())
    .setExpirationTime(addMinutes(clock.now(), CLIENT_SECRET_LIFETIME_MINUTES))
    .sign(privateKey);
}

export function createAppleProvider(options: AppleOptions): IdentityProvider {
  const { baseUrl, clientId, clock } = options;
  const getUrl = (path: string): string => new URL(path, baseUrl).href;
  const postAsClient = async (path: string, fields: Record<string, string>): Promise<Response> =>
    postForm(getUrl(path), { client_id: clientId, client_secret: await signClientSecret(options), ...fields });

  return {
    verifyIdToken: createIdTokenVerifier({
      keysUrl: getUrl('/auth/keys'),
      issuers: [APPLE_ISSUER],
      audiences: [clientId],
      clock,
    }),
    refreshTokens: {
      async redeemCode(code, subject) {
        try {
          const response = await postAsClient('/auth/token', { grant_type: 'authorization_code', code });
          const tokens = tokenResponseSchema.parse(await response.json());
          // This ID token comes straight from Apple, so its signature needs no check.
          return decodeJwt(tokens.id_token).sub === subject ? tokens.refresh_token : null;
        } catch (error) {
          if (error instanceof OutboundRequestError && error.responseBody.includes('invalid_grant')) return null;
          throw error;
        }
      },

      async revokeToken(token) {
        await postAsClient('/auth/revoke', { token, token_type_hint: 'refresh_token' });
      },
    },
  };
}
