import type { EventMember } from '@golf/core';
import type { ReactNode } from 'react';
import { ChoiceGroup } from '../../ui/choice-group';
import { Disclosure } from '../../ui/disclosure';

interface MemberFieldProps {
  label: string;
  members: readonly EventMember[];
  memberId: string | undefined;
  onChange(memberId: string): void;
}

export function getMemberLabel({ name, hasLeft }: EventMember): string {
  return hasLeft ? `${name} (left)` : name;
}

export function MemberField({ label, members, memberId, onChange }: MemberFieldProps): ReactNode {
  const choices = members.map((member) => ({ value: member.id, label: getMemberLabel(member) }));
  const summary = choices.find((choice) => choice.value === memberId)?.label ?? 'Choose someone';
  // The key collapses the disclosure once a member is chosen.
  return (
    <Disclosure key={memberId} title={label} summary={summary}>
      <ChoiceGroup label={label} isLabelHidden choices={choices} value={memberId} onChange={onChange} />
    </Disclosure>
  );
}
