import type { SocialSignInService } from '../src/services/social-sign-in';

/** The browser app loads no provider's script. It signs in with an e-mail address, which any account can add. */
export const socialSignIn: SocialSignInService = {};
