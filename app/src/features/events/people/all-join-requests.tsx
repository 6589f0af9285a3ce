import type { ReactNode } from 'react';
import { useRefetchOnFocus } from '../../../api/use-refetch-on-focus';
import { useEvent } from '../use-event';
import { useEventList } from '../use-event-list';
import { JoinRequests } from './join-requests';

function EventJoinRequests({ eventId }: { eventId: string }): ReactNode {
  const query = useEvent(eventId);
  useRefetchOnFocus(query);
  return query.data && <JoinRequests event={query.data} title={`Asking to join ${query.data.name}`} />;
}

/** The pending requests of every unfinished event. The server sends them only to an event's organizers. */
export function AllJoinRequests(): ReactNode {
  const summaries = useEventList().data?.events ?? [];
  return summaries.map(({ id, isFinished }) => !isFinished && <EventJoinRequests key={id} eventId={id} />);
}
