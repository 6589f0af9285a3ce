import { z } from 'zod';
import { hasDuplicates } from '../collections';
import { createOptionalTextSchema, createTextSchema, idSchema } from '../input/schemas';
import { LIMITS } from '../limits';
import type { PartialCard, PartialTee } from './partial-card';
import { teeSchema, type Tee } from './tee';

export interface Course {
  id: string;
  name: string;
  city: string;
  /** A `sample` course is fictional and is labelled as such wherever it is shown. */
  source: 'catalog' | 'sample' | 'typed' | 'scan';
  tees: Tee[];
}

/** A course as one user sees it. `tees` holds the playable tees: public ones, the user's own, and friends' shared ones. */
export interface CourseDetail extends Course {
  /** A state or county. */
  region: string;
  owner: 'public' | 'user' | 'friend';
  isFromDirectory: boolean;
  ownTeeIds: string[];
  /** Whether the user's friends see the user's own course or tees. */
  isShared: boolean;
  knownCard: PartialCard;
  unfinishedTees: PartialTee[];
}

export interface NearbyCourse extends CourseDetail {
  distanceKm: number;
}

export const courseNameSchema = createTextSchema(LIMITS.titleLength, 'Enter the course’s name.');

export const teesSchema = z
  .array(teeSchema)
  .min(1, 'Add a tee.')
  .max(LIMITS.teesPerCourse, `A course has at most ${LIMITS.teesPerCourse} tees.`)
  .refine((tees) => !hasDuplicates(tees.map((tee) => tee.id)), 'Tee ids must be unique.');

/** A user's own course, or the tees that a user adds to a public course, whose other fields then stay as they are. */
export const courseEditSchema = z.object({
  name: courseNameSchema,
  city: createOptionalTextSchema(LIMITS.titleLength),
  source: z.enum(['typed', 'scan']),
  tees: teesSchema,
  isShared: z.boolean(),
});
export type CourseEdit = z.infer<typeof courseEditSchema>;

export const teeParamSchema = z.object({ id: idSchema, teeId: idSchema });

export const courseSearchSchema = z.object({ text: createOptionalTextSchema(LIMITS.titleLength) });

export const latitudeSchema = z
  .number()
  .refine((degrees) => Math.abs(degrees) <= 90, 'A latitude runs from -90 to 90.');
export const longitudeSchema = z
  .number()
  .refine((degrees) => Math.abs(degrees) <= 180, 'A longitude runs from -180 to 180.');
export const coordinatesSchema = z.object({ latitude: latitudeSchema, longitude: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;
