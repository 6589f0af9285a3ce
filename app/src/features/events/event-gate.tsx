import { findUserMember, isOrganizer, type EventDetail, type GolfEvent, type PlannedRound } from '@golf/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { isAccessError } from '../../api/errors';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { EmptyState, QueryView, StaleDataBanner } from '../../ui/states';
import { useEvent } from './use-event';

export interface EventProps {
  event: EventDetail;
}

export interface PlanProps extends EventProps {
  plan: PlannedRound;
}

export function useIsOrganizer(event: GolfEvent): boolean {
  return isOrganizer(findUserMember(event, useAccount().userId));
}

/** Loads the event named by the route's `id`, and shows its loading and error states until `children` can render. */
export function EventGate({ children }: { children(event: EventDetail): ReactNode }): ReactNode {
  const query = useEvent(useLocalSearchParams<{ id: string }>().id);
  useRefetchOnFocus(query);
  if (query.data && !isAccessError(query.error)) return children(query.data);
  return (
    <Screen title="Event" onBack={goBack}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

/** Like `EventGate`, for the planned round named by the route's `planId`. */
export function PlanGate({ children }: { children(props: PlanProps): ReactNode }): ReactNode {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  return (
    <EventGate>
      {(event) => {
        const plan = event.rounds.find(({ id }) => id === planId);
        if (plan) return children({ event, plan });
        return (
          <Screen title={event.name} onBack={goBack}>
            <EmptyState
              title="Round removed"
              message="It’s no longer part of the event. Go back to see the schedule."
            />
          </Screen>
        );
      }}
    </EventGate>
  );
}

export function StaleEventBanner({ event }: EventProps): ReactNode {
  return useEvent(event.id).isError && <StaleDataBanner />;
}
