import { createDecimalTextSchema, newCourseSchema, teeSchema } from '@golf/core';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useAccount } from '../../account/context';
import { NetworkError } from '../../api/errors';
import { useServices } from '../../services/context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormField, useSchemaForm } from '../../ui/form';
import { Screen } from '../../ui/screen';
import type { PlayableCourse } from './use-recent-courses';

interface CourseFormScreenProps {
  defaultName: string;
  onSaved(course: PlayableCourse): void;
  onBack(): void;
}

const numberListSchema = z.string().transform((text) => (text.match(/\d+/g) ?? []).map(Number));
const courseFormSchema = newCourseSchema.omit({ tees: true }).extend({
  tee: z
    .object({
      id: z.string(),
      name: z.string(),
      rating: createDecimalTextSchema('Enter the course rating, like 71.4.'),
      slope: createDecimalTextSchema('Enter the slope, like 125.'),
      pars: numberListSchema,
      holeHandicaps: numberListSchema,
    })
    .pipe(teeSchema),
});

export function CourseFormScreen({ defaultName, onSaved, onBack }: CourseFormScreenProps): ReactNode {
  const { api } = useAccount();
  const { createId } = useServices();
  const [defaultValues] = useState(() => ({
    id: createId(),
    name: defaultName,
    city: '',
    tee: { id: createId(), name: '', rating: '', slope: '', pars: '', holeHandicaps: '' },
  }));
  const { control, formError, isSubmitting, submitForm } = useSchemaForm({
    schema: courseFormSchema,
    defaultValues,
    onSubmit: async ({ tee, ...details }) => {
      const course = { ...details, tees: [tee] };
      // Offline, the round keeps its own copy of the card, and the course is offered again under Recent.
      await api.courses.$post({ json: course }).catch((error: unknown) => {
        if (!(error instanceof NetworkError)) throw error;
      });
      onSaved(course);
    },
  });
  return (
    <Screen
      title="Type in a card"
      onBack={onBack}
      footer={<Button label="Save course" isBusy={isSubmitting} onPress={submitForm} />}
    >
      <FormField control={control} name="name" label="Course name" autoCapitalize="words" />
      <FormField control={control} name="city" label="Town" autoCapitalize="words" />
      <FormField control={control} name="tee.name" label="Tee name" autoCapitalize="words" />
      <FormField control={control} name="tee.rating" label="Rating" inputMode="decimal" />
      <FormField control={control} name="tee.slope" label="Slope" inputMode="numeric" />
      <FormField
        control={control}
        name="tee.pars"
        label="Pars"
        hint="Hole by hole, like 4 5 3 4."
        keyboardType="numbers-and-punctuation"
      />
      <FormField
        control={control}
        name="tee.holeHandicaps"
        label="Hole handicaps"
        hint="Hole by hole, like 7 3 15 1."
        keyboardType="numbers-and-punctuation"
      />
      <Banner message={formError} />
    </Screen>
  );
}
