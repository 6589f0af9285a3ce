import { liveActivityRegistrationSchema } from '@golf/core';
import { Hono } from 'hono';
import { requireUser } from '../accounts/sessions';
import type { AppEnv } from '../http/env';
import { validateInput } from '../http/validation';
import { requireRoundAccess } from '../rounds/access';
import { getStoredRound } from '../rounds/storage';

export const liveActivityRoutes = new Hono<AppEnv>().put(
  '/',
  requireUser,
  validateInput('json', liveActivityRegistrationSchema),
  async (context) => {
    const { services, userId, sessionId } = context.var;
    const { db } = services;
    const { roundId, pushToken } = context.req.valid('json');
    const { round } = await getStoredRound(db, roundId);
    await requireRoundAccess(db, round, { type: 'user', userId });
    await db('live_activities')
      .insert({ session_id: sessionId, round_id: roundId, push_token: pushToken, sent_content: null })
      .onConflict('session_id')
      .merge();
    return context.json({});
  },
);
