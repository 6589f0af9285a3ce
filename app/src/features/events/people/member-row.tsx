import { formatHandicapIndex, isOrganizer, type EventMember } from '@golf/core';
import type { ReactNode } from 'react';
import { Avatar } from '../../../ui/avatar';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';

export function MemberRow({ member, onPress }: { member: EventMember; onPress?(): void }): ReactNode {
  const notes = [
    isOrganizer(member) && 'Organizer',
    member.userId === null && 'No account',
    member.teeName !== null && `${member.teeName} tee`,
  ];
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={notes.filter(Boolean).join(' · ')}
      trailing={
        <Text variant="figure" color="textMuted">
          {formatHandicapIndex(member.handicapIndex)}
        </Text>
      }
      onPress={onPress}
    />
  );
}
