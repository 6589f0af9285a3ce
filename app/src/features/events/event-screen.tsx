import { findNextRound, SCORING_MODES, type EventDetail } from '@golf/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Tv from 'lucide-react-native/icons/tv';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { BandTabs } from '../../ui/band-tabs';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { getTodayDate } from '../../ui/format-date';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { EventExpenses } from '../expenses/event-expenses';
import { ExpenseFooter } from '../expenses/expense-footer';
import { EventStandings } from '../standings/event-standings';
import { EventGate, StaleEventBanner, useIsOrganizer, type EventProps } from './event-gate';
import { EventMenu } from './event-menu';
import { EVENT_TYPE_NAMES } from './event-text';
import { EventPeople } from './people/event-people';
import { JoinRequests } from './people/join-requests';
import { EventSchedule } from './planning/event-schedule';
import { canOpenRound, StartRoundButton } from './planning/start-round-button';
import { getEventQueryKey } from './use-event';

const EVENT_TABS = ['Standings', 'Schedule', 'People', 'Expenses'] as const;

type EventTab = (typeof EVENT_TABS)[number];

function getInitialTab(event: EventDetail): EventTab {
  if (event.rounds.some((plan) => plan.roundStatus !== null)) return 'Standings';
  return event.rounds.length > 0 ? 'Schedule' : 'People';
}

function LapsedBanner({ event }: EventProps): ReactNode {
  const canOrganize = useIsOrganizer(event);
  if (event.hasSubscription) return null;
  return (
    <Banner message="No organizer has Pro, so the plan can’t be changed. Planned rounds can still be played.">
      {canOrganize && <Button label="Get Pro" variant="secondary" onPress={() => router.push('/paywall')} />}
    </Banner>
  );
}

function EventView({ event }: EventProps): ReactNode {
  const { queryClient, userId } = useAccount();
  const canOrganize = useIsOrganizer(event);
  const [tab, setTab] = useState(() => getInitialTab(event));
  const today = getTodayDate();
  const nextPlan = findNextRound(event, today);

  let footer: ReactNode = null;
  if (tab === 'Expenses') footer = <ExpenseFooter eventId={event.id} />;
  else if (tab === 'People' && canOrganize)
    footer = <Button label="Add people" icon={UserPlus} onPress={() => router.push(`/event/${event.id}/people`)} />;
  else if (nextPlan && nextPlan.date <= today && canOpenRound(event, nextPlan, userId))
    footer = <StartRoundButton event={event} plan={nextPlan} />;
  else if (tab === 'Schedule' && canOrganize && event.rounds.length === 0)
    footer = <Button label="Add a round" icon={Plus} onPress={() => router.push(`/event/${event.id}/plan/new`)} />;

  return (
    <Screen
      overline={`${EVENT_TYPE_NAMES[event.type]} · ${SCORING_MODES[event.scoringMode].name}`}
      title={event.name}
      contentKey={tab}
      onBack={goBack}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: getEventQueryKey(event.id) })}
      actions={
        <>
          {event.followCode !== null && (
            <IconButton
              icon={Tv}
              label="TV board"
              color="onBand"
              onPress={() => router.push(`/tv/${event.followCode}?present=1`)}
            />
          )}
          <EventMenu event={event} />
        </>
      }
      tabs={
        <BandTabs
          label="Event"
          tabs={EVENT_TABS.map((value) => ({ value, label: value }))}
          value={tab}
          onChange={setTab}
        />
      }
      footer={footer}
    >
      <StaleEventBanner event={event} />
      <LapsedBanner event={event} />
      <JoinRequests event={event} />
      {tab === 'Standings' && <EventStandings eventId={event.id} />}
      {tab === 'Schedule' && <EventSchedule event={event} />}
      {tab === 'People' && <EventPeople event={event} />}
      {tab === 'Expenses' && <EventExpenses eventId={event.id} />}
    </Screen>
  );
}

export function EventScreen(): ReactNode {
  return <EventGate>{(event) => <EventView event={event} />}</EventGate>;
}
