import {
  createCells,
  createPaperScoreOps,
  createMatch,
  createRange,
  findCandidateByName,
  findMissingPaperScore,
  findPaperScoresError,
  listPaperHoles,
  mergeReadings,
} from '../src';

/** One character a hole: a digit, X for a pick-up, or - for a blank. */
function parseRow(text) {
  return [...text.padEnd(18, '-')].map((character) => (character === '-' ? null : Number(character) || character));
}

test.each([
  ['444', createRange(1, 9)],
  ['---------444', createRange(10, 18)],
  ['4444444444', createRange(1, 18)],
])('the scores %s select their holes', (text, expectedHoles) => {
  expect(listPaperHoles([parseRow(text)])).toEqual(expectedHoles);
});

test.each([
  [['4-4', '444'], { rowIndex: 0, hole: 2 }],
  [['444', '44'], { rowIndex: 1, hole: 3 }],
  [['4X4', '444', ''], null],
  [['---------44', '---------55'], null],
])('the missing score of %j is %j', (texts, expectedPosition) => {
  expect(findMissingPaperScore(texts.map(parseRow))).toEqual(expectedPosition);
});

describe('a shared ball', () => {
  const round = {
    holes: [1, 2],
    players: ['a', 'b', 'c', 'd'].map((id) => ({ id, name: id.toUpperCase() })),
    matches: [
      createMatch('match', 'scramble', [
        ['a', 'b'],
        ['c', 'd'],
      ]),
    ],
  };

  test('takes its scores from either partner’s row', () => {
    const ops = createPaperScoreOps(round, { a: parseRow('45'), b: parseRow(''), d: parseRow('3X') });
    expect(ops.map((op) => `${op.ballId} ${op.hole} ${op.gross}`)).toEqual([
      'a+b 1 4',
      'a+b 2 5',
      'c+d 1 3',
      'c+d 2 X',
    ]);
  });

  test('cannot have two different scores', () => {
    const scores = { a: parseRow('45'), b: parseRow('46'), c: parseRow('44') };
    expect(findPaperScoresError(round, scores)).toBe(
      'A & B share one ball in this game, but their scores differ on hole 2.',
    );
  });

  test('needs scores', () => {
    expect(findPaperScoresError(round, { a: parseRow('45') })).toBe('The card has no scores for C & D.');
  });
});

test.each([
  ['JOSE', 'José Ortega'],
  ['J.O.', 'José Ortega'],
  ['reed', 'Sam Reed'],
  ['Sam', undefined],
  ['', undefined],
])('the written name "%s" suggests %s', (writtenName, expectedName) => {
  const candidates = ['José Ortega', 'Sam Reed', 'Sam Cole'].map((name) => ({ name }));
  expect(findCandidateByName(writtenName, candidates)?.name).toBe(expectedName);
});

describe('two sides of a card', () => {
  const createReading = (fields) => ({
    pars: createCells(),
    holeHandicaps: createCells(),
    tees: [],
    players: [],
    ...fields,
  });
  const createPlayer = (name, text) => ({ name, scores: createCells(parseRow(text)) });

  test('join a player’s two nines', () => {
    const front = createReading({ players: [createPlayer('Sam', '444444444')] });
    const back = createReading({ players: [createPlayer(null, '---------555555555')] });
    expect(mergeReadings([front, back]).players).toEqual([createPlayer('Sam', '444444444555555555')]);
  });

  test('mark a cell on which they differ as doubtful', () => {
    const { pars } = mergeReadings([
      createReading({ pars: createCells([4, 4]) }),
      createReading({ pars: createCells([4, 5]) }),
    ]);
    expect(pars.slice(0, 2).map((cell) => cell.isDoubtful)).toEqual([false, true]);
  });

  test('mark the second side’s scores as doubtful when the row counts differ', () => {
    const front = createReading({ players: [createPlayer('Sam', '4'), createPlayer('Kim', '5')] });
    const back = createReading({ players: [createPlayer(null, '---------6')] });
    expect(mergeReadings([front, back]).players[0].scores[9]).toEqual({ value: 6, isDoubtful: true });
  });
});
