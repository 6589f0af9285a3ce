import type { Person } from '@golf/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../ui/avatar';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { describePerson } from './describe-person';
import { RecordSummary } from './record-summary';
import { RowActions } from './row-actions';

const useStyles = createThemedStyles((colors) => ({
  row: {
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  link: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
}));

/** Opens the person's screen. Unlike a `ListRow`, it can also hold buttons. */
export function PersonRow({ person }: { person: Person }): ReactNode {
  const styles = useStyles();
  const hasActions = person.type === 'account' && person.relationship !== 'friend';
  return (
    <Row gap="xs" isWrapping style={styles.row}>
      <Touchable onPress={() => router.push(`/friend/${person.id}`)} style={styles.link}>
        <Avatar name={person.name} color={person.type === 'account' ? 'sideB' : 'level'} />
        <Column gap="xxs" isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {person.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {describePerson(person)}
          </Text>
        </Column>
        {!hasActions && <RecordSummary opponentId={person.id} />}
      </Touchable>
      {hasActions && <RowActions key={person.id} account={person} />}
    </Row>
  );
}
