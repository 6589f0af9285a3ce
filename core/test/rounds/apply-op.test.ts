import { applyOp, createMatch, createPlayingOrder, scoreRound } from '../../src/index';
import { createSinglesScores, createTestRound, FLAT_TEE, SINGLES_SIDES } from '../formats/fixtures';

const USER = { type: 'user', userId: 'user' };
const GUEST = { type: 'guest', playerId: 'B' };
const NASSAU = createMatch('nassau', 'nassau', SINGLES_SIDES);
const WOLF = createMatch('wolf', 'wolf', [['A', 'B', 'C']]);
const PRESS = { matchId: 'nassau', segment: 'front', startHole: 2, bySide: 'B' };
const PICK = { matchId: 'wolf', hole: 1, wolfId: 'A', partnerId: 'B' };
const SCORE = { type: 'score', ballId: 'A', hole: 1, gross: 7, seenOpId: null };
const CONCESSION = { type: 'concede', matchId: 'nassau', side: 'A', holesCounted: 2 };

/** A is 1 up on B after two holes. C has no scores, and D is in no match. */
const ROUND = {
  ...createTestRound({ format: 'skins', players: ['A', 'B', 'C', 'D'] }, createSinglesScores('A=')),
  matches: [NASSAU, WOLF],
};

/** Applies `payloads` in order to `ROUND`, and returns the result of the last. */
function applyPayloads(payloads, actor = USER) {
  return payloads.reduce(
    ({ round }, payload, index) =>
      applyOp(round, { id: `op${index}`, updatedAt: 10, ...payload }, { roundId: 'round', actor }),
    { round: ROUND },
  );
}

function createMatchOp(format, sides, options = {}) {
  return {
    type: 'putMatch',
    match: {
      ...createMatch(
        'new',
        format,
        sides.map((names) => [...names]),
      ),
      ...options,
    },
  };
}

test.each([
  ['Vegas needs four players, two on each side.', createMatchOp('vegas', ['AB', 'C'])],
  ['Alternate shot needs four players, two on each side.', createMatchOp('alternateShot', ['A', 'B'])],
  ['Singles needs one player on each side.', createMatchOp('singles', ['AB', 'C'])],
  ['Best-ball needs two sides with at least one player each.', createMatchOp('bestBall', ['AB', ''])],
  ['A scramble needs at least two teams of two to four players.', createMatchOp('scramble', ['ABC', 'D'])],
  ['A Nassau needs exactly two sides.', createMatchOp('shamble', ['A', 'B', 'C'], { nassau: true })],
  ['Wolf needs three to five players.', createMatchOp('wolf', ['AB'])],
  ['Skins needs at least two players.', createMatchOp('skins', ['A'])],
  ['A player can’t be on both sides.', createMatchOp('bestBall', ['AB', 'BC'])],
  ['Everyone in a match must be in the round.', createMatchOp('singles', ['A', 'Z'])],
  ['That player is already in the round.', { type: 'addPlayer', player: ROUND.players[0] }],
  ['A’s tee is not on this course.', { type: 'updatePlayer', playerId: 'A', changes: { teeId: 'Gold' } }],
  ['That player is no longer in the round.', { type: 'updatePlayer', playerId: 'Z', changes: {} }],
  ['A has scores on the card. Mark them as withdrawn instead.', { type: 'removePlayer', playerId: 'A' }],
  ['Take C out of their matches first.', { type: 'removePlayer', playerId: 'C' }],
  [
    'A’s tee has only nine holes.',
    { type: 'setLayout', layout: { tees: [{ id: 'Short', pars: FLAT_TEE.pars.slice(9) }] } },
  ],
  ['That player or team is not in the round.', { ...SCORE, ballId: 'A+B' }],
  ['The wolf must be in the match.', { type: 'pick', pick: { ...PICK, wolfId: 'D' } }],
  ['The wolf’s partner must be another player in the match.', { type: 'pick', pick: { ...PICK, partnerId: 'A' } }],
  ['Only a Nassau can be pressed.', { type: 'press', press: { ...PRESS, matchId: 'wolf' } }],
  ['That match is no longer in the round.', { type: 'press', press: { ...PRESS, matchId: 'removed' } }],
  ['Only match play between two sides can be conceded.', { ...CONCESSION, matchId: 'wolf' }],
])('refuses with "%s"', (reason, payload) => {
  expect(applyPayloads([payload])).toEqual({ status: 'refused', reason });
});

