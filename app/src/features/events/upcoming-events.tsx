import { findNextRound, type EventSummary } from '@golf/core';
import type { ReactNode } from 'react';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { getTodayDate } from '../../ui/format-date';
import { Section } from '../../ui/section';
import { EventCard } from './event-card';
import { PlanSummary } from './planning/plan-summary';
import { StartRoundButton } from './planning/start-round-button';
import { useEvent } from './use-event';
import { useEventList } from './use-event-list';

/** Also downloads the event, so that its rounds can start offline. */
function UpcomingEventCard({ summary }: { summary: EventSummary }): ReactNode {
  const query = useEvent(summary.id);
  useRefetchOnFocus(query);
  const event = query.data;
  const plan = event && findNextRound(event, getTodayDate());
  return (
    <EventCard summary={summary} isJoined>
      {event && plan && (
        <>
          <PlanSummary event={event} plan={plan} />
          {plan.date === getTodayDate() && plan.roundStatus === null && (
            <StartRoundButton event={event} plan={plan} variant="secondary" />
          )}
        </>
      )}
    </EventCard>
  );
}

export function UpcomingEvents(): ReactNode {
  const today = getTodayDate();
  const summaries = (useEventList().data?.events ?? [])
    .filter((summary) => !summary.isFinished && (summary.liveRoundCount > 0 || (summary.lastDate ?? today) >= today))
    .sort(
      (left, right) =>
        right.liveRoundCount - left.liveRoundCount || (left.firstDate ?? today).localeCompare(right.firstDate ?? today),
    );
  if (summaries.length === 0) return null;
  return (
    <Section title="Upcoming events">
      {summaries.map((summary) => (
        <UpcomingEventCard key={summary.id} summary={summary} />
      ))}
    </Section>
  );
}
