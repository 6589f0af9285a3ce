import { courseEditSchema, createDecimalTextSchema, teeNameSchema, teeSchema, type PartialCard } from '@golf/core';
import type { CourseEdit } from '@golf/core';
import { z } from 'zod';
import type { TeeDraft } from './course-draft';

export interface TeeFormValues {
  teeId: string;
  name: string;
  rating: string;
  slope: string;
  isDoubtful: boolean;
  isSaved: boolean;
}

export interface CourseFormValues {
  name: string;
  city: string;
  isShared: boolean;
  tees: TeeFormValues[];
}

export type CourseFormOutput = Omit<CourseEdit, 'source'>;

const teeFieldsSchema = z.object({
  teeId: z.string(),
  name: teeNameSchema,
  rating: createDecimalTextSchema('Enter the course rating, like 71.4.'),
  slope: createDecimalTextSchema('Enter the slope, like 125.'),
  isDoubtful: z.boolean(),
  isSaved: z.boolean(),
});

/** Every tee of the form gets `card`, which must have no unknown value. */
export function createCourseFormSchema(card: PartialCard): z.ZodType<CourseFormOutput, CourseFormValues> {
  const pars = card.pars.filter((par) => par !== null);
  const holeHandicaps = card.holeHandicaps.filter((holeHandicap) => holeHandicap !== null);
  const teeFormSchema = teeFieldsSchema
    .transform(({ teeId, name, rating, slope }) => ({ id: teeId, name, rating, slope, pars, holeHandicaps }))
    .pipe(teeSchema);
  return courseEditSchema.omit({ source: true }).extend({ tees: z.array(teeFormSchema) });
}

export function toTeeFormValues({ id, name, rating, slope }: TeeDraft, createId: () => string): TeeFormValues {
  return {
    teeId: id ?? createId(),
    name,
    rating: rating.value?.toFixed(1) ?? '',
    slope: slope.value?.toString() ?? '',
    isDoubtful: rating.isDoubtful || slope.isDoubtful,
    isSaved: id !== undefined,
  };
}
