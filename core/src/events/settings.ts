import { z } from 'zod';
import { createTextSchema } from '../input/schemas';
import { LIMITS } from '../limits';
import { EVENT_LIMITS } from './limits';

const POINTS_MESSAGE = `Points run from 0 to ${EVENT_LIMITS.points}, with at most two decimals.`;
const BEST_N_MESSAGE = `Count from 1 to ${EVENT_LIMITS.rounds} rounds.`;

const eventPointsSchema = z
  .number()
  .min(0, POINTS_MESSAGE)
  .max(EVENT_LIMITS.points, POINTS_MESSAGE)
  .multipleOf(0.01, POINTS_MESSAGE);

export const eventSettingsSchema = z
  .object({
    name: createTextSchema(LIMITS.titleLength, 'Name the event.'),
    type: z.enum(['trip', 'season']),
    scoringMode: z.enum(['teamMatch', 'individual', 'pointsRace']),
    winPts: eventPointsSchema,
    halvePts: eventPointsSchema,
    /** Whether a Nassau counts once, by its overall bet, or once for each of its three bets. */
    nassauCounting: z.enum(['overall', 'eachBet']),
    /** The Points Race bonus for each rank in a round, first place first. */
    bonuses: z.array(eventPointsSchema).max(EVENT_LIMITS.members, `List at most ${EVENT_LIMITS.members} bonuses.`),
    /** The number of rounds that count in a Points Race; null counts all. */
    bestN: z.int(BEST_N_MESSAGE).min(1, BEST_N_MESSAGE).max(EVENT_LIMITS.rounds, BEST_N_MESSAGE).nullable(),
  })
  .refine((settings) => settings.halvePts <= settings.winPts, {
    error: 'A half can’t be worth more than a win.',
    path: ['halvePts'],
  });

/** Typed bonuses: "5, 3, 1", "5,3,1", "5 3 1" or "2.5; 1". A lone "2,5" could be one bonus or two, so it is refused. */
export const bonusesTextSchema = z
  .string()
  .refine(
    (text) => !/(^|[\s;])\d+,\d+,?($|[\s;])/.test(text),
    'Put a space after each comma, and write a half with a point, like 5, 2.5, 1.',
  )
  .transform((text) => text.split(/[\s,;]+/).filter((token) => token !== ''))
  .refine((tokens) => tokens.every((token) => /^\d*\.?\d+$/.test(token)), 'List the bonuses as numbers, like 5, 3, 1.')
  .transform((tokens) => tokens.map(Number))
  .refine((bonuses) => bonuses.every((bonus) => eventPointsSchema.safeParse(bonus).success), POINTS_MESSAGE);

export type EventSettings = z.infer<typeof eventSettingsSchema>;
export type EventType = EventSettings['type'];
export type ScoringMode = EventSettings['scoringMode'];

export const SCORING_MODES: Record<ScoringMode, { name: string; summary: string }> = {
  teamMatch: { name: 'Team match points', summary: 'Every match earns points for a team, as in the Ryder Cup.' },
  individual: { name: 'Individual points', summary: 'Every match earns points for its players, in any format.' },
  pointsRace: { name: 'Points Race', summary: 'Your best Stableford rounds add up, with bonuses for top finishes.' },
};
