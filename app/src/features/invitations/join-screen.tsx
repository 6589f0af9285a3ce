import { joinNames } from '@golf/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { TRANSIENT_QUERY } from '../../api/query-client';
import { Avatar } from '../../ui/avatar';
import { formatDate } from '../../ui/format-date';
import { Column, Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { QueryView } from '../../ui/states';
import { getHeadlineVariant, Text } from '../../ui/text';
import { showError } from '../../ui/toasts';
import { addToRoundList } from '../rounds/round-list-cache';

export function JoinScreen(): ReactNode {
  const param = { token: encodeURIComponent(useLocalSearchParams<{ token: string }>().token) };
  const { api, queryClient, rounds } = useAccount();
  const query = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['invitation', param],
    queryFn: () => readJson(api.invitations[':token'].$get({ param })),
  });
  const joinMutation = useMutation({
    mutationFn: (playerId: string | null) => readJson(api.invitations[':token'].$post({ param, json: { playerId } })),
    onSuccess: async ({ roundId }) => {
      const syncedRound = rounds.getRound(roundId);
      await syncedRound.requestSync();
      if (syncedRound.snapshot) addToRoundList(queryClient, syncedRound.snapshot);
      router.replace(`/round/${roundId}`);
    },
    onError: showError,
  });
  if (query.data?.isJoined) return <Redirect href={`/round/${query.data.roundId}`} />;

  return (
    <Screen title="You’re invited" onBack={goBack}>
      <QueryView query={query}>
        {({ courseName, date, players }) => (
          <>
            <Column gap="xs">
              <Text variant="label" color="textMuted">
                {formatDate(date)}
              </Text>
              <Text variant={getHeadlineVariant(courseName)}>{courseName}</Text>
              <Text color="textMuted">With {joinNames(players.map((player) => player.name))}</Text>
            </Column>
            <Section title="Join the round">
              <Panel>
                {players
                  .filter((player) => player.isGuest)
                  .map(({ id, name }) => (
                    <ListRow
                      key={id}
                      leading={<Avatar name={name} />}
                      title={`I’m ${name}`}
                      subtitle="Already on the card"
                      onPress={() => joinMutation.mutate(id)}
                    />
                  ))}
                <ListRow icon={UserPlus} title="Join as a new player" onPress={() => joinMutation.mutate(null)} />
              </Panel>
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
