import { findUserMember, isOrganizer, listCurrentMembers } from '@golf/core';
import type { EventMember, Expense, ExpenseBook, Payment } from '@golf/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { ExportCsvButton } from '../../ui/export-csv-button';
import { getTodayDate } from '../../ui/format-date';
import { Panel, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { EmptyState, QueryView } from '../../ui/states';
import { BalanceChart } from './balance-chart';
import { ConversionSheet } from './conversion-sheet';
import { ExpenseRow } from './expense-row';
import { ExpenseSheet, type ExpenseDraft } from './expense-sheet';
import { OwnBalance } from './own-balance';
import { SettleUpSheet } from './settle-up-sheet';
import { StoredExpenseSheet } from './stored-expense-sheet';
import { listBookCurrencies, useExpenseBook } from './use-expense-book';

const RECENT_EXPENSE_COUNT = 5;

type OpenSheet =
  | { type: 'new'; draft: ExpenseDraft }
  | { type: 'stored'; expense: Expense }
  | { type: 'settleUp' }
  | { type: 'conversion' };

function ExpenseOverview({ book, member }: { book: ExpenseBook; member: EventMember }): ReactNode {
  const { api } = useAccount();
  const { createId } = useServices();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const openSettleUp = (): void => setSheet({ type: 'settleUp' });

  const openDraft = (kind: Expense['kind'], memberIds: string[], overrides: Partial<ExpenseDraft> = {}): void => {
    const draft: ExpenseDraft = {
      id: createId(),
      revision: 0,
      kind,
      payerId: member.id,
      amountMinor: 0,
      currency: book.expenses[0]?.currency ?? '',
      split: { type: 'equal', memberIds },
      note: '',
      date: getTodayDate(),
    };
    setSheet({ type: 'new', draft: { ...draft, ...overrides } });
  };
  const addExpense = (): void =>
    openDraft(
      'expense',
      listCurrentMembers(book).map(({ id }) => id),
    );
  const recordPayment = ({ from, to, amountMinor }: Payment, currency: string): void =>
    openDraft('repayment', [to], { payerId: from, amountMinor, currency });

  return (
    <>
      {book.expenses.length === 0 ? (
        <EmptyState title="No expenses yet" message="Add what anyone pays for the group, then settle up at the end.">
          <Button label="Add expense" icon={Plus} onPress={addExpense} />
        </EmptyState>
      ) : (
        <>
          <OwnBalance book={book} memberId={member.id} />
          <Row>
            <Button label="Settle up" variant="secondary" isFlexible onPress={openSettleUp} />
            <Button label="Add expense" isFlexible onPress={addExpense} />
          </Row>
          <Section title="Latest">
            <Panel>
              {book.expenses.slice(0, RECENT_EXPENSE_COUNT).map((expense) => (
                <ExpenseRow
                  key={expense.id}
                  book={book}
                  expense={expense}
                  onPress={() => setSheet({ type: 'stored', expense })}
                />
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
            <BalanceChart key={settlement.currency} book={book} settlement={settlement} />
          ))}
          <ExportCsvButton
            subject="expenses"
            title={book.eventName}
            fetchCsv={() => readJson(api.expenses[':id'].csv.$get({ param: { id: book.eventId } }))}
          />
        </>
      )}
      {sheet?.type === 'new' && (
        <ExpenseSheet
          book={book}
          draft={sheet.draft}
          onClose={sheet.draft.kind === 'repayment' ? openSettleUp : closeSheet}
        />
      )}
      {sheet?.type === 'stored' && <StoredExpenseSheet book={book} expense={sheet.expense} onClose={closeSheet} />}
      {sheet?.type === 'conversion' && <ConversionSheet book={book} onClose={openSettleUp} />}
      {sheet?.type === 'settleUp' && (
        <SettleUpSheet book={book} memberId={member.id} onRecordPayment={recordPayment} onClose={closeSheet}>
          {isOrganizer(member) && listBookCurrencies(book).length > 1 && (
            <Button
              label="Settle in one currency"
              variant="secondary"
              onPress={() => setSheet({ type: 'conversion' })}
            />
          )}
          <Button label="Record another repayment" variant="plain" onPress={() => openDraft('repayment', [])} />
        </SettleUpSheet>
      )}
    </>
  );
}

export function EventExpenses({ eventId }: { eventId: string }): ReactNode {
  const { userId } = useAccount();
  return (
    <QueryView query={useExpenseBook(eventId)}>
      {(book) => {
        const member = findUserMember(book, userId);
        return member && <ExpenseOverview book={book} member={member} />;
      }}
    </QueryView>
  );
}
