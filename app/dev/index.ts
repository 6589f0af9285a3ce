import '@expo/metro-runtime';
import { createBrowserServices } from '../browser/services';
import { startBrowserApp } from '../browser/start-browser-app';
import { createServerEntitlements } from '../src/features/subscriptions/server-entitlements';
import { pretendStoreClient } from './pretend-store';

void startBrowserApp({
  ...createBrowserServices(),
  purchases: { createEntitlements: (context) => createServerEntitlements(context, pretendStoreClient) },
});
