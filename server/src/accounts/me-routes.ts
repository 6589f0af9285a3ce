import { HANDICAP_REMINDER_PATH, handicapUpdateSchema, profileSchema, reminderSettingsSchema } from '@golf/core';
import { Hono } from 'hono';
import type { AppEnv } from '../http/env';
import { validateInput } from '../http/validation';
import { markPathsRead } from '../notifications/inbox';
import { requireUser } from './sessions';
import { getUser, saveHandicapIndex, saveProfile, saveReminderDays } from './users';

export const meRoutes = new Hono<AppEnv>()
  .get('/', requireUser, async (context) => {
    return context.json(await getUser(context.var.services, context.var.userId));
  })
  .put('/', requireUser, validateInput('json', profileSchema), async (context) => {
    const { services, userId } = context.var;
    await saveProfile(services, userId, context.req.valid('json'));
    return context.json(await getUser(services, userId));
  })
  .put('/handicap', requireUser, validateInput('json', handicapUpdateSchema), async (context) => {
    const { services, userId } = context.var;
    await saveHandicapIndex(services, userId, context.req.valid('json').handicapIndex);
    await markPathsRead(services.db, userId, [HANDICAP_REMINDER_PATH]);
    return context.json(await getUser(services, userId));
  })
  .put('/reminders', requireUser, validateInput('json', reminderSettingsSchema), async (context) => {
    const { services, userId } = context.var;
    await saveReminderDays(services.db, userId, context.req.valid('json').reminderDays);
    return context.json(await getUser(services, userId));
  });
