import type { PlannedRound } from '@golf/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { getTodayDate } from '../../../ui/format-date';
import { Column, Panel } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { EmptyState } from '../../../ui/states';
import { useIsOrganizer, type EventProps } from '../event-gate';
import { MatchupPanel } from './matchup-panel';
import { PlanSummary } from './plan-summary';

function PlanSection({ event, title, plans }: EventProps & { title: string; plans: PlannedRound[] }): ReactNode {
  if (plans.length === 0) return null;
  return (
    <Section title={title}>
      {plans.map((plan) => (
        <Panel key={plan.id} isPadded>
          <PlanSummary event={event} plan={plan} />
        </Panel>
      ))}
    </Section>
  );
}

export function EventSchedule({ event }: EventProps): ReactNode {
  const canOrganize = useIsOrganizer(event);
  if (event.rounds.length === 0) {
    const organizerMessage =
      event.type === 'season'
        ? 'Set up the first round and repeat it for as many weeks as you play.'
        : 'Add each round with its course and game, then generate all the matchups in one tap.';
    return (
      <EmptyState
        title="No rounds yet"
        message={canOrganize ? organizerMessage : 'Tee times and matchups appear here once an organizer plans them.'}
      />
    );
  }

  const today = getTodayDate();
  const isPast = (plan: PlannedRound): boolean =>
    plan.roundStatus === 'final' || (plan.roundStatus === null && plan.date < today);
  return (
    <>
      {canOrganize && (
        <Column gap="sm">
          <MatchupPanel event={event} />
          <Button
            label="Add a round"
            variant="secondary"
            icon={Plus}
            onPress={() => router.push(`/event/${event.id}/plan/new`)}
          />
        </Column>
      )}
      <PlanSection event={event} title="To play" plans={event.rounds.filter((plan) => !isPast(plan))} />
      <PlanSection event={event} title="Past rounds" plans={event.rounds.filter(isPast).reverse()} />
    </>
  );
}
