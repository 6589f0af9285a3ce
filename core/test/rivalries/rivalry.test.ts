import fc from 'fast-check';
import {
  findLopsidedRun,
  listRoundRivals,
  scoreRound,
  suggestStrokes,
  summarizeRivalry,
  sumNumbers,
} from '../../src/index';
import {
  concedeMatch,
  createFinalRoundArbitrary,
  createSinglesRound,
  createTestRound,
  toSharedRounds,
} from './fixtures';
import { MATCH_PLAY_MATCHES, PAIRS, PROPERTY_OPTIONS, TOTALS_MATCHES } from './fixtures';

const WIN = createSinglesRound('AA================');
const BIG_WIN = createSinglesRound('AAAAA=========BBBB');
const LOSS = createSinglesRound('B=================');
const HALF = createSinglesRound('AB================');
const roundArbitrary = createFinalRoundArbitrary([...MATCH_PLAY_MATCHES, ...TOTALS_MATCHES]);

function summarizeRounds(rounds, ownId = 'Ann', otherId = 'Ben') {
  return summarizeRivalry(toSharedRounds(rounds, ownId, otherId));
}

describe('the record', () => {
  test('counts wins, losses and halves', () => {
    expect(summarizeRounds([WIN, LOSS, HALF, WIN]).record).toEqual({ won: 2, lost: 1, halved: 1 });
  });

  test.each([
    ['live', createSinglesRound('AAA')],
    ['void', createSinglesRound('AAA', { ended: 'void' })],
  ])('ignores a %s match', (_name, round) => {
    expect(summarizeRounds([round]).record).toEqual({ won: 0, lost: 0, halved: 0 });
  });

  test('gives a conceded match to the other side, whoever led', () => {
    const [meeting] = summarizeRounds([concedeMatch(createSinglesRound('AAA'), 'A')]).recentMeetings;
    expect(meeting).toMatchObject({ outcome: -1, marginText: 'by concession' });
  });

  test('is kept by format', () => {
    const nassau = createSinglesRound('B'.repeat(18), { match: { format: 'nassau' } });
    expect(summarizeRounds([WIN, nassau]).recordsByFormat).toEqual([
      { format: 'singles', record: { won: 1, lost: 0, halved: 0 } },
      { format: 'nassau', record: { won: 0, lost: 1, halved: 0 } },
    ]);
  });

  test('compares the two ranks in a game that somebody else won', () => {
    const scores = { Ann: '4', Ben: '6', Cal: '3' };
    const round = createTestRound(
      { format: 'stableford', players: ['Ann', 'Ben', 'Cal'] },
      { scores, ended: 'settle' },
    );
    expect(summarizeRounds([round]).recentMeetings).toMatchObject([
      { outcome: 1, marginText: 'by 2 points', points: 0 },
    ]);
  });

  test('keeps matches as partners apart', () => {
    const scores = { 'Ann+Ben': '4', 'Cal+Dev': '5' };
    const round = createTestRound({ format: 'scramble', sides: PAIRS }, { scores, ended: 'settle' });
    expect(summarizeRounds([round])).toMatchObject({ record: { won: 0 }, partnerRecord: { won: 1 } });
  });
});

describe('the statistics', () => {
  test.each([
    [[LOSS, WIN, WIN], 2],
    [[WIN, LOSS], -1],
    [[WIN, HALF], 0],
  ])('streak %#', (rounds, expected) => {
    expect(summarizeRounds(rounds).streak).toBe(expected);
  });

  test('the biggest win has the largest margin', () => {
    expect(summarizeRounds([WIN, BIG_WIN, WIN]).own.biggestWin.marginText).toBe('5&4');
  });

  test('holes played after the close-out are not holes won', () => {
    expect(summarizeRounds([BIG_WIN])).toMatchObject({ own: { holesWon: 5 }, other: { holesWon: 0 } });
  });

  test('running points include meetings that are too old to be listed', () => {
    const { recentMeetings } = summarizeRounds(Array(25).fill(WIN));
    expect([recentMeetings[0].runningPoints, recentMeetings.at(-1).runningPoints]).toEqual([6, 25]);
  });

  test('the average is per 18 holes, with a pick-up as net double bogey', () => {
    const round = createSinglesRound('', { scores: { Ann: '4 X', Ben: '4 4' }, ended: 'settle' });
    expect(summarizeRounds([round]).own.grossAverage).toBe(90);
  });

  test('a shared ball gives no average', () => {
    const scores = { 'Ann+Ben': '4', 'Cal+Dev': '5' };
    const round = createTestRound({ format: 'alternateShot', sides: PAIRS }, { scores, ended: 'settle' });
    expect(summarizeRounds([round], 'Ann', 'Cal').own.grossAverage).toBeNull();
  });
});

