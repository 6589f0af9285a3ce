import { z } from 'zod';
import { hasDuplicates } from '../collections';
import { createOptionalTextSchema, createTextSchema, idSchema } from '../input/schemas';
import { LIMITS } from '../limits';
import { teeSchema, type Tee } from './tee';

export interface Course {
  id: string;
  name: string;
  city: string;
  /** A `sample` course is fictional and is labelled as such wherever it is shown. */
  source: 'catalog' | 'sample' | 'typed' | 'scan';
  tees: Tee[];
}

export const courseNameSchema = createTextSchema(LIMITS.titleLength, 'Enter the course’s name.');

export const teesSchema = z
  .array(teeSchema)
  .min(1, 'Add a tee.')
  .max(LIMITS.teesPerCourse, `A course has at most ${LIMITS.teesPerCourse} tees.`)
  .refine((tees) => !hasDuplicates(tees.map((tee) => tee.id)), 'Tee ids must be unique.');

export const newCourseSchema = z.object({
  id: idSchema,
  name: courseNameSchema,
  city: createOptionalTextSchema(LIMITS.titleLength),
  tees: teesSchema,
});
export type NewCourse = z.infer<typeof newCourseSchema>;

export const courseSearchSchema = z.object({ text: createOptionalTextSchema(LIMITS.titleLength) });
