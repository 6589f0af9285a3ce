import { sumNumbers } from '../collections';
import { getCreditedMember, type GolfEvent } from '../events/event';
import { convertBalances, type CurrencyConversion } from './conversion';
import { EXPENSE_LIMITS, listExpenseShares, type Expense, type ExpenseInput } from './expense';
import { MAX_EXACT_BALANCE_COUNT, settleUp, type Balances, type Payment } from './settle-up';

/** Keeps the sum of all of an event's converted currencies within the safe integers. */
const MAX_CONVERTED_TOTAL_MINOR = Number.MAX_SAFE_INTEGER / EXPENSE_LIMITS.currenciesPerEvent;

export interface LedgerRow {
  memberId: string;
  paidMinor: number;
  shareMinor: number;
  /** Repayments made less repayments received. */
  repaidMinor: number;
}

/** Who paid and who owes in one currency, before any conversion. */
interface Ledger {
  currency: string;
  totalMinor: number;
  rows: LedgerRow[];
}

export interface CurrencySettlement {
  currency: string;
  /** The other currencies whose balances are included at the organizer's rates. */
  convertedCurrencies: string[];
  balances: Balances;
  payments: Payment[];
  /** True when no shorter list of payments exists. */
  isFewest: boolean;
}

/** An event's expenses and all that is derived from them. */
export interface ExpenseBook extends Pick<GolfEvent, 'members'> {
  eventId: string;
  eventName: string;
  /** Newest first. */
  expenses: Expense[];
  conversion: CurrencyConversion | null;
  ledgers: Ledger[];
  settlements: CurrencySettlement[];
}

/** Positive when the member is owed money. */
function getLedgerBalance({ paidMinor, shareMinor, repaidMinor }: LedgerRow): number {
  return paidMinor - shareMinor + repaidMinor;
}

function createLedger(
  currency: string,
  expenses: readonly ExpenseInput[],
  creditedIds: ReadonlyMap<string, string>,
): Ledger {
  const rowsByMemberId = new Map<string, LedgerRow>();
  const getRow = (namedId: string): LedgerRow => {
    const memberId = creditedIds.get(namedId) ?? namedId;
    const row = rowsByMemberId.get(memberId) ?? { memberId, paidMinor: 0, shareMinor: 0, repaidMinor: 0 };
    rowsByMemberId.set(memberId, row);
    return row;
  };
  for (const expense of expenses) {
    if (expense.currency !== currency) continue;
    const isRepayment = expense.kind === 'repayment';
    getRow(expense.payerId)[isRepayment ? 'repaidMinor' : 'paidMinor'] += expense.amountMinor;
    for (const { memberId, amountMinor } of listExpenseShares(expense)) {
      if (isRepayment) getRow(memberId).repaidMinor -= amountMinor;
      else getRow(memberId).shareMinor += amountMinor;
    }
  }
  const rows = [...rowsByMemberId.values()].sort((left, right) => getLedgerBalance(right) - getLedgerBalance(left));
  return { currency, totalMinor: sumNumbers(rows.map((row) => row.paidMinor)), rows };
}

/** Returns one ledger for each currency of `expenses`, in alphabetical order. */
export function createLedgers(event: Pick<GolfEvent, 'members'>, expenses: readonly ExpenseInput[]): Ledger[] {
  const creditedIds = new Map(event.members.map((member) => [member.id, getCreditedMember(event, member).id]));
  const currencies = [...new Set(expenses.map((expense) => expense.currency))].sort();
  return currencies.map((currency) => createLedger(currency, expenses, creditedIds));
}

/** A ledger stays in its own currency when it has no rate, or when the converted amounts would lose precision. */
function convertLedger(
  { currency, rows }: Ledger,
  conversion: CurrencyConversion | null,
): { sourceCurrency: string; currency: string; balances: Balances } {
  const balances = Object.fromEntries(rows.map((row) => [row.memberId, getLedgerBalance(row)]));
  const unconverted = { sourceCurrency: currency, currency, balances };
  const rate = conversion?.rates.find((entry) => entry.currency === currency)?.rate;
  if (!conversion || rate === undefined) return unconverted;
  const convertedBalances = convertBalances(balances, currency, conversion.targetCurrency, rate);
  if (sumNumbers(Object.values(convertedBalances).map(Math.abs)) > MAX_CONVERTED_TOTAL_MINOR) return unconverted;
  return { sourceCurrency: currency, currency: conversion.targetCurrency, balances: convertedBalances };
}

/** Currencies settle separately, except those for which `conversion` has a rate. */
export function settleLedgers(ledgers: readonly Ledger[], conversion: CurrencyConversion | null): CurrencySettlement[] {
  const convertedLedgers = ledgers.map((ledger) => convertLedger(ledger, conversion));
  return [...new Set(convertedLedgers.map((ledger) => ledger.currency))].map((currency) => {
    const includedLedgers = convertedLedgers.filter((ledger) => ledger.currency === currency);
    const balances: Balances = {};
    for (const [memberId, amountMinor] of includedLedgers.flatMap((ledger) => Object.entries(ledger.balances)))
      balances[memberId] = (balances[memberId] ?? 0) + amountMinor;
    return {
      currency,
      convertedCurrencies: includedLedgers.map((ledger) => ledger.sourceCurrency).filter((code) => code !== currency),
      balances,
      payments: settleUp(balances),
      isFewest: Object.values(balances).filter((balance) => balance !== 0).length <= MAX_EXACT_BALANCE_COUNT,
    };
  });
}
