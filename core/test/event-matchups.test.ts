import fc from 'fast-check';
import {
  findPlanError,
  FORMAT_IDS,
  isTeamMatchup,
  listEventFormats,
  listPlayingMemberIds,
  measureMatchups,
} from '../src';
import { createPlanningEvent, generateRounds } from './event-fixtures';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 60 };
const CUP_FORMATS = ['bestBall', 'alternateShot', 'scramble', 'shamble', 'singles'];

function generateEvent(options, seed = 1) {
  return generateRounds(createPlanningEvent(options), { seed });
}

function listSides(event) {
  return event.rounds.flatMap((plan) => plan.matchups.map((matchup) => matchup.sides));
}

function listByes(event, plan) {
  return event.members.map(({ id }) => id).filter((id) => !listPlayingMemberIds(plan).includes(id));
}

describe('generated matchups', () => {
  test('the same seed gives the same matchups, and another seed gives others', () => {
    const options = { teamSizes: [6, 6], formats: CUP_FORMATS };
    expect(listSides(generateEvent(options, 7))).toEqual(listSides(generateEvent(options, 7)));
    expect(listSides(generateEvent(options, 8))).not.toEqual(listSides(generateEvent(options, 7)));
  });

  // 54 meetings fall on 36 pairs of opponents, so 18 repeats cannot be avoided.
  test.each([1, 2, 3, 4, 5])('a 12-player cup has the fewest possible repeats with seed %i', (seed) => {
    const figures = measureMatchups(generateEvent({ teamSizes: [6, 6], formats: CUP_FORMATS }, seed));
    expect(figures).toMatchObject({ repeatedPartnerCount: 0, repeatedOpponentCount: 18 });
  });

  test('24 players without teams repeat nobody in five rounds', () => {
    const figures = measureMatchups(generateEvent({ teamSizes: [24], formats: CUP_FORMATS }));
    expect(figures).toMatchObject({ repeatedPartnerCount: 0, repeatedOpponentCount: 0 });
  });

  test('one round of singles pairs neighbours in handicap order', () => {
    // The handicaps of m0 to m5 are 0, 11, 22, 5, 16 and 27.
    const pairs = listSides(generateEvent({ teamSizes: [6], formats: ['singles'] }));
    expect(pairs.map((sides) => sides.flat().sort().join()).sort()).toEqual(['m0,m3', 'm1,m4', 'm2,m5']);
  });

  test('rounds that are kept count towards repeats', () => {
    const event = generateEvent({ teamSizes: [4], formats: ['bestBall', 'bestBall', 'bestBall'] });
    expect(measureMatchups(generateRounds(event, { seed: 9, firstIndex: 2 })).repeatedPartnerCount).toBe(0);
  });

  test('an absent member is left out', () => {
    const event = createPlanningEvent({ teamSizes: [5], formats: ['bestBall'] });
    event.rounds[0].absentMemberIds = ['m2'];
    expect(listByes(event, generateRounds(event).rounds[0])).toEqual(['m2']);
  });
});

describe('odd numbers on a trip', () => {
  test.each([
    [[3, 2], 'singles', ['singles 1v1', 'singles 1v1', 'singles 1v1']],
    [[3, 3], 'alternateShot', ['alternateShot 2v2', 'singles 1v1']],
    [[4, 3], 'bestBall', ['bestBall 2v2', 'bestBall 2v1']],
    [[4, 3], 'vegas', ['vegas 2v2', 'bestBall 2v1']],
    [[5], 'scramble', ['bestBall 2v1', 'singles 1v1']],
    [[5], 'wolf', ['wolf 5']],
    [[7], 'skins', ['skins 3', 'skins 4']],
    [[7], 'stableford', ['stableford 7']],
  ])('teams of %j playing %s get %j', (teamSizes, format, expected) => {
    const { matchups } = generateEvent({ teamSizes, formats: [format] }).rounds[0];
    expect(
      matchups.map((matchup) => `${matchup.format} ${matchup.sides.map((side) => side.length).join('v')}`),
    ).toEqual(expected);
  });

  test('a different member plays alone in each round', () => {
    const event = generateEvent({ teamSizes: [6, 5], formats: Array(4).fill('bestBall') });
    const loneIds = listSides(event).flatMap((sides) => sides.filter((side) => side.length === 1).flat());
    expect(new Set(loneIds).size).toBe(4);
  });

  test('any number of players gets a valid round in which everyone has a match', () => {
    const arbitraries = [
      fc.integer({ min: 2, max: 25 }),
      fc.constantFrom(...FORMAT_IDS),
      fc.integer({ min: 2, max: 4 }),
    ];
    const property = fc.property(...arbitraries, (playerCount, format, sideSize) => {
      const event = generateEvent({ teamSizes: [playerCount], formats: [format], sideSize });
      expect(findPlanError(event, event.rounds[0])).toBeNull();
      expect(new Set(listSides(event).flat(2)).size).toBe(playerCount);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('teams of any sizes get a valid round in which everyone faces another team', () => {
    const teamSizesArbitrary = fc.array(fc.integer({ min: 1, max: 7 }), { minLength: 2, maxLength: 4 });
    const formatArbitrary = fc.constantFrom(...listEventFormats('teamMatch'));
    const property = fc.property(teamSizesArbitrary, formatArbitrary, (teamSizes, format) => {
      const event = generateEvent({ teamSizes, formats: [format] });
      expect(findPlanError(event, event.rounds[0])).toBeNull();
      expect(new Set(listSides(event).flat(2)).size).toBe(event.members.length);
      expect(event.rounds[0].matchups.filter((matchup) => !isTeamMatchup(event, matchup))).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('four teams all meet over three rounds', () => {
    const event = generateEvent({ teamSizes: [2, 2, 2, 2], formats: Array(3).fill('bestBall') });
    expect(measureMatchups(event).repeatedOpponentCount).toBe(0);
  });
});

describe('a season’s round robin', () => {
  const generateLeague = (playerCount, weekCount) =>
    generateEvent({ type: 'season', teamSizes: [playerCount], formats: Array(weekCount).fill('singles') });

  test('24 players meet each other exactly once in 23 weeks', () => {
    const event = generateLeague(24, 23);
    expect(listSides(event)).toHaveLength((24 * 23) / 2);
    expect(measureMatchups(event).repeatedOpponentCount).toBe(0);
  });

  test('each of seven players has one bye in seven weeks', () => {
    const event = generateLeague(7, 7);
    expect(event.rounds.flatMap((plan) => listByes(event, plan)).sort()).toEqual(event.members.map(({ id }) => id));
  });

  test('generating again in mid-season continues the same round robin', () => {
    const event = generateRounds(generateLeague(8, 7), { seed: 42, firstIndex: 3 });
    expect(measureMatchups(event).repeatedOpponentCount).toBe(0);
  });

  test('an added week makes up the matches of a skipped week', () => {
    const event = generateLeague(6, 6);
    event.rounds[2].isSkipped = true;
    const { rounds } = generateRounds(event, { firstIndex: 5 });
    expect(listSides({ rounds: [rounds[5]] })).toEqual(listSides({ rounds: [rounds[2]] }));
  });

  test('five teams meet once each, with one team resting every week', () => {
    const event = generateEvent({ type: 'season', teamSizes: Array(5).fill(2), formats: Array(5).fill('bestBall') });
    expect(measureMatchups(event).repeatedOpponentCount).toBe(0);
    expect(event.rounds.map((plan) => listByes(event, plan).length)).toEqual([2, 2, 2, 2, 2]);
  });
});
