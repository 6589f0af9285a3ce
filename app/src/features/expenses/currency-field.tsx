import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceGroup } from '../../ui/choice-group';
import { FormField } from '../../ui/form';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ExpenseControl } from './amount-field';

const COMMON_CURRENCIES = ['GBP', 'USD', 'EUR'];
const OTHER = 'Other';

export function CurrencyField({
  control,
  usedCurrencies,
}: {
  control: ExpenseControl;
  usedCurrencies: string[];
}): ReactNode {
  const { field, fieldState } = useController({ control, name: 'currency' });
  const [isOther, setIsOther] = useState(false);
  const selectCurrency = (choice: string): void => {
    setIsOther(choice === OTHER);
    field.onChange(choice === OTHER ? '' : choice);
  };
  return (
    <Column gap="sm">
      <ChoiceGroup
        label="Currency"
        choices={[...new Set([...COMMON_CURRENCIES, ...usedCurrencies, OTHER])].map((value) => ({
          value,
          label: value,
        }))}
        value={isOther ? OTHER : field.value}
        onChange={selectCurrency}
      />
      {isOther && (
        <FormField
          control={control}
          name="currency"
          label="Currency code"
          hint="Three letters, such as CAD or JPY."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {!isOther && fieldState.error && (
        <Text variant="caption" color="danger" role="alert">
          Choose a currency.
        </Text>
      )}
    </Column>
  );
}
