import {
  findUserMember,
  isOrganizer,
  listCurrentMembers,
  type EventMember,
  type Expense,
  type ExpenseBook,
  type Payment,
} from '@golf/core';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { getTodayDate } from '../../ui/format-date';
import { Row } from '../../ui/layout';
import { ConversionSheet } from './conversion-sheet';
import { ExpenseSheet, type ExpenseDraft } from './expense-sheet';
import { SettleUpSheet } from './settle-up-sheet';
import { listBookCurrencies, useExpenseBook } from './use-expense-book';

type OpenSheet = { type: 'new'; draft: ExpenseDraft } | { type: 'settleUp' } | { type: 'conversion' };

function MemberActions({ book, member }: { book: ExpenseBook; member: EventMember }): ReactNode {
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
      <Row>
        {book.expenses.length > 0 && <Button label="Settle up" variant="secondary" isFlexible onPress={openSettleUp} />}
        <Button label="Add expense" isFlexible onPress={addExpense} />
      </Row>
      {sheet?.type === 'new' && (
        <ExpenseSheet
          book={book}
          draft={sheet.draft}
          onClose={sheet.draft.kind === 'repayment' ? openSettleUp : closeSheet}
        />
      )}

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

/** The footer of an event's Expenses tab. */
export function ExpenseFooter({ eventId }: { eventId: string }): ReactNode {
  const { userId } = useAccount();
  const { data: book } = useExpenseBook(eventId);
  const member = book && findUserMember(book, userId);
  return member && <MemberActions book={book} member={member} />;
}
