import { randomUUID } from 'node:crypto';
import {
  changeMatchFormat,
  createDefaultMatch,
  createMatch,
  createRematchSetup,
  describeLineup,
} from '../../src/index';
import {
  findMatchError,
  FORMAT_IDS,
  listGroupResults,
  listGroups,
  listRecentGroups,
  moveToSide,
  scoreRound,
} from '../../src/index';
import { createTestRound, PAIR_SIDES } from '../formats/fixtures';

const FOURSOME = [...'ABCD'];

function formatSides(sides) {
  return sides.map((side) => side.join('')).join(' v ');
}

function parseSides(text) {
  return text.split(' v ').map((names) => [...names]);
}

describe('line-ups', () => {
  test.each(FORMAT_IDS)('the default %s match of four players is valid', (format) => {
    expect(findMatchError(createDefaultMatch('match', format, FOURSOME), FOURSOME)).toBeNull();
  });

  test.each([
    ['nassau', 'AB', 'A v B'],
    ['bestBall', 'ABC', 'AB v C'],
    ['vegas', 'ABCDEF', 'AB v CD'],
    ['scramble', 'ABCDEF', 'ABC v DEF'],
    ['scramble', 'ABCDEFGHIJ', 'ABCD v EFG v HIJ'],
  ])('%s for %s defaults to %s', (format, names, expected) => {
    expect(formatSides(createDefaultMatch('match', format, [...names]).sides)).toBe(expected);
  });

  test.each([
    ['bestBall', 'AC v BD', 'vegas', 'AC v BD'],
    ['bestBall', 'A v BC', 'nassau', 'A v BC'],
    ['singles', 'A v B', 'bestBall', 'AB v CD'],
  ])('%s of %s becomes %s of %s', (format, sides, newFormat, expected) => {
    const match = createMatch('match', format, parseSides(sides));
    expect(formatSides(changeMatchFormat(match, newFormat, FOURSOME).sides)).toBe(expected);
  });

  test.each([
    ['bestBall', 'AB v CD', 'A', 1, 'B v CDA'],
    ['bestBall', 'AB v CD', 'A', null, 'B v CD'],
    ['singles', 'A v B', 'C', 1, 'A v C'],
    ['singles', 'A v B', 'A', 1, 'B v A'],
  ])('in %s of %s, moving %s to side %s gives %s', (format, sides, playerId, sideIndex, expected) => {
    expect(formatSides(moveToSide(format, parseSides(sides), playerId, sideIndex))).toBe(expected);
  });
});

describe('playing groups', () => {
  const baseRound = createTestRound({ format: 'skins', players: [...'ABCDEF'] });
  const round = {
    ...baseRound,
    players: baseRound.players.map((player, index) => ({ ...player, group: index < 2 ? 1 : 2 })),
    matches: [
      createMatch('other group', 'singles', parseSides('A v B')),
      createMatch('same group', 'singles', parseSides('C v D')),
      { ...createMatch('own side match', 'singles', parseSides('A v F')), isSide: true },
      createMatch('own', 'singles', parseSides('E v F')),
    ],
  };

  test('the player’s own group is first', () => {
    expect(listGroups(round, 'F')).toEqual([2, 1]);
  });

  test('a group lists its own matches, the player’s main match first', () => {
    const matchIds = listGroupResults(round, scoreRound(round), 2, 'F').map(({ match }) => match.id);
    expect(matchIds).toEqual(['own', 'own side match', 'same group']);
  });
});

describe('Play again', () => {
  const houseRules = { format: 'nassau', pressRule: 'auto2down', stake: 2, allowancePct: 85 };
  const baseRound = createTestRound(
    { ...houseRules, sides: PAIR_SIDES },
    {},
    { players: { C: { index: 7, withdrawn: true } } },
  );
  const identities = [{ userId: 'user' }, { guestId: 'guest' }];
  const round = {
    ...baseRound,
    eventId: 'event',
    players: baseRound.players.map((player, index) => ({ ...player, ...identities[index] })),
  };
  const candidates = [
    { name: 'A', handicapIndex: 11, userId: 'user', guestId: null },
    { name: 'B', handicapIndex: 22, userId: null, guestId: 'guest' },
  ];
  const setup = createRematchSetup(round, { date: '2027-02-01', candidates, createId: randomUUID });

  test('keeps the house rules', () => expect(setup.matches).toMatchObject([houseRules]));
  test('keeps the sides', () => expect(describeLineup(setup, setup.matches[0])).toBe('A & B v C & D'));
  test('leaves the event', () => expect(setup.eventId).toBeNull());
  test('clears withdrawals', () => expect(setup.players[2].isWithdrawn).toBe(false));
  test('uses current handicaps where they are known', () => {
    expect(setup.players.map((player) => player.handicapIndex)).toEqual([11, 22, 7, 0]);
  });

  test('offers the newest final round of each group that includes the user', () => {
    const createItem = (id, status, names) => ({
      summary: { id, status, players: [...names].map((name) => ({ name, userId: name === 'A' ? 'user' : null })) },
    });
    const items = [
      createItem(1, 'live', 'AB'),
      createItem(2, 'final', 'AB'),
      createItem(3, 'final', 'BA'),
      createItem(4, 'final', 'CD'),
      createItem(5, 'final', 'ABC'),
    ];
    expect(listRecentGroups(items, 'user').map(({ summary }) => summary.id)).toEqual([2, 5]);
  });
});
