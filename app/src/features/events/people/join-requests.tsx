import { formatHandicapIndex, type JoinDecision, type JoinRequest } from '@golf/core';
import type { ReactNode } from 'react';
import { Avatar } from '../../../ui/avatar';
import { Panel } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { RequestButtons } from '../../../ui/request-buttons';
import { Section } from '../../../ui/section';
import { useAction } from '../../../ui/use-action';
import type { EventProps } from '../event-gate';
import { useEventApi } from '../use-event-api';

function JoinRequestCard({ event, request }: EventProps & { request: JoinRequest }): ReactNode {
  const eventApi = useEventApi(event.id);
  const { runAction, isBusy } = useAction();
  const { id, name, username, handicapIndex } = request;
  const decideRequest = (status: JoinDecision): void => runAction(() => eventApi.decideRequest(id, status));
  return (
    <Panel>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={`@${username} · Index ${formatHandicapIndex(handicapIndex)}`}
      />
      <RequestButtons
        requesterName={name}
        acceptLabel="Approve"
        isBusy={isBusy}
        onAccept={() => decideRequest('approved')}
        onDecline={() => decideRequest('declined')}
      />
    </Panel>
  );
}

export function JoinRequests({ event, title = 'Asking to join' }: EventProps & { title?: string }): ReactNode {
  if (event.joinRequests.length === 0) return null;
  return (
    <Section title={title}>
      {event.joinRequests.map((request) => (
        <JoinRequestCard key={request.id} event={event} request={request} />
      ))}
    </Section>
  );
}
