import { formatHandicapIndex, type JoinDecision, type JoinRequest } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../ui/avatar';
import { Button } from '../../../ui/button';
import { Panel, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { SPACING } from '../../../ui/theme';
import { useAction } from '../../../ui/use-action';
import type { EventProps } from '../event-gate';
import { useEventApi } from '../use-event-api';

const styles = StyleSheet.create({ actions: { padding: SPACING.sm } });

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
      <Row style={styles.actions}>
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${name}`}
          variant="plain"
          isFlexible
          isDisabled={isBusy}
          onPress={() => decideRequest('declined')}
        />
        <Button
          label="Approve"
          accessibilityLabel={`Approve ${name}`}
          variant="secondary"
          isFlexible
          isDisabled={isBusy}
          onPress={() => decideRequest('approved')}
        />
      </Row>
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
