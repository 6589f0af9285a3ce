import { currencySchema, formatCount, parseAmount, sumNumbers, type EventMember } from '@golf/core';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceGroup } from '../../ui/choice-group';
import { Disclosure } from '../../ui/disclosure';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { AmountField, type ExpenseControl } from './amount-field';
import { formatMoney } from './format-money';
import { getMemberLabel } from './member-field';

interface SplitFieldsProps {
  control: ExpenseControl;
  members: readonly EventMember[];
}

const SPLIT_CHOICES = [
  { value: 'equal', label: 'Equally' },
  { value: 'amounts', label: 'By amounts' },
];

function EqualSplitFields({ control, members }: SplitFieldsProps): ReactNode {
  const { value: memberIds, onChange } = useController({ control, name: 'memberIds' }).field;
  const currentIds = members.filter((member) => !member.hasLeft).map((member) => member.id);
  const isEveryone = currentIds.every((id) => memberIds.includes(id));
  const count = formatCount(memberIds.length, 'person', 'people');
  const toggleMember = (memberId: string): void =>
    onChange(memberIds.includes(memberId) ? memberIds.filter((id) => id !== memberId) : [...memberIds, memberId]);
  return (
    <Disclosure title="Split among" summary={isEveryone ? `Everyone, ${count}` : count}>
      <View>
        <ListRow
          title="Everyone"
          isMultiSelect
          isSelected={isEveryone}
          onPress={() => onChange(isEveryone ? [] : currentIds)}
        />
        {members.map((member) => (
          <ListRow
            key={member.id}
            title={getMemberLabel(member)}
            isMultiSelect
            isSelected={memberIds.includes(member.id)}
            onPress={() => toggleMember(member.id)}
          />
        ))}
      </View>
    </Disclosure>
  );
}

function describeRemainder(amount: string, shares: readonly string[], currency: string): string {
  const toMinorUnits = (text: string): number => {
    const parsed = parseAmount(text, currency);
    return parsed.type === 'valid' ? parsed.amountMinor : 0;
  };
  const remainderMinor = toMinorUnits(amount) - sumNumbers(shares.map(toMinorUnits));
  return `${formatMoney(Math.abs(remainderMinor), currency)} ${remainderMinor < 0 ? 'too much' : 'left to share'}`;
}

function AmountSplitFields({ control, members }: SplitFieldsProps): ReactNode {
  const [amount, shares, typedCurrency] = useWatch({ control, name: ['amount', 'shares', 'currency'] });
  const { data: currency } = currencySchema.safeParse(typedCurrency);
  return (
    <>
      {members.map((member) => (
        <AmountField key={member.id} control={control} name={`shares.${member.id}`} label={getMemberLabel(member)} />
      ))}
      {currency !== undefined && (
        <Text variant="bodyStrong">{describeRemainder(amount, Object.values(shares), currency)}</Text>
      )}
    </>
  );
}

export function SplitFields(props: SplitFieldsProps): ReactNode {
  const { field } = useController({ control: props.control, name: 'split' });
  return (
    <>
      <ChoiceGroup label="Split" choices={SPLIT_CHOICES} value={field.value} onChange={field.onChange} />
      {field.value === 'equal' ? <EqualSplitFields {...props} /> : <AmountSplitFields {...props} />}
    </>
  );
}
