export const PRODUCT_ID = 'golf_match_pro';
export const BUNDLE_ID = 'com.example.golfmatch';

export const LISTING_ENVIRONMENT = {
  SUBSCRIPTION_PRODUCT_ID: PRODUCT_ID,
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
};

const START_TIME = Date.now();

/** Returns the time, in milliseconds, that is `dayOffset` days from the start of the test file. */
export function getDayTime(dayOffset) {
  return START_TIME + dayOffset * 24 * 60 * 60_000;
}

export function getDayIsoTime(dayOffset) {
  return new Date(getDayTime(dayOffset)).toISOString();
}

/** Returns `isPro`, `proExpiresAt` and the fields of the active subscription. */
export async function getEntitlement(account) {
  const { user, subscription } = (await account.get('/subscriptions/status')).body;
  return { isPro: user.isPro, proExpiresAt: user.proExpiresAt, ...subscription };
}
