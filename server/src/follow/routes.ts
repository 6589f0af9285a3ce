import { followCodeParamSchema, toPublicRound } from '@golf/core';
import { Hono } from 'hono';
import { getClientAddress } from '../http/client-address';
import type { AppEnv } from '../http/env';
import { validateInput } from '../http/validation';
import { getStoredRound } from '../rounds/storage';
import { resolveFollowCode } from './follow-codes';

export const followRoutes = new Hono<AppEnv>().get(
  '/:code',
  validateInput('param', followCodeParamSchema),
  async (context) => {
    const { services } = context.var;
    const target = await resolveFollowCode(services, context.req.valid('param').code, getClientAddress(context));
    if (target.type === 'event') return context.json({ type: 'event' as const });
    const { round, version } = await getStoredRound(services.db, target.id);
    return context.json({ type: 'round' as const, round: toPublicRound(round), version });
  },
);
