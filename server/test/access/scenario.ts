import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { issueCode } from '../../src/accounts/mailed-codes';
import { hashPassword } from '../../src/accounts/passwords';
import { createSession } from '../../src/accounts/sessions';
import { createImageKey, writeImage } from '../../src/scorecards/images';
import { createUpload } from '../../src/scorecards/uploads';
import { createAccount, createHttpClient } from '../support/clients';
import { createCourseEdit } from '../support/courses';
import { createDatabaseSnapshot } from '../support/database-snapshot';
import {
  addMembers,
  createEvent,
  createTeams,
  fetchEvent,
  getMemberId,
  planRound,
  startPlannedRound,
} from '../support/events';
import { makeFriends } from '../support/friends';
import { issueGuestLink } from '../support/guests';
import { CLIENT_IDS, ISSUERS, setUpIdentityService } from '../support/identity-service';
import { getJwtTime } from '../support/keys';
import { createRound, finishRound, playSinglesHoles } from '../support/rounds';
import { setUpTestServer } from '../support/test-server';
import { ACCOUNTS, SUBSCRIBERS } from './roles';

export const PASSWORD = 'a long password';
const APP_LINK_ENVIRONMENT = { IOS_APP_ID: 'TEAM.app', ANDROID_APP_ID: 'app', ANDROID_CERTIFICATE_SHA256: 'AB:CD' };

export function createExpense(event, payerName) {
  const split = { type: 'equal', memberIds: event.members.map((member) => member.id) };
  const payerId = getMemberId(event, payerName);
  return {
    kind: 'expense',
    payerId,
    amountMinor: 987_654,
    currency: 'EUR',
    split,
    note: 'Lobster dinner',
    date: '2026-05-01',
    revision: 0,
  };
}

/** Each account is named after its role. All but `free` have an e-mail address. */
async function createAccounts(server) {
  const passwordHash = await hashPassword(PASSWORD);
  const accounts = {};
  for (const role of ACCOUNTS) {
    const account = await createAccount(server, role, { isPro: [...SUBSCRIBERS, 'lapsed'].includes(role) });
    const identity = { provider: 'email', subject: `${role.toLowerCase()}@example.com`, password_hash: passwordHash };
    if (role !== 'free') await server.db('identities').insert({ ...identity, user_id: account.id });
    accounts[role] = account;
  }
  return accounts;
}

/** Adds the personal link and the claim link of the round's last player, who is a guest of `owner`. */
async function addGuestLinks(owner, created) {
  const { players } = created.round;
  const { guestId } = players.at(-1);
  const guestToken = await issueGuestLink(owner, created, players.length - 1);
  return {
    ...created,
    guestId,
    guestToken,
    claimToken: (await owner.post(`/guests/${guestId}/claim-link`)).body.token,
  };
}

/** The event has two teams, the guest Kit, a started round, a planned round and an expense that `player` paid. */
async function createRunningEvent(owner, player, otherMembers = []) {
  const event = await addMembers(owner, await createEvent(owner), [player, ...otherMembers, 'Kit']);
  const lineups = [[[player.displayName], ['Kit']]];
  await createTeams(owner, event, { Reds: ['Kit'], Blues: [] });
  const startedRound = await startPlannedRound(owner, await planRound(owner, event, { lineups }));
  const current = await planRound(owner, event, { lineups });
  const expenseId = randomUUID();
  await player.put(`/expenses/${event.id}/entries/${expenseId}`, createExpense(current, player.displayName));
  return { ...current, startedRound, expenseId };
}

async function createMainEvent({ owner, player, organizer, member, formerMember, friend }) {
  const event = await createRunningEvent(owner, player, [organizer, member, formerMember]);
  const membersPath = `/events/${event.id}/members`;
  await owner.put(membersPath, { updates: [{ id: getMemberId(event, 'organizer'), role: 'organizer' }] });
  await owner.delete(`${membersPath}/${getMemberId(event, 'formerMember')}`);
  await friend.post(`/events/${event.id}/requests`);
  return { ...event, ...(await fetchEvent(owner, event)), replacedInvitationToken: event.invitationToken };
}

