import { formatCount, getEventMember, getItem, listExpenseShares, type Expense, type ExpenseBook } from '@golf/core';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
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
  if (expense.kind === 'repayment') return `${payerName} paid ${firstName}`;
  return `${payerName} paid for ${shares.length === 1 ? firstName : formatCount(shares.length, 'person', 'people')}`;
}

export function ExpenseRow({ book, expense, onPress }: ExpenseRowProps): ReactNode {
  const isRepayment = expense.kind === 'repayment';
  return (
    <ListRow
      title={expense.note || (isRepayment ? 'Repayment' : 'Expense')}
      subtitle={`${describePayment(book, expense)} · ${formatDate(expense.date)}`}
      icon={isRepayment ? ArrowRightLeft : ReceiptText}
      trailing={<Text variant="heading">{formatMoney(expense.amountMinor, expense.currency)}</Text>}
      onPress={onPress}
    />
  );
}
