import { accountDeletionSchema } from '@golf/core';
import { Hono } from 'hono';
import { requireUser } from '../accounts/sessions';
import type { AppEnv } from '../http/env';
import { validateInput } from '../http/validation';
import { deleteAccount } from './delete-account';
import { exportUserData } from './export-data';

export const profileRoutes = new Hono<AppEnv>()
  .get('/export', requireUser, async (context) => {
    return context.json(await exportUserData(context.var.services, context.var.userId));
  })
  .post('/deletion', requireUser, validateInput('json', accountDeletionSchema), async (context) => {
    await deleteAccount(context.var.services, context.var.userId);
    return context.json({});
  });
