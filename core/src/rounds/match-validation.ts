import { match as matchPattern } from 'ts-pattern';
import { hasDuplicates } from '../collections';
import { FORMATS, getMatchPlayerIds, isNassau, isRankedMatch, type Match } from './match';

export const MAX_WOLF_PLAYERS = 5;

function areSideSizesWithin(sides: string[][], minSize: number, maxSize: number): boolean {
  return sides.every((side) => side.length >= minSize && side.length <= maxSize);
}

function findLineupError(match: Match): string | null {
  const { name } = FORMATS[match.format];
  return matchPattern(match)
    .with({ format: 'singles' }, ({ sides }) =>
      sides.length === 2 && areSideSizesWithin(sides, 1, 1) ? null : 'Singles needs one player on each side.',
    )
    .with({ format: 'bestBall' }, { format: 'nassau' }, ({ sides }) =>
      sides.length === 2 && areSideSizesWithin(sides, 1, Infinity)
        ? null
        : `${name} needs two sides with at least one player each.`,
    )
    .with({ format: 'alternateShot' }, { format: 'vegas' }, ({ sides }) =>
      sides.length === 2 && areSideSizesWithin(sides, 2, 2) ? null : `${name} needs four players, two on each side.`,
    )
    .with({ format: 'scramble' }, ({ sides }) =>
      sides.length >= 2 && areSideSizesWithin(sides, 2, 4)
        ? null
        : 'A scramble needs at least two teams of two to four players.',
    )
    .with({ format: 'shamble' }, ({ sides }) =>
      sides.length >= 2 && areSideSizesWithin(sides, 1, 4)
        ? null
        : 'A shamble needs at least two teams of up to four players.',
    )
    .with({ format: 'wolf' }, ({ playerIds }) =>
      playerIds.length >= 3 && playerIds.length <= MAX_WOLF_PLAYERS ? null : 'Wolf needs three to five players.',
    )
    .with({ format: 'skins' }, { format: 'stableford' }, { format: 'strokePlay' }, ({ playerIds }) =>
      playerIds.length >= 2 ? null : `${name} needs at least two players.`,
    )
    .exhaustive();
}

/** Returns the user-facing reason why `match` cannot be played by `roundPlayerIds`, or null. */
export function findMatchError(match: Match, roundPlayerIds: readonly string[]): string | null {
  const playerIds = getMatchPlayerIds(match);
  if (playerIds.some((playerId) => !roundPlayerIds.includes(playerId)))
    return 'Everyone in a match must be in the round.';
  if (hasDuplicates(playerIds)) {
    return 'sides' in match ? 'A player can’t be on both sides.' : 'A player can be in a match only once.';
  }
  if (isNassau(match) && isRankedMatch(match)) return 'A Nassau needs exactly two sides.';
  if (Array.isArray(match.allowancePct) && match.format !== 'scramble')
    return 'Only a scramble has an allowance for each player.';
  return findLineupError(match);
}