test.each([
  ['from a hole played since', {}, 'applied'],
  ['by the side that is ahead', { bySide: 'A' }, 'refused'],
  ['from beyond the next hole', { startHole: 4 }, 'refused'],
  ['on a segment that has not started', { segment: 'back' }, 'refused'],
])('a press %s', (_name, changes, expected) => {
  expect(applyPayloads([{ type: 'press', press: { ...PRESS, ...changes } }]).status).toBe(expected);
});

describe('stored decisions', () => {
  const press = { type: 'press', press: PRESS };
  const pick = { type: 'pick', pick: PICK };
  const lonePick = { ...PICK, partnerId: null };

  test.each([
    ['a repeated press is stored once', [press, press], { presses: [PRESS] }],
    ['a press can be removed', [press, { type: 'removePress', press: PRESS }], { presses: [] }],
    ['a new stake keeps presses', [press, { type: 'putMatch', match: { ...NASSAU, stake: 5 } }], { presses: [PRESS] }],
    [
      'new sides drop presses and concessions',
      [press, CONCESSION, { type: 'putMatch', match: { ...NASSAU, sides: [['A'], ['C']] } }],
      { presses: [], concessions: [] },
    ],
    ['a later pick replaces the earlier', [pick, { type: 'pick', pick: lonePick }], { wolfPicks: [lonePick] }],
    ['a null wolfId clears the pick', [pick, { type: 'pick', pick: { ...PICK, wolfId: null } }], { wolfPicks: [] }],
    ['removing a match drops its picks', [pick, { type: 'removeMatch', matchId: 'wolf' }], { wolfPicks: [] }],
    ['a null side withdraws the concession', [CONCESSION, { ...CONCESSION, side: null }], { concessions: [] }],
  ])('%s', (_name, payloads, expected) => {
    expect(applyPayloads(payloads).round).toMatchObject(expected);
  });
});

test.each([
  ['a later write', { updatedAt: 11 }, 'applied'],
  ['an earlier write', { updatedAt: 9 }, 'superseded'],
  ['an earlier write that saw the current value', { updatedAt: 9, seenOpId: 'op0' }, 'applied'],
])('on one cell, %s', (_name, changes, expected) => {
  expect(applyPayloads([SCORE, { ...SCORE, gross: 8, ...changes }]).status).toBe(expected);
});

test.each([
  [SCORE, 'applied'],
  [{ type: 'pick', pick: PICK }, 'applied'],
  [{ type: 'press', press: PRESS }, 'applied'],
  [CONCESSION, 'refused'],
  [{ type: 'finish', ending: 'void' }, 'refused'],
  [{ type: 'updatePlayer', playerId: 'B', changes: { handicapIndex: 54 } }, 'refused'],
])('from a guest, %j is %s', (payload, expected) => {
  expect(applyPayloads([payload], GUEST).status).toBe(expected);
});

test.each([
  [['settle'], 'final'],
  [['void', null], 'live'],
])('the endings %j leave the round %s', (endings, expected) => {
  const { round } = applyPayloads(endings.map((ending) => ({ type: 'finish', ending })));
  expect(scoreRound(round).status).toBe(expected);
});

test('changing the holes keeps the scores of holes left out', () => {
  const { round } = applyPayloads([
    { type: 'setLayout', layout: { tees: ROUND.tees, holes: createPlayingOrder(9, 10) } },
  ]);
  expect(round.scores).toEqual(ROUND.scores);
});

test('a second create leaves the round unchanged', () => {
  expect(applyPayloads([{ type: 'create', setup: { ...ROUND, matches: [] } }]).round).toBe(ROUND);
});
