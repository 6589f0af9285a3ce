import { z } from 'zod';
import { listSetting, optionalUrlSetting } from '../setting-group';

export const SOCIAL_SIGN_IN_SETTINGS = {
  APPLE_SIGN_IN_URL: optionalUrlSetting,
  APPLE_SIGN_IN_CLIENT_ID: z.string().optional(),
  APPLE_SIGN_IN_TEAM_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY_FILE: z.string().optional(),

  GOOGLE_SIGN_IN_KEYS_URL: optionalUrlSetting,
  GOOGLE_SIGN_IN_CLIENT_IDS: listSetting.optional(),
};
