export const SOCIAL_SIGN_IN_SETTINGS = {};
