import type { ReactNode } from 'react';
import { ChoiceGroup } from './choice-group';

interface RuleChoiceProps<Value> {
  label: string;
  value: Value;
  options: [value: NoInfer<Value>, label: string, explanation: string][];
  onChange(value: NoInfer<Value>): void;
}

/** A choice that explains the selected option. */
export function RuleChoice<Value>({ options, ...props }: RuleChoiceProps<Value>): ReactNode {
  const choices = options.map(([value, label, explanation]) => ({ value, label, explanation }));
  return (
    <ChoiceGroup choices={choices} hint={choices.find(({ value }) => value === props.value)?.explanation} {...props} />
  );
}
