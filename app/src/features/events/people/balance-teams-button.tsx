import { balanceTeams, getItem, listCurrentMembers, type EventDetail } from '@golf/core';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useServices } from '../../../services/context';
import { Button } from '../../../ui/button';
import { showToast } from '../../../ui/toasts';
import { useAction } from '../../../ui/use-action';
import type { EventProps } from '../event-gate';
import { useEventApi } from '../use-event-api';

/** Shares out all members by handicap. An event without teams gets two. */
export function BalanceTeamsButton({ event }: EventProps): ReactNode {
  const { createId } = useServices();
  const eventApi = useEventApi(event.id);
  const { runAction, isBusy } = useAction();
  const members = listCurrentMembers(event);
  const hasTeams = event.teams.length > 0;
  const hasPlayBegun = event.rounds.some((plan) => plan.roundStatus !== null);
  if (members.length < 2 || event.teams.length === 1 || (hasTeams && hasPlayBegun)) return null;

  const createDefaultTeams = async (): Promise<EventDetail> => {
    await eventApi.saveTeam({ id: createId(), name: 'Reds', color: 'red' });
    return eventApi.saveTeam({ id: createId(), name: 'Blues', color: 'blue' });
  };
  const assignTeams = async (): Promise<void> => {
    const { teams } = hasTeams ? event : await createDefaultTeams();
    await eventApi.updateMembers(
      balanceTeams(members, teams.length).flatMap((teamMembers, index) =>
        teamMembers.map(({ id }) => ({ id, teamId: getItem(teams, index).id })),
      ),
    );
    const restoreTeams = (): Promise<unknown> =>
      eventApi.updateMembers(members.map(({ id, teamId }) => ({ id, teamId })));
    if (hasTeams) showToast('Teams evened out by handicap', () => runAction(restoreTeams));
  };
  return (
    <Button
      label={hasTeams ? 'Even out the teams' : 'Make two even teams'}
      variant="secondary"
      icon={Scale}
      isBusy={isBusy}
      onPress={() => runAction(assignTeams)}
    />
  );
}
