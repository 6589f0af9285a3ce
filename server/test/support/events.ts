import { randomUUID } from 'node:crypto';
import {
  createFirstPlanDetails,
  createPlannedRoundSetup,
  createWeeklyPlans,
  generateMatchups,
  TEAM_COLORS,
} from '@golf/core';
import { createAccount } from './clients';
import { createOp, NEUTRAL_COURSE, sendOps } from './rounds';

export const EVENT_SETTINGS = {
  name: 'Spring Trip',
  type: 'trip',
  scoringMode: 'individual',
  winPts: 1,
  halvePts: 0.5,
  nassauCounting: 'overall',
  bonuses: [],
  bestN: null,
};

async function readBody(request) {
  const { body } = await request;
  if (body.error) throw new Error(`Event request failed: ${body.error.message}`);
  return body;
}

export function fetchEvent(account, event) {
  return readBody(account.get(`/events/${event.id}`));
}

export function getMemberId(event, name) {
  return event.members.find((member) => member.name === name).id;
}

export function createGuest(name, handicapIndex = 0) {
  return { name, handicapIndex, userId: null, guestId: randomUUID() };
}

/** `organizer` needs `isPro`. This and the other event helpers resolve with the event as it then stands. */
export function createEvent(organizer, settings = {}) {
  return readBody(organizer.post('/events', { id: randomUUID(), settings: { ...EVENT_SETTINGS, ...settings } }));
}

/** Each of `people` is an account, which joins by invitation, a guest's name, or `{ name, handicapIndex }`. */
export async function addMembers(organizer, event, people) {
  for (const person of people) {
    if (person.token) {
      await readBody(person.post(`/events/invitations/${event.invitationToken}`, { memberId: null }));
    } else {
      const guest = typeof person === 'string' ? createGuest(person) : { ...createGuest(person.name), ...person };
      await readBody(organizer.post(`/events/${event.id}/members`, { members: [{ id: randomUUID(), ...guest }] }));
    }
  }
  return fetchEvent(organizer, event);
}

/** `memberNamesByTeamName` is like `{ Reds: ['Alex'], Blues: ['Sam'] }`. */
export async function createTeams(organizer, event, memberNamesByTeamName) {
  for (const [index, [name, memberNames]] of Object.entries(memberNamesByTeamName).entries()) {
    const team = { id: randomUUID(), name, color: TEAM_COLORS[index % TEAM_COLORS.length] };
    const current = await readBody(organizer.put(`/events/${event.id}/teams`, team));
    const updates = memberNames.map((memberName) => ({ id: getMemberId(current, memberName), teamId: team.id }));
    await readBody(organizer.put(`/events/${event.id}/members`, { updates }));
  }
  return fetchEvent(organizer, event);
}

/** Returns an unsaved plan. `lineups` lists each match's sides by member name, like `[[['Alex'], ['Sam']]]`. */
export function createPlan(event, { lineups = [], course = NEUTRAL_COURSE, ...overrides } = {}) {
  const details = createFirstPlanDetails(event, course, new Date().toISOString().slice(0, 10));
  const plan = { ...createWeeklyPlans(details, [randomUUID()])[0], ...overrides };
  const matchups = lineups.map((sides) => ({
    id: randomUUID(),
    format: plan.format,
    sides: sides.map((side) => side.map((name) => getMemberId(event, name))),
  }));
  return { ...plan, matchups, groups: matchups.map(({ sides }) => ({ teeTime: null, memberIds: sides.flat() })) };
}

export function savePlans(organizer, event, plans) {
  return readBody(organizer.put(`/events/${event.id}/plans`, { plans }));
}

/** Adds a round with the options of `createPlan`. Without `lineups`, its matchups are generated. */
export async function planRound(organizer, event, options = {}) {
  const plan = createPlan(await fetchEvent(organizer, event), options);
  const current = await savePlans(organizer, event, [plan]);
  return options.lineups ? current : savePlans(organizer, event, generateMatchups(current, [plan.id], 1, randomUUID));
}

export function sendStartOp(account, event, plan = event.rounds.at(-1)) {
  return sendOps(account, plan.roundId, [createOp({ type: 'create', setup: createPlannedRoundSetup(event, plan) })]);
}

/** Resolves with the same shape as `createRound`. Player ids are member ids. */
export async function startPlannedRound(account, event, plan = event.rounds.at(-1)) {
  const { snapshot } = await readBody(sendStartOp(account, event, plan));
  return { id: plan.roundId, playerIds: snapshot.round.players.map((player) => player.id), ...snapshot };
}

/** Creates an event that Alex organizes, with the account Sam, the guest Kit and a planned singles match of Sam against Kit. */
export async function createPlannedEvent(server, settings = {}) {
  const alex = await createAccount(server, 'Alex', { isPro: true });
  const sam = await createAccount(server, 'Sam', { handicapIndex: 9 });
  const event = await addMembers(alex, await createEvent(alex, settings), [sam, 'Kit']);
  return { alex, sam, event: await planRound(alex, event, { lineups: [[['Sam'], ['Kit']]] }) };
}
