import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import Radio from 'lucide-react-native/icons/radio';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/context';
import type { SyncedRound } from '../../sync/synced-round';
import { IconButton } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { goHome } from '../../ui/navigation';
import { ConfirmSheet, Sheet } from '../../ui/sheet';
import { showToast } from '../../ui/toasts';
import { FollowCodeSheet, InvitationSheet } from './round-link-sheets';
import { useDeleteRoundMutation, useRoundVisibilityMutation } from './use-round-actions';
import { GuestLinksSheet } from '../guests/guest-links-sheet';

type OpenSheet = 'menu' | 'invitation' | 'guestLinks' | 'followCode' | 'delete' | null;

export const RoundMenu = observer(function RoundMenu({ syncedRound }: { syncedRound: SyncedRound }): ReactNode {
  const { userId } = useAccount();
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const visibilityMutation = useRoundVisibilityMutation(syncedRound.id);
  const deleteMutation = useDeleteRoundMutation(syncedRound.id);
  const closeSheet = (): void => setOpenSheet(null);

  const handleHidden = (): void => {
    goHome();
    showToast('Round hidden. Find it again under Profile.', () => visibilityMutation.mutate({ isHidden: false }));
  };
  const hideRound = (): void => {
    closeSheet();
    visibilityMutation.mutate({ isHidden: true }, { onSuccess: handleHidden });
  };

  return (
    <>
      <IconButton icon={Ellipsis} label="Round menu" color="onBand" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <Sheet title="This round" isFlush onClose={closeSheet}>
          {syncedRound.snapshot?.followCode !== null && (
            <>
              <ListRow icon={UserPlus} title="Invite players" onPress={() => setOpenSheet('invitation')} />
              {syncedRound.round?.players.some((player) => player.userId === null) && (
                <ListRow
                  icon={QrCode}
                  title="Guest links"
                  subtitle="Let a guest keep score, with no account"
                  onPress={() => setOpenSheet('guestLinks')}
                />
              )}
              <ListRow
                icon={Radio}
                title="Follow code"
                subtitle="Let anyone watch live"
                onPress={() => setOpenSheet('followCode')}
              />
            </>
          )}
          <ListRow icon={EyeOff} title="Hide round" subtitle="From your lists only" onPress={hideRound} />
          {syncedRound.round?.ownerId === userId && (
            <ListRow icon={Trash} title="Delete round" isDestructive onPress={() => setOpenSheet('delete')} />
          )}
        </Sheet>
      )}
      {openSheet === 'invitation' && <InvitationSheet syncedRound={syncedRound} onClose={closeSheet} />}
      {openSheet === 'guestLinks' && syncedRound.round && (
        <GuestLinksSheet round={syncedRound.round} onClose={closeSheet} />
      )}
      {openSheet === 'followCode' && <FollowCodeSheet syncedRound={syncedRound} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title="Delete this round?"
          message="Its scores and matches go for every player, and can’t be brought back."
          confirmLabel="Delete"
          isBusy={deleteMutation.isPending}
          onConfirm={() => deleteMutation.mutate(undefined, { onError: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
});
