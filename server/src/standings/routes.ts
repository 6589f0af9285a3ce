import { followCodeParamSchema, idParamSchema, idSchema } from '@golf/core';
import { Hono } from 'hono';
import { requireUser } from '../accounts/sessions';
import { getClientAddress } from '../http/client-address';
import type { AppEnv } from '../http/env';
import { validateInput } from '../http/validation';
import { getPublicEventRound, requireStandingsAccess, resolveEventCode } from './access';
import { createStandingsCsv } from './csv';
import { getStandings } from './storage';

export const standingsRoutes = new Hono<AppEnv>()
  .get('/board/:code', validateInput('param', followCodeParamSchema), async (context) => {
    const { services } = context.var;
    const eventId = await resolveEventCode(services, context.req.valid('param').code, getClientAddress(context));
    return context.json((await getStandings(services, eventId)).leaderboard);
  })
  .get(
    '/board/:code/rounds/:roundId',
    validateInput('param', followCodeParamSchema.extend({ roundId: idSchema })),
    async (context) => {
      const { services } = context.var;
      const { code, roundId } = context.req.valid('param');
      const eventId = await resolveEventCode(services, code, getClientAddress(context));
      return context.json(await getPublicEventRound(services.db, eventId, roundId));
    },
  )
  .get('/:id', requireUser, validateInput('param', idParamSchema), async (context) => {
    const { services, userId } = context.var;
    const { id } = context.req.valid('param');
    await requireStandingsAccess(services.db, id, userId);
    return context.json(await getStandings(services, id));
  })
  .get('/:id/csv', requireUser, validateInput('param', idParamSchema), async (context) => {
    const { services, userId } = context.var;
    const { id } = context.req.valid('param');
    await requireStandingsAccess(services.db, id, userId);
    return context.json({ csv: createStandingsCsv(await getStandings(services, id)) });
  })
  .get(
    '/:id/rounds/:roundId',
    requireUser,
    validateInput('param', idParamSchema.extend({ roundId: idSchema })),
    async (context) => {
      const { services, userId } = context.var;
      const { id, roundId } = context.req.valid('param');
      await requireStandingsAccess(services.db, id, userId);
      return context.json(await getPublicEventRound(services.db, id, roundId));
    },
  );
