import { z } from 'zod';
import { nameSchema } from '../input/schemas';

export const SOCIAL_PROVIDERS = ['apple', 'google'] as const;
export type SocialProvider = (typeof SOCIAL_PROVIDERS)[number];
export const SOCIAL_PROVIDER_NAMES: Record<SocialProvider, string> = { apple: 'Apple', google: 'Google' };

export const socialProviderParamSchema = z.object({ provider: z.enum(SOCIAL_PROVIDERS) });

export const socialCredentialSchema = socialProviderParamSchema.extend({
  idToken: z.string().min(1).max(8000),
  /** The server's nonce, whose SHA-256 hash is the `nonce` claim of `idToken`. */
  nonce: z.string().min(1).max(100),
  /** Apple only. */
  authorizationCode: z.string().min(1).max(1000).optional(),
  /** Only prefills the first-run form, so an unusable name is dropped. */
  displayName: nameSchema.optional().catch(undefined),
});

export type SocialCredential = z.infer<typeof socialCredentialSchema>;

/** The ways in which one account can sign in. */
export interface SignInMethods {
  email: string | null;
  providers: SocialProvider[];
}
