import { conversionFormSchema, type CurrencyConversion, type ExpenseBook } from '@golf/core';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ChoiceGroup } from '../../ui/choice-group';
import { FormField, useSchemaForm } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { listBookCurrencies, useExpenseActions } from './use-expense-book';

function toRateTexts(currencies: readonly string[], rates: CurrencyConversion['rates'] = []): Record<string, string> {
  return Object.fromEntries(
    currencies.map((currency) => [currency, String(rates.find((entry) => entry.currency === currency)?.rate ?? '')]),
  );
}

export function ConversionSheet({ book, onClose }: { book: ExpenseBook; onClose(): void }): ReactNode {
  const { saveConversion } = useExpenseActions(book.eventId);
  const [currencies] = useState(() => listBookCurrencies(book));
  const { control, setValue, formState, submitForm, isSubmitting, formError } = useSchemaForm({
    schema: conversionFormSchema,
    defaultValues: {
      targetCurrency: book.conversion?.targetCurrency ?? currencies[0],
      rates: toRateTexts(currencies, book.conversion?.rates),
    },
    onSubmit: (conversion) => saveConversion(conversion).then(onClose),
  });
  const targetField = useController({ control, name: 'targetCurrency' }).field;
  // A rate into one currency is wrong for any other.
  const selectTarget = (currency: string): void => {
    if (currency !== targetField.value) setValue('rates', toRateTexts(currencies));
    targetField.onChange(currency);
  };
  return (
    <Sheet
      title="Settle in one currency"
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save rates" isBusy={isSubmitting} onPress={submitForm} />}
    >
      <ChoiceGroup
        label="Settle in"
        choices={currencies.map((value) => ({ value, label: value }))}
        value={targetField.value}
        onChange={selectTarget}
      />
      {currencies
        .filter((currency) => currency !== targetField.value)
        .map((currency) => (
          <FormField
            key={currency}
            control={control}
            name={`rates.${currency}`}
            label={`1 ${currency} in ${targetField.value}`}
            inputMode="decimal"
          />
        ))}
      <Text variant="caption" color="textMuted">
        A currency without a rate settles by itself.
      </Text>
      <Banner message={formError} />
    </Sheet>
  );
}
