import type { AccountPerson } from '@golf/core';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { ConfirmSheet, Sheet } from '../../ui/sheet';
import { ReportSheet } from './report-sheet';
import { useRelationshipMutation } from './use-relationship-mutation';

type OpenSheet = 'menu' | 'remove' | 'block' | 'report' | null;

/** Removing and blocking ask first, because only the other player can restore a friendship. */
export function AccountMenu({ account }: { account: AccountPerson }): ReactNode {
  const { id, name, relationship } = account;
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const mutation = useRelationshipMutation(id);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton icon={Ellipsis} label="Player menu" color="onBand" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <Sheet title={name} isFlush onClose={closeSheet}>
          {relationship === 'friend' && (
            <ListRow icon={UserMinus} title="Remove friend" onPress={() => setOpenSheet('remove')} />
          )}
          <ListRow icon={ShieldAlert} title="Report" onPress={() => setOpenSheet('report')} />
          {relationship !== 'blocked' && (
            <ListRow icon={Ban} title="Block" isDestructive onPress={() => setOpenSheet('block')} />
          )}
        </Sheet>
      )}
      {openSheet === 'remove' && (
        <ConfirmSheet
          title={`Remove ${name}?`}
          message="You can no longer add each other to rounds. Your results stay, and they aren’t told."
          confirmLabel="Remove"
          isBusy={mutation.isPending}
          onConfirm={() => mutation.mutate('remove', { onSettled: closeSheet })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'block' && (
        <ConfirmSheet
          title={`Block ${name}?`}
          message="This ends any friendship. They can’t find you, send you requests or join your rounds, and they aren’t told. You can unblock them under Friends."
          confirmLabel="Block"
          isBusy={mutation.isPending}
          onConfirm={() => mutation.mutate('block', { onSettled: closeSheet })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'report' && <ReportSheet account={account} onClose={closeSheet} />}
    </>
  );
}
