import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { ExportCsvButton } from '../../ui/export-csv-button';
import { QueryView } from '../../ui/states';
import { getEventQueryKey } from '../events/use-event';
import { BreakdownSheet } from './breakdown-sheet';
import { LeaderboardView } from './leaderboard-view';

/** The event's screen holds the socket, and invalidates this query through its key's prefix. */
export function EventStandings({ eventId }: { eventId: string }): ReactNode {
  const route = useAccount().api.standings[':id'];
  const param = { id: eventId };
  const query = useQuery({
    queryKey: [...getEventQueryKey(eventId), 'standings'],
    queryFn: () => readJson(route.$get({ param })),
  });
  useRefetchOnFocus(query);
  const [openRowId, setOpenRowId] = useState<string | null>(null);
  const openRound = (roundId: string): void => router.push(`/standings/${eventId}/${roundId}`);
  return (
    <QueryView query={query}>
      {(standings) => (
        <>
          <LeaderboardView leaderboard={standings.leaderboard} onOpenRound={openRound} onOpenRow={setOpenRowId} />
          <ExportCsvButton
            subject="standings"
            title={standings.leaderboard.name}
            fetchCsv={() => readJson(route.csv.$get({ param }))}
          />
          {openRowId !== null && (
            <BreakdownSheet
              standings={standings}
              rowId={openRowId}
              onOpenRound={openRound}
              onClose={() => setOpenRowId(null)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
