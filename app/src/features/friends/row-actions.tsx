import type { AccountPerson } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { match } from 'ts-pattern';
import { Button } from '../../ui/button';
import { RequestButtons } from '../../ui/request-buttons';
import { SPACING } from '../../ui/theme';
import { useRelationshipMutation, type RelationshipAction } from './use-relationship-mutation';

const styles = StyleSheet.create({ action: { marginRight: SPACING.sm } });

/** The buttons of an account's row. The two answers to a request wrap onto a line of their own. */
export function RowActions({ account: { id, name, relationship } }: { account: AccountPerson }): ReactNode {
  const mutation = useRelationshipMutation(id);

  const renderButton = (action: RelationshipAction, label: string, accessibilityLabel: string): ReactNode => (
    <View style={styles.action}>
      <Button
        label={label}
        accessibilityLabel={accessibilityLabel}
        variant="plain"
        isDisabled={mutation.isPending}
        onPress={() => mutation.mutate(action)}
      />
    </View>
  );
  return match(relationship)
    .with('none', () => renderButton('request', 'Add', `Add ${name} as a friend`))
    .with('requestSent', () => renderButton('remove', 'Cancel', `Cancel the request to ${name}`))
    .with('blocked', () => renderButton('unblock', 'Unblock', `Unblock ${name}`))
    .with('requestReceived', () => (
      <RequestButtons
        requesterName={name}
        acceptLabel="Accept"
        isBusy={mutation.isPending}
        onAccept={() => mutation.mutate('accept')}
        onDecline={() => mutation.mutate('decline')}
      />
    ))
    .with('friend', () => null)
    .exhaustive();
}
