import { findUserMember, isOrganizer } from '@golf/core';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { QueryView } from '../../ui/states';
import { useEvent } from '../events/use-event';

interface OrganizerGateProps {
  eventId: string;
  roundId: string;
  children: ReactNode;
}

/** For a user who is not in an event's round: only an organizer may score it, and other members get its read-only view. */
export function OrganizerGate({ eventId, roundId, children }: OrganizerGateProps): ReactNode {
  const { userId } = useAccount();
  const query = useEvent(eventId);
  if (!query.data) {
    return (
      <Screen title="Round" onBack={goBack}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return isOrganizer(findUserMember(query.data, userId)) ? (
    children
  ) : (
    <Redirect href={`/standings/${eventId}/${roundId}`} />
  );
}
