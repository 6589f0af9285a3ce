import { getItem, getPlayer, getTee, type Match, type OpPayload, type Player, type Round } from '@golf/core';

export interface TeeSelection {
  teeId: string;
  holes: number[];
}

function createPlayerOps(players: Player[], changes: Partial<Omit<Player, 'id'>>): OpPayload[] {
  return players.map((player) => ({ type: 'updatePlayer', playerId: player.id, changes }));
}

export function createHolesOp({ courseId, courseName, date, tees }: Round, holes: number[]): OpPayload {
  return { type: 'setLayout', layout: { courseId, courseName, date, tees, holes } };
}

/** Moves everyone on the first player's tee. The ops are ordered so that no player is ever on too short a tee. */
export function createTeeOps(round: Round, { teeId, holes }: TeeSelection): OpPayload[] {
  const movedPlayers = round.players.filter((player) => player.teeId === round.players[0]?.teeId);
  const playerOps = createPlayerOps(movedPlayers, { teeId });
  const holesOp = createHolesOp(round, holes);
  return getTee(round, teeId).pars.length === 9 ? [holesOp, ...playerOps] : [...playerOps, holesOp];
}

/** A wolf match also gathers its players in one playing group, because they tee off together. */
export function createMatchOps(round: Round, match: Match): OpPayload[] {
  const matchOp: OpPayload = { type: 'putMatch', match };
  if (match.format !== 'wolf') return [matchOp];
  const players = match.playerIds.map((playerId) => getPlayer(round, playerId));
  const { group } = getItem(players, 0);
  return [
    matchOp,
    ...createPlayerOps(
      players.filter((player) => player.group !== group),
      { group },
    ),
  ];
}
