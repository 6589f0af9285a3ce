import { readFileSync } from 'node:fs';
import type { StoreListing } from '@golf/core';
import type { Clock } from '../services';
import { readSettingGroup, requireSettings } from '../setting-group';
import type { Settings } from '../settings';
import { createIdTokenVerifier, GOOGLE_ISSUERS } from '../social-sign-in/id-tokens';
import { createAppStore } from './app-store';
import { createGooglePlay } from './google-play';
import { createPlayApi } from './play-api';
import type { Store, Stores } from './store';

const LISTING_SETTING_NAMES = ['SUBSCRIPTION_PRODUCT_ID', 'TERMS_URL', 'PRIVACY_URL'] as const;
const APP_STORE_SETTING_NAMES = [
  'APP_STORE_BUNDLE_ID',
  'APP_STORE_APP_ID',
  'APP_STORE_ROOT_CERTIFICATE_FILES',
  'APP_STORE_ENVIRONMENTS',
  'APP_STORE_ONLINE_CHECKS',
] as const;
const PLAY_SETTING_NAMES = [
  'PLAY_PACKAGE_NAME',
  'PLAY_API_URL',
  'PLAY_SERVICE_ACCOUNT_FILE',
  'PLAY_PUSH_KEYS_URL',
  'PLAY_PUSH_AUDIENCE',
  'PLAY_PUSH_EMAIL',
] as const;

function createListing(settings: Settings, storeName: string): StoreListing {
  const { SUBSCRIPTION_PRODUCT_ID, TERMS_URL, PRIVACY_URL } = requireSettings(
    settings,
    LISTING_SETTING_NAMES,
    storeName,
  );
  return { storeName, productId: SUBSCRIPTION_PRODUCT_ID, termsUrl: TERMS_URL, privacyUrl: PRIVACY_URL };
}

function configureAppStore(settings: Settings): Store | null {
  const storeName = 'the App Store';
  const group = readSettingGroup(settings, APP_STORE_SETTING_NAMES, storeName);
  if (!group) return null;
  return createAppStore({
    listing: createListing(settings, storeName),
    bundleId: group.APP_STORE_BUNDLE_ID,
    appId: group.APP_STORE_APP_ID,
    rootCertificates: group.APP_STORE_ROOT_CERTIFICATE_FILES.map((filePath) => readFileSync(filePath)),
    environments: group.APP_STORE_ENVIRONMENTS,
    hasOnlineChecks: group.APP_STORE_ONLINE_CHECKS,
  });
}

function configureGooglePlay(settings: Settings, clock: Clock): Store | null {
  const storeName = 'Google Play';
  const group = readSettingGroup(settings, PLAY_SETTING_NAMES, storeName);
  if (!group) return null;
  return createGooglePlay({
    listing: createListing(settings, storeName),
    playApi: createPlayApi({
      apiUrl: group.PLAY_API_URL,
      packageName: group.PLAY_PACKAGE_NAME,
      serviceAccountJson: readFileSync(group.PLAY_SERVICE_ACCOUNT_FILE, 'utf8'),
      clock,
    }),
    verifyPushToken: createIdTokenVerifier({
      keysUrl: group.PLAY_PUSH_KEYS_URL,
      issuers: GOOGLE_ISSUERS,
      audiences: [group.PLAY_PUSH_AUDIENCE],
      clock,
    }),
    pushEmail: group.PLAY_PUSH_EMAIL,
    clock,
  });
}

export function createStores(settings: Settings, clock: Clock): Stores {
  const stores = new Map<string, Store>();
  const appStore = configureAppStore(settings);
  if (appStore) stores.set('appStore', appStore);
  const googlePlay = configureGooglePlay(settings, clock);
  if (googlePlay) stores.set('googlePlay', googlePlay);
  return stores;
}
