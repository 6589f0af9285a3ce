import { formatCount, getEventMember, getItem, listExpenseShares, type Expense, type ExpenseBook } from '@golf/core';
import type { ReactNode } from 'react';
import { formatDate } from '../../ui/format-date';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { formatMoney } from './format-money';

interface ExpenseRowProps {
  book: ExpenseBook;
  expense: Expense;
  onPress?(): void;
}

function describePayment(book: ExpenseBook, expense: Expense): string {
  const payerName = getEventMember(book, expense.payerId).name;
  const shares = listExpenseShares(expense);
  const firstName = getEventMember(book, getItem(shares, 0).memberId).name;
  if (expense.kind === 'repayment') return `${payerName} repaid ${firstName}`;
  return `${payerName} paid for ${shares.length === 1 ? firstName : formatCount(shares.length, 'person', 'people')}`;
}

export function ExpenseRow({ book, expense, onPress }: ExpenseRowProps): ReactNode {
  const isRepayment = expense.kind === 'repayment';
  return (
    <ListRow
      title={expense.note || (isRepayment ? 'Repayment' : 'Expense')}
      subtitle={`${describePayment(book, expense)}\n${formatDate(expense.date)}`}
      trailing={
        <Text variant="heading" color={isRepayment ? 'positive' : 'text'}>
          {formatMoney(expense.amountMinor, expense.currency)}
        </Text>
      }
      onPress={onPress}
    />
  );
}
