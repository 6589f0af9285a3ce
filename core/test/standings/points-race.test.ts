import { createEvent, createRound, foldRounds, getTotals, playStableford } from './fixtures';

function foldRace(settings, ...rounds) {
  return foldRounds(createEvent({ scoringMode: 'pointsRace', ...settings }), ...rounds);
}

function getRaceTotals(settings, ...rounds) {
  return getTotals(foldRace(settings, ...rounds).leaderboard.memberRows);
}

const THREE_ROUNDS = [30, 40, 35].map((total) => [playStableford({ A: total, B: 20 })]);

test('the best N totals count', () => expect(getRaceTotals({ bestN: 2 }, ...THREE_ROUNDS).A).toBe(75));

test('rounds outside the best N are marked as dropped', () => {
  const { entries } = foldRace({ bestN: 2 }, ...THREE_ROUNDS);
  expect(entries.A.map((entry) => entry.isDropped)).toEqual([true, false, false]);
});

test('a dropped round keeps its bonus', () => {
  expect(getRaceTotals({ bestN: 1, bonuses: [5] }, ...THREE_ROUNDS).A).toBe(55);
});

test('tied players each get their shared rank’s bonus', () => {
  const totals = getRaceTotals({ bonuses: [10, 5, 3, 1] }, [playStableford({ A: 40, B: 30, C: 30, X: 20 })]);
  expect(totals).toMatchObject({ A: 50, B: 35, C: 35, X: 21, Y: 0 });
});

test('bonuses rank players across all of a round’s Stableford matches', () => {
  const matches = [playStableford({ A: 30, B: 20 }), playStableford({ X: 40, Y: 20 })];
  expect(getRaceTotals({ bonuses: [10] }, matches)).toMatchObject({ A: 30, X: 50 });
});

test('bonuses wait for the last group', () => {
  const matches = [playStableford({ A: 30, B: 20 }), playStableford({ X: 40, Y: 20 }, 9)];
  expect(getRaceTotals({ bonuses: [10] }, matches)).toMatchObject({ A: 30, X: 0 });
});

test('a live card is projected with net pars on its remaining holes', () => {
  const { leaderboard } = foldRace({ bonuses: [10] }, [playStableford({ A: 39, B: 36 }, 5)]);
  expect(leaderboard.memberRows[0]).toMatchObject({ name: 'A', total: 0, projection: { total: 49, rank: 1 } });
});

test('a void round counts for nothing', () => {
  const round = createRound([playStableford({ A: 40, B: 20 }, 9)], { ending: 'void' });
  expect(foldRace({ bonuses: [10] }, round).entries.A).toEqual([]);
});

test('a player who is not a member takes no bonus from the members', () => {
  const members = createEvent().members.filter((member) => member.id !== 'X');
  expect(getRaceTotals({ members, bonuses: [10] }, [playStableford({ A: 30, X: 40 })]).A).toBe(40);
});
