import type { AccountPerson } from '@golf/core';
import type { ReactNode } from 'react';
import { match } from 'ts-pattern';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useRelationshipMutation, type RelationshipAction } from './use-relationship-mutation';

interface FooterContent {
  caption: string;
  buttons: { label: string; action: RelationshipAction; variant: 'primary' | 'secondary' }[];
}

function getFooterContent({ name, relationship }: AccountPerson): FooterContent {
  return match(relationship)
    .returnType<FooterContent>()
    .with('requestReceived', () => ({
      caption: `${name} wants to be friends.`,
      buttons: [
        { label: 'Decline', action: 'decline', variant: 'secondary' },
        { label: 'Accept', action: 'accept', variant: 'primary' },
      ],
    }))
    .with('requestSent', () => ({
      caption: `Waiting for ${name} to accept.`,
      buttons: [{ label: 'Cancel request', action: 'remove', variant: 'secondary' }],
    }))
    .with('blocked', () => ({
      caption: `${name} can’t find you, send you requests or join your rounds.`,
      buttons: [{ label: 'Unblock', action: 'unblock', variant: 'secondary' }],
    }))
    .otherwise(() => ({
      caption: 'Friends add each other to rounds in one tap.',
      buttons: [{ label: 'Add friend', action: 'request', variant: 'primary' }],
    }));
}

/** The next step with an account that is not a friend. */
export function RelationshipFooter({ account }: { account: AccountPerson }): ReactNode {
  const mutation = useRelationshipMutation(account.id);
  const { caption, buttons } = getFooterContent(account);
  return (
    <>
      <Text variant="caption" color="textMuted" isCentered>
        {caption}
      </Text>
      <Row>
        {buttons.map(({ label, action, variant }) => (
          <Button
            key={action}
            label={label}
            variant={variant}
            isFlexible
            isDisabled={mutation.isPending}
            onPress={() => mutation.mutate(action)}
          />
        ))}
      </Row>
    </>
  );
}
