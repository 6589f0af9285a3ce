import { randomUUID } from 'node:crypto';
import { createFirstPlanDetails, createWeeklyPlans, generateMatchups, STARTER_COURSES, TEAM_COLORS } from '../src';

/** Members are `m0`, `m1`, … with handicaps spread from 0 to 27. More than one of `teamSizes` makes a team event. */
export function createPlanningEvent({ teamSizes, formats, type = 'trip', sideSize = 2 }) {
  const hasTeams = teamSizes.length > 1;
  const teams = teamSizes.map((_size, index) => ({ id: `t${index}`, name: `Team ${index}`, color: TEAM_COLORS[0] }));
  const members = teamSizes
    .flatMap((size, index) => Array(size).fill(hasTeams ? teams[index].id : null))
    .map((teamId, index) => ({
      id: `m${index}`,
      name: `Player ${index}`,
      handicapIndex: (index * 11) % 28,
      userId: null,
      guestId: `g${index}`,
      role: 'player',
      teamId,
      teeName: null,
      hasLeft: false,
    }));
  const event = {
    id: 'event',
    type,
    scoringMode: hasTeams ? 'teamMatch' : 'individual',
    teams: hasTeams ? teams : [],
    members,
  };
  const details = createFirstPlanDetails(event, STARTER_COURSES[0], '2027-05-01');
  const rounds = createWeeklyPlans(
    details,
    formats.map(() => randomUUID()),
  ).map((plan, index) => ({
    ...plan,
    format: formats[index],
    sideSize,
    roundStatus: null,
  }));
  return { ...event, rounds };
}

/** Returns `event` with generated matchups in the rounds from `firstIndex` on. */
export function generateRounds(event, { seed = 1, firstIndex = 0 } = {}) {
  const planIds = event.rounds.slice(firstIndex).map((plan) => plan.id);
  return {
    ...event,
    rounds: [...event.rounds.slice(0, firstIndex), ...generateMatchups(event, planIds, seed, randomUUID)],
  };
}
