import { requireDefined } from '../collections';
import type { Match } from './match';
import type { PlayerCandidate } from './new-player';
import { isSamePerson, type Round, type RoundSetup } from './round';
import type { RoundSummary } from './summary';

interface RematchOptions {
  date: string;
  /** People at their current names and handicaps. Other players keep those of `round`. */
  candidates: readonly PlayerCandidate[];
  createId(): string;
}

/** Returns a started round with the people, course, holes and matches of `round`, outside any event. */
export function createRematchSetup(round: Round, { date, candidates, createId }: RematchOptions): RoundSetup {
  const newIdsByPlayerId = new Map(round.players.map((player) => [player.id, createId()]));
  const getNewId = (playerId: string): string => requireDefined(newIdsByPlayerId.get(playerId), 'a new player id');

  const players = round.players.map((player) => {
    const { name, handicapIndex } = candidates.find((candidate) => isSamePerson(player, candidate)) ?? player;
    return { ...player, id: getNewId(player.id), name, handicapIndex, isWithdrawn: false };
  });
  const matches = round.matches.map((match): Match =>
    'sides' in match
      ? { ...match, id: createId(), sides: match.sides.map((side) => side.map(getNewId)) }
      : { ...match, id: createId(), playerIds: match.playerIds.map(getNewId) },
  );
  const { courseId, courseName, tees, holes } = round;
  return { courseId, courseName, date, tees, holes, eventId: null, players, matches, isStarted: true };
}

/** Keeps the first final round of each set of people with whom `userId` played. `items` are newest first. */
export function listRecentGroups<Item extends { summary: RoundSummary }>(
  items: readonly Item[],
  userId: string,
): Item[] {
  const itemsByGroupKey = new Map<string, Item>();
  for (const item of items) {
    const { status, players } = item.summary;
    if (status !== 'final' || !players.some((player) => player.userId === userId)) continue;
    const groupKey = JSON.stringify(players.map((player) => player.userId ?? player.name).sort());
    if (!itemsByGroupKey.has(groupKey)) itemsByGroupKey.set(groupKey, item);
  }
  return [...itemsByGroupKey.values()];
}
