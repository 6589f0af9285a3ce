import type { Expense } from '@golf/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Panel } from '../../ui/layout';
import { goBack } from '../../ui/navigation';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { ExpenseRow } from './expense-row';
import { StoredExpenseSheet } from './stored-expense-sheet';
import { useExpenseBook } from './use-expense-book';

export function ExpenseListScreen(): ReactNode {
  const { data: book, error, refetch } = useExpenseBook(useLocalSearchParams<{ id: string }>().id);
  const [openExpense, setOpenExpense] = useState<Expense | null>(null);
  return (
    <Screen overline={book?.eventName} title="Expenses" layout="fixed" onBack={goBack}>
      <PagedList
        query={{ data: book?.expenses, error, refetch }}
        getKey={(expense) => expense.id}
        renderItem={(expense) => (
          <Panel>{book && <ExpenseRow book={book} expense={expense} onPress={() => setOpenExpense(expense)} />}</Panel>
        )}
        emptyState={<EmptyState title="No expenses yet" message="Add the first one on the event’s Expenses tab." />}
      />
      {book && openExpense && (
        <StoredExpenseSheet book={book} expense={openExpense} onClose={() => setOpenExpense(null)} />
      )}
    </Screen>
  );
}
