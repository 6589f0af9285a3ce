import '@expo/metro-runtime';
import { createBrowserServices } from '../browser/services';
import { createServerEntitlements } from '../src/features/subscriptions/server-entitlements';
import { startApp } from '../src/start-app';
import { pretendStoreClient } from './pretend-store';

startApp({
  ...createBrowserServices(),
  purchases: { createEntitlements: (context) => createServerEntitlements(context, pretendStoreClient) },
});
