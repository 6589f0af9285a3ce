import {
  createPlannedRoundSetup,
  findPlannedPlayerId,
  findUserMember,
  findUserPlayer,
  getPlannedRoundTitle,
  isOrganizer,
  type GolfEvent,
  type PlannedRound,
} from '@golf/core';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../../account/context';
import { Button } from '../../../ui/button';
import { formatDate, getTodayDate } from '../../../ui/format-date';
import { ConfirmSheet } from '../../../ui/sheet';
import { useAction } from '../../../ui/use-action';
import { getRoundPath } from '../../rounds/round-paths';
import type { PlanProps } from '../event-gate';

function canScoreRound(event: GolfEvent, plan: PlannedRound, userId: string): boolean {
  return isOrganizer(findUserMember(event, userId)) || findPlannedPlayerId(event, plan, userId) !== undefined;
}

/** True when the round has started, or when the user can start it. */
export function canOpenRound(event: GolfEvent, plan: PlannedRound, userId: string): boolean {
  if (plan.roundStatus !== null) return true;
  return !plan.isSkipped && plan.groups.length > 0 && canScoreRound(event, plan, userId);
}

/** Starts the round from the cached event, which works offline, or opens it once it has started. */
export const StartRoundButton = observer(function StartRoundButton({
  event,
  plan,
  variant,
}: PlanProps & { variant?: 'secondary' }): ReactNode {
  const { rounds, userId } = useAccount();
  const { runAction, isBusy } = useAction();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!canOpenRound(event, plan, userId)) return null;

  const title = getPlannedRoundTitle(event, plan.id);
  const { round, result } = rounds.getRound(plan.roundId);
  const status = plan.roundStatus ?? result?.status;
  if (status) {
    const canScore = canScoreRound(event, plan, userId) || (round && findUserPlayer(round, userId));
    const path = canScore ? getRoundPath(plan.roundId, status) : `/standings/${event.id}/${plan.roundId}`;
    const liveLabel = canScore ? `Score ${title}` : `Watch ${title}`;
    const label = status === 'final' ? 'See the results' : liveLabel;
    return <Button label={label} variant={variant} onPress={() => router.push(path)} />;
  }

  const today = getTodayDate();
  const isEarly = plan.date > today;
  const startRound = async (): Promise<void> => {
    setIsConfirming(false);
    await rounds.createRound(createPlannedRoundSetup(event, isEarly ? { ...plan, date: today } : plan), plan.roundId);
    router.push(getRoundPath(plan.roundId, 'live'));
  };
  return (
    <>
      <Button
        label={`Start ${title}`}
        variant={variant}
        isBusy={isBusy}
        onPress={() => (isEarly ? setIsConfirming(true) : runAction(startRound))}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Start it early?"
          message={`${title} is planned for ${formatDate(plan.date)}. Starting it opens the card for every group, with today’s handicaps.`}
          confirmLabel="Start now"
          onConfirm={() => runAction(startRound)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
});
