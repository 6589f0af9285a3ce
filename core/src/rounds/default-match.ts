import { splitEvenly } from '../collections';
import { PLAYERS_PER_GROUP } from '../limits';
import { createMatch, getMatchPlayerIds, type Format, type Match } from './match';
import { findMatchError, MAX_WOLF_PLAYERS } from './match-validation';

function createDefaultSides(format: Format, playerIds: readonly string[]): string[][] {
  switch (format) {
    case 'singles':
      return splitEvenly(playerIds.slice(0, 2), 2);
    case 'bestBall':
    case 'nassau':
    case 'alternateShot':
    case 'vegas':
      return splitEvenly(playerIds.slice(0, PLAYERS_PER_GROUP), 2);
    case 'scramble':
    case 'shamble':
      return splitEvenly(playerIds, Math.max(2, Math.ceil(playerIds.length / PLAYERS_PER_GROUP)));
    case 'wolf':
      return [playerIds.slice(0, playerIds.length > MAX_WOLF_PLAYERS ? PLAYERS_PER_GROUP : MAX_WOLF_PLAYERS)];
    case 'skins':
    case 'stableford':
    case 'strokePlay':
      return [[...playerIds]];
  }
}

/** Returns the format that a group of `playerCount` most often plays. */
export function getDefaultFormat(playerCount: number): Format {
  if (playerCount <= 2) return 'singles';
  if (playerCount === 3) return 'skins';
  return playerCount === 4 ? 'bestBall' : 'stableford';
}

/** Fills the line-up from the start of `playerIds`. With too few players, `findMatchError` rejects the result. */
export function createDefaultMatch(id: string, format: Format, playerIds: readonly string[]): Match {
  return createMatch(id, format, createDefaultSides(format, playerIds));
}

/** Keeps `stake` and `isSide`, and the teams where `format` allows them. Other options return to their defaults. */
export function changeMatchFormat(match: Match, format: Format, roundPlayerIds: readonly string[]): Match {
  if (format === match.format) return match;
  const teams = 'sides' in match && match.format !== 'singles' ? match.sides : [];
  const sameTeamsMatch = createMatch(match.id, format, teams);
  const canKeepTeams = 'sides' in sameTeamsMatch && findMatchError(sameTeamsMatch, roundPlayerIds) === null;
  const playerIds = [...new Set([...getMatchPlayerIds(match), ...roundPlayerIds])];
  const changedMatch = canKeepTeams ? sameTeamsMatch : createDefaultMatch(match.id, format, playerIds);
  return { ...changedMatch, stake: match.stake, isSide: match.isSide };
}

/** Moves `playerId` to the side at `sideIndex`, or out of the match for null. In singles the two players swap. */
export function moveToSide(format: Format, sides: string[][], playerId: string, sideIndex: number | null): string[][] {
  const replacedIds = format === 'singles' && sideIndex !== null ? (sides[sideIndex] ?? []) : [];
  return sides.map((side, index) => {
    const keptIds = side.filter((id) => id !== playerId && !replacedIds.includes(id));
    if (index === sideIndex) return [...keptIds, playerId];
    return side.includes(playerId) ? [...keptIds, ...replacedIds] : keptIds;
  });
}
