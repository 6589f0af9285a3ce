import { z } from 'zod';
import { idSchema } from '../input/schemas';
import { LIMITS } from '../limits';

const ALLOWANCE_MESSAGE = 'An allowance is a whole percentage from 0 to 100.';
const STAKE_MESSAGE = `A stake runs from 0 to ${LIMITS.stake} points.`;

export const allowanceSchema = z.int(ALLOWANCE_MESSAGE).min(0, ALLOWANCE_MESSAGE).max(100, ALLOWANCE_MESSAGE);
export const stakeSchema = z.number().min(0, STAKE_MESSAGE).max(LIMITS.stake, STAKE_MESSAGE);
export const handicapModeSchema = z.enum(['gross', 'netFull', 'netOffLow']);
export const sideSchema = z.enum(['A', 'B']);
export const segmentSchema = z.enum(['front', 'back', 'overall']);

const playerIdsSchema = z.array(idSchema).max(LIMITS.playersPerRound);
const sidesSchema = z.array(playerIdsSchema).max(LIMITS.playersPerRound);

const baseMatchSchema = z.object({
  id: idSchema,
  handicapMode: handicapModeSchema,
  /** Null selects the format's default. A list gives a scramble's shares, lowest handicap first. */
  allowancePct: z.union([allowanceSchema, z.array(allowanceSchema).min(2).max(4)], ALLOWANCE_MESSAGE).nullable(),
  rounding: z.enum(['standard', 'whs2024']),
  stake: stakeSchema,
  /** A side match never counts towards an event. */
  isSide: z.boolean(),
});

const matchPlayMatchSchema = baseMatchSchema.extend({
  format: z.enum(['singles', 'bestBall', 'alternateShot', 'nassau', 'scramble', 'shamble']),
  sides: sidesSchema,
  nassau: z.boolean(),
  pressRule: z.enum(['manual', 'auto2down']),
  canPressOverall: z.boolean(),
});
const vegasMatchSchema = baseMatchSchema.extend({
  format: z.literal('vegas'),
  sides: sidesSchema,
  flip: z.enum(['tenPlus', 'birdie', 'none']),
});
const wolfMatchSchema = baseMatchSchema.extend({
  format: z.literal('wolf'),
  /** In tee order. */
  playerIds: playerIdsSchema,
  isLastPlaceWolf: z.boolean(),
});
const individualMatchSchema = baseMatchSchema.extend({
  format: z.enum(['skins', 'stableford', 'strokePlay']),
  playerIds: playerIdsSchema,
});

export const matchSchema = z.discriminatedUnion('format', [
  matchPlayMatchSchema,
  vegasMatchSchema,
  wolfMatchSchema,
  individualMatchSchema,
]);

export type Match = z.infer<typeof matchSchema>;
export type MatchPlayMatch = z.infer<typeof matchPlayMatchSchema>;
export type VegasMatch = z.infer<typeof vegasMatchSchema>;
export type WolfMatch = z.infer<typeof wolfMatchSchema>;
export type IndividualMatch = z.infer<typeof individualMatchSchema>;
export type Format = Match['format'];
export type HandicapMode = z.infer<typeof handicapModeSchema>;
export type Side = z.infer<typeof sideSchema>;
export type Segment = z.infer<typeof segmentSchema>;

interface FormatDefinition {
  name: string;
  summary: string;
  /** The default for each player; `getDefaultAllowances` covers scrambles and team Nassaus. */
  allowancePct: number;
  handicapMode: HandicapMode;
}

export const FORMATS: Record<Format, FormatDefinition> = {
  singles: {
    name: 'Singles',
    summary: 'One against one. Win more holes to win.',
    allowancePct: 100,
    handicapMode: 'netOffLow',
  },
  bestBall: {
    name: 'Best-ball',
    summary: 'Everyone plays their own ball, and each side’s best counts.',
    allowancePct: 90,
    handicapMode: 'netOffLow',
  },
  nassau: {
    name: 'Nassau',
    summary: 'Three bets: front, back and overall, with presses.',
    allowancePct: 100,
    handicapMode: 'netOffLow',
  },
  skins: {
    name: 'Skins',
    summary: 'Win a hole outright for a skin. Ties carry over.',
    allowancePct: 100,
    handicapMode: 'netOffLow',
  },
  wolf: {
    name: 'Wolf',
    summary: 'Take turns to pick a partner, or go alone for double.',
    allowancePct: 100,
    handicapMode: 'netOffLow',
  },
  vegas: {
    name: 'Vegas',
    summary: 'Partners’ scores join up: 4 and 5 is 45. Low number wins the gap.',
    allowancePct: 100,
    handicapMode: 'netOffLow',
  },
  stableford: {
    name: 'Stableford',
    summary: 'Two points for a net par, three for a birdie. Most points wins.',
    allowancePct: 95,
    handicapMode: 'netFull',
  },
  strokePlay: {
    name: 'Stroke play',
    summary: 'Every shot counts. Lowest net to par wins.',
    allowancePct: 95,
    handicapMode: 'netFull',
  },
  alternateShot: {
    name: 'Alternate shot',
    summary: 'Partners take turns hitting one ball.',
    allowancePct: 50,
    handicapMode: 'netOffLow',
  },
  scramble: {
    name: 'Scramble',
    summary: 'Everyone hits, then plays on from the best shot.',
    allowancePct: 100,
    handicapMode: 'netOffLow',
  },
  shamble: {
    name: 'Shamble',
    summary: 'Take the best drive, then play your own ball in.',
    allowancePct: 80,
    handicapMode: 'netOffLow',
  },
};

export const FORMAT_IDS = Object.keys(FORMATS) as Format[];

/** Creates a match with default options. Formats without sides take the players of `sides` in order. */
export function createMatch(id: string, format: Format, sides: string[][]): Match {
  const base = {
    id,
    handicapMode: FORMATS[format].handicapMode,
    allowancePct: null,
    rounding: 'standard',
    stake: 1,
    isSide: false,
  } as const;
  switch (format) {
    case 'vegas':
      return { ...base, format, sides, flip: 'tenPlus' };
    case 'wolf':
      return { ...base, format, playerIds: sides.flat(), isLastPlaceWolf: false };
    case 'skins':
    case 'stableford':
    case 'strokePlay':
      return { ...base, format, playerIds: sides.flat() };
    default:
      return { ...base, format, sides, nassau: false, pressRule: 'manual', canPressOverall: true };
  }
}

export function getMatchPlayerIds(match: Match): string[] {
  return 'sides' in match ? ([] as string[]).concat(...match.sides) : match.playerIds;
}

/** Returns null unless `match` has exactly two sides and `playerId` is on one of them. */
export function findPlayerSide(match: Match, playerId: string | undefined): Side | null {
  if (!('sides' in match) || match.sides.length !== 2 || playerId === undefined) return null;
  return sideSchema.options[match.sides.findIndex((side) => side.includes(playerId))] ?? null;
}

export function isNassau(match: Match): boolean {
  return match.format === 'nassau' || ('nassau' in match && match.nassau);
}

export function isOneBallFormat(format: Format): boolean {
  return format === 'alternateShot' || format === 'scramble';
}

/** True when the match is decided by a ranking of totals against par instead of hole by hole. */
export function isRankedMatch(match: Match): boolean {
  if ('sides' in match) return match.sides.length > 2;
  return match.format === 'stableford' || match.format === 'strokePlay';
}

export function getMatchTitle(match: Match): string {
  const { name } = FORMATS[match.format];
  return match.format !== 'nassau' && isNassau(match) ? `${name} Nassau` : name;
}
