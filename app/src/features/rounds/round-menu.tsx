import type { Ending } from '@golf/core';
import { router } from 'expo-router';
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
import { HeaderMenu } from '../../ui/header-menu';
import { goHome } from '../../ui/navigation';
import { showError, showToast } from '../../ui/toasts';
import { GuestLinksSheet } from '../guests/guest-links-sheet';
import { EndRoundSheet } from './end-round-sheet';
import { FollowCodeSheet, InvitationSheet } from './round-link-sheets';
import { getRoundPath } from './round-paths';
import { usePlayAgainMutation } from './use-play-again';
import { useDeleteRoundMutation, useRoundVisibilityMutation } from './use-round-actions';

type OpenSheet = 'invitation' | 'guestLinks' | 'followCode' | 'end' | null;

export const RoundMenu = observer(function RoundMenu({ syncedRound }: { syncedRound: SyncedRound }): ReactNode {
  const { userId } = useAccount();
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const visibilityMutation = useRoundVisibilityMutation(syncedRound.id);
  const deleteMutation = useDeleteRoundMutation(syncedRound.id);
  const playAgainMutation = usePlayAgainMutation(syncedRound.id);
  const closeSheet = (): void => setOpenSheet(null);

  const { id, round, result } = syncedRound;
  const hasLinks = syncedRound.snapshot?.followCode !== null;
  const hasGuests = round?.players.some((player) => player.userId === null) ?? false;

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

  return (
    <>
      <HeaderMenu
        label="Round menu"
        title="This round"
        items={[
          result?.status === 'final' && {
            icon: RotateCw,
            title: 'Play again',
            subtitle: 'Same people, course and games',
            onSelect: playAgainMutation.mutate,
          },
          round?.isStarted === true && {
            icon: Pencil,
            title: 'Edit round',
            subtitle: 'Players, handicaps, matches and holes',
            onSelect: () => router.push(`/round/${id}/edit`),
          },
          result?.status === 'live' && {
            icon: Flag,
            title: 'End early',
            subtitle: 'Settle as it stands, or void what is open',
            onSelect: () => setOpenSheet('end'),
          },
          Boolean(round?.ending) && {
            icon: Undo2,
            title: 'Reopen round',
            subtitle: 'Play on from where it ended',
            onSelect: () => setEnding(null),
          },
          hasLinks && { icon: UserPlus, title: 'Invite players', onSelect: () => setOpenSheet('invitation') },
          hasLinks &&
            hasGuests && {
              icon: QrCode,
              title: 'Guest links',
              subtitle: 'Let a guest keep score, with no account',
              onSelect: () => setOpenSheet('guestLinks'),
            },
          hasLinks && {
            icon: Radio,
            title: 'Follow code',
            subtitle: 'Let anyone watch live',
            onSelect: () => setOpenSheet('followCode'),
          },
          {
            icon: EyeOff,
            title: 'Hide round',
            subtitle: 'From your lists only',
            onSelect: () => visibilityMutation.mutate({ isHidden: true }, { onSuccess: handleHidden }),
          },
          round?.ownerId === userId && {
            icon: Trash,
            title: 'Delete round',
            isDestructive: true,
            confirmation: {
              title: 'Delete this round?',
              message: 'Its scores and matches go for every player, and can’t be brought back.',
              confirmLabel: 'Delete',
            },
            onSelect: deleteMutation.mutate,
          },
        ]}
      />
      {openSheet === 'invitation' && <InvitationSheet syncedRound={syncedRound} onClose={closeSheet} />}
      {openSheet === 'guestLinks' && round && <GuestLinksSheet round={round} onClose={closeSheet} />}
      {openSheet === 'followCode' && <FollowCodeSheet syncedRound={syncedRound} onClose={closeSheet} />}
      {openSheet === 'end' && round && <EndRoundSheet round={round} onSubmit={setEnding} onClose={closeSheet} />}
    </>
  );
});
