import { getPlannedRoundTitle, isAwaitingStart } from '@golf/core';
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useAccount } from '../../../account/context';
import { HeaderMenu } from '../../../ui/header-menu';
import { goBack } from '../../../ui/navigation';
import { useAction } from '../../../ui/use-action';
import { removeFromRoundList } from '../../rounds/round-list-cache';
import type { PlanProps } from '../event-gate';
import { useEventApi } from '../use-event-api';
import { usePlanEditor } from './use-plan-editor';

export function PlanMenu({ event, plan }: PlanProps): ReactNode {
  const { queryClient, rounds } = useAccount();
  const eventApi = useEventApi(event.id);
  const { savePlan } = usePlanEditor(event);
  const { runAction } = useAction();
  const title = getPlannedRoundTitle(event, plan.id);
  const isStarted = plan.roundStatus !== null;

  const deleteScores = async (): Promise<void> => {
    await eventApi.deleteRound(plan.roundId);
    removeFromRoundList(queryClient, plan.roundId);
    await rounds.getRound(plan.roundId).discardLocalCopy();
  };

  return (
    <HeaderMenu
      label={`${title} menu`}
      title={title}
      items={[
        !isStarted && {
          icon: Pencil,
          title: 'Edit round',
          subtitle: 'Game, date, tee times and course',
          onSelect: () => router.push(`/event/${event.id}/plan/${plan.id}/edit`),
        },
        isAwaitingStart(plan) && {
          icon: CalendarOff,
          title: `Skip ${title}`,
          subtitle: 'For rain or a holiday',
          onSelect: () => savePlan({ ...plan, isSkipped: true }, `${title} skipped`),
        },
        !isStarted && {
          icon: Trash,
          title: 'Remove round',
          isDestructive: true,
          confirmation: {
            title: `Remove ${title}?`,
            message: 'It comes off the schedule with its matchups, and later rounds are renumbered.',
            confirmLabel: 'Remove',
          },
          onSelect: () => runAction(() => eventApi.removePlan(plan.id).then(goBack)),
        },
        isStarted && {
          icon: Trash,
          title: 'Delete the scores',
          isDestructive: true,
          confirmation: {
            title: `Delete the scores of ${title}?`,
            message:
              'Its card and points go for every player, and can’t be brought back. It stays on the schedule, to play again or skip.',
            confirmLabel: 'Delete',
          },
          onSelect: () => runAction(deleteScores),
        },
      ]}
    />
  );
}
