import { expenseFormSchema, toExpenseFormValues, type ExpenseBook, type SaveExpenseRequest } from '@golf/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { describeError } from '../../api/errors';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { DateField } from '../../ui/date-field';
import { FormField, useSchemaForm } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { showError, showToast } from '../../ui/toasts';
import { AmountField } from './amount-field';
import { CurrencyField } from './currency-field';
import { MemberField } from './member-field';
import { SplitFields } from './split-fields';
import { listBookCurrencies, useExpenseActions } from './use-expense-book';

/** A stored expense, or a new one with `revision` 0. */
export type ExpenseDraft = SaveExpenseRequest & { id: string };

interface ExpenseSheetProps {
  book: ExpenseBook;
  draft: ExpenseDraft;
  onClose(): void;
}

export function ExpenseSheet({ book, draft, onClose }: ExpenseSheetProps): ReactNode {
  const { saveExpense, deleteExpense } = useExpenseActions(book.eventId);
  // The form has a share field for each member, so the list stays as it was on opening.
  const [members] = useState(book.members);
  const { control, formState, submitForm, isSubmitting, formError } = useSchemaForm({
    schema: expenseFormSchema,
    defaultValues: toExpenseFormValues(draft, members),
    onSubmit: (request) => saveExpense(draft.id, request).then(onClose),
  });
  const payerField = useController({ control, name: 'payerId' }).field;
  const recipientField = useController({ control, name: 'memberIds' }).field;
  const dateField = useController({ control, name: 'date' }).field;
  const deletion = useMutation({
    mutationFn: () => deleteExpense(draft.id),
    onSuccess: () => {
      onClose();
      showToast(`Deleted the ${draft.kind}`, () => saveExpense(draft.id, { ...draft, revision: 0 }).catch(showError));
    },
  });

  const isNew = draft.revision === 0;
  const deletionError = deletion.error && describeError(deletion.error);
  return (
    <Sheet
      title={`${isNew ? 'New' : 'Edit'} ${draft.kind}`}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <Banner
            message={formError ?? formState.errors.split?.message ?? formState.errors.date?.message ?? deletionError}
          />
          <Button label={`Save ${draft.kind}`} isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <AmountField control={control} name="amount" label="Amount" />
      <CurrencyField control={control} usedCurrencies={listBookCurrencies(book)} />
      <FormField
        control={control}
        name="note"
        label="Note"
        placeholder={draft.kind === 'expense' ? 'Green fees, dinner, the minibus' : ''}
      />
      <MemberField label="Paid by" members={members} memberId={payerField.value} onChange={payerField.onChange} />
      {draft.kind === 'expense' ? (
        <SplitFields control={control} members={members} />
      ) : (
        <MemberField
          label="Paid to"
          members={members}
          memberId={recipientField.value[0]}
          onChange={(memberId) => recipientField.onChange([memberId])}
        />
      )}
      <DateField label="Date" value={dateField.value} onChange={dateField.onChange} />
      {!isNew && (
        <Button
          label={`Delete ${draft.kind}`}
          variant="plainDanger"
          isBusy={deletion.isPending}
          onPress={deletion.mutate}
        />
      )}
    </Sheet>
  );
}
