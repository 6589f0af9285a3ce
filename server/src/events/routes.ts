import {
  eventInvitationAcceptanceSchema,
  eventItemParamSchema,
  eventSettingsUpdateSchema,
  eventTeamSchema,
  idParamSchema,
  joinDecisionSchema,
  linkTokenParamSchema,
  memberUpdatesSchema,
  newEventSchema,
  newMembersSchema,
  roundPlansSchema,
  type EventDetail,
} from '@golf/core';
import { Hono } from 'hono';
import { requireUser } from '../accounts/sessions';
import type { AppEnv } from '../http/env';
import { validateInput } from '../http/validation';
import { changeEvent, type EventChange, type Requester } from './change-event';
import { listEvents } from './event-list';
import { createEvent, deleteEvent, getEventDetail, saveSettings } from './events';
import { requestToJoin } from './join-requests';
import { acceptEventInvitation, decideJoinRequest, getEventInvitation } from './joining';
import { removeMember } from './member-removal';
import { addMembers, updateMembers } from './members';
import { deleteEventRound, removePlan, savePlans } from './plans';
import { removeTeam, saveTeam } from './teams';

const validateId = validateInput('param', idParamSchema);
const validateItemId = validateInput('param', eventItemParamSchema);
const validateToken = validateInput('param', linkTokenParamSchema);

/** Applies the change and returns the event as it then stands. */
async function editEvent(
  requester: Requester,
  eventId: string,
  applyChange: (change: EventChange) => Promise<void>,
): Promise<EventDetail> {
  await changeEvent(requester, eventId, applyChange);
  return getEventDetail(requester, eventId);
}

export const eventRoutes = new Hono<AppEnv>()
  .get('/', requireUser, async (context) => context.json(await listEvents(context.var.services.db, context.var.userId)))
  .post('/', requireUser, validateInput('json', newEventSchema), async (context) => {
    const { id, settings } = context.req.valid('json');
    await createEvent(context.var, id, settings);
    return context.json(await getEventDetail(context.var, id));
  })
  .get('/invitations/:token', requireUser, validateToken, async (context) =>
    context.json(await getEventInvitation(context.var, context.req.valid('param').token)),
  )
  .post(
    '/invitations/:token',
    requireUser,
    validateToken,
    validateInput('json', eventInvitationAcceptanceSchema),
    async (context) => {
      const { token } = context.req.valid('param');
      return context.json({
        eventId: await acceptEventInvitation(context.var, token, context.req.valid('json').memberId),
      });
    },
  )
  .get('/:id', requireUser, validateId, async (context) =>
    context.json(await getEventDetail(context.var, context.req.valid('param').id)),
  )
  .delete('/:id', requireUser, validateId, async (context) => {
    await changeEvent(context.var, context.req.valid('param').id, deleteEvent);
    return context.json({});
  })
  .put('/:id/settings', requireUser, validateId, validateInput('json', eventSettingsUpdateSchema), async (context) => {
    const { id } = context.req.valid('param');
    const { revision, settings } = context.req.valid('json');
    return context.json(await editEvent(context.var, id, (change) => saveSettings(change, revision, settings)));
  })
  .post('/:id/members', requireUser, validateId, validateInput('json', newMembersSchema), async (context) => {
    const { id } = context.req.valid('param');
    const { members } = context.req.valid('json');
    return context.json(await editEvent(context.var, id, (change) => addMembers(change, members)));
  })
  .put('/:id/members', requireUser, validateId, validateInput('json', memberUpdatesSchema), async (context) => {
    const { id } = context.req.valid('param');
    const { updates } = context.req.valid('json');
    return context.json(await editEvent(context.var, id, (change) => updateMembers(change, updates)));
  })
  .delete('/:id/members/:itemId', requireUser, validateItemId, async (context) => {
    const { id, itemId } = context.req.valid('param');
    await changeEvent(context.var, id, (change) => removeMember(change, itemId));
    return context.json({});
  })
  .put('/:id/teams', requireUser, validateId, validateInput('json', eventTeamSchema), async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await editEvent(context.var, id, (change) => saveTeam(change, context.req.valid('json'))));
  })
  .delete('/:id/teams/:itemId', requireUser, validateItemId, async (context) => {
    const { id, itemId } = context.req.valid('param');
    return context.json(await editEvent(context.var, id, (change) => removeTeam(change, itemId)));
  })
  .put('/:id/plans', requireUser, validateId, validateInput('json', roundPlansSchema), async (context) => {
    const { id } = context.req.valid('param');
    const { plans } = context.req.valid('json');
    return context.json(await editEvent(context.var, id, (change) => savePlans(change, plans)));
  })
  .delete('/:id/plans/:itemId', requireUser, validateItemId, async (context) => {
    const { id, itemId } = context.req.valid('param');
    return context.json(await editEvent(context.var, id, (change) => removePlan(change, itemId)));
  })
  .delete('/:id/rounds/:itemId', requireUser, validateItemId, async (context) => {
    const { id, itemId } = context.req.valid('param');
    return context.json(await editEvent(context.var, id, (change) => deleteEventRound(change, itemId)));
  })
  .post('/:id/requests', requireUser, validateId, async (context) => {
    await changeEvent(context.var, context.req.valid('param').id, requestToJoin);
    return context.json({});
  })
  .put(
    '/:id/requests/:itemId',
    requireUser,
    validateItemId,
    validateInput('json', joinDecisionSchema),
    async (context) => {
      const { id, itemId } = context.req.valid('param');
      const { status } = context.req.valid('json');
      return context.json(await editEvent(context.var, id, (change) => decideJoinRequest(change, itemId, status)));
    },
  );
