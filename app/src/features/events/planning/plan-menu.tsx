import { getPlannedRoundTitle } from '@golf/core';
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../../account/context';
import { IconButton } from '../../../ui/button';
import { ListRow } from '../../../ui/list-row';
import { goBack } from '../../../ui/navigation';
import { ConfirmSheet, Sheet } from '../../../ui/sheet';
import { removeFromRoundList } from '../../rounds/round-list-cache';
import type { PlanProps } from '../event-gate';
import { useAction, useEventApi } from '../use-event-api';
import { usePlanEditor } from './use-plan-editor';

export function PlanMenu({ event, plan }: PlanProps): ReactNode {
  const { queryClient, rounds } = useAccount();
  const eventApi = useEventApi(event.id);
  const { savePlan } = usePlanEditor(event);
  const { runAction } = useAction();
  const [openSheet, setOpenSheet] = useState<'menu' | 'removePlan' | 'deleteScores' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const title = getPlannedRoundTitle(event, plan.id);

  const openEditor = (): void => {
    closeSheet();
    router.push(`/event/${event.id}/plan/${plan.id}/edit`);
  };
  const skipRound = (): void => {
    closeSheet();
    savePlan({ ...plan, isSkipped: true }, `${title} skipped`);
  };
  const removePlan = async (): Promise<void> => {
    closeSheet();
    await eventApi.removePlan(plan.id);
    goBack();
  };
  const deleteScores = async (): Promise<void> => {
    closeSheet();
    await eventApi.deleteRound(plan.roundId);
    removeFromRoundList(queryClient, plan.roundId);
    await rounds.getRound(plan.roundId).discardLocalCopy();
  };
  return (
    <>
      <IconButton icon={Ellipsis} label={`${title} menu`} color="onBand" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <Sheet title={title} isFlush onClose={closeSheet}>
          {plan.roundStatus === null ? (
            <>
              <ListRow
                icon={Pencil}
                title="Edit round"
                subtitle="Game, date, tee times and course"
                onPress={openEditor}
              />
              {!plan.isSkipped && (
                <ListRow
                  icon={CalendarOff}
                  title={`Skip ${title}`}
                  subtitle="For rain or a holiday"
                  onPress={skipRound}
                />
              )}
              <ListRow icon={Trash} title="Remove round" isDestructive onPress={() => setOpenSheet('removePlan')} />
            </>
          ) : (
            <ListRow
              icon={Trash}
              title="Delete the scores"
              isDestructive
              onPress={() => setOpenSheet('deleteScores')}
            />
          )}
        </Sheet>
      )}
      {openSheet === 'removePlan' && (
        <ConfirmSheet
          title={`Remove ${title}?`}
          message="It comes off the schedule with its matchups, and later rounds are renumbered."
          confirmLabel="Remove"
          onConfirm={() => runAction(removePlan)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'deleteScores' && (
        <ConfirmSheet
          title={`Delete the scores of ${title}?`}
          message="Its card and points go for every player, and can’t be brought back. It stays on the schedule, to play again or skip."
          confirmLabel="Delete"
          onConfirm={() => runAction(deleteScores)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
