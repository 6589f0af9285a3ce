import { formatCount, formatHandicapIndex, getMeanHandicap, type EventMember, type EventTeam } from '@golf/core';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { TEAM_FILLS } from '../team-colors';

interface TeamHeaderProps {
  team: EventTeam;
  members: EventMember[];
  onEdit?(): void;
}

const styles = StyleSheet.create({ header: { padding: SPACING.sm, paddingLeft: SPACING.lg } });

export function TeamHeader({ team, members, onEdit }: TeamHeaderProps): ReactNode {
  return (
    <Row style={[styles.header, { backgroundColor: TEAM_FILLS[team.color] }]}>
      <Column gap="xxs" isFlexible>
        <Text variant="title" color="onSide" role="heading" aria-level={2}>
          {team.name}
        </Text>
        <Text variant="caption" color="onSide">
          {formatCount(members.length, 'player')}
          {members.length > 0 && ` · Average index ${formatHandicapIndex(getMeanHandicap(members))}`}
        </Text>
      </Column>
      {onEdit && <IconButton icon={Pencil} label={`Edit ${team.name}`} color="onSide" onPress={onEdit} />}
    </Row>
  );
}
