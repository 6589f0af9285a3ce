import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePublicApi } from '../../account/context';
import { readJson } from '../../api/client';
import { EventRoundView } from '../standings/event-round-view';
import { useLiveQuery } from '../standings/use-live-query';

export function BoardRoundScreen(): ReactNode {
  const { code, roundId } = useLocalSearchParams<{ code: string; roundId: string }>();
  const api = usePublicApi();
  const param = { code: encodeURIComponent(code), roundId: encodeURIComponent(roundId) };
  const query = useLiveQuery({
    channelName: `follow:${code}`,
    queryKey: ['board', code, roundId],
    queryFn: () => readJson(api.standings.board[':code'].rounds[':roundId'].$get({ param })),
  });
  return <EventRoundView query={query} onBack={() => router.dismissTo(`/tv/${param.code}`)} />;
}
