import fc from 'fast-check';
import { createDefaultMatch, createPlayingOrder, describeNextHole, explainPoints, FORMAT_IDS } from '../../src/index';
import { listRoundBalls, replayOps, scoreRound, sumNumbers } from '../../src/index';
import { createTestRound, FLAT_TEE, listPoints, listTotals, scoreFirstMatch } from './fixtures';

fc.configureGlobal({ seed: 18, numRuns: 400 });

const NAMES = ['A', 'B', 'C', 'D'];
const TWO_SIDED_FORMATS = ['singles', 'bestBall', 'nassau', 'vegas', 'alternateShot', 'scramble', 'shamble'];
const TEES = {
  White: FLAT_TEE,
  Red: {
    rating: 70.3,
    slope: 122,
    pars: [5, ...FLAT_TEE.pars.slice(1)],
    holeHandicaps: [...FLAT_TEE.holeHandicaps].reverse(),
  },
};

const entryArbitrary = fc.constantFrom(3, 4, 4, 4, 5, 5, 6, 10, 'X');
const playerArbitrary = fc.record({
  index: fc.integer({ min: -100, max: 540 }).map((tenths) => tenths / 10),
  tee: fc.constantFrom('White', 'Red'),
});
const optionsArbitrary = fc.record({
  handicapMode: fc.constantFrom('gross', 'netFull', 'netOffLow'),
  rounding: fc.constantFrom('standard', 'whs2024'),
  stake: fc.constantFrom(1, 0.5, 3),
  nassau: fc.boolean(),
  pressRule: fc.constantFrom('manual', 'auto2down'),
  flip: fc.constantFrom('tenPlus', 'birdie', 'none'),
});

function createRecordArbitrary(keys, valueArbitrary) {
  return fc.record(Object.fromEntries(keys.map((key) => [key, valueArbitrary])));
}

function createRoundArbitrary(formats) {
  return fc
    .record({
      format: fc.constantFrom(...formats),
      options: optionsArbitrary,
      players: createRecordArbitrary(NAMES, playerArbitrary),
      entries: createRecordArbitrary(
        [...NAMES, 'A+B', 'C+D'],
        fc.array(entryArbitrary, { minLength: 18, maxLength: 18 }),
      ),
      partnerOffsets: fc.array(fc.nat(3), { minLength: 18, maxLength: 18 }),
      holes: fc
        .tuple(fc.constantFrom(9, 18), fc.integer({ min: 1, max: 18 }))
        .map((order) => createPlayingOrder(...order)),
      enteredCount: fc.oneof(fc.constant(18), fc.nat(18)),
      ended: fc.constantFrom(undefined, 'settle', 'void'),
    })
    .map(({ format, options, entries, partnerOffsets, enteredCount, ...overrides }) => {
      const toLine = (tokens) => tokens.slice(0, Math.min(enteredCount, overrides.holes.length)).join(' ');
      const { sides, playerIds } = createDefaultMatch('match', format, NAMES);
      const picks = toLine(
        partnerOffsets.map((offset, index) => (offset === 0 ? 'alone' : NAMES[(index + offset) % 4])),
      );
      const scores = Object.fromEntries(Object.entries(entries).map(([ballId, tokens]) => [ballId, toLine(tokens)]));
      return createTestRound(
        { format, sides, players: playerIds, ...options, ...(format === 'wolf' && { picks }) },
        scores,
        { ...overrides, tees: TEES },
      );
    });
}

function assertForRounds(formats, checkRound) {
  fc.assert(fc.property(createRoundArbitrary(formats), (round) => checkRound(round, scoreFirstMatch(round))));
}

test('points sum to zero', () => {
  assertForRounds(FORMAT_IDS, (_round, result) => {
    expect(sumNumbers(listPoints(result))).toBeCloseTo(0, 9);
  });
});

test('skins won, split and still carried sum to the holes counted', () => {
  assertForRounds(['skins'], (_round, result) => {
    const unpaidCount = result.carrySharerIds.length === 0 ? result.carriedSkinCount : 0;
    expect(sumNumbers(listTotals(result)) + unpaidCount).toBeCloseTo(result.holesCounted, 9);
  });
});

test('swapping sides mirrors every lead and leaves each player’s points unchanged', () => {
  const listLeads = (result) => result.bets?.map((bet) => bet.lead) ?? [result.margin];
  assertForRounds(TWO_SIDED_FORMATS, (round, result) => {
    const swappedResult = scoreFirstMatch({
      ...round,
      matches: [{ ...result.match, sides: [...result.match.sides].reverse() }],
    });
    expect(listLeads(swappedResult)).toEqual(listLeads(result).map((lead) => 0 - lead));
    expect(swappedResult.points).toEqual(result.points);
  });
});

test('the order in which scores and their corrections arrive does not matter', () => {
  const context = { roundId: 'round', actor: { type: 'user', userId: 'user' } };
  const listOps = (round) =>
    listRoundBalls(round).flatMap(({ id: ballId }) =>
      Object.entries(round.scores[ballId]).flatMap(([hole, cell]) =>
        [7, cell.gross].map((gross, updatedAt) => ({
          type: 'score',
          id: `${ballId}:${hole}:${updatedAt}`,
          updatedAt,
          ballId,
          hole: Number(hole),
          gross,
          seenOpId: null,
        })),
      ),
    );
  const shuffledArbitrary = createRoundArbitrary(FORMAT_IDS).chain((round) => {
    const ops = listOps(round);
    return fc.tuple(fc.constant(round), fc.shuffledSubarray(ops, { minLength: ops.length }));
  });
  fc.assert(
    fc.property(shuffledArbitrary, ([round, ops]) => {
      expect(scoreRound(replayOps({ ...round, scores: {} }, ops, context))).toEqual(scoreRound(round));
    }),
    { numRuns: 100 },
  );
});

test('the reasons for a player’s points sum to those points', () => {
  assertForRounds(FORMAT_IDS, (round, result) => {
    for (const [playerId, points] of Object.entries(result.points)) {
      expect(sumNumbers(explainPoints(round, result, playerId).map((reason) => reason.points))).toBeCloseTo(points, 9);
    }
  });
});

test('a match says what the next hole is for until it is final', () => {
  assertForRounds(FORMAT_IDS, (round, result) => {
    expect(describeNextHole(round, result)).toEqual(
      result.isFinal ? null : expect.stringMatching(/^Hole \d+: |\d+ to play$/),
    );
  });
});
