import {
  codeConfirmationSchema,
  SOCIAL_PROVIDERS,
  socialCredentialSchema,
  socialProviderParamSchema,
} from '@golf/core';
import { Hono } from 'hono';
import { requireUser } from '../accounts/sessions';
import { getClientAddress } from '../http/client-address';
import type { AppEnv } from '../http/env';
import { validateInput } from '../http/validation';
import { issueNonce } from './credentials';
import { getSignInMethods, linkEmail, linkProvider, signInWithProvider, unlinkProvider } from './identities';

export const socialSignInRoutes = new Hono<AppEnv>()
  .get('/providers', (context) => {
    return context.json(SOCIAL_PROVIDERS.filter((provider) => context.var.services.identityProviders[provider]));
  })
  .post('/nonce', async (context) => {
    return context.json(await issueNonce(context.var.services, getClientAddress(context)));
  })
  .post('/session', validateInput('json', socialCredentialSchema), async (context) => {
    return context.json(await signInWithProvider(context.var.services, context.req.valid('json')));
  })
  .get('/identities', requireUser, async (context) => {
    return context.json(await getSignInMethods(context.var.services.db, context.var.userId));
  })
  .post('/identities', requireUser, validateInput('json', socialCredentialSchema), async (context) => {
    const { services, userId } = context.var;
    await linkProvider(services, userId, context.req.valid('json'));
    return context.json(await getSignInMethods(services.db, userId));
  })
  .delete('/identities/:provider', requireUser, validateInput('param', socialProviderParamSchema), async (context) => {
    const { services, userId } = context.var;
    await unlinkProvider(services.db, userId, context.req.valid('param').provider);
    return context.json(await getSignInMethods(services.db, userId));
  })
  .post('/email', requireUser, validateInput('json', codeConfirmationSchema), async (context) => {
    const { services, userId } = context.var;
    await linkEmail(services, userId, context.req.valid('json'));
    return context.json(await getSignInMethods(services.db, userId));
  });
