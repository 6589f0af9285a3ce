import {
  bonusesTextSchema,
  createDecimalTextSchema,
  eventSettingsSchema,
  SCORING_MODES,
  type EventSettings,
  type ScoringMode,
} from '@golf/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EditorScreen } from '../../ui/editor-screen';
import { FormField, useSchemaForm } from '../../ui/form';
import { Column, Panel, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { RuleChoice } from '../../ui/rule-choice';
import { Section } from '../../ui/section';

const pointsTextSchema = createDecimalTextSchema('Enter a number, like 1 or 0.5.');

const formSchema = z
  .object({
    ...eventSettingsSchema.shape,
    winPts: pointsTextSchema,
    halvePts: pointsTextSchema,
    bonuses: bonusesTextSchema,
    bestN: z
      .string()
      .trim()
      .regex(/^\d*$/, 'Enter a whole number, or leave it empty.')
      .transform((text) => (text === '' ? null : Number(text))),
  })
  .pipe(eventSettingsSchema);

function toFormValues(settings: EventSettings): z.input<typeof formSchema> {
  return {
    ...settings,
    winPts: String(settings.winPts),
    halvePts: String(settings.halvePts),
    bonuses: settings.bonuses.join(', '),
    bestN: String(settings.bestN ?? ''),
  };
}

interface SettingsFormProps {
  title: string;
  submitLabel: string;
  initialSettings: EventSettings;
  onSubmit(settings: EventSettings): Promise<void>;
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });

export function SettingsForm({ title, submitLabel, initialSettings, onSubmit }: SettingsFormProps): ReactNode {
  const form = useSchemaForm({ schema: formSchema, defaultValues: toFormValues(initialSettings), onSubmit });
  const { control } = form;
  const type = useController({ control, name: 'type' }).field;
  const scoringMode = useController({ control, name: 'scoringMode' }).field;
  const nassauCounting = useController({ control, name: 'nassauCounting' }).field;

  const selectScoringMode = (mode: ScoringMode): void => {
    // An invalid value in a hidden field would block saving with no visible error.
    const hiddenFields = mode === 'pointsRace' ? (['winPts', 'halvePts'] as const) : (['bonuses', 'bestN'] as const);
    for (const name of hiddenFields) form.resetField(name);
    scoringMode.onChange(mode);
  };
  return (
    <EditorScreen
      title={title}
      hasUnsavedInput={form.formState.isDirty}
      footer={
        <>
          <Banner message={form.formError} />
          <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <FormField control={control} name="name" label="Event name" autoCapitalize="words" />
      <RuleChoice
        label="Type"
        value={type.value}
        options={[
          ['trip', 'Trip', 'A few rounds over a few days. Everyone plays every round.'],
          ['season', 'Season', 'A round a week, with a round robin, byes and substitutes.'],
        ]}
        onChange={type.onChange}
      />
      <Section title="Scoring">
        <Panel role="radiogroup" aria-label="Scoring">
          {eventSettingsSchema.shape.scoringMode.options.map((mode) => (
            <ListRow
              key={mode}
              title={SCORING_MODES[mode].name}
              subtitle={SCORING_MODES[mode].summary}
              isSelected={mode === scoringMode.value}
              onPress={() => selectScoringMode(mode)}
            />
          ))}
        </Panel>
      </Section>
      {scoringMode.value === 'pointsRace' ? (
        <Panel key="race" isPadded>
          <FormField
            control={control}
            name="bestN"
            label="Best rounds counted"
            hint="Leave it empty to count every round."
            inputMode="numeric"
          />
          <FormField
            control={control}
            name="bonuses"
            label="Finishing bonuses"
            hint="For 1st, 2nd, 3rd and so on in each round, like 5, 3, 1."
            keyboardType="numbers-and-punctuation"
          />
        </Panel>
      ) : (
        <Panel key="matches" isPadded>
          <Row style={styles.fields}>
            <Column isFlexible>
              <FormField control={control} name="winPts" label="Points for a win" inputMode="decimal" />
            </Column>
            <Column isFlexible>
              <FormField control={control} name="halvePts" label="Points for a half" inputMode="decimal" />
            </Column>
          </Row>
          <RuleChoice
            label="A Nassau counts"
            value={nassauCounting.value}
            options={[
              ['overall', 'Once', 'By its overall bet. Presses never count.'],
              ['eachBet', 'Three times', 'Front, back and overall each earn points. Presses never count.'],
            ]}
            onChange={nassauCounting.onChange}
          />
        </Panel>
      )}
    </EditorScreen>
  );
}
