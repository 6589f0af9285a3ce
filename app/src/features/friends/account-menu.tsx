import type { AccountPerson } from '@golf/core';
import Ban from 'lucide-react-native/icons/ban';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { HeaderMenu } from '../../ui/header-menu';
import { ReportSheet } from './report-sheet';
import { useRelationshipMutation } from './use-relationship-mutation';

/** Removing and blocking ask first, because only the other player can restore a friendship. */
export function AccountMenu({ account }: { account: AccountPerson }): ReactNode {
  const { id, name, relationship } = account;
  const [isReporting, setIsReporting] = useState(false);
  const mutation = useRelationshipMutation(id);

  return (
    <>
      <HeaderMenu
        label="Player menu"
        title={name}
        items={[
          relationship === 'friend' && {
            icon: UserMinus,
            title: 'Remove friend',
            confirmation: {
              title: `Remove ${name}?`,
              message: 'You can no longer add each other to rounds. Your results stay, and they aren’t told.',
              confirmLabel: 'Remove',
            },
            onSelect: () => mutation.mutate('remove'),
          },
          { icon: ShieldAlert, title: 'Report', onSelect: () => setIsReporting(true) },
          relationship !== 'blocked' && {
            icon: Ban,
            title: 'Block',
            isDestructive: true,
            confirmation: {
              title: `Block ${name}?`,
              message:
                'This ends any friendship. They can’t find you, send you requests or join your rounds, and they aren’t told. You can unblock them under Friends.',
              confirmLabel: 'Block',
            },
            onSelect: () => mutation.mutate('block'),
          },
        ]}
      />
      {isReporting && <ReportSheet account={account} onClose={() => setIsReporting(false)} />}
    </>
  );
}
