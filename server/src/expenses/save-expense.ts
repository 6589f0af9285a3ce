import { isDeepStrictEqual } from 'node:util';
import { ApiError, canEditExpense, EXPENSE_LIMITS, listExpenseShares } from '@golf/core';
import type { EventMember, Expense, ExpenseInput, GolfEvent, SaveExpenseRequest } from '@golf/core';
import type { Knex } from 'knex';
import { selectExpenses } from './storage';

/** `event` is locked for the duration of `trx`, and `member` is the caller. */
export interface ExpenseWrite {
  trx: Knex;
  event: GolfEvent;
  member: EventMember;
}

async function findEditableExpense({ trx, event, member }: ExpenseWrite, id: string): Promise<Expense | undefined> {
  const [expense] = await selectExpenses(trx).where({ event_id: event.id, id });
  if (expense && !canEditExpense(member, expense))
    throw new ApiError('forbidden', 'Only an organizer, the payer or whoever added it can change this.');
  return expense;
}

/** Members who left may be named, because they keep their balances. */
function requireKnownMembers(event: GolfEvent, expense: ExpenseInput): void {
  const memberIds = new Set(event.members.map((member) => member.id));
  if (!memberIds.has(expense.payerId)) throw new ApiError('invalid', 'The payer must be in the event.', 'payerId');
  if (!listExpenseShares(expense).every((share) => memberIds.has(share.memberId)))
    throw new ApiError('invalid', 'Everyone in the split must be in the event.', 'split');
}

async function requireWithinLimits({ trx, event }: ExpenseWrite, id: string, currency: string): Promise<void> {
  const otherCurrencies: string[] = await trx('expenses')
    .where('event_id', event.id)
    .whereNot({ id })
    .pluck('currency');
  const { expensesPerEvent, currenciesPerEvent } = EXPENSE_LIMITS;
  if (otherCurrencies.length >= expensesPerEvent)
    throw new ApiError('invalid', `An event has at most ${expensesPerEvent} expenses and repayments.`);
  if (new Set([currency, ...otherCurrencies]).size > currenciesPerEvent)
    throw new ApiError('invalid', `An event uses at most ${currenciesPerEvent} currencies.`, 'currency');
}

/** Creates or replaces the expense. Repeating a request that already succeeded changes nothing. */
export async function saveExpense(
  write: ExpenseWrite,
  id: string,
  { revision, ...input }: SaveExpenseRequest,
): Promise<void> {
  const { trx, event, member } = write;
  const stored = await findEditableExpense(write, id);
  if (stored && isDeepStrictEqual(stored, { ...stored, ...input })) return;
  if (!stored && revision > 0) throw new ApiError('gone', 'Someone has deleted this. Close it and add it again.');
  if (stored && stored.revision !== revision)
    throw new ApiError('conflict', 'This has changed since you opened it. Close it to see the latest version.');
  requireKnownMembers(event, input);
  await requireWithinLimits(write, id, input.currency);

  await trx('expenses')
    .insert({
      event_id: event.id,
      id,
      revision: revision + 1,
      kind: input.kind,
      recorder_id: stored?.recorderId ?? member.id,
      payer_id: input.payerId,
      amount_minor: input.amountMinor,
      currency: input.currency,
      split: JSON.stringify(input.split),
      note: input.note,
      date: input.date,
    })
    .onConflict(['event_id', 'id'])
    .merge();
}

export async function deleteExpense(write: ExpenseWrite, id: string): Promise<void> {
  if (await findEditableExpense(write, id))
    await write.trx('expenses').where({ event_id: write.event.id, id }).delete();
}
