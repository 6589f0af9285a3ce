import { createLockScreenContent, createMatch, LIMITS, scoreRound, STARTER_COURSES } from '../src/index';
import { toRound } from './cases';

const SIDES = [['A'], ['B']];

function createTestRound(match, scores, names = ['A', 'B', 'C', 'D']) {
  return toRound({
    tees: { White: STARTER_COURSES[1].tees[0] },
    players: names.map((name) => ({ name, index: 0 })),
    match,
    scores,
  });
}

test.each([
  [{ format: 'singles', sides: SIDES }, 'A', '1 UP'],
  [{ format: 'singles', sides: SIDES }, 'B', '1 DN'],
  [{ format: 'singles', sides: [['B'], ['C']] }, 'B', 'AS'],
  [{ format: 'singles', sides: SIDES }, 'D', '+3'],
  [{ format: 'strokePlay', players: ['A', 'B', 'C'] }, 'B', 'T2'],
  [{ format: 'skins', players: ['A', 'B', 'C'] }, 'A', '#1'],
  [
    {
      format: 'vegas',
      sides: [
        ['A', 'B'],
        ['C', 'D'],
      ],
    },
    'C',
    '−12',
  ],
])('in %j, %s sees %s', (match, playerId, compactStatus) => {
  const round = createTestRound(match, { A: '4 4', B: '5 4', C: '5 4', D: '6 5' });
  expect(createLockScreenContent(round, scoreRound(round), playerId)).toMatchObject({
    compactStatus,
    progress: 'thru 2',
  });
});

test('the longest names in many matches fit a 4 KB push', () => {
  const names = [...'🏌🏆🥇🥈🥉🎯'].map((emoji) => emoji.repeat(LIMITS.nameLength / 2));
  const sides = [names.slice(0, 5), names.slice(5)];
  const scores = Object.fromEntries(names.map((name, index) => [name, String(index + 3)]));
  const matches = Array.from({ length: 20 }, (_item, index) => createMatch(String(index), 'bestBall', sides));
  const round = {
    ...createTestRound({ format: 'bestBall', sides }, scores, names),
    courseName: '場'.repeat(LIMITS.titleLength),
    matches,
  };
  const props = JSON.stringify(createLockScreenContent(round, scoreRound(round), names[0]));
  expect(Buffer.byteLength(JSON.stringify({ props }))).toBeLessThan(3500);
});
