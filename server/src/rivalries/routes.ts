import { idParamSchema } from '@golf/core';
import { Hono } from 'hono';
import { requireUser } from '../accounts/sessions';
import type { AppEnv } from '../http/env';
import { validateInput } from '../http/validation';
import { getRivalry } from './get-rivalry';
import { getRecords } from './records';

export const rivalryRoutes = new Hono<AppEnv>()
  .get('/', requireUser, async (context) => context.json(await getRecords(context.var.services.db, context.var.userId)))
  .get('/:id', requireUser, validateInput('param', idParamSchema), async (context) => {
    const { services, userId } = context.var;
    return context.json(await getRivalry(services.db, userId, context.req.valid('param').id));
  });