/** Finishes a round and an event, then moves the clock past the lifetime of their codes and links. */
async function createExpiredTargets(server, { owner, player }) {
  const expiredRound = await addGuestLinks(owner, await createRound([owner, 'Eli']));
  const expiredEvent = await createRunningEvent(owner, player);
  await owner.delete(`/events/${expiredEvent.id}/plans/${expiredEvent.rounds[1].id}`);
  for (const { id } of [expiredRound, expiredEvent.startedRound]) await finishRound(owner, id);
  server.clock.advanceTime({ days: 8 });
  return { expiredRound, expiredEvent };
}

async function createCourse(owner, isShared) {
  return (await owner.put(`/courses/${randomUUID()}`, createCourseEdit({ isShared }))).body;
}

/** The upload is past its deadline from the start, so that its job does not load the scorecard reader. */
async function createUnreadUpload({ services }, owner) {
  const image = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  const upload = { id: randomUUID(), userId: owner.id, purpose: 'course', content: image };
  await createUpload({ ...services, clock: { now: () => new Date(0) } }, upload);
  return { image, uploadId: upload.id };
}

async function createSignInSecrets(server, identityService) {
  const { nonce, nonceHash } = (await createHttpClient(server).post('/social/nonce')).body;
  const claims = {
    iss: ISSUERS.google,
    aud: CLIENT_IDS.google,
    sub: '1',
    nonce: nonceHash,
    exp: getJwtTime(server, 60),
  };
  const email = 'new@example.com';
  return {
    credential: {
      provider: 'google',
      nonce,
      idToken: await identityService.signers.google.signToken(claims),
      displayName: 'Jo',
    },
    confirmation: { email, password: PASSWORD, code: await issueCode(server.services, email) },
  };
}

async function createScenario(server, identityService) {
  const accounts = await createAccounts(server);
  const { owner, player, free, lapsed, member, friend, blocked, stranger } = accounts;
  const expiredTargets = await createExpiredTargets(server, accounts);
  const lapsedEvent = await createRunningEvent(lapsed, member);
  await server.db('users').where('id', lapsed.id).update({ pro_expires_at: server.clock.now() });

  const requester = await createAccount(server, 'requester');
  await requester.put(`/friends/${owner.id}/request`);
  await makeFriends(owner, friend);
  await owner.put(`/friends/${blocked.id}/block`);

  const round = await addGuestLinks(owner, await createRound([owner, player, free, lapsed, 'Gus']));
  const finalRound = await createRound([owner, player, free, lapsed]);
  await playSinglesHoles(owner, finalRound, 'AAAAAAAAAA');

  const revokedToken = (await createSession(server.services, owner.id)).token;
  await createHttpClient(server, revokedToken).delete('/auth/session');
  const accountTokens = Object.fromEntries(ACCOUNTS.map((role) => [role, accounts[role].token]));

  return {
    ...accounts,
    ...expiredTargets,
    ...(await createSignInSecrets(server, identityService)),
    tokensByRole: { ...accountTokens, guest: round.guestToken, signedOut: revokedToken },
    requester,
    round,
    finalRound,
    event: await createMainEvent(accounts),
    lapsedEvent,
    strangerEvent: await createRunningEvent(stranger, requester),
    privateCourse: await createCourse(owner, false),
    sharedCourse: await createCourse(owner, true),
    ...(await createUnreadUpload(server, owner)),
  };
}

/** Runs a server that holds the scenario for the enclosing jest file. Each test starts from the same rows. */
export function setUpScenario() {
  const identityService = setUpIdentityService();
  const server = setUpTestServer(async () => ({
    environment: { ...identityService.getEnvironment(), ...APP_LINK_ENVIRONMENT },
  }));
  const scenario = {};
  const snapshot = {};
  beforeAll(async () => {
    Object.assign(scenario, await createScenario(server, identityService));
    Object.assign(snapshot, await createDatabaseSnapshot(server));
  });

  /** Also restores the uploaded photo, which is deleted with its owner's account. */
  async function restoreScenario() {
    await snapshot.restoreRows();
    await writeImage(server.services.settings, createImageKey(scenario.owner.id, scenario.uploadId), scenario.image);
  }

  afterEach(restoreScenario);
  return { server, scenario, snapshot, restoreScenario };
}
