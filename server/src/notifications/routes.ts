import { inboxQuerySchema, inboxReadSchema } from '@golf/core';
import { Hono } from 'hono';
import { requireUser } from '../accounts/sessions';
import type { AppEnv } from '../http/env';
import { validateInput } from '../http/validation';
import { registerDevice, takeDeliveries } from './deliveries';
import { countUnreadItems, getInboxPage, markItemsRead } from './inbox';

export const notificationRoutes = new Hono<AppEnv>()
  .get('/', requireUser, validateInput('query', inboxQuerySchema), async (context) => {
    const { services, userId } = context.var;
    return context.json(await getInboxPage(services.db, userId, context.req.valid('query').cursor));
  })
  .get('/unread', requireUser, async (context) => {
    return context.json({ unreadCount: await countUnreadItems(context.var.services.db, context.var.userId) });
  })
  .put('/read', requireUser, validateInput('json', inboxReadSchema), async (context) => {
    await markItemsRead(context.var.services.db, context.var.userId, context.req.valid('json').newestId);
    return context.json({});
  })
  .put('/device', requireUser, async (context) => {
    await registerDevice(context.var.services, context.var.sessionId);
    return context.json({});
  })
  .post('/deliveries', requireUser, async (context) => {
    return context.json(await takeDeliveries(context.var.services, context.var.sessionId));
  });
