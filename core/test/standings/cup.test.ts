import fc from 'fast-check';
import { convolveChances } from '../../src/win-chance/chance';
import { createEvent, createRound, foldRounds, HALF, LOSS, playMatch, WIN } from './fixtures';

function playSingles(...holesByMatch) {
  return holesByMatch.map((holes, index) => playMatch(['A v X', 'B v Y', 'C v Z'][index], holes));
}

function foldCup(...rounds) {
  return foldRounds(createEvent(), ...rounds).leaderboard;
}

function enumerateWinChance(lead, [chance, ...others]) {
  if (!chance) return Number(lead > 0);
  return (
    chance.win * enumerateWinChance(lead + 1, others) +
    chance.halve * enumerateWinChance(lead, others) +
    chance.lose * enumerateWinChance(lead - 1, others)
  );
}

test('the target is half a point more than half of all points', () => {
  expect(foldCup(playSingles(WIN, WIN, HALF), playSingles('', '', '')).cup.target).toBe(3.5);
});

test('a void match lowers the target', () => {
  expect(foldCup(createRound(playSingles(WIN, 'W'), { ending: 'void' }), playSingles('', '')).cup.target).toBe(2);
});

test('each team is told the points that it needs', () => {
  expect(foldCup(playSingles(WIN, WIN, HALF), playSingles('', '', '')).clinchNotes).toEqual([
    'Reds need 1 point from the 3 left.',
    'Blues need 3 points from the 3 left.',
  ]);
});

test('a team that cannot win is told what ties', () => {
  expect(foldCup(playSingles(WIN, '')).clinchNotes).toContain('Blues must win all that is left to tie.');
});

test('when a half is not worth half a win, the need is given in results', () => {
  const { leaderboard } = foldRounds(createEvent({ winPts: 3, halvePts: 1 }), playSingles(HALF, '', ''));
  expect(leaderboard.clinchNotes).toContain('Reds need one win and a half from the two results to come.');
});

test('the live match that would clinch the cup is named', () => {
  expect(foldCup(playSingles(LOSS, 'L', 'LL=====')).clinchNotes[0]).toBe(
    'Blues clinch it if the lead holds for Z (2 UP thru 7).',
  );
});

test('the cup is won once the lead exceeds the matches left', () => {
  expect(foldCup(playSingles(WIN, WIN, '')).cup.winnerId).toBe('Reds');
});

test('the cup is not won while a round has no matchups', () => {
  expect(foldCup(playSingles(WIN, WIN, WIN), []).cup).toMatchObject({ winnerId: null, target: null });
});

test('a lead raises the chance of the leader’s team, whichever side it plays on', () => {
  const [reds, blues] = foldCup([playMatch('X v A', 'WWWWW=======')]).cup.teams;
  expect(blues.chance).toBeGreaterThan(0.95);
  expect(reds.chance).toBeLessThan(0.01);
});

test('the chance of the cup equals an enumeration of every outcome', () => {
  const weight = fc.integer({ min: 1, max: 100 });
  const chanceArbitrary = fc.tuple(weight, weight, weight).map(([win, halve, lose]) => {
    const total = win + halve + lose;
    return { win: win / total, halve: halve / total, lose: lose / total };
  });
  fc.assert(
    fc.property(fc.integer({ min: -8, max: 8 }), fc.array(chanceArbitrary, { maxLength: 7 }), (lead, chances) => {
      expect(convolveChances(lead, chances).win).toBeCloseTo(enumerateWinChance(lead, chances), 12);
    }),
    { seed: 5 },
  );
});
