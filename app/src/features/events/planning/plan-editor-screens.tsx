import {
  canKeepMatchups,
  changePlanSeries,
  createFirstPlanDetails,
  createWeeklyPlans,
  EVENT_LIMITS,
  getPlannedRoundTitle,
  isAwaitingStart,
  suggestNextPlanDetails,
  type PlanDetails,
} from '@golf/core';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../../services/context';
import { getTodayDate } from '../../../ui/format-date';
import { goBack } from '../../../ui/navigation';
import { RuleChoice } from '../../../ui/rule-choice';
import { CoursePickerScreen } from '../../courses/course-picker-screen';
import { EventGate, PlanGate, type EventProps, type PlanProps } from '../event-gate';
import { useEventApi } from '../use-event-api';
import { PlanForm } from './plan-form';

function NewPlanEditor({ event }: EventProps): ReactNode {
  const { createId } = useServices();
  const eventApi = useEventApi(event.id);
  const [details, setDetails] = useState(() => suggestNextPlanDetails(event));
  // The ids outlive a failed request, so that a retry never doubles the rounds.
  const [planIds] = useState(() => Array.from({ length: EVENT_LIMITS.rounds }, () => createId()));
  if (!details) {
    return (
      <CoursePickerScreen
        overline="New round"
        onPick={(course) => setDetails(createFirstPlanDetails(event, course, getTodayDate()))}
        onBack={goBack}
      />
    );
  }

  const addPlans = async (changes: Partial<PlanDetails>, weekCount: number): Promise<void> => {
    await eventApi.savePlans(createWeeklyPlans({ ...details, ...changes }, planIds.slice(0, weekCount)));
    goBack();
  };
  return (
    <PlanForm
      event={event}
      title="New round"
      savedDetails={details}
      canRepeatWeekly={event.type === 'season'}
      onSubmit={addPlans}
    />
  );
}

function PlanEditor({ event, plan }: PlanProps): ReactNode {
  const { createId } = useServices();
  const eventApi = useEventApi(event.id);
  const [includesLaterWeeks, setIncludesLaterWeeks] = useState(false);
  const laterPlans =
    event.type === 'season' ? event.rounds.slice(event.rounds.indexOf(plan) + 1).filter(isAwaitingStart) : [];
  const editedPlans = includesLaterWeeks ? [plan, ...laterPlans] : [plan];
  const savePlans = async (changes: Partial<PlanDetails>): Promise<void> => {
    await eventApi.savePlans(changePlanSeries(editedPlans, changes, createId));
    goBack();
  };
  const getWarning = (changes: Partial<PlanDetails>): string | null =>
    editedPlans.every((edited) => edited.groups.length === 0 || canKeepMatchups(edited, { ...edited, ...changes }))
      ? null
      : 'This game has different sides, so saving clears the matchups.';
  return (
    <PlanForm
      event={event}
      title={`Edit ${getPlannedRoundTitle(event, plan.id)}`}
      savedDetails={plan}
      getWarning={getWarning}
      onSubmit={savePlans}
    >
      {laterPlans.length > 0 && (
        <RuleChoice
          label="Change"
          value={includesLaterWeeks}
          options={[
            [false, 'This week', 'The other weeks stay as they are.'],
            [true, 'Later weeks too', 'They take the same changes, and move by as many days as this one.'],
          ]}
          onChange={setIncludesLaterWeeks}
        />
      )}
    </PlanForm>
  );
}

export function NewPlanScreen(): ReactNode {
  return <EventGate>{(event) => <NewPlanEditor event={event} />}</EventGate>;
}

export function EditPlanScreen(): ReactNode {
  return <PlanGate>{(props) => <PlanEditor {...props} />}</PlanGate>;
}
