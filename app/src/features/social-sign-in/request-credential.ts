import { ApiError, SOCIAL_PROVIDER_NAMES, type SocialCredential } from '@golf/core';
import { readJson, type ApiClient } from '../../api/client';
import type { AvailableProvider } from './use-social-providers';

/** Runs the provider's sign-in with a new nonce from the server. Returns null when the user cancels. */
export async function requestCredential(
  api: ApiClient,
  { provider, client }: AvailableProvider,
): Promise<SocialCredential | null> {
  const { nonce, nonceHash } = await readJson(api.social.nonce.$post());
  try {
    const credential = await client.requestCredential(nonceHash);
    return credential && { ...credential, provider, nonce };
  } catch (error) {
    console.warn(error);
    const providerName = SOCIAL_PROVIDER_NAMES[provider];
    throw new ApiError('unavailable', `That didn’t work. Check this phone’s ${providerName} account and try again.`);
  }
}
