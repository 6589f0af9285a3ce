import { findUserMember, type Expense, type ExpenseBook } from '@golf/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { ExportCsvButton } from '../../ui/export-csv-button';
import { Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { EmptyState, QueryView } from '../../ui/states';
import { ExpenseRow } from './expense-row';
import { MemberBalances } from './member-balances';
import { OwnBalance } from './own-balance';
import { StoredExpenseSheet } from './stored-expense-sheet';
import { useExpenseBook } from './use-expense-book';

const RECENT_EXPENSE_COUNT = 5;

function ExpenseOverview({ book }: { book: ExpenseBook }): ReactNode {
  const { api, userId } = useAccount();
  const [openExpense, setOpenExpense] = useState<Expense | null>(null);
  const member = findUserMember(book, userId);
  if (book.expenses.length === 0)
    return (
      <EmptyState title="No expenses yet" message="Add what anyone pays for the group, then settle up at the end." />
    );

  return (
    <>
      {member && <OwnBalance book={book} memberId={member.id} />}
      <Section title="Latest">
        <Panel>
          {book.expenses.slice(0, RECENT_EXPENSE_COUNT).map((expense) => (
            <ExpenseRow key={expense.id} book={book} expense={expense} onPress={() => setOpenExpense(expense)} />
          ))}
          {book.expenses.length > RECENT_EXPENSE_COUNT && (
            <ListRow
              title={`See all ${book.expenses.length}`}
              onPress={() => router.push(`/event/${book.eventId}/expenses`)}
            />
          )}
        </Panel>
      </Section>
      {book.settlements.map((settlement) => (
        <MemberBalances key={settlement.currency} book={book} settlement={settlement} />
      ))}
      <ExportCsvButton
        subject="expenses"
        title={book.eventName}
        fetchCsv={() => readJson(api.expenses[':id'].csv.$get({ param: { id: book.eventId } }))}
      />
      {openExpense && <StoredExpenseSheet book={book} expense={openExpense} onClose={() => setOpenExpense(null)} />}
    </>
  );
}

export function EventExpenses({ eventId }: { eventId: string }): ReactNode {
  return <QueryView query={useExpenseBook(eventId)}>{(book) => <ExpenseOverview book={book} />}</QueryView>;
}
