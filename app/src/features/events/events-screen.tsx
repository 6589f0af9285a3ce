import type { EventList, EventSummary, FriendEventSummary } from '@golf/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAccount, useUser } from '../../account/context';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { EmptyState, QueryView } from '../../ui/states';
import { Text } from '../../ui/text';
import { TrophyArt } from '../../ui/trophy-art';
import { useAction } from '../../ui/use-action';
import { EventCard } from './event-card';
import { useEventList } from './use-event-list';

function FriendEventCard({ summary, onRequested }: { summary: FriendEventSummary; onRequested(): unknown }): ReactNode {
  const { api } = useAccount();
  const { runAction, isBusy } = useAction();
  const { id, name, ownerName, requestStatus } = summary;
  const requestToJoin = (): Promise<unknown> => api.events[':id'].requests.$post({ param: { id } }).then(onRequested);
  return (
    <EventCard summary={summary}>
      <Text color="textMuted">Organized by {ownerName}</Text>
      {requestStatus === null && (
        <Button
          label="Ask to join"
          accessibilityLabel={`Ask to join ${name}`}
          variant="secondary"
          isBusy={isBusy}
          onPress={() => runAction(requestToJoin)}
        />
      )}
      {requestStatus === 'pending' && <Text variant="bodyStrong">Request sent. We’ll tell you when you’re in.</Text>}
      {requestStatus === 'declined' && <Text variant="bodyStrong">Your request was declined.</Text>}
    </EventCard>
  );
}

function EventSection({ title, summaries }: { title: string; summaries: EventSummary[] }): ReactNode {
  if (summaries.length === 0) return null;
  return (
    <Section title={title}>
      {summaries.map((summary) => (
        <EventCard key={summary.id} summary={summary} isJoined />
      ))}
    </Section>
  );
}

function EventSections({ events, friendEvents, onRequested }: EventList & { onRequested(): unknown }): ReactNode {
  if (events.length === 0 && friendEvents.length === 0) {
    return (
      <EmptyState
        title="No events yet"
        art={TrophyArt}
        message="Plan a trip or run a season: teams, matchups, standings and expenses. Only the organizer needs Pro, and your friends’ events appear here."
      />
    );
  }
  const openEvents = events.filter((summary) => !summary.isFinished);
  return (
    <>
      <EventSection title="Trips" summaries={openEvents.filter(({ type }) => type === 'trip')} />
      <EventSection title="Seasons" summaries={openEvents.filter(({ type }) => type === 'season')} />
      {friendEvents.length > 0 && (
        <Section title="Friends’ events">
          {friendEvents.map((summary) => (
            <FriendEventCard key={summary.id} summary={summary} onRequested={onRequested} />
          ))}
        </Section>
      )}
      <EventSection title="Finished" summaries={events.filter((summary) => summary.isFinished)} />
    </>
  );
}

export function EventsScreen(): ReactNode {
  const { isPro } = useUser();
  const query = useEventList();
  const refetchList = (): Promise<unknown> => query.refetch();
  return (
    <Screen
      title="Events"
      isTab
      onRefresh={refetchList}
      footer={<Button label="New event" icon={Plus} onPress={() => router.push(isPro ? '/event/new' : '/paywall')} />}
    >
      <QueryView query={query}>{(list) => <EventSections {...list} onRequested={refetchList} />}</QueryView>
    </Screen>
  );
}
