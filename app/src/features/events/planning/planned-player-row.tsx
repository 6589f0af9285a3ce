import { findSubstitute, formatHandicapIndex, getEventMember, getPlannedPerson } from '@golf/core';
import type { ReactNode } from 'react';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import type { PlanProps } from '../event-gate';
import { TeamMark } from '../team-mark';

interface PlannedPlayerRowProps extends PlanProps {
  memberId: string;
  note?: string;
  onSelect?(memberId: string): void;
}

/** Returns "For Sam" when a substitute plays for the member. */
export function describeSubstitution({ event, plan }: PlanProps, memberId: string): string | undefined {
  return findSubstitute(plan, memberId) && `For ${getEventMember(event, memberId).name}`;
}

export function PlannedPlayerRow({ event, plan, memberId, note, onSelect }: PlannedPlayerRowProps): ReactNode {
  const { name, handicapIndex } = getPlannedPerson(event, plan, memberId);
  return (
    <ListRow
      leading={<TeamMark event={event} memberId={memberId} />}
      title={name}
      subtitle={[describeSubstitution({ event, plan }, memberId), note].filter(Boolean).join(' · ')}
      trailing={
        <Text variant="figure" color="textMuted">
          {formatHandicapIndex(handicapIndex)}
        </Text>
      }
      onPress={onSelect && (() => onSelect(memberId))}
    />
  );
}
