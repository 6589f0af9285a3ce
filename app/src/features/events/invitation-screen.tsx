import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { TRANSIENT_QUERY } from '../../api/query-client';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { QueryView } from '../../ui/states';
import { Text } from '../../ui/text';
import { useAction } from '../../ui/use-action';
import { EventCard } from './event-card';

export function EventInvitationScreen(): ReactNode {
  const param = { token: encodeURIComponent(useLocalSearchParams<{ token: string }>().token) };
  const route = useAccount().api.events.invitations[':token'];
  const { runAction, isBusy } = useAction();
  const [memberId, setMemberId] = useState<string | null>(null);
  const query = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['eventInvitation', param],
    queryFn: () => readJson(route.$get({ param })),
  });
  if (query.data?.isJoined) return <Redirect href={`/event/${query.data.id}`} />;

  const selectedGuest = query.data?.guests.find(({ id }) => id === memberId);
  const joinEvent = (): Promise<unknown> =>
    route.$post({ param, json: { memberId: selectedGuest?.id ?? null } }).finally(() => query.refetch());
  return (
    <Screen
      title="You’re invited"
      onBack={goBack}
      footer={
        query.isSuccess && (
          <Button
            label={selectedGuest ? `Join as ${selectedGuest.name}` : 'Join the event'}
            isBusy={isBusy}
            onPress={() => runAction(joinEvent)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(invitation) => (
          <>
            <EventCard summary={invitation}>
              <Text color="textMuted">Organized by {invitation.ownerName}. Joining is free.</Text>
            </EventCard>
            {invitation.guests.length > 0 && (
              <Section title="Already on the list?">
                <Panel role="radiogroup" aria-label="Who you are">
                  <ListRow title="I’m not on this list" isSelected={!selectedGuest} onPress={() => setMemberId(null)} />
                  {invitation.guests.map(({ id, name }) => (
                    <ListRow
                      key={id}
                      leading={<Avatar name={name} />}
                      title={`I’m ${name}`}
                      isSelected={id === memberId}
                      onPress={() => setMemberId(id)}
                    />
                  ))}
                </Panel>
              </Section>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
