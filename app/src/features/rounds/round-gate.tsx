import { findUserPlayer, type Round, type RoundResult } from '@golf/core';
import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { NetworkError } from '../../api/errors';
import type { SyncedRound } from '../../sync/synced-round';
import { Button } from '../../ui/button';
import { goBack, goHome } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { EmptyState, ErrorState, LoadingState } from '../../ui/states';
import { OrganizerGate } from './organizer-gate';
import { SyncNotices } from './sync-notices';
import { useLiveRound } from './use-live-round';

/** A round that is ready to show and edit. */
export interface OpenRound {
  syncedRound: SyncedRound;
  round: Round;
  result: RoundResult;
}

interface LiveRoundGateProps {
  syncedRound: SyncedRound;
  channelName: string;
  token?: string;
  children(openRound: OpenRound): ReactNode;
}

/** Keeps a round live, and shows its loading, offline and deleted states until `children` can render. */
export const LiveRoundGate = observer(function LiveRoundGate({
  syncedRound,
  channelName,
  token,
  children,
}: LiveRoundGateProps): ReactNode {
  useLiveRound(syncedRound, channelName, token);
  const { round, result, refusal } = syncedRound;
  if (round && result) return children({ syncedRound, round, result });

  let content = <LoadingState />;
  if (refusal) {
    content = (
      <EmptyState title="Round unavailable" message={refusal.message}>
        <Button label="Go to Home" onPress={goHome} />
      </EmptyState>
    );
  } else if (syncedRound.isOffline) {
    content = <ErrorState error={new NetworkError()} onRetry={() => syncedRound.requestSync()} />;
  }
  return (
    <Screen title="Round" onBack={goBack}>
      <SyncNotices syncedRound={syncedRound} />
      {content}
    </Screen>
  );
});

/** Opens the signed-in account's round named by the route's `id`. */
export function RoundGate({ children }: Pick<LiveRoundGateProps, 'children'>): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { rounds, token, userId } = useAccount();
  const renderRound = (openRound: OpenRound): ReactNode => {
    const { round } = openRound;
    if (round.eventId === null || round.ownerId === userId || findUserPlayer(round, userId)) return children(openRound);
    return (
      <OrganizerGate eventId={round.eventId} roundId={id}>
        {children(openRound)}
      </OrganizerGate>
    );
  };
  return (
    <LiveRoundGate key={id} syncedRound={rounds.getRound(id)} channelName={`round:${id}`} token={token}>
      {renderRound}
    </LiveRoundGate>
  );
}
