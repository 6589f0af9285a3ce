import { findNextRound, SCORING_MODES, type EventDetail } from '@golf/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Tv from 'lucide-react-native/icons/tv';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../account/context';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { getTodayDate } from '../../ui/format-date';
import { Column } from '../../ui/layout';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { SPACING } from '../../ui/theme';
import { EventExpenses } from '../expenses/event-expenses';
import { EventStandings } from '../standings/event-standings';
import { EventGate, StaleEventBanner, useIsOrganizer, type EventProps } from './event-gate';
import { EventMenu } from './event-menu';
import { EventTabs, type EventTab } from './event-tabs';
import { EVENT_TYPE_NAMES } from './event-text';
import { EventPeople } from './people/event-people';
import { JoinRequests } from './people/join-requests';
import { EventSchedule } from './planning/event-schedule';
import { canOpenRound, StartRoundButton } from './planning/start-round-button';
import { getEventQueryKey } from './use-event';

const styles = StyleSheet.create({ content: { padding: SPACING.lg } });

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
  if (tab === 'People' && canOrganize)
    footer = <Button label="Add people" icon={UserPlus} onPress={() => router.push(`/event/${event.id}/people`)} />;
  else if (tab !== 'Expenses' && nextPlan && nextPlan.date <= today && canOpenRound(event, nextPlan, userId))
    footer = <StartRoundButton event={event} plan={nextPlan} />;
  else if (tab === 'Schedule' && canOrganize && event.rounds.length === 0)
    footer = <Button label="Add a round" icon={Plus} onPress={() => router.push(`/event/${event.id}/plan/new`)} />;

  return (
    <Screen
      overline={`${EVENT_TYPE_NAMES[event.type]} · ${SCORING_MODES[event.scoringMode].name}`}
      title={event.name}
      layout="flush"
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
      footer={footer}
    >
      <EventTabs selectedTab={tab} onSelect={setTab} />
      <Column gap="xl" style={styles.content}>
        <StaleEventBanner event={event} />
        <LapsedBanner event={event} />
        <JoinRequests event={event} />
        {tab === 'Standings' && <EventStandings eventId={event.id} />}
        {tab === 'Schedule' && <EventSchedule event={event} />}
        {tab === 'People' && <EventPeople event={event} />}
        {tab === 'Expenses' && <EventExpenses eventId={event.id} />}
      </Column>
    </Screen>
  );
}

export function EventScreen(): ReactNode {
  return <EventGate>{(event) => <EventView event={event} />}</EventGate>;
}
