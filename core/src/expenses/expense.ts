import { z } from 'zod';
import { hasDuplicates, sumNumbers } from '../collections';
import { isOrganizer, type EventMember } from '../events/event';
import { createOptionalTextSchema, dateSchema, idSchema } from '../input/schemas';
import { currencySchema } from './currency';
import { MAX_AMOUNT_MINOR } from './typed-amount';

export const EXPENSE_LIMITS = {
  expensesPerEvent: 1000,
  currenciesPerEvent: 10,
  peoplePerSplit: 500,
  noteLength: 120,
} as const;

const amountMinorSchema = z
  .int()
  .min(1, 'Enter an amount above zero.')
  .max(MAX_AMOUNT_MINOR, 'That amount is too large.');

const shareSchema = z.object({ memberId: idSchema, amountMinor: amountMinorSchema });

const splitSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('equal'),
    memberIds: z.array(idSchema).max(EXPENSE_LIMITS.peoplePerSplit),
  }),
  z.object({
    type: z.literal('amounts'),
    shares: z.array(shareSchema).max(EXPENSE_LIMITS.peoplePerSplit),
  }),
]);

const expenseFieldsSchema = z.object({
  /** A repayment's split holds only its recipient. */
  kind: z.enum(['expense', 'repayment']),
  payerId: idSchema,
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  split: splitSchema,
  note: createOptionalTextSchema(EXPENSE_LIMITS.noteLength),
  date: dateSchema,
});

type ExpenseShare = z.infer<typeof shareSchema>;
export type ExpenseSplit = z.infer<typeof splitSchema>;
export type ExpenseInput = z.infer<typeof expenseFieldsSchema>;

export interface Expense extends ExpenseInput {
  id: string;
  /** Counts the saves of this expense. */
  revision: number;
  /** The member who added it. */
  recorderId: string;
}

export function canEditExpense(member: EventMember, expense: Expense): boolean {
  return isOrganizer(member) || member.id === expense.recorderId || member.id === expense.payerId;
}

/** In an equal split, the minor units left over go one each to the first people listed. */
export function listExpenseShares({ amountMinor, split }: Pick<ExpenseInput, 'amountMinor' | 'split'>): ExpenseShare[] {
  if (split.type === 'amounts') return split.shares;
  const personCount = split.memberIds.length;
  return split.memberIds.map((memberId, index) => ({
    memberId,
    amountMinor: Math.floor(amountMinor / personCount) + (index < amountMinor % personCount ? 1 : 0),
  }));
}

function findSplitError(expense: ExpenseInput): string | null {
  const shares = listExpenseShares(expense);
  const memberIds = shares.map((share) => share.memberId);
  if (memberIds.length === 0) return 'Choose who it was for.';
  if (hasDuplicates(memberIds)) return 'Each person can have only one share.';
  if (sumNumbers(shares.map((share) => share.amountMinor)) !== expense.amountMinor)
    return 'The shares must add up to the amount.';
  if (expense.kind === 'repayment' && (memberIds.length !== 1 || memberIds.includes(expense.payerId)))
    return 'A repayment goes to one other person.';
  return null;
}

/** `revision` is that of the expense being replaced, or 0 for a new one. */
export const saveExpenseRequestSchema = expenseFieldsSchema
  .extend({ revision: z.int32().min(0) })
  .superRefine((expense, context) => {
    const message = findSplitError(expense);
    if (message) context.addIssue({ code: 'custom', path: ['split'], message });
  });

export type SaveExpenseRequest = z.infer<typeof saveExpenseRequestSchema>;
