import {
  canEditExpense,
  findUserMember,
  getEventMember,
  listExpenseShares,
  type Expense,
  type ExpenseBook,
} from '@golf/core';
import type { ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { ExpenseRow } from './expense-row';
import { ExpenseSheet } from './expense-sheet';
import { formatMoney } from './format-money';
import { getMemberLabel } from './member-field';

interface StoredExpenseSheetProps {
  book: ExpenseBook;
  expense: Expense;
  onClose(): void;
}

/** Opens the editor for a member who may change `expense`, and its shares for anyone else. */
export function StoredExpenseSheet({ book, expense, onClose }: StoredExpenseSheetProps): ReactNode {
  const member = findUserMember(book, useAccount().userId);
  if (member && canEditExpense(member, expense)) return <ExpenseSheet book={book} draft={expense} onClose={onClose} />;
  return (
    <Sheet title="Shares" isFlush onClose={onClose}>
      <ExpenseRow book={book} expense={expense} />
      {listExpenseShares(expense).map(({ memberId, amountMinor }) => (
        <ListRow
          key={memberId}
          title={getMemberLabel(getEventMember(book, memberId))}
          trailing={<Text variant="figure">{formatMoney(amountMinor, expense.currency)}</Text>}
        />
      ))}
    </Sheet>
  );
}
