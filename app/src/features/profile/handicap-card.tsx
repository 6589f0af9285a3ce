import { findDueReminder, formatHandicapIndex } from '@golf/core';
import { isToday } from 'date-fns/isToday';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount, useUser } from '../../account/context';
import { readJson } from '../../api/client';
import { Button } from '../../ui/button';
import { formatDate } from '../../ui/format-date';
import { Column, Panel, Row } from '../../ui/layout';
import { SlantedFill, Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { showToast } from '../../ui/toasts';
import { HandicapSheet } from './handicap-sheet';
import { useUserMutation } from './use-user-mutation';

const styles = StyleSheet.create({
  figure: { minWidth: 96, marginLeft: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

export function HandicapCard(): ReactNode {
  const { api } = useAccount();
  const user = useUser();
  const [isEditing, setIsEditing] = useState(false);
  const confirmMutation = useUserMutation((handicapIndex: number) =>
    readJson(api.me.handicap.$put({ json: { handicapIndex } })),
  );
  const confirmIndex = (): void =>
    confirmMutation.mutate(user.handicapIndex, { onSuccess: () => showToast('Handicap index confirmed') });

  return (
    <Panel isPadded>
      <Row gap="xl">
        <View style={styles.figure}>
          <SlantedFill color="sideA" />
          <Text variant="display" color="onSide" isCentered>
            {formatHandicapIndex(user.handicapIndex)}
          </Text>
        </View>
        <Column gap="xxs" isFlexible>
          <Text variant="bodyStrong">Handicap index</Text>
          <Text variant="caption" color="textMuted">
            Updated {isToday(user.handicapUpdatedAt) ? 'today' : formatDate(user.handicapUpdatedAt)}
          </Text>
          {findDueReminder(user, Date.now()) && (
            <Row>
              <Tag label="Due a check" />
            </Row>
          )}
        </Column>
      </Row>
      <Row>
        <Button
          label="Still right"
          variant="secondary"
          icon={Check}
          isFlexible
          isBusy={confirmMutation.isPending}
          onPress={confirmIndex}
        />
        <Button
          label="Update"
          accessibilityLabel="Update handicap index"
          isFlexible
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {isEditing && <HandicapSheet onClose={() => setIsEditing(false)} />}
    </Panel>
  );
}
