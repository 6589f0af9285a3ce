import { z } from 'zod';

export const APNS_SETTINGS = {
  APNS_URL: z.url({ protocol: /^https$/, error: 'must be an https:// URL' }).optional(),
  APNS_PRIVATE_KEY: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
};

const apnsSettingsSchema = z.object(APNS_SETTINGS).required();

export type ApnsSettings = z.infer<typeof apnsSettingsSchema>;

/** Returns null when `APNS_URL` is unset, and throws when it is set without the other APNS_ settings. */
export function readApnsSettings(settings: Partial<ApnsSettings>): ApnsSettings | null {
  if (settings.APNS_URL === undefined) return null;
  const { data, error } = apnsSettingsSchema.safeParse(settings);
  if (error)
    throw new Error(
      `Invalid settings: APNS_URL also needs ${error.issues.map((issue) => issue.path.join()).join(', ')}`,
    );
  return data;
}
