import { randomUUID } from 'node:crypto';
import { createMatch, createRange, createRoundPlayer, STARTER_COURSES } from '@golf/core';

/** Its first tee has slope 113 and a rating equal to par, so a course handicap equals the rounded index. */
export const NEUTRAL_COURSE = STARTER_COURSES[1];

export function createOp(payload) {
  return { id: randomUUID(), updatedAt: Date.now(), ...payload };
}

export function createScoreOp(ballId, hole, gross, overrides = {}) {
  return createOp({ type: 'score', ballId, hole, gross, seenOpId: null, ...overrides });
}

export function sendOps(account, roundId, ops, sentAt = Date.now()) {
  return account.post(`/rounds/${roundId}/sync`, { sentAt, ops });
}

export async function fetchSnapshot(account, roundId) {
  return (await sendOps(account, roundId, [])).body.snapshot;
}

function toCandidate(person) {
  if (typeof person === 'string') return toCandidate({ name: person });
  if (person.token)
    return { name: person.displayName, handicapIndex: person.handicapIndex, userId: person.id, guestId: null };
  return { handicapIndex: 0, userId: null, guestId: randomUUID(), ...person };
}

function createSinglesMatches([firstId, secondId]) {
  return [createMatch(randomUUID(), 'singles', [[firstId], [secondId]])];
}

/** Each of `people` is an account, a guest's name, or `{ name, handicapIndex }`. `createMatches` receives the player ids. */
export function createSetup(
  people,
  { course = NEUTRAL_COURSE, createMatches = createSinglesMatches, ...overrides } = {},
) {
  const players = [];
  for (const person of people)
    players.push(createRoundPlayer({ players, tees: course.tees }, randomUUID(), toCandidate(person)));
  return {
    courseId: course.id,
    courseName: course.name,
    date: new Date().toISOString().slice(0, 10),
    tees: course.tees,
    holes: createRange(1, course.tees[0].pars.length),
    eventId: null,
    players,
    matches: createMatches(players.map((player) => player.id)),
    isStarted: true,
    ...overrides,
  };
}

/** Starts a round owned by the first of `people`. The other accounts join through its invitation. */
export async function createRound(people, options = {}) {
  const [owner] = people;
  const id = randomUUID();
  const setup = createSetup(people, options);
  const playerIds = setup.players.map((player) => player.id);
  const { body } = await sendOps(owner, id, [createOp({ type: 'create', setup })]);
  if (body.error) throw new Error(`Round creation failed: ${body.error.message}`);
  for (const [index, person] of people.entries()) {
    if (index > 0 && person.token)
      await person.post(`/invitations/${body.snapshot.invitationToken}`, { playerId: playerIds[index] });
  }
  return { id, playerIds, ...(await fetchSnapshot(owner, id)) };
}

/** `linesByBallId` gives scores in playing order, as in "4 5 X - 3". */
export function enterScores(account, { round }, linesByBallId) {
  const ops = Object.entries(linesByBallId).flatMap(([ballId, line]) =>
    line
      .split(' ')
      .flatMap((token, holeIndex) =>
        token === '-' ? [] : createScoreOp(ballId, round.holes[holeIndex], Number(token) || token),
      ),
  );
  return sendOps(account, round.id, ops);
}

/** `holeWinners` has one character a hole for the first two players: A, B, or = for a half. */
export function playSinglesHoles(account, createdRound, holeWinners) {
  const createLine = (opponent) => [...holeWinners].map((winner) => (winner === opponent ? 5 : 4)).join(' ');
  const [firstId, secondId] = createdRound.playerIds;
  return enterScores(account, createdRound, { [firstId]: createLine('B'), [secondId]: createLine('A') });
}

export function finishRound(account, roundId, ending = 'settle') {
  return sendOps(account, roundId, [createOp({ type: 'finish', ending })]);
}
