import { randomUUID } from 'node:crypto';
import {
  balanceTeams,
  bonusesTextSchema,
  changePlanSeries,
  createPlannedRoundSetup,
  findOutdatedMatchupsNote,
  findPlanError,
  getMeanHandicap,
  getTeeTime,
  listWeeklyDates,
  mapPlayersToMembers,
  markMemberAbsent,
  moveToGroup,
  putMatchup,
  removeMatchup,
  rosterTextSchema,
  swapPlanMembers,
} from '../src';
import { createPlanningEvent } from './event-fixtures';

const event = createPlanningEvent({ teamSizes: [8], formats: ['singles'] });
const SUBSTITUTE = { memberId: 'm1', name: 'Robin', handicapIndex: 30, userId: null, guestId: 'robin' };

/** Each lineup is like "m0 m1 v m2 m3". */
function createPlan(format, ...lineups) {
  let plan = { ...event.rounds[0], format };
  for (const lineup of lineups) {
    const sides = lineup.split(' v ').map((side) => side.split(' '));
    plan = putMatchup(plan, { id: lineup, format, sides }, randomUUID);
  }
  return plan;
}

function describeMatchups(plan) {
  return plan.matchups.map(({ format, sides }) => `${format}: ${sides.map((side) => side.join(' ')).join(' v ')}`);
}

function describeGroups(plan) {
  return plan.groups.map((group) => group.memberIds.join(' '));
}

describe('editing a plan', () => {
  test('two singles share a group, and a third opens the next', () => {
    const plan = createPlan('singles', 'm0 v m1', 'm2 v m3', 'm4 v m5');
    expect(describeGroups(plan)).toEqual(['m0 m1 m2 m3', 'm4 m5']);
  });

  test('a swap exchanges both groups and matches', () => {
    const plan = swapPlanMembers(createPlan('bestBall', 'm0 m1 v m2 m3', 'm4 m5 v m6 m7'), 'm1', 'm4');
    expect(describeGroups(plan)).toEqual(['m0 m4 m2 m3', 'm1 m5 m6 m7']);
    expect(describeMatchups(plan)).toEqual(['bestBall: m0 m4 v m2 m3', 'bestBall: m1 m5 v m6 m7']);
  });

  test('an absence turns alternate shot into one against two at best-ball', () => {
    const plan = markMemberAbsent(createPlan('alternateShot', 'm0 m1 v m2 m3'), 'm1', randomUUID);
    expect(describeMatchups(plan)).toEqual(['bestBall: m0 v m2 m3']);
  });

  test('removing a match takes its players out of their group', () => {
    const plan = removeMatchup(createPlan('singles', 'm0 v m1', 'm2 v m3'), 'm0 v m1', randomUUID);
    expect(describeGroups(plan)).toEqual(['m2 m3']);
  });

  test('skins matches follow the groups', () => {
    const [plan] = changePlanSeries(
      [createPlan('bestBall', 'm0 m1 v m2 m3', 'm4 v m5')],
      { format: 'skins' },
      randomUUID,
    );
    expect(describeMatchups(moveToGroup(plan, ['m3'], 1, randomUUID))).toEqual(['skins: m0 m1 m2', 'skins: m4 m5 m3']);
  });

  test.each([
    ['scramble', ['scramble: m0 m1 v m2 m3']],
    ['stableford', ['stableford: m0 m1 m2 m3']],
    ['singles', []],
  ])('changing best-ball to %s leaves %j', (format, expected) => {
    const [plan] = changePlanSeries([createPlan('bestBall', 'm0 m1 v m2 m3')], { format }, randomUUID);
    expect(describeMatchups(plan)).toEqual(expected);
  });

  test('a member cannot both share a ball and play their own', () => {
    const plan = createPlan('alternateShot', 'm0 m1 v m2 m3', 'm0 v m4');
    expect(findPlanError(event, plan)).toMatch(/^Player 0 shares a ball/);
  });

  test('tee times follow the interval unless a group has its own', () => {
    const groups = [null, '09:30', null].map((teeTime) => ({ teeTime, memberIds: [] }));
    const plan = { firstTeeTime: '08:52', teeIntervalMinutes: 9, groups };
    expect([0, 1, 2].map((groupIndex) => getTeeTime(plan, groupIndex))).toEqual(['08:52', '09:30', '09:10']);
  });

  test('moving a week moves the later weeks by as many days', () => {
    const plans = ['2027-05-01', '2027-05-08'].map((date) => ({ ...event.rounds[0], date }));
    const movedPlans = changePlanSeries(plans, { date: '2027-05-04' }, randomUUID);
    expect(movedPlans.map((plan) => plan.date)).toEqual(['2027-05-04', '2027-05-11']);
  });

  test('the organizer is told about members who are in no round', () => {
    const rounds = [createPlan('bestBall', 'm0 m1 v m2 m3', 'm4 v m5')];
    expect(findOutdatedMatchupsNote({ ...event, rounds })).toBe('In none of the coming rounds: Player 6 & Player 7.');
  });

  test('weekly dates keep their weekday across a leap day and a clock change', () => {
    expect(listWeeklyDates('2028-02-23', 4)).toEqual(['2028-02-23', '2028-03-01', '2028-03-08', '2028-03-15']);
  });
});

