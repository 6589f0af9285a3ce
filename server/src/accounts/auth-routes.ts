import { codeConfirmationSchema, codeRequestSchema, signInSchema } from '@golf/core';
import { Hono } from 'hono';
import { getClientAddress } from '../http/client-address';
import type { AppEnv } from '../http/env';
import { validateInput } from '../http/validation';
import { confirmCode, sendCode, signInWithPassword } from './email-auth';
import { requireUser, revokeSessions } from './sessions';

export const authRoutes = new Hono<AppEnv>()
  .post('/code', validateInput('json', codeRequestSchema), async (context) => {
    const { email, purpose } = context.req.valid('json');
    await sendCode(context.var.services, email, purpose, getClientAddress(context));
    return context.json({});
  })
  .post('/confirmation', validateInput('json', codeConfirmationSchema), async (context) => {
    const { code, ...credentials } = context.req.valid('json');
    return context.json(await confirmCode(context.var.services, credentials, code));
  })
  .post('/session', validateInput('json', signInSchema), async (context) => {
    return context.json(
      await signInWithPassword(context.var.services, context.req.valid('json'), getClientAddress(context)),
    );
  })
  .delete('/session', requireUser, async (context) => {
    const { services, userId, sessionId } = context.var;
    await revokeSessions(services.db, userId, sessionId);
    return context.json({});
  });
