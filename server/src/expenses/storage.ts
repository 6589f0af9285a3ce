import { createLedgers, settleLedgers } from '@golf/core';
import type { CurrencyConversion, Expense, ExpenseBook, GolfEvent } from '@golf/core';
import type { Knex } from 'knex';

/** The caller may add conditions. Amounts are within the safe integers, so a double holds them exactly. */
export function selectExpenses(db: Knex): Knex.QueryBuilder<Record<string, unknown>, Expense[]> {
  return db('expenses')
    .select<Expense[]>(
      'expenses.id',
      'revision',
      'kind',
      'recorder_id as recorderId',
      'payer_id as payerId',
      db.raw('amount_minor::double precision as "amountMinor"'),
      'currency',
      'split',
      'note',
      'date',
    )
    .orderByRaw('date desc, expenses.sequence desc');
}

export async function getExpenseBook(
  db: Knex,
  { id: eventId, name: eventName, members }: GolfEvent,
): Promise<ExpenseBook> {
  const expenses = await selectExpenses(db).where('event_id', eventId);
  const row = await db('currency_conversions')
    .where('event_id', eventId)
    .first<{ conversion: CurrencyConversion } | undefined>('conversion');
  const conversion = row?.conversion ?? null;
  const ledgers = createLedgers({ members }, expenses);
  return {
    eventId,
    eventName,
    members,
    expenses,
    conversion,
    ledgers,
    settlements: settleLedgers(ledgers, conversion),
  };
}

export async function saveConversion(trx: Knex, eventId: string, conversion: CurrencyConversion | null): Promise<void> {
  await trx('currency_conversions').where('event_id', eventId).delete();
  if (conversion)
    await trx('currency_conversions').insert({ event_id: eventId, conversion: JSON.stringify(conversion) });
}