test('both rivals see the same record, points and statistics', () => {
  const property = fc.property(fc.array(roundArbitrary, { maxLength: 4 }), (rounds) => {
    const ann = summarizeRounds(rounds, 'Ann', 'Ben');
    const ben = summarizeRounds(rounds, 'Ben', 'Ann');
    expect(ben.record).toEqual({ won: ann.record.lost, lost: ann.record.won, halved: ann.record.halved });
    expect(ben.partnerRecord).toEqual(ann.partnerRecord);
    expect(ben.points + ann.points).toBe(0);
    expect(ben.own.holesWon).toBe(ann.other.holesWon);
    expect(ben.own.biggestWin?.roundId).toBe(ann.other.biggestWin?.roundId);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a player’s points against each opponent add up to their settlement', () => {
  const property = fc.property(roundArbitrary, (round) => {
    const points = round.players.slice(1).map(({ id }) => summarizeRounds([round], 'Ann', id).points);
    const [result] = scoreRound(round).matches;
    expect(sumNumbers(points)).toBeCloseTo(result.isVoid ? 0 : result.points.Ann, 1);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

describe('the stroke suggestion', () => {
  function getSuggestion(rounds, ownId = 'Ann', otherId = 'Ben') {
    const run = findLopsidedRun(summarizeRounds(rounds, ownId, otherId).recentMeetings);
    return suggestStrokes(run, new Map(rounds.map((round, index) => [String(index), round])), ownId, otherId);
  }

  test('is absent when the run is close', () => {
    expect(getSuggestion([WIN, WIN, LOSS, WIN])).toBeNull();
  });

  test('levels the run', () => {
    expect(getSuggestion([WIN, WIN, WIN], 'Ben', 'Ann')).toEqual({
      extraStrokes: 2,
      actualRecord: { won: 0, lost: 3, halved: 0 },
      replayedRecord: { won: 0, lost: 0, halved: 3 },
    });
  });

  test('levels the margins when an odd number of matches cannot be level', () => {
    const rout = createSinglesRound('============AAAAAA');
    expect(getSuggestion([rout, rout, WIN], 'Ben', 'Ann').extraStrokes).toBeGreaterThan(3);
  });

  test('is the same from the winner’s side', () => {
    expect(getSuggestion([WIN, WIN, WIN]).extraStrokes).toBe(-2);
  });

  test('gives the record that raising the loser’s handicap would have', () => {
    const createRounds = (indexes) =>
      ['AA=B=A====A=======', '=A===A==B=A===A===', 'A=====A=======B=AA', '=========AAAA====='].map((holeWinners) =>
        createSinglesRound(holeWinners, { indexes }),
      );
    const { extraStrokes, replayedRecord } = getSuggestion(createRounds({ Ann: 2 }), 'Ben', 'Ann');
    expect(summarizeRounds(createRounds({ Ann: 2, Ben: extraStrokes }), 'Ben', 'Ann').record).toEqual(replayedRecord);
  });
});

test('a round lists opponents before the partner', () => {
  expect(listRoundRivals(createTestRound({ format: 'bestBall', sides: PAIRS }), 'Ann')).toEqual([
    { personId: 'Cal', name: 'Cal', isPartner: false },
    { personId: 'Dev', name: 'Dev', isPartner: false },
    { personId: 'Ben', name: 'Ben', isPartner: true },
  ]);
});
