import { invitationAcceptanceSchema, linkTokenParamSchema } from '@golf/core';
import { Hono } from 'hono';
import { requireUser } from '../accounts/sessions';
import type { AppEnv } from '../http/env';
import { validateInput } from '../http/validation';
import { acceptInvitation, getInvitation } from './invitations';

export const invitationRoutes = new Hono<AppEnv>()
  .get('/:token', requireUser, validateInput('param', linkTokenParamSchema), async (context) => {
    return context.json(
      await getInvitation(context.var.services, context.req.valid('param').token, context.var.userId),
    );
  })
  .post(
    '/:token',
    requireUser,
    validateInput('param', linkTokenParamSchema),
    validateInput('json', invitationAcceptanceSchema),
    async (context) => {
      const { services, userId } = context.var;
      const { playerId } = context.req.valid('json');
      return context.json({
        roundId: await acceptInvitation(services, context.req.valid('param').token, userId, playerId),
      });
    },
  );
