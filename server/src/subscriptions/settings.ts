import { z } from 'zod';
import { listSetting, optionalUrlSetting } from '../setting-group';

// Apple's library skips signature checks in its Xcode and LocalTesting environments, so they are not selectable.
const appStoreEnvironmentSchema = z.enum(['Production', 'Sandbox'], 'must be Production or Sandbox');

export type AppStoreEnvironment = z.infer<typeof appStoreEnvironmentSchema>;

export const SUBSCRIPTION_SETTINGS = {
  SUBSCRIPTION_PRODUCT_ID: z.string().optional(),
  TERMS_URL: optionalUrlSetting,
  PRIVACY_URL: optionalUrlSetting,

  APP_STORE_BUNDLE_ID: z.string().optional(),
  APP_STORE_APP_ID: z.coerce.number('must be a number').int().positive().optional(),
  APP_STORE_ROOT_CERTIFICATE_FILES: listSetting.optional(),
  APP_STORE_ENVIRONMENTS: listSetting.pipe(z.array(appStoreEnvironmentSchema).min(1)).optional(),
  APP_STORE_ONLINE_CHECKS: z.stringbool('must be true or false').optional(),

  PLAY_PACKAGE_NAME: z.string().optional(),
  PLAY_API_URL: optionalUrlSetting,
  PLAY_SERVICE_ACCOUNT_FILE: z.string().optional(),
  PLAY_PUSH_KEYS_URL: optionalUrlSetting,
  PLAY_PUSH_AUDIENCE: z.string().optional(),
  PLAY_PUSH_EMAIL: z.string().optional(),
};
