import { createEvent, createRound, foldRounds, HALF, LOSS, playMatch, playStableford, WIN } from './fixtures';

const REDS_WIN = [playMatch('A v X', WIN)];
const REDS_WIN_TWO = [playMatch('A v X', WIN), playMatch('B v Y', WIN)];
const BLUES_WIN_TWO = [playMatch('A v X', LOSS), playMatch('B v Y', LOSS)];
const UNPLAYED = [playMatch('A v X', '')];

function getCupStory(...rounds) {
  return foldRounds(createEvent(), ...rounds).leaderboard.story;
}

test('there is no story before the first final match', () => {
  expect(getCupStory([playMatch('A v X', 'WW')])).toEqual([]);
});

test.each([
  ['Reds lead Blues 1–0.', [REDS_WIN, UNPLAYED]],
  ['Reds lead Blues 2–0 and cannot be caught.', [REDS_WIN_TWO, UNPLAYED]],
  ['Blues beat Reds 2–1.', [REDS_WIN, BLUES_WIN_TWO]],
  ['Reds and Blues finished level at the top on half a point.', [[playMatch('A v X', HALF)]]],
  ['Reds led at the end of every completed round.', [REDS_WIN, REDS_WIN]],
  ['Blues took over in round 2.', [REDS_WIN, BLUES_WIN_TWO]],
  [
    'From round to round the lead changed hands twice, last when Reds took over in round 3.',
    [REDS_WIN, BLUES_WIN_TWO, REDS_WIN_TWO],
  ],
  ['Reds came from 2 points behind after round 1.', [BLUES_WIN_TWO, REDS_WIN, REDS_WIN_TWO]],
  ['In round 1, A came from three down to beat X.', [[playMatch('A v X', `LLL${WIN}`)]]],
])('the story says: %s', (expectedSentence, rounds) => expect(getCupStory(...rounds)).toContain(expectedSentence));

test('a team that was once level did not lead after every round', () => {
  expect(getCupStory(REDS_WIN_TWO, BLUES_WIN_TWO, REDS_WIN).join(' ')).not.toMatch(/every|took over|behind/);
});

test('the deciding match is found by finishing time, not by order of play', () => {
  const matches = [
    playMatch('A v X', WIN, { enteredAt: 2 }),
    playMatch('B v Y', WIN, { enteredAt: 3 }),
    playMatch('C v Z', WIN, { enteredAt: 1 }),
  ];
  expect(getCupStory(matches)).toContain('The cup was decided in round 1, when A beat X 10&8.');
});

test('a conceded match finishes when it is conceded, not at its last score', () => {
  const matches = [
    playMatch('A v X', 'WW', { enteredAt: 1 }),
    playMatch('B v Y', WIN, { enteredAt: 2 }),
    playMatch('C v Z', WIN, { enteredAt: 3 }),
  ];
  const concessions = [{ matchId: 'A v X', side: 'B', holesCounted: 2, concededAt: 4 }];
  expect(getCupStory(createRound(matches, { concessions }))).toContain(
    'The cup was decided in round 1, when C beat Z 10&8.',
  );
});

test('a Points Race tells of its winner and its best card', () => {
  const { leaderboard } = foldRounds(createEvent({ scoringMode: 'pointsRace' }), [playStableford({ A: 40, B: 37 })]);
  expect(leaderboard.story).toEqual([
    'A won with 40 points, 3 clear of B.',
    'The highest round in the standings is A’s 40, in round 1.',
  ]);
});
