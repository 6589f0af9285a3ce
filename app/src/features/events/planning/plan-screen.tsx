import {
  findGenerationError,
  getPlannedRoundTitle,
  getTee,
  hasSides,
  isAwaitingStart,
  listEventFormats,
  SCORING_MODES,
  type RoundPlan,
} from '@golf/core';
import Plus from 'lucide-react-native/icons/plus';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../../account/context';
import { useServices } from '../../../services/context';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { formatDate } from '../../../ui/format-date';
import { Column, Row } from '../../../ui/layout';
import { goBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { PlanGate, StaleEventBanner, useIsOrganizer, type PlanProps } from '../event-gate';
import { describeHoles, getGameName } from '../event-text';
import type { TeeSheetActions } from './matchup-card';
import { MatchupFiguresPanel } from './matchup-panel';
import { MatchupSheet } from './matchup-sheet';
import { PlanMenu } from './plan-menu';
import { PlanStatusTag } from './plan-summary';
import { PlannedPlayerSheet } from './planned-player-sheet';
import { canOpenRound, StartRoundButton } from './start-round-button';
import { TeeSheet } from './tee-sheet';
import { TeeTimeSheet } from './tee-time-sheet';
import { usePlanEditor } from './use-plan-editor';

type Selection = { memberId?: string; matchupId?: string; groupIndex?: number };

function EditableTeeSheet({ event, plan }: PlanProps): ReactNode {
  const { createId } = useServices();
  const { savePlan, generatePlans, isBusy } = usePlanEditor(event);
  const [{ memberId, matchupId, groupIndex }, setSelection] = useState<Selection>({});
  const generationError = findGenerationError(event);
  const actions: TeeSheetActions = {
    onSelectPlayer: (id) => setSelection({ memberId: id }),
    onSelectMatchup: (id) => setSelection({ matchupId: id }),
    onSelectGroup: (index) => setSelection({ groupIndex: index }),
  };
  const closeSheet = (): void => setSelection({});
  const saveAndClose = (changedPlan: RoundPlan, message: string): void => {
    closeSheet();
    savePlan(changedPlan, message);
  };
  const sheetProps = { event, plan, onSave: saveAndClose, onClose: closeSheet };
  return (
    <>
      <Banner message={generationError} />
      <Row>
        <Button
          label="Generate"
          accessibilityLabel="Generate this round"
          variant="secondary"
          icon={Shuffle}
          isFlexible
          isDisabled={isBusy || generationError !== null}
          onPress={() => generatePlans([plan.id])}
        />
        {hasSides(plan.format) && (
          <Button
            label="Add match"
            variant="secondary"
            icon={Plus}
            isFlexible
            onPress={() => actions.onSelectMatchup(createId())}
          />
        )}
      </Row>
      <TeeSheet event={event} plan={plan} actions={actions} />
      {plan.matchups.length > 0 && <MatchupFiguresPanel event={event} />}
      {memberId !== undefined && <PlannedPlayerSheet {...sheetProps} memberId={memberId} />}
      {matchupId !== undefined && <MatchupSheet {...sheetProps} matchupId={matchupId} />}
      {groupIndex !== undefined && <TeeTimeSheet {...sheetProps} groupIndex={groupIndex} />}
    </>
  );
}

function PlanView({ event, plan }: PlanProps): ReactNode {
  const { userId } = useAccount();
  const { savePlan } = usePlanEditor(event);
  const canOrganize = useIsOrganizer(event);
  const title = getPlannedRoundTitle(event, plan.id);
  const restoreRound = (): void => savePlan({ ...plan, isSkipped: false }, `${title} is back on`);
  return (
    <Screen
      overline={event.name}
      title={`${title} · ${formatDate(plan.date)}`}
      onBack={goBack}
      actions={canOrganize && <PlanMenu event={event} plan={plan} />}
      footer={canOpenRound(event, plan, userId) && <StartRoundButton event={event} plan={plan} />}
    >
      <StaleEventBanner event={event} />
      <Column gap="xxs">
        <Row>
          <Column isFlexible>
            <Text variant="display">{getGameName(plan)}</Text>
          </Column>
          <PlanStatusTag plan={plan} />
        </Row>
        <Text variant="bodyStrong">{plan.courseName}</Text>
        <Text color="textMuted">
          {getTee(plan, plan.teeId).name} tee · {describeHoles(plan)}
        </Text>
      </Column>
      {!listEventFormats(event.scoringMode).includes(plan.format) && (
        <Banner
          message={`${getGameName(plan)} doesn’t count when the scoring is ${SCORING_MODES[event.scoringMode].name}.`}
        />
      )}
      {plan.isSkipped && (
        <Banner message="This round is skipped, and offers no points.">
          {canOrganize && <Button label="Play it after all" variant="secondary" onPress={restoreRound} />}
        </Banner>
      )}
      {canOrganize && isAwaitingStart(plan) ? (
        <EditableTeeSheet event={event} plan={plan} />
      ) : (
        <TeeSheet event={event} plan={plan} />
      )}
    </Screen>
  );
}

export function PlanScreen(): ReactNode {
  return <PlanGate>{(props) => <PlanView {...props} />}</PlanGate>;
}
