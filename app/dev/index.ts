import '@expo/metro-runtime';
import { createBrowserServices } from '../browser/services';
import { startBrowserApp } from '../browser/start-browser-app';
import { createServerEntitlements } from '../src/features/subscriptions/server-entitlements';
import { pretendStoreClient } from './pretend-store';

// Under Metro the app stays in one bundle, because hot reloading restarts a page that loads a split bundle offline.
// eslint-disable-next-line @typescript-eslint/no-require-imports -- An export drops this branch, but not an import.
if (__DEV__) require('../src/start-app');

void startBrowserApp({
  ...createBrowserServices(),
  purchases: { createEntitlements: (context) => createServerEntitlements(context, pretendStoreClient) },
});
