import { getMatchPlayerIds } from '../rounds/match';
import { findUserPlayer, type Round } from '../rounds/round';
import { findPersonId } from './round-entry';

const MAX_RIVAL_COUNT = 4;

export interface RoundRival {
  personId: string;
  name: string;
  /** True when the two are on the same side in every match that they share. */
  isPartner: boolean;
}

/** Lists the people who share a match with `userId`: smaller matches first, then the user's own group. */
export function listRoundRivals(round: Round, userId: string): RoundRival[] {
  const ownPlayer = findUserPlayer(round, userId);
  if (!ownPlayer) return [];
  const ownMatches = round.matches.filter((match) => getMatchPlayerIds(match).includes(ownPlayer.id));

  const candidates = round.players.flatMap((player) => {
    const personId = findPersonId(player);
    const matches = ownMatches.filter((match) => getMatchPlayerIds(match).includes(player.id));
    if (player === ownPlayer || personId === null || matches.length === 0) return [];
    const isPartner = matches.every(
      (match) =>
        'sides' in match && match.sides.some((side) => side.includes(player.id) && side.includes(ownPlayer.id)),
    );
    return {
      rival: { personId, name: player.name, isPartner },
      matchSize: Math.min(...matches.map((match) => getMatchPlayerIds(match).length)),
      groupDistance: Number(player.group !== ownPlayer.group),
    };
  });
  return candidates
    .sort((left, right) => left.matchSize - right.matchSize || left.groupDistance - right.groupDistance)
    .slice(0, MAX_RIVAL_COUNT)
    .map(({ rival }) => rival)
    .sort((left, right) => Number(left.isPartner) - Number(right.isPartner));
}
