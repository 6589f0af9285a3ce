import {
  ApiError,
  SOCIAL_PROVIDER_NAMES,
  SOCIAL_PROVIDERS,
  type Session,
  type SignInMethods,
  type SocialCredential,
  type SocialProvider,
} from '@golf/core';
import type { Knex } from 'knex';
import { consumeCode } from '../accounts/mailed-codes';
import { hashPassword } from '../accounts/passwords';
import { createSession } from '../accounts/sessions';
import { createUser } from '../accounts/users';
import { acquireAdvisoryLock } from '../database/advisory-lock';
import { isUniqueViolation } from '../database/connection';
import type { Services } from '../services';
import { verifyCredential, type VerifiedIdentity } from './credentials';
import { queueTokenRevocations } from './token-revocation';

/** Returns the id of the account that owns the identity, if any. */
async function lockIdentity(
  trx: Knex.Transaction,
  { provider, subject }: VerifiedIdentity,
): Promise<string | undefined> {
  await acquireAdvisoryLock(trx, `identity:${provider}:${subject}`);
  const [ownerId] = await trx('identities').where({ provider, subject }).pluck<string[]>('user_id');
  return ownerId;
}

async function saveIdentity(trx: Knex.Transaction, userId: string, identity: VerifiedIdentity): Promise<void> {
  const { provider, subject, refreshToken } = identity;
  await trx('identities')
    .insert({ provider, subject, user_id: userId, refresh_token: refreshToken })
    .onConflict(['provider', 'subject'])
    .merge(['refresh_token']);
}

export async function getSignInMethods(db: Knex, userId: string): Promise<SignInMethods> {
  const identities = await db('identities')
    .where('user_id', userId)
    .select<{ provider: string; subject: string }[]>('provider', 'subject');
  const subjectByProvider = new Map(identities.map(({ provider, subject }) => [provider, subject]));
  return {
    email: subjectByProvider.get('email') ?? null,
    providers: SOCIAL_PROVIDERS.filter((provider) => subjectByProvider.has(provider)),
  };
}

/** An unknown identity gets a new account, even when an existing account has the same e-mail address. */
export async function signInWithProvider(services: Services, credential: SocialCredential): Promise<Session> {
  const identity = await verifyCredential(services, credential);
  const userId = await services.db.transaction(async (trx) => {
    let ownerId = await lockIdentity(trx, identity);
    if (!ownerId) {
      ownerId = await createUser(trx, services.clock.now());
      await trx('users')
        .where('id', ownerId)
        .update({ display_name: credential.displayName ?? '' });
    }
    await saveIdentity(trx, ownerId, identity);
    return ownerId;
  });
  return createSession(services, userId);
}

export async function linkProvider(services: Services, userId: string, credential: SocialCredential): Promise<void> {
  const identity = await verifyCredential(services, credential);
  const providerName = SOCIAL_PROVIDER_NAMES[identity.provider];
  try {
    await services.db.transaction(async (trx) => {
      const ownerId = await lockIdentity(trx, identity);
      if (ownerId && ownerId !== userId)
        throw new ApiError('conflict', `That ${providerName} account already signs in to another Golf Match account.`);
      await saveIdentity(trx, userId, identity);
    });
  } catch (error) {
    if (isUniqueViolation(error)) throw new ApiError('conflict', `Unlink your other ${providerName} account first.`);
    throw error;
  }
}

export async function unlinkProvider(db: Knex, userId: string, provider: SocialProvider): Promise<void> {
  await db.transaction(async (trx) => {
    await acquireAdvisoryLock(trx, `signInMethods:${userId}`);
    const otherIdentity = await trx('identities').where('user_id', userId).whereNot({ provider }).first('provider');
    if (!otherIdentity)
      throw new ApiError('conflict', 'That’s your only way to sign in. Add an e-mail and password first.');
    await queueTokenRevocations(trx, userId, [provider]);
    await trx('identities').where({ user_id: userId, provider }).delete();
  });
}

/** Gives an account that a provider created an e-mail address and a password, which also work in the browser app. */
export async function linkEmail(
  services: Services,
  userId: string,
  { email, password, code }: { email: string; password: string; code: string },
): Promise<void> {
  const signInMethods = await getSignInMethods(services.db, userId);
  if (signInMethods.email) throw new ApiError('conflict', 'This account already has an e-mail address.');
  // The code is checked first, so that only the mailbox's owner learns whether the address has an account.
  await consumeCode(services, email, code);
  const passwordHash = await hashPassword(password);
  try {
    await services
      .db('identities')
      .insert({ provider: 'email', subject: email, user_id: userId, password_hash: passwordHash });
  } catch (error) {
    if (isUniqueViolation(error))
      throw new ApiError('conflict', 'That address already has a Golf Match account. Use another one.');
    throw error;
  }
}
