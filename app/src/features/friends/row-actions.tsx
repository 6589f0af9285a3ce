import type { AccountPerson } from '@golf/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { match } from 'ts-pattern';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { useRelationshipMutation, type RelationshipAction } from './use-relationship-mutation';

const styles = StyleSheet.create({
  ownLine: { width: '100%', paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingBottom: SPACING.md },
});

/** The buttons of an account's row. The two answers to a request wrap onto a line of their own. */
export function RowActions({ account: { id, name, relationship } }: { account: AccountPerson }): ReactNode {
  const mutation = useRelationshipMutation(id);
  const isRequest = relationship === 'requestReceived';
  const renderButton = (action: RelationshipAction, label: string, accessibilityLabel: string): ReactNode => (
    <Button
      label={label}
      accessibilityLabel={accessibilityLabel}
      variant={action === 'accept' ? 'secondary' : 'plain'}
      icon={action === 'accept' ? Check : undefined}
      isFlexible={isRequest}
      isDisabled={mutation.isPending}
      onPress={() => mutation.mutate(action)}
    />
  );
  return match(relationship)
    .with('none', () => renderButton('request', 'Add', `Add ${name} as a friend`))
    .with('requestSent', () => renderButton('remove', 'Cancel', `Cancel the request to ${name}`))
    .with('blocked', () => renderButton('unblock', 'Unblock', `Unblock ${name}`))
    .with('requestReceived', () => (
      <Row style={styles.ownLine}>
        {renderButton('decline', 'Decline', `Decline ${name}`)}
        {renderButton('accept', 'Accept', `Accept ${name}`)}
      </Row>
    ))
    .with('friend', () => null)
    .exhaustive();
}
