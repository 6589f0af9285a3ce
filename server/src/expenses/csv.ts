import { getEventMember, listExpenseShares, toMajorUnits, type ExpenseBook } from '@golf/core';
import { createCsv, type CsvCell } from '../http/csv';

/** One table with a column for each member: expenses and repayments oldest first, then balances, then payments to make. */
export function createExpensesCsv({ members, expenses, settlements }: ExpenseBook): string {
  const getName = (memberId: string): string => getEventMember({ members }, memberId).name;
  const createMemberCells = (amountsMinor: Record<string, number>, currency: string): CsvCell[] =>
    members.map(({ id }) => (amountsMinor[id] === undefined ? undefined : toMajorUnits(amountsMinor[id], currency)));

  const expenseLines = [...expenses].reverse().map((expense) => {
    const { kind, date, note, payerId, amountMinor, currency } = expense;
    const shares = Object.fromEntries(listExpenseShares(expense).map((share) => [share.memberId, share.amountMinor]));
    const type = kind === 'repayment' ? 'Repayment' : 'Expense';
    const amount = toMajorUnits(amountMinor, currency);
    return [type, date, note, getName(payerId), amount, currency, ...createMemberCells(shares, currency)];
  });
  const balanceLines = settlements.map(({ currency, convertedCurrencies, balances }) => {
    const note = convertedCurrencies.length > 0 ? `Includes ${convertedCurrencies.join(', ')}` : '';
    return ['Balance', '', note, '', '', currency, ...createMemberCells(balances, currency)];
  });
  const paymentLines = settlements.flatMap(({ currency, payments }) =>
    payments.map(({ from, to, amountMinor }) => {
      const amount = toMajorUnits(amountMinor, currency);
      const recipientCells = createMemberCells({ [to]: amountMinor }, currency);
      return ['To pay', '', `To ${getName(to)}`, getName(from), amount, currency, ...recipientCells];
    }),
  );
  const headers = ['Type', 'Date', 'Note', 'Payer', 'Amount', 'Currency', ...members.map(({ name }) => name)];
  return createCsv([headers, ...expenseLines, ...balanceLines, ...paymentLines]);
}
