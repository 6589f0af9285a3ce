import { ApiError, idParamSchema, roundListQuerySchema, roundVisibilitySchema, syncRequestSchema } from '@golf/core';
import { Hono } from 'hono';
import { requireUser } from '../accounts/sessions';
import type { AppEnv } from '../http/env';
import { validateInput } from '../http/validation';
import { listRounds, setRoundHidden } from './members';
import { deleteRound } from './save-round';
import { lockRound } from './storage';
import { syncRound } from './sync';

export const roundRoutes = new Hono<AppEnv>()
  .get('/', requireUser, validateInput('query', roundListQuerySchema), async (context) => {
    const { filter, cursor } = context.req.valid('query');
    return context.json(await listRounds(context.var.services.db, context.var.userId, filter, cursor));
  })
  .post(
    '/:id/sync',
    requireUser,
    validateInput('param', idParamSchema),
    validateInput('json', syncRequestSchema),
    async (context) => {
      const { services, userId } = context.var;
      const roundId = context.req.valid('param').id;
      return context.json(
        await syncRound(services, { roundId, actor: { type: 'user', userId } }, context.req.valid('json')),
      );
    },
  )
  .put(
    '/:id/visibility',
    requireUser,
    validateInput('param', idParamSchema),
    validateInput('json', roundVisibilitySchema),
    async (context) => {
      const { services, userId } = context.var;
      await setRoundHidden(services.db, context.req.valid('param').id, userId, context.req.valid('json').isHidden);
      return context.json({});
    },
  )
  .delete('/:id', requireUser, validateInput('param', idParamSchema), async (context) => {
    const { services, userId } = context.var;
    await services.db.transaction(async (trx) => {
      const storedRound = await lockRound(trx, context.req.valid('param').id);
      if (storedRound.round.ownerId !== userId)
        throw new ApiError('forbidden', 'Only the player who set up a round can delete it.');
      await deleteRound(services, trx, storedRound);
    });
    return context.json({});
  });
