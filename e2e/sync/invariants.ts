import assert from 'node:assert/strict';
import { scoreRound, summarizeRound } from '@golf/core';

function getCell(round, { ballId, hole }) {
  return round.scores[ballId]?.[hole];
}

function isSameCell(left, right) {
  return left.roundId === right.roundId && left.op.ballId === right.op.ballId && left.op.hole === right.op.hole;
}

async function loadRounds({ server, savedOps, sharedRoundId }) {
  const roundIds = [...new Set([sharedRoundId, ...[...savedOps.values()].map((saved) => saved.roundId)])];
  const rows = await server.db('rounds').whereIn('id', roundIds);
  assert.equal(rows.length, roundIds.length, 'A round saved on a phone never reached the server');
  const historyRows = await server
    .db('round_history')
    .whereIn('round_id', roundIds)
    .whereNotNull('state')
    .orderBy('version');
  return new Map(
    rows.map((row) => [
      row.id,
      { ...row, history: historyRows.filter((entry) => entry.round_id === row.id).map((entry) => entry.state) },
    ]),
  );
}

/** Adds to each saved op the statuses that the server reported for it, and the time that its first processed request spent in transit. */
function listTracedOps({ network, savedOps, phones }) {
  return [...savedOps.values()].map((saved) => {
    const exchanges = network.exchanges.filter(({ reply }) =>
      reply.outcomes?.some((outcome) => outcome.opId === saved.op.id),
    );
    const statuses = new Set(
      exchanges.map(({ reply }) => reply.outcomes.find((outcome) => outcome.opId === saved.op.id).status),
    );
    const { clockErrorMs } = phones.find((phone) => phone.owner.id === saved.userId);
    const transitMs = exchanges[0] && exchanges[0].reply.serverTime - (exchanges[0].request.sentAt - clockErrorMs);
    return { ...saved, statuses: [...statuses], transitMs };
  });
}

function checkRequests({ network, savedOps, userIdsByToken }) {
  for (const { token, request, status } of network.exchanges) {
    assert.ok(status < 500, `The server answered ${status}`);
    for (const op of request.ops)
      assert.equal(userIdsByToken.get(token), savedOps.get(op.id).userId, 'An op was sent under another account');
  }
}

function checkConvergence({ phones }, roundsById) {
  for (const syncedRound of phones.flatMap((phone) => phone.rounds.loadedRounds)) {
    assert.equal(syncedRound.pendingOpCount, 0, 'A queue is not empty');
    assert.deepEqual(
      syncedRound.round,
      roundsById.get(syncedRound.id).state,
      'A phone’s card differs from the server’s',
    );
  }
}

function checkStoredResults(roundsById) {
  for (const { state, summary } of roundsById.values()) {
    assert.deepEqual(
      summary,
      state && summarizeRound(state, scoreRound(state)),
      'A stored result differs from the recomputed one',
    );
  }
}

async function checkStoredStandings({ server, owner, eventId }) {
  const storedResponse = await owner.get(`/standings/${eventId}`);
  assert.equal(storedResponse.status, 200);
  await server.db('event_round_results').where('event_id', eventId).delete();
  await server.db('event_standings').where('event_id', eventId).delete();
  assert.deepEqual(
    storedResponse,
    await owner.get(`/standings/${eventId}`),
    'Stored standings differ from recomputed ones',
  );
}

function checkSingleOutcome({ op, statuses }, { state, history }) {
  assert.ok(statuses.length === 1 || (statuses.length === 0 && state === null), `An op has the outcomes [${statuses}]`);
  if (op.type !== 'score') return;
  const isOnCard = history.map((round) => getCell(round, op)?.opId === op.id);
  const applicationCount = isOnCard.filter((isPresent, index) => isPresent && !isOnCard[index - 1]).length;
  assert.ok(
    applicationCount <= (statuses[0] === 'applied' ? 1 : 0),
    `An op with the outcome ${statuses[0]} was applied ${applicationCount} times`,
  );
}

/** A score may lose only to one entered later in true time, or to one that was delayed in transit past it. */
function checkConflictOrder(traced, scoreOps) {
  if (traced.statuses[0] !== 'superseded') return;
  const hasLaterWrite = scoreOps.some(
    (other) =>
      isSameCell(other, traced) &&
      other.statuses[0] === 'applied' &&
      other.trueTime + other.transitMs >= traced.trueTime,
  );
  assert.ok(hasLaterWrite, 'A score was superseded by an earlier one');
}

/** A player's last entry in a cell is on the card, or the player has a notice saying why not. */
function checkVisibility({ phones }, traced, scoreOps, { state }) {
  const { op, roundId, userId, statuses } = traced;
  const cellOps = scoreOps.filter((other) => isSameCell(other, traced));
  if (op.gross === null || cellOps.findLast((other) => other.userId === userId) !== traced) return;

  const { notices } = phones.find((phone) => phone.owner.id === userId).rounds.getRound(roundId);
  if (state === null) {
    assert.ok(
      statuses.length > 0 || notices.length > 0,
      'A score queued for a deleted round vanished without a notice',
    );
    return;
  }
  // When another player enters the same value, the cell and any later notice become theirs.
  const wasConfirmed = cellOps.some(
    (other) => other.userId !== userId && other.op.gross === op.gross && other.statuses[0] === 'applied',
  );
  const hasNotice = notices.some((notice) => notice.id === op.id);
  assert.ok(getCell(state, op)?.gross === op.gross || hasNotice || wasConfirmed, 'A score vanished without a notice');
}

/** Throws when the healed world breaks the promise in docs/sync.md. Returns the status of every saved op. */
export async function checkInvariants(world) {
  const roundsById = await loadRounds(world);
  const tracedOps = listTracedOps(world);
  const scoreOps = tracedOps.filter(({ op }) => op.type === 'score');
  checkRequests(world);
  checkConvergence(world, roundsById);
  checkStoredResults(roundsById);
  await checkStoredStandings(world);
  for (const traced of tracedOps) checkSingleOutcome(traced, roundsById.get(traced.roundId));
  for (const traced of scoreOps) {
    checkConflictOrder(traced, scoreOps);
    checkVisibility(world, traced, scoreOps, roundsById.get(traced.roundId));
  }
  return tracedOps.map(({ statuses }) => statuses[0] ?? 'round deleted');
}
