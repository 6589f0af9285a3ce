import type { User } from '../accounts';
import { getItem } from '../collections';
import { LIMITS, PLAYERS_PER_GROUP } from '../limits';
import type { PublicRound, RoundPlayer, RoundSetup } from './round';

/** An account or a guest who can be added to a round. */
export type PlayerCandidate = Pick<RoundPlayer, 'name' | 'handicapIndex' | 'userId' | 'guestId'>;

export function toUserCandidate({ id, displayName, handicapIndex }: User): PlayerCandidate {
  return { name: displayName, handicapIndex, userId: id, guestId: null };
}

/** Puts `candidate` on the first player's tee, in the first playing group that has room. */
export function createRoundPlayer(
  round: Pick<PublicRound, 'players' | 'tees'>,
  id: string,
  candidate: PlayerCandidate,
): RoundPlayer {
  const countGroupPlayers = (group: number): number => round.players.filter((player) => player.group === group).length;
  let group = 1;
  while (countGroupPlayers(group) >= PLAYERS_PER_GROUP) group++;
  const { name, handicapIndex, userId, guestId } = candidate;
  const teeId = round.players[0]?.teeId ?? getItem(round.tees, 0).id;
  return { id, name, handicapIndex, teeId, group, isWithdrawn: false, userId, guestId };
}

export const FREE_PLAYER_LIMIT_MESSAGE = `Rounds of more than ${LIMITS.freePlayersPerRound} players need Pro.`;

/** An event's rounds are covered by its organizer's subscription. */
export function exceedsFreePlayerLimit({ players, eventId }: Pick<RoundSetup, 'players' | 'eventId'>): boolean {
  return players.length > LIMITS.freePlayersPerRound && eventId === null;
}
