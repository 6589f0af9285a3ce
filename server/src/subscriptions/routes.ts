import { purchaseSchema, storeParamSchema } from '@golf/core';
import { Hono } from 'hono';
import { z } from 'zod';
import { requireUser } from '../accounts/sessions';
import { getUser } from '../accounts/users';
import type { AppEnv } from '../http/env';
import { validateInput } from '../http/validation';
import { getStore } from './store';
import { findActiveSubscription, receiveNotification, submitPurchase } from './subscriptions';

export const subscriptionRoutes = new Hono<AppEnv>()
  .get('/status', requireUser, async (context) => {
    const { services, userId } = context.var;
    return context.json({
      user: await getUser(services, userId),
      subscription: await findActiveSubscription(services, userId),
    });
  })
  .get('/listings/:store', requireUser, validateInput('param', storeParamSchema), (context) => {
    return context.json(getStore(context.var.services.stores, context.req.valid('param').store).listing);
  })
  .post('/purchases', requireUser, validateInput('json', purchaseSchema), async (context) => {
    const { services, userId } = context.var;
    const { store, token } = context.req.valid('json');
    await submitPurchase(services, userId, store, token);
    return context.json(await getUser(services, userId));
  })
  .post(
    '/notifications/:store',
    validateInput('param', storeParamSchema),
    validateInput('json', z.unknown()),
    async (context) => {
      await receiveNotification(context.var.services, context.req.valid('param').store, {
        body: context.req.valid('json'),
        authorization: context.req.header('authorization'),
      });
      return context.json({});
    },
  );
