export const SUBSCRIPTION_SETTINGS = {};
