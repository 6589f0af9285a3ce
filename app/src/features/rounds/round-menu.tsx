import type { Ending } from '@golf/core';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import Radio from 'lucide-react-native/icons/radio';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/context';
import type { SyncedRound } from '../../sync/synced-round';
import { IconButton } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { goHome } from '../../ui/navigation';
import { ConfirmSheet, Sheet } from '../../ui/sheet';
import { showError, showToast } from '../../ui/toasts';
import { GuestLinksSheet } from '../guests/guest-links-sheet';
import { EndRoundSheet } from './end-round-sheet';
import { FollowCodeSheet, InvitationSheet } from './round-link-sheets';
import { getRoundPath } from './round-paths';
import { usePlayAgainMutation } from './use-play-again';
import { useDeleteRoundMutation, useRoundVisibilityMutation } from './use-round-actions';

type OpenSheet = 'menu' | 'invitation' | 'guestLinks' | 'followCode' | 'end' | 'delete' | null;

export const RoundMenu = observer(function RoundMenu({ syncedRound }: { syncedRound: SyncedRound }): ReactNode {
  const { userId } = useAccount();
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const visibilityMutation = useRoundVisibilityMutation(syncedRound.id);
  const deleteMutation = useDeleteRoundMutation(syncedRound.id);
  const playAgainMutation = usePlayAgainMutation(syncedRound.id);
  const closeSheet = (): void => setOpenSheet(null);

  const editRound = (): void => {
    closeSheet();
    router.push(`/round/${syncedRound.id}/edit`);
  };
  const playAgain = (): void => {
    closeSheet();
    playAgainMutation.mutate();
  };
  const setEnding = (ending: Ending | null): void => {
    closeSheet();
    syncedRound
      .submitOps({ type: 'finish', ending })
      .then(() => router.replace(getRoundPath(syncedRound.id, ending ? 'final' : 'live')), showError);
  };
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
          {syncedRound.result?.status === 'final' && (
            <ListRow icon={RotateCw} title="Play again" subtitle="Same people, course and games" onPress={playAgain} />
          )}
          {syncedRound.round?.isStarted && (
            <ListRow
              icon={Pencil}
              title="Edit round"
              subtitle="Players, handicaps, matches and holes"
              onPress={editRound}
            />
          )}
          {syncedRound.result?.status === 'live' && (
            <ListRow
              icon={Flag}
              title="End early"
              subtitle="Settle as it stands, or void what is open"
              onPress={() => setOpenSheet('end')}
            />
          )}
          {syncedRound.round?.ending && (
            <ListRow
              icon={Undo2}
              title="Reopen round"
              subtitle="Play on from where it ended"
              onPress={() => setEnding(null)}
            />
          )}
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
      {openSheet === 'end' && syncedRound.round && (
        <EndRoundSheet round={syncedRound.round} onSubmit={setEnding} onClose={closeSheet} />
      )}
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
