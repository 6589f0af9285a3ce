import { z } from 'zod';
import type { EventMember } from '../events/event';
import { currencySchema } from './currency';
import { listExpenseShares, saveExpenseRequestSchema, type ExpenseSplit, type SaveExpenseRequest } from './expense';
import { formatAmountInput, parseAmount } from './typed-amount';

const formValuesSchema = z.object({
  kind: z.enum(['expense', 'repayment']),
  revision: z.number(),
  payerId: z.string(),
  amount: z.string(),
  currency: currencySchema,
  note: z.string(),
  date: z.string(),
  /** Selects `memberIds` or `shares`. Errors of the request's `split` appear on this field. */
  split: z.enum(['equal', 'amounts']),
  memberIds: z.array(z.string()),
  /** Typed amounts by member id. */
  shares: z.record(z.string(), z.string()),
});

export type ExpenseFormValues = z.infer<typeof formValuesSchema>;

/** Parses the typed amounts, then validates the result with the server's schema. */
export const expenseFormSchema = formValuesSchema
  .transform(({ amount, split: splitType, memberIds, shares: shareTexts, ...fields }, context) => {
    const parseField = (text: string, path: string[]): number => {
      const parsed = parseAmount(text, fields.currency);
      if (parsed.type === 'valid') return parsed.amountMinor;
      context.addIssue({
        code: 'custom',
        path,
        message: parsed.type === 'invalid' ? parsed.message : 'Choose which you mean.',
      });
      return NaN;
    };
    const amountMinor = parseField(amount, ['amount']);
    if (amountMinor === 0)
      context.addIssue({ code: 'custom', path: ['amount'], message: 'Enter an amount above zero.' });
    const shares = Object.entries(shareTexts)
      .filter(([, text]) => splitType === 'amounts' && text.trim() !== '')
      .map(([memberId, text]) => ({ memberId, amountMinor: parseField(text, ['shares', memberId]) }))
      .filter((share) => share.amountMinor > 0);
    const split: ExpenseSplit = splitType === 'equal' ? { type: splitType, memberIds } : { type: splitType, shares };
    return { ...fields, amountMinor, split };
  })
  .pipe(saveExpenseRequestSchema);

/** An `amountMinor` of 0 gives an empty amount field. */
export function toExpenseFormValues(expense: SaveExpenseRequest, members: readonly EventMember[]): ExpenseFormValues {
  const { kind, revision, payerId, currency, note, date, split } = expense;
  const formatField = (amountMinor = 0): string => (amountMinor === 0 ? '' : formatAmountInput(amountMinor, currency));
  const typedShares = split.type === 'amounts' ? split.shares : [];
  return {
    kind,
    revision,
    payerId,
    currency,
    note,
    date,
    amount: formatField(expense.amountMinor),
    split: kind === 'repayment' ? 'equal' : split.type,
    memberIds: listExpenseShares(expense).map((share) => share.memberId),
    shares: Object.fromEntries(
      members.map(({ id }) => [id, formatField(typedShares.find((share) => share.memberId === id)?.amountMinor)]),
    ),
  };
}
