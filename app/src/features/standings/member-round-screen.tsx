import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { goBack } from '../../ui/navigation';
import { EventRoundView } from './event-round-view';
import { useLiveQuery } from './use-live-query';

/** Lets any member read a round of the event, whether or not they played in it. */
export function MemberRoundScreen(): ReactNode {
  const { id, roundId } = useLocalSearchParams<{ id: string; roundId: string }>();
  const { api, token } = useAccount();
  const param = { id: encodeURIComponent(id), roundId: encodeURIComponent(roundId) };
  const query = useLiveQuery({
    channelName: `event:${id}`,
    token,
    queryKey: ['eventRound', id, roundId],
    queryFn: () => readJson(api.standings[':id'].rounds[':roundId'].$get({ param })),
  });
  return <EventRoundView query={query} onBack={goBack} />;
}
