import { guestLinkRequestSchema, idParamSchema, linkTokenParamSchema, syncRequestSchema } from '@golf/core';
import { Hono } from 'hono';
import { requireUser } from '../accounts/sessions';
import type { AppEnv } from '../http/env';
import { validateInput } from '../http/validation';
import { syncRound } from '../rounds/sync';
import { claimGuest, previewClaim } from './claim-guest';
import { issueClaimLink } from './claim-links';
import { issuePersonalLink, resolvePersonalLink } from './personal-links';

const validateToken = validateInput('param', linkTokenParamSchema);

export const guestRoutes = new Hono<AppEnv>()
  .post('/links', requireUser, validateInput('json', guestLinkRequestSchema), async (context) => {
    const { services, userId } = context.var;
    return context.json({ token: await issuePersonalLink(services, userId, context.req.valid('json')) });
  })
  .get('/links/:token', validateToken, async (context) => {
    const { db, clock } = context.var.services;
    const { roundId, playerId } = await resolvePersonalLink(db, context.req.valid('param').token, clock.now());
    return context.json({ roundId, playerId });
  })
  .post('/links/:token/sync', validateToken, validateInput('json', syncRequestSchema), async (context) => {
    const { services } = context.var;
    const { token } = context.req.valid('param');
    const { roundId, playerId } = await resolvePersonalLink(services.db, token, services.clock.now());
    return context.json(
      await syncRound(services, { roundId, actor: { type: 'guest', playerId } }, context.req.valid('json')),
    );
  })
  .get('/claims/:token', requireUser, validateToken, async (context) => {
    return context.json(await previewClaim(context.var.services, context.req.valid('param').token, context.var.userId));
  })
  .post('/claims/:token', requireUser, validateToken, async (context) => {
    const { services, userId } = context.var;
    return context.json({ roundIds: await claimGuest(services, context.req.valid('param').token, userId) });
  })
  .post('/:id/claim-link', requireUser, validateInput('param', idParamSchema), async (context) => {
    const { services, userId } = context.var;
    return context.json({ token: await issueClaimLink(services, userId, context.req.valid('param').id) });
  });
