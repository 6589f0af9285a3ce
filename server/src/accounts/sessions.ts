import { randomUUID } from 'node:crypto';
import { ApiError, type Session } from '@golf/core';
import { createMiddleware } from 'hono/factory';
import type { Knex } from 'knex';
import { prepareQuery } from '../database/query';
import type { AppEnv } from '../http/env';
import { getUserChannel, reauthorizeSockets } from '../realtime/publish';
import type { Services } from '../services';
import { getUser } from './users';

export interface AuthenticatedSession {
  sessionId: string;
  userId: string;
}

const selectSession = prepareQuery<AuthenticatedSession>(
  'selectSession',
  'select id as "sessionId", user_id as "userId" from sessions where id = :sessionId',
);

export async function createSession(services: Services, userId: string): Promise<Session> {
  const sessionId = randomUUID();
  await services.db('sessions').insert({ id: sessionId, user_id: userId, created_at: services.clock.now() });
  return { token: await services.sessionTokens.signToken(sessionId), user: await getUser(services, userId) };
}

export async function authenticateToken(
  { db, sessionTokens }: Services,
  token: string | undefined,
): Promise<AuthenticatedSession> {
  const sessionId = token ? await sessionTokens.readSessionId(token) : null;
  const [session] = sessionId ? await selectSession(db, { sessionId }) : [];
  if (!session) throw new ApiError('unauthorized', 'Sign in again to carry on.');
  return session;
}

/** Revokes one session, or all of the user's sessions when `sessionId` is omitted. */
export async function revokeSessions(db: Knex, userId: string, sessionId?: string): Promise<void> {
  await db('sessions')
    .where(sessionId ? { user_id: userId, id: sessionId } : { user_id: userId })
    .delete();
  await reauthorizeSockets(db, getUserChannel(userId));
}

/** Refuses requests without a valid Bearer token, and sets `userId` and `sessionId`. */
export const requireUser = createMiddleware<AppEnv & { Variables: AuthenticatedSession }>(async (context, next) => {
  const token = context.req.header('authorization')?.replace(/^Bearer /i, '');
  const { sessionId, userId } = await authenticateToken(context.var.services, token);
  context.set('sessionId', sessionId);
  context.set('userId', userId);
  await next();
});
