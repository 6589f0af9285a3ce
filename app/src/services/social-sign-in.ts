import type { SocialCredential, SocialProvider } from '@golf/core';
import type { ComponentType } from 'react';

export type ProviderCredential = Omit<SocialCredential, 'provider' | 'nonce'>;

export interface ProviderButtonProps {
  onPress(): void;
}

export interface ProviderClient {
  /** The provider's own button, which its brand rules ask for. */
  Button: ComponentType<ProviderButtonProps>;
  /** Runs the provider's sign-in with `nonceHash` as the ID token's nonce. Returns null when the user cancels. */
  requestCredential(nonceHash: string): Promise<ProviderCredential | null>;
}

/** The providers that this device supports. */
export type SocialSignInService = Partial<Record<SocialProvider, ProviderClient>>;
