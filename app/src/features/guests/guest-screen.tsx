import { ApiError, formatCount } from '@golf/core';
import { router, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { LocalDatabase } from '../../storage/local-database';
import { LocalDatabaseGate } from '../../storage/local-database-gate';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState, ErrorState, LoadingState } from '../../ui/states';
import { LiveRoundGate } from '../rounds/round-gate';
import { GuestRoundView } from './guest-round-view';
import { useGuestRound } from './use-guest-round';

/** All links share one database, so that a new link to a round resumes the queue of an ended one. */
const GUEST_DATABASE_OWNER_ID = 'guest';

function EndedLinkScreen({ message, unsentCount = 0 }: { message: string; unsentCount?: number }): ReactNode {
  return (
    <Screen title="Golf Match" footer={<Button label="Open Golf Match" onPress={() => router.replace('/')} />}>
      {unsentCount > 0 && (
        <Banner
          message={`This phone holds ${formatCount(unsentCount, 'unsent change')}. Open a new link to this round here, and nothing is lost.`}
        />
      )}
      <EmptyState title="This link no longer works" message={message} />
    </Screen>
  );
}

const GuestRound = observer(function GuestRound({
  database,
  token,
}: {
  database: LocalDatabase;
  token: string;
}): ReactNode {
  const { syncedRound, error, retry } = useGuestRound(database, token);
  if (error instanceof ApiError && error.code === 'notFound') return <EndedLinkScreen message={error.message} />;
  if (!syncedRound)
    return (
      <Screen title="Golf Match">{error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />}</Screen>
    );

  const { refusal, pendingOpCount } = syncedRound;
  return (
    <LiveRoundGate syncedRound={syncedRound} channelName={`guest:${token}`}>
      {(openRound) =>
        refusal ? (
          <EndedLinkScreen message={refusal.message} unsentCount={pendingOpCount} />
        ) : (
          <GuestRoundView openRound={openRound} token={token} />
        )
      }
    </LiveRoundGate>
  );
});

/** A guest's personal link: one round, with no account. */
export function GuestScreen(): ReactNode {
  const token = encodeURIComponent(useLocalSearchParams<{ token: string }>().token);
  return (
    <LocalDatabaseGate ownerId={GUEST_DATABASE_OWNER_ID}>
      {(database) => <GuestRound key={token} database={database} token={token} />}
    </LocalDatabaseGate>
  );
}
