import { ApiError, type CodePurpose, type Session } from '@golf/core';
import type { Knex } from 'knex';
import { checkRateLimit, consumeRateLimit, refundRateLimit, type RateLimit } from '../http/rate-limit';
import type { Mail } from '../mail/mailer';
import type { Services } from '../services';
import { CODE_LIFETIME_MINUTES, consumeCode, issueCode } from './mailed-codes';
import { hashPassword, verifyPassword } from './passwords';
import { createSession, revokeSessions } from './sessions';
import { createUser } from './users';

const SIGN_IN_MESSAGE = 'Too many wrong passwords. Wait 15 minutes, or reset your password.';
const MAIL_MESSAGE = 'Too many codes were requested. Use the newest one, or try again in an hour.';
const SIGN_IN_FAILURES_PER_EMAIL: RateLimit = {
  name: 'signInEmail',
  maxCount: 10,
  windowMinutes: 15,
  message: SIGN_IN_MESSAGE,
};
const SIGN_IN_FAILURES_PER_ADDRESS: RateLimit = {
  name: 'signInAddress',
  maxCount: 300,
  windowMinutes: 15,
  message: SIGN_IN_MESSAGE,
};
/** Bounds the password hashing and the sessions that one account can cause. */
const SIGN_INS_PER_EMAIL: RateLimit = {
  name: 'signInSuccess',
  maxCount: 30,
  windowMinutes: 60,
  message: 'That’s 30 sign-ins in an hour. Try again later.',
};
const MAILS_PER_EMAIL: RateLimit = { name: 'mailEmail', maxCount: 5, windowMinutes: 60, message: MAIL_MESSAGE };
/** Each code allows a few guesses, so this also bounds a day's guesses at one account. */
const DAILY_MAILS_PER_EMAIL: RateLimit = {
  name: 'mailEmailDaily',
  maxCount: 15,
  windowMinutes: 24 * 60,
  message: 'Too many codes were requested today. Try again tomorrow.',
};
const MAILS_PER_ADDRESS: RateLimit = { name: 'mailAddress', maxCount: 500, windowMinutes: 60, message: MAIL_MESSAGE };

interface Credentials {
  email: string;
  password: string;
}

interface EmailIdentity {
  userId: string;
  passwordHash: string;
}

function findEmailIdentity(db: Knex, email: string): Promise<EmailIdentity | undefined> {
  return db('identities')
    .where({ provider: 'email', subject: email })
    .first('user_id as userId', 'password_hash as passwordHash');
}

export async function signInWithPassword(
  services: Services,
  { email, password }: Credentials,
  clientAddress: string,
): Promise<Session> {
  // Retries for a locked `email` must not use up the limit that everyone at `clientAddress` shares.
  await checkRateLimit(services, SIGN_IN_FAILURES_PER_EMAIL, email);
  await consumeRateLimit(services, SIGN_IN_FAILURES_PER_ADDRESS, clientAddress);
  await consumeRateLimit(services, SIGN_IN_FAILURES_PER_EMAIL, email);
  const identity = await findEmailIdentity(services.db, email);
  const isPasswordValid = await verifyPassword(password, identity?.passwordHash);
  if (!identity || !isPasswordValid) throw new ApiError('invalid', 'That e-mail and password don’t match.', 'password');

  await consumeRateLimit(services, SIGN_INS_PER_EMAIL, email);
  await refundRateLimit(services, SIGN_IN_FAILURES_PER_ADDRESS, clientAddress);
  await refundRateLimit(services, SIGN_IN_FAILURES_PER_EMAIL, email);
  return createSession(services, identity.userId);
}

async function createCodeMail(services: Services, email: string, purpose: CodePurpose): Promise<Mail> {
  const hasAccount = (await findEmailIdentity(services.db, email)) !== undefined;
  const footer = 'If you didn’t ask for this, you can ignore it.';
  if (purpose === 'resetPassword' && !hasAccount) {
    const text = `There is no Golf Match account for this address. Try another address, or create an account.\n\n${footer}`;
    return { to: email, subject: 'Your Golf Match password', text };
  }
  const code = await issueCode(services, email);
  const introduction = hasAccount
    ? 'You already have a Golf Match account. This code sets a new password for it:'
    : 'Welcome to Golf Match. Your code is:';
  const text = `${introduction}\n\n${code}\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. ${footer}`;
  return { to: email, subject: `${code} is your Golf Match code`, text };
}

/** The response is the same whether or not `email` has an account; only the mail differs. */
export async function sendCode(
  services: Services,
  email: string,
  purpose: CodePurpose,
  clientAddress: string,
): Promise<void> {
  await checkRateLimit(services, MAILS_PER_EMAIL, email);
  await consumeRateLimit(services, MAILS_PER_ADDRESS, clientAddress);
  await consumeRateLimit(services, MAILS_PER_EMAIL, email);
  await consumeRateLimit(services, DAILY_MAILS_PER_EMAIL, email);
  const mail = await createCodeMail(services, email, purpose);
  try {
    await services.mailer.sendMail(mail);
  } catch (error) {
    services.logger.error({ err: error }, 'SMTP delivery failed');
    throw new ApiError('unavailable', 'We couldn’t send the e-mail. Check the address and try again.');
  }
}

/**
 * Creates the account or resets its password. The password arrives with the code, so nobody
 * without access to the mailbox can choose it.
 */
export async function confirmCode(
  services: Services,
  { email, password }: Credentials,
  code: string,
): Promise<Session> {
  await consumeCode(services, email, code);
  const passwordHash = await hashPassword(password);
  const userId = await services.db.transaction(async (trx) => {
    const identity = await findEmailIdentity(trx, email);
    const accountId = identity?.userId ?? (await createUser(trx, services.clock.now()));
    await trx('identities')
      .insert({ provider: 'email', subject: email, user_id: accountId, password_hash: passwordHash })
      .onConflict(['provider', 'subject'])
      .merge(['password_hash']);
    await revokeSessions(trx, accountId);
    return accountId;
  });
  return createSession(services, userId);
}
