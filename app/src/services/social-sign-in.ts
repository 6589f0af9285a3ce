export type SocialSignInService = object;
