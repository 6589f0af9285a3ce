import { z } from 'zod';

export const APNS_SETTINGS = {
  APNS_URL: z.url({ protocol: /^https$/, error: 'must be an https:// URL' }).optional(),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
};
