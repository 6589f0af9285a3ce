import { z } from 'zod';
import { handicapIndexSchema } from '../handicaps/handicap-index';
import { nameSchema } from '../input/schemas';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long.')
  .pipe(z.email('Enter an e-mail address, like you@example.com.'));

const passwordSchema = z.string().max(200, 'Use at most 200 characters.');
const newPasswordSchema = passwordSchema.min(8, 'Use at least 8 characters.');

const mailedCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6 digits from the e-mail.');

const usernameSchema = z
  .string()
  .overwrite((username) => username.trim().replace(/^@/, ''))
  .regex(/^\w{3,20}$/, 'Use 3 to 20 letters, digits or underscores.');

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema.min(1, 'Enter your password.') });
export const codeRequestSchema = z.object({ email: emailSchema, purpose: z.enum(['signUp', 'resetPassword']) });
export const codeConfirmationSchema = z.object({
  email: emailSchema,
  code: mailedCodeSchema,
  password: newPasswordSchema,
});
export const profileSchema = z.object({
  username: usernameSchema,
  displayName: nameSchema,
  handicapIndex: handicapIndexSchema,
});

export const handicapUpdateSchema = profileSchema.pick({ handicapIndex: true });

const REMINDER_MESSAGE = 'Choose 2 to 365 days, or 0 for no reminders.';
export const reminderSettingsSchema = z.object({
  reminderDays: z.int(REMINDER_MESSAGE).refine((days) => days === 0 || (days >= 2 && days <= 365), REMINDER_MESSAGE),
});

export const accountDeletionSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .regex(/^delete$/i, 'Type DELETE to confirm.'),
});

export type CodePurpose = z.infer<typeof codeRequestSchema>['purpose'];
export type Profile = z.infer<typeof profileSchema>;

/** The signed-in user's own account. Times are ISO 8601 strings. */
export interface User {
  id: string;
  /** Null until the first-run profile is saved. */
  username: string | null;
  displayName: string;
  handicapIndex: number;
  handicapUpdatedAt: string;
  /** 0 turns handicap reminders off. */
  reminderDays: number;
  isPro: boolean;
  proExpiresAt: string | null;
}

export interface Session {
  token: string;
  user: User;
}
