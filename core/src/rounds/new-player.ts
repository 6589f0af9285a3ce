import { getItem } from '../collections';
import { PLAYERS_PER_GROUP } from '../limits';
import type { PublicRound, RoundPlayer } from './round';

/** An account or a guest who can be added to a round. */
export type PlayerCandidate = Pick<RoundPlayer, 'name' | 'handicapIndex' | 'userId' | 'guestId'>;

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
