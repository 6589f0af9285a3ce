import { createDecimalTextSchema, EVENT_LIMITS, getCourseFields, listWeeklyDates, type PlanDetails } from '@golf/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { ChoiceGroup } from '../../../ui/choice-group';
import { DateField, TimeField } from '../../../ui/date-field';
import { EditorScreen } from '../../../ui/editor-screen';
import { FormField, useSchemaForm } from '../../../ui/form';
import { formatDate } from '../../../ui/format-date';
import { Panel } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { NumberStepper } from '../../../ui/number-stepper';
import { Section } from '../../../ui/section';
import { CoursePickerScreen } from '../../courses/course-picker-screen';
import { HolesPicker } from '../../setup/holes-picker';
import type { EventProps } from '../event-gate';
import { GameFields, type DetailsFieldProps } from './game-fields';

export const DEFAULT_TEE_TIME = '08:00';
const MAX_TEE_INTERVAL_MINUTES = 30;
const WEEK_COUNT_MESSAGE = `Enter a number of weeks from 1 to ${EVENT_LIMITS.rounds}.`;

const weekCountSchema = createDecimalTextSchema(WEEK_COUNT_MESSAGE).pipe(
  z.int(WEEK_COUNT_MESSAGE).min(1, WEEK_COUNT_MESSAGE).max(EVENT_LIMITS.rounds, WEEK_COUNT_MESSAGE),
);
const formSchema = z.object({ weekCount: weekCountSchema });

interface PlanFormProps extends EventProps {
  title: string;
  /** The form shows its own changes on top of these, so another organizer's edits to other fields appear and survive. */
  savedDetails: PlanDetails;
  canRepeatWeekly?: boolean;
  getWarning?(changes: Partial<PlanDetails>): string | null;
  onSubmit(changes: Partial<PlanDetails>, weekCount: number): Promise<void>;
  /** Shown above the fields. */
  children?: ReactNode;
}

function TeeTimeFields({ details: { firstTeeTime, teeIntervalMinutes }, onChange }: DetailsFieldProps): ReactNode {
  if (firstTeeTime === null)
    return (
      <Button label="Add tee times" variant="secondary" onPress={() => onChange({ firstTeeTime: DEFAULT_TEE_TIME })} />
    );
  return (
    <>
      <TimeField label="First tee time" value={firstTeeTime} onChange={(value) => onChange({ firstTeeTime: value })} />
      <NumberStepper
        label="Minutes between groups"
        value={teeIntervalMinutes}
        min={0}
        max={MAX_TEE_INTERVAL_MINUTES}
        onChange={(value) => onChange({ teeIntervalMinutes: value })}
      />
      <Button label="Remove tee times" variant="plain" onPress={() => onChange({ firstTeeTime: null })} />
    </>
  );
}

export function PlanForm({
  event,
  title,
  savedDetails,
  canRepeatWeekly,
  getWarning,
  onSubmit,
  children,
}: PlanFormProps): ReactNode {
  const [changes, setChanges] = useState<Partial<PlanDetails>>({});
  const [isPickingCourse, setIsPickingCourse] = useState(false);
  const details = { ...savedDetails, ...changes };
  const changeDetails = (newChanges: Partial<PlanDetails>): void => setChanges({ ...changes, ...newChanges });
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { weekCount: '1' },
    onSubmit: (values) => onSubmit(changes, values.weekCount),
  });
  const weekCount = weekCountSchema.safeParse(form.watch('weekCount')).data ?? 1;
  const [lastDate = details.date] = listWeeklyDates(details.date, weekCount).slice(-1);

  if (isPickingCourse) {
    return (
      <CoursePickerScreen
        overline={title}
        onPick={(course) => {
          changeDetails(getCourseFields(course, details));
          setIsPickingCourse(false);
        }}
        onBack={() => setIsPickingCourse(false)}
      />
    );
  }
  return (
    <EditorScreen
      overline={event.name}
      title={title}
      hasUnsavedInput={form.formState.isDirty || Object.keys(changes).length > 0}
      footer={
        <>
          <Banner message={form.formError ?? getWarning?.(changes)} />
          <Button
            label={weekCount > 1 ? `Save ${weekCount} weeks` : 'Save round'}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {children}
      <GameFields scoringMode={event.scoringMode} details={details} onChange={changeDetails} />
      <Section title="When">
        <Panel isPadded>
          <DateField label="Date" value={details.date} onChange={(date) => changeDetails({ date })} />
          {canRepeatWeekly && (
            <FormField
              control={form.control}
              name="weekCount"
              label="Number of weeks"
              hint={weekCount > 1 ? `Every week until ${formatDate(lastDate)}.` : 'Repeats this round every week.'}
              inputMode="numeric"
              selectTextOnFocus
            />
          )}
          <TeeTimeFields details={details} onChange={changeDetails} />
        </Panel>
      </Section>
      <Section title="Course">
        <Panel>
          <ListRow
            icon={MapPin}
            title={details.courseName}
            subtitle="Change course"
            onPress={() => setIsPickingCourse(true)}
          />
          <Panel isPadded>
            <ChoiceGroup
              label="Tee"
              choices={details.tees.map(({ id, name }) => ({ value: id, label: name }))}
              value={details.teeId}
              onChange={(teeId) => changeDetails({ teeId })}
            />
          </Panel>
        </Panel>
      </Section>
      <HolesPicker
        holes={details.holes}
        isNineHoleCourse={details.tees.every((tee) => tee.pars.length === 9)}
        onChange={(holes) => changeDetails({ holes })}
      />
    </EditorScreen>
  );
}
