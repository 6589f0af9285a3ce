import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { SyncedRound } from '../../sync/synced-round';
import { LinkSheet } from '../../ui/link-sheet';

interface RoundLinkSheetProps {
  syncedRound: SyncedRound;
  onClose(): void;
}

export const InvitationSheet = observer(function InvitationSheet({
  syncedRound,
  onClose,
}: RoundLinkSheetProps): ReactNode {
  const token = syncedRound.snapshot?.invitationToken;
  return (
    <LinkSheet
      title="Invite players"
      description="Anyone who opens this link can join the round with their account and keep score."
      path={token ? `/join/${token}` : null}
      onClose={onClose}
    />
  );
});

export const FollowCodeSheet = observer(function FollowCodeSheet({
  syncedRound,
  onClose,
}: RoundLinkSheetProps): ReactNode {
  const code = syncedRound.snapshot?.followCode;
  return (
    <LinkSheet
      title="Follow code"
      description="Anyone can watch live with this code, with no account. It expires a week after the round."
      path={code ? `/follow/${code}` : null}
      code={code}
      onClose={onClose}
    />
  );
});