describe('starting a plan', () => {
  const setup = createPlannedRoundSetup(event, { ...createPlan('singles', 'm0 v m1'), substitutes: [SUBSTITUTE] });

  test('a substitute plays off their own handicap for the member’s points', () => {
    const player = setup.players.find(({ name }) => name === 'Robin');
    expect(player.handicapIndex).toBe(30);
    expect(mapPlayersToMembers(event, setup).get(player.id).name).toBe('Player 1');
  });

  test('a member added after the start counts for themselves', () => {
    const players = [...setup.players, { id: 'late', userId: null, guestId: 'g5' }];
    expect(mapPlayersToMembers(event, { players }).get('late').id).toBe('m5');
  });

  test('a member who plays beside their substitute does not count twice', () => {
    const players = [...setup.players, { id: 'late', userId: null, guestId: 'g1' }];
    expect(mapPlayersToMembers(event, { players }).has('late')).toBe(false);
  });

  test('a member plays their own tee where the course has it', () => {
    const plan = createPlan('singles', 'm0 v m1');
    const members = [
      { ...event.members[0], teeName: plan.tees[1].name },
      { ...event.members[1], teeName: 'Unknown' },
    ];
    const { players } = createPlannedRoundSetup({ ...event, members }, plan);
    expect(players.map((player) => player.teeId)).toEqual([plan.tees[1].id, plan.teeId]);
  });
});

test('balanced teams improve on a snake draft', () => {
  const members = [0, 1, 2, 3, 10, 12].map((handicapIndex) => ({ handicapIndex }));
  expect(balanceTeams(members, 2).map(getMeanHandicap)).toEqual([14 / 3, 14 / 3]);
});

describe('a pasted list of players', () => {
  test.each([
    ['Sam Reed 12.4', 'Sam Reed', 12.4],
    ['Sam Reed, 12,4', 'Sam Reed', 12.4],
    ['Sam Reed,12', 'Sam Reed', 12],
    ['Sam Reed\t+2.1\r\n', 'Sam Reed', -2.1],
    ['3. Zoë O’Neil-Park (8)', 'Zoë O’Neil-Park', 8],
    ['• Kit - 18', 'Kit', 18],
  ])('%j is %s off %d', (text, name, handicapIndex) => {
    expect(rosterTextSchema.parse(text)).toEqual([{ name, handicapIndex }]);
  });

  test.each([
    ['Sam 12\nKit', /^“Kit”: put one name/],
    ['Sam 12, Kit 4', /one name and then one handicap index/],
    ['Kit -2', /plus sign/],
    ['Kit 61', /runs from \+10 to 54/],
    [' \n', /^Enter a name/],
  ])('%j is refused with %s', (text, message) => {
    expect(rosterTextSchema.safeParse(text).error.issues[0].message).toMatch(message);
  });
});

describe('typed bonuses', () => {
  test.each([
    ['5, 3, 1', [5, 3, 1]],
    ['5,3,1', [5, 3, 1]],
    [' 2.5 1; .5 ', [2.5, 1, 0.5]],
    ['', []],
  ])('%j is %j', (text, expected) => expect(bonusesTextSchema.parse(text)).toEqual(expected));

  test.each([
    ['5 2,5', /write a half with a point/],
    ['five', /as numbers/],
    ['5000', /from 0 to 1000/],
  ])('%j is refused with %s', (text, message) => {
    expect(bonusesTextSchema.safeParse(text).error.issues[0].message).toMatch(message);
  });
});
