import { randomUUID } from 'node:crypto';
import { createMatch, roundLayoutSchema } from '@golf/core';
import { createOp, createScoreOp } from '../support/rounds';

/** Returns ops of every type but `create`, which all apply in order to an unplayed round of four or more players. */
export function createEditOps({ round, playerIds }) {
  const [firstId, secondId, thirdId, fourthId] = playerIds;
  const pairs = [
    [firstId, secondId],
    [thirdId, fourthId],
  ];
  const nassau = createMatch(randomUUID(), 'nassau', [[firstId], [secondId]]);
  const [wolf, vegas, skins] = ['wolf', 'vegas', 'skins'].map((format) => createMatch(randomUUID(), format, pairs));
  const player = { ...round.players[0], id: randomUUID(), name: 'Noor', userId: null, guestId: randomUUID() };
  const removedPlayer = { ...player, id: randomUUID(), guestId: null };
  const press = { matchId: nassau.id, segment: 'front', startHole: 2, bySide: 'B' };
  return [
    createOp({ type: 'setLayout', layout: roundLayoutSchema.parse(round) }),
    createOp({ type: 'addPlayer', player }),
    createOp({ type: 'addPlayer', player: removedPlayer }),
    createOp({ type: 'removePlayer', playerId: removedPlayer.id }),
    createOp({ type: 'updatePlayer', playerId: thirdId, changes: { name: 'Ravi', handicapIndex: 12.3 } }),
    ...[nassau, wolf, vegas, skins].map((match) => createOp({ type: 'putMatch', match })),
    createOp({ type: 'removeMatch', matchId: round.matches[0].id }),
    createOp({ type: 'start' }),
    ...playerIds.map((playerId, index) => createScoreOp(playerId, 1, 3 + index)),
    createOp({ type: 'pick', pick: { matchId: wolf.id, hole: 1, wolfId: firstId, partnerId: secondId } }),
    createOp({ type: 'removePress', press }),
    createOp({ type: 'press', press }),
    createOp({ type: 'concede', matchId: nassau.id, side: 'B', holesCounted: 1 }),
    createOp({ type: 'finish', ending: 'settle' }),
  ];
}
