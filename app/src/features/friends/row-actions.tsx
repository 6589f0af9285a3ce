import type { AccountPerson } from '@golf/core';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { match } from 'ts-pattern';
import { Button, IconButton } from '../../ui/button';
import { useRelationshipMutation, type RelationshipAction } from './use-relationship-mutation';

/** The buttons at the end of an account's row. */
export function RowActions({ account: { id, name, relationship } }: { account: AccountPerson }): ReactNode {
  const mutation = useRelationshipMutation(id);
  const renderButton = (action: RelationshipAction, label: string, accessibilityLabel: string): ReactNode => (
    <Button
      label={label}
      accessibilityLabel={accessibilityLabel}
      variant="plain"
      isDisabled={mutation.isPending}
      onPress={() => mutation.mutate(action)}
    />
  );
  return match(relationship)
    .with('none', () => renderButton('request', 'Add', `Add ${name} as a friend`))
    .with('requestSent', () => renderButton('remove', 'Cancel', `Cancel the request to ${name}`))
    .with('blocked', () => renderButton('unblock', 'Unblock', `Unblock ${name}`))
    .with('requestReceived', () => (
      <>
        {renderButton('accept', 'Accept', `Accept ${name}`)}
        <IconButton
          icon={X}
          label={`Decline ${name}`}
          color="textMuted"
          isDisabled={mutation.isPending}
          onPress={() => mutation.mutate('decline')}
        />
      </>
    ))
    .with('friend', () => null)
    .exhaustive();
}
