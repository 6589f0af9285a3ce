import {
  currencySchema,
  formatAmountInput,
  parseAmount,
  type ExpenseFormValues,
  type SaveExpenseRequest,
} from '@golf/core';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { ChoiceGroup } from '../../ui/choice-group';
import { FormField } from '../../ui/form';
import { Column } from '../../ui/layout';
import { formatMoney } from './format-money';

export type ExpenseControl = Control<ExpenseFormValues, unknown, SaveExpenseRequest>;

interface AmountFieldProps {
  control: ExpenseControl;
  name: 'amount' | `shares.${string}`;
  label: string;
}

/** Offers both readings of an ambiguous amount such as "1,234". */
export function AmountField({ control, name, label }: AmountFieldProps): ReactNode {
  const { field } = useController({ control, name });
  const { data: currency } = currencySchema.safeParse(useWatch({ control, name: 'currency' }));
  const amount = currency === undefined ? null : parseAmount(field.value, currency);
  return (
    <Column gap="sm">
      <FormField control={control} name={name} label={label} inputMode="decimal" />
      {currency !== undefined && amount?.type === 'ambiguous' && (
        <ChoiceGroup
          label="Which do you mean?"
          choices={amount.candidatesMinor.map((value) => ({ value, label: formatMoney(value, currency) }))}
          value={undefined}
          onChange={(amountMinor) => field.onChange(formatAmountInput(amountMinor, currency))}
        />
      )}
    </Column>
  );
}
