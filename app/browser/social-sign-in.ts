import type { SocialSignInService } from '../src/services/social-sign-in';

export const socialSignIn: SocialSignInService = {};
