import { ApiError } from '@golf/core';
import { Hono } from 'hono';
import type { AppEnv } from './env';

export const healthRoutes = new Hono<AppEnv>().get('/', async (context) => {
  try {
    await context.var.services.db.raw('select 1');
  } catch {
    throw new ApiError('unavailable', 'PostgreSQL is unreachable.');
  }
  return context.json({ status: 'ok' });
});
