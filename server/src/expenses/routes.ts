import {
  currencyConversionSchema,
  idParamSchema,
  idSchema,
  saveExpenseRequestSchema,
  type ExpenseBook,
} from '@golf/core';
import { Hono } from 'hono';
import { z } from 'zod';
import { requireUser } from '../accounts/sessions';
import { requireEventMember, requireEventOrganizer, requireEventSubscription } from '../events/access';
import type { Requester } from '../events/change-event';
import { publishEventChange } from '../events/channel';
import { getEvent, lockEvent } from '../events/storage';
import type { AppEnv } from '../http/env';
import { validateInput } from '../http/validation';
import { createExpensesCsv } from './csv';
import { deleteExpense, saveExpense, type ExpenseWrite } from './save-expense';
import { getExpenseBook, saveConversion } from './storage';

/** In every route, `id` is the event's id. */
const expenseParamSchema = idParamSchema.extend({ expenseId: idSchema });
const conversionRequestSchema = z.object({ conversion: currencyConversionSchema.nullable() });

async function readExpenses({ services: { db, clock }, userId }: Requester, eventId: string): Promise<ExpenseBook> {
  const event = await getEvent(db, eventId, clock.now());
  requireEventMember(event, userId);
  return getExpenseBook(db, event);
}

/** Runs `applyWrite` for a member of a subscribed event, and returns the resulting book. */
function writeExpenses(
  { services, userId }: Requester,
  eventId: string,
  applyWrite: (write: ExpenseWrite) => Promise<void>,
): Promise<ExpenseBook> {
  return services.db.transaction(async (trx) => {
    const now = services.clock.now();
    const event = await lockEvent(trx, eventId, now);
    const member = requireEventMember(event, userId);
    await requireEventSubscription(trx, event, now);
    await applyWrite({ trx, event, member });
    await publishEventChange(trx, eventId);
    return getExpenseBook(trx, event);
  });
}

export const expenseRoutes = new Hono<AppEnv>()
  .get('/:id', requireUser, validateInput('param', idParamSchema), async (context) => {
    return context.json(await readExpenses(context.var, context.req.valid('param').id));
  })
  .get('/:id/csv', requireUser, validateInput('param', idParamSchema), async (context) => {
    return context.json({ csv: createExpensesCsv(await readExpenses(context.var, context.req.valid('param').id)) });
  })
  .put(
    '/:id/conversion',
    requireUser,
    validateInput('param', idParamSchema),
    validateInput('json', conversionRequestSchema),
    async (context) => {
      const book = await writeExpenses(context.var, context.req.valid('param').id, ({ trx, event }) => {
        requireEventOrganizer(event, context.var.userId);
        return saveConversion(trx, event.id, context.req.valid('json').conversion);
      });
      return context.json(book);
    },
  )
  .put(
    '/:id/entries/:expenseId',
    requireUser,
    validateInput('param', expenseParamSchema),
    validateInput('json', saveExpenseRequestSchema),
    async (context) => {
      const { id, expenseId } = context.req.valid('param');
      const request = context.req.valid('json');
      return context.json(await writeExpenses(context.var, id, (write) => saveExpense(write, expenseId, request)));
    },
  )
  .delete('/:id/entries/:expenseId', requireUser, validateInput('param', expenseParamSchema), async (context) => {
    const { id, expenseId } = context.req.valid('param');
    return context.json(await writeExpenses(context.var, id, (write) => deleteExpense(write, expenseId)));
  });
