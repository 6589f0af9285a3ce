export const socialSignIn = {};
