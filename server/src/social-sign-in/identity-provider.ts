import type { SocialProvider } from '@golf/core';
import type { IdTokenVerifier } from './id-tokens';

interface RefreshTokenApi {
  /** Returns the refresh token, or null when `authorizationCode` is invalid or was not issued to `subject`. */
  redeemCode(authorizationCode: string, subject: string): Promise<string | null>;
  revokeToken(refreshToken: string): Promise<void>;
}

export interface IdentityProvider {
  verifyIdToken: IdTokenVerifier;
  /** Present when the provider requires its grant to be revoked with the account. */
  refreshTokens?: RefreshTokenApi;
}

/** Null for a provider that is not configured. */
export type IdentityProviders = Record<SocialProvider, IdentityProvider | null>;
