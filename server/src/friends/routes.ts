import { friendRequestAnswerSchema, idParamSchema, peopleSearchSchema, reportSchema } from '@golf/core';
import { Hono } from 'hono';
import { requireUser } from '../accounts/sessions';
import type { AppEnv } from '../http/env';
import { validateInput } from '../http/validation';
import { unblockUser } from './blocks';
import { answerFriendRequest, blockUser, removeFriendship, sendFriendRequest } from './friendships';
import { getPerson, listPeople, searchAccounts } from './people';
import { reportUser } from './reports';

const validatePersonId = validateInput('param', idParamSchema);

export const friendRoutes = new Hono<AppEnv>()
  .get('/', requireUser, async (context) => {
    return context.json(await listPeople(context.var.services.db, context.var.userId));
  })
  .get('/search', requireUser, validateInput('query', peopleSearchSchema), async (context) => {
    const { services, userId } = context.var;
    return context.json(await searchAccounts(services.db, userId, context.req.valid('query').text));
  })
  .get('/:id', requireUser, validatePersonId, async (context) => {
    return context.json(await getPerson(context.var.services.db, context.var.userId, context.req.valid('param').id));
  })
  .delete('/:id', requireUser, validatePersonId, async (context) => {
    await removeFriendship(context.var.services.db, context.var.userId, context.req.valid('param').id);
    return context.json({});
  })
  .put('/:id/request', requireUser, validatePersonId, async (context) => {
    await sendFriendRequest(context.var.services, context.var.userId, context.req.valid('param').id);
    return context.json({});
  })
  .put(
    '/:id/answer',
    requireUser,
    validatePersonId,
    validateInput('json', friendRequestAnswerSchema),
    async (context) => {
      const { services, userId } = context.var;
      await answerFriendRequest(services, userId, context.req.valid('param').id, context.req.valid('json').status);
      return context.json({});
    },
  )
  .put('/:id/block', requireUser, validatePersonId, async (context) => {
    await blockUser(context.var.services.db, context.var.userId, context.req.valid('param').id);
    return context.json({});
  })
  .delete('/:id/block', requireUser, validatePersonId, async (context) => {
    await unblockUser(context.var.services.db, context.var.userId, context.req.valid('param').id);
    return context.json({});
  })
  .post('/:id/reports', requireUser, validatePersonId, validateInput('json', reportSchema), async (context) => {
    const { services, userId } = context.var;
    await reportUser(services, userId, context.req.valid('param').id, context.req.valid('json'));
    return context.json({});
  });
