import { listCaptions } from '../src/features/tv-board/pages';

const CLINCH_NOTE = 'Reds need 2 points from the 3 left.';

function createLeaderboard(cupOverrides) {
  const cup = { winnerId: null, remainingContestCount: 3, unplannedRoundCount: 0, ...cupOverrides };
  return { cup, clinchNotes: [CLINCH_NOTE], story: [], scoringMode: 'teamMatch', featuredRounds: [] };
}

test('the board says when the cup’s chances count a game as even', () => {
  const captions = listCaptions(createLeaderboard({ hasEvenChanceGames: true }));
  expect(captions).toEqual([CLINCH_NOTE, expect.stringContaining('even chance')]);
});

test('a cup of match play has no such caption', () => {
  expect(listCaptions(createLeaderboard({ hasEvenChanceGames: false }))).toEqual([CLINCH_NOTE]);
});
