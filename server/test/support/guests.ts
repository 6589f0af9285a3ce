import { createHttpClient } from './clients';

/** Returns the token of the personal link that `issuer` hands to the round's player at `playerIndex`. */
export async function issueGuestLink(issuer, createdRound, playerIndex = 1) {
  const target = { roundId: createdRound.id, playerId: createdRound.playerIds[playerIndex] };
  return (await issuer.post('/guests/links', target)).body.token;
}

export function sendGuestOps(server, token, ops) {
  return createHttpClient(server).post(`/guests/links/${token}/sync`, { sentAt: Date.now(), ops });
}
