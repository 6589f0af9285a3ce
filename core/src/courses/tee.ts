import { z } from 'zod';
import { hasDuplicates } from '../collections';
import { createTextSchema, hasOneDecimalAtMost, idSchema } from '../input/schemas';
import { LIMITS } from '../limits';

const RATING_MESSAGE = 'A course rating runs from 20 to 90, like 71.4.';
const SLOPE_MESSAGE = 'A slope is a whole number from 55 to 155.';
const PAR_MESSAGE = 'A par runs from 3 to 7.';
const HOLE_HANDICAP_MESSAGE = 'A hole handicap runs from 1 to 18.';
/** A larger gap between rating and par means that an 18-hole rating is paired with nine pars, or the reverse. */
const MAX_RATING_GAP_PER_HOLE = 1.25;

export const ratingSchema = z
  .number()
  .min(20, RATING_MESSAGE)
  .max(90, RATING_MESSAGE)
  .refine(hasOneDecimalAtMost, RATING_MESSAGE);
export const slopeSchema = z.int(SLOPE_MESSAGE).min(55, SLOPE_MESSAGE).max(155, SLOPE_MESSAGE);
export const parSchema = z.int(PAR_MESSAGE).min(3, PAR_MESSAGE).max(7, PAR_MESSAGE);
export const holeHandicapSchema = z
  .int(HOLE_HANDICAP_MESSAGE)
  .min(1, HOLE_HANDICAP_MESSAGE)
  .max(18, HOLE_HANDICAP_MESSAGE);
export const teeNameSchema = createTextSchema(LIMITS.nameLength, 'Name the tee, like White.');

export const teeSchema = z
  .object({
    id: idSchema,
    name: teeNameSchema,
    rating: ratingSchema,
    slope: slopeSchema,
    pars: z.array(parSchema).refine((pars) => pars.length === 9 || pars.length === 18, 'A card has 9 or 18 holes.'),
    holeHandicaps: z
      .array(holeHandicapSchema)
      .refine((holeHandicaps) => !hasDuplicates(holeHandicaps), 'Each hole handicap can be used only once.'),
  })
  .refine((tee) => tee.holeHandicaps.length === tee.pars.length, {
    error: 'Every hole needs a par and a hole handicap.',
    path: ['holeHandicaps'],
  })
  .refine(
    (tee) =>
      Math.abs(tee.pars.reduce((gap, par) => gap - par, tee.rating)) <= MAX_RATING_GAP_PER_HOLE * tee.pars.length,
    { error: 'That rating is too far from par. Check that it is for the same number of holes.', path: ['rating'] },
  );

export type Tee = z.infer<typeof teeSchema>;
