import { createHash, randomBytes } from 'node:crypto';
import { ApiError, SOCIAL_PROVIDER_NAMES, type SocialCredential, type SocialProvider } from '@golf/core';
import { addMinutes } from 'date-fns/addMinutes';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit';
import type { Services } from '../services';

const NONCE_LIFETIME_MINUTES = 10;
const NONCES_PER_ADDRESS: RateLimit = {
  name: 'signInNonce',
  maxCount: 300,
  windowMinutes: 15,
  message: 'Too many sign-in attempts. Try again in 15 minutes.',
};

export interface VerifiedIdentity {
  provider: SocialProvider;
  subject: string;
  refreshToken: string | null;
}

function hashNonce(nonce: string): string {
  return createHash('sha256').update(nonce).digest('hex');
}

/** The app gives `nonceHash` to the provider and keeps `nonce`, so an ID token alone cannot sign in. */
export async function issueNonce(
  services: Services,
  clientAddress: string,
): Promise<{ nonce: string; nonceHash: string }> {
  await consumeRateLimit(services, NONCES_PER_ADDRESS, clientAddress);
  const nonce = randomBytes(32).toString('base64url');
  const nonceHash = hashNonce(nonce);
  const expiresAt = addMinutes(services.clock.now(), NONCE_LIFETIME_MINUTES);
  await services.db('sign_in_nonces').insert({ nonce_hash: nonceHash, expires_at: expiresAt });
  return { nonce, nonceHash };
}

/** Returns false when the nonce is unknown, expired or already used. */
async function consumeNonce({ db, clock }: Services, nonceHash: string): Promise<boolean> {
  const deletedCount = await db('sign_in_nonces')
    .where('nonce_hash', nonceHash)
    .where('expires_at', '>', clock.now())
    .delete();
  return deletedCount === 1;
}

export async function verifyCredential(
  services: Services,
  { provider, idToken, nonce, authorizationCode }: SocialCredential,
): Promise<VerifiedIdentity> {
  const providerName = SOCIAL_PROVIDER_NAMES[provider];
  const identityProvider = services.identityProviders[provider];
  if (!identityProvider) throw new ApiError('notFound', `Signing in with ${providerName} isn’t available.`);
  // Not `unauthorized`, which would end the session of a user who is linking a provider.
  const rejectionError = new ApiError('invalid', `${providerName} didn’t confirm that sign-in. Try again.`);

  const claims = await identityProvider.verifyIdToken(idToken);
  const nonceHash = hashNonce(nonce);
  if (!claims?.sub || claims.nonce !== nonceHash) throw rejectionError;
  if (!(await consumeNonce(services, nonceHash))) throw rejectionError;

  const { refreshTokens } = identityProvider;
  if (!refreshTokens) return { provider, subject: claims.sub, refreshToken: null };
  const refreshToken = authorizationCode && (await refreshTokens.redeemCode(authorizationCode, claims.sub));
  if (!refreshToken) throw rejectionError;
  return { provider, subject: claims.sub, refreshToken };
}
