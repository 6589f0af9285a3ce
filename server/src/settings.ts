import { z } from 'zod';
import { COURSE_SETTINGS } from './courses/settings';
import { APNS_SETTINGS } from './live-activities/settings';
import { SOCIAL_SIGN_IN_SETTINGS } from './social-sign-in/settings';
import { SUBSCRIPTION_SETTINGS } from './subscriptions/settings';

const settingsSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SESSION_SECRET: z.string('is required').min(32, 'must have at least 32 characters'),
  SMTP_URL: z.string('is required').regex(/^smtps?:\/\//, 'must be an smtp:// or smtps:// URL'),
  MAIL_FROM: z.string('is required').includes('@', 'must hold an e-mail address'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  UPLOAD_DIRECTORY: z.string().default('uploads'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  IOS_APP_ID: z.string().optional(),
  ANDROID_APP_ID: z.string().optional(),
  ANDROID_CERTIFICATE_SHA256: z.string().optional(),
  ...APNS_SETTINGS,
  ...COURSE_SETTINGS,
  ...SOCIAL_SIGN_IN_SETTINGS,
  ...SUBSCRIPTION_SETTINGS,
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names every missing or invalid variable. An empty variable counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = settingsSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Invalid settings: ${problems.join('; ')}`);
}
