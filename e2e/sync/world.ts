import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { createMatch } from '@golf/core';
import { createAccount } from '../../server/test/support/clients';
import { addMembers, createEvent, planRound, startPlannedRound } from '../../server/test/support/events';
import { createOp, sendOps } from '../../server/test/support/rounds';
import { subscribeToChannel } from '../../server/test/support/sockets';
import { startTestServer } from '../../server/test/support/test-server';
import { createRandom } from '../support/random';
import { SimulatedNetwork } from './network';
import { SimulatedPhone } from './phone';

const HOUR_MS = 3_600_000;

/** The real server on a clock that moves only when told to, with a trigger that keeps every version of every round. */
export async function startSimulationServer() {
  let time = Date.now();
  const clock = { now: () => new Date(time), advanceTime: (durationMs) => (time += durationMs) };
  const server = await startTestServer({ externalServices: { clock } });
  await server.db.raw(`
    create table round_history (round_id uuid, version integer, state json, primary key (round_id, version));
    create function record_round_version() returns trigger language plpgsql as $$
      begin insert into round_history values (new.id, new.version, new.state) on conflict do nothing; return null; end $$;
    create trigger record_round_version after insert or update on rounds for each row execute function record_round_version();
  `);
  return { ...server, clock };
}

/** An event's round, so that the run also moves standings: a team Nassau and skins. */
async function startSharedRound([owner, ...otherAccounts]) {
  const event = await addMembers(owner, await createEvent(owner), [...otherAccounts, 'D']);
  const plannedEvent = await planRound(owner, event, {
    format: 'nassau',
    lineups: [
      [
        ['A', 'B'],
        ['C', 'D'],
      ],
    ],
  });
  const { id, playerIds } = await startPlannedRound(owner, plannedEvent);
  const { body } = await sendOps(owner, id, [
    createOp({ type: 'putMatch', match: createMatch(randomUUID(), 'skins', [playerIds]) }),
  ]);
  return { id, eventId: event.id, version: body.snapshot.version };
}

/** Three accounts with a phone each, in one round with a guest, and a fourth account that only borrows phones. */
export async function createWorld(server, seed) {
  const random = createRandom(seed);
  const accounts = [
    await createAccount(server, 'A', { isPro: true }),
    await createAccount(server, 'B'),
    await createAccount(server, 'C'),
  ];
  const [owner] = accounts;
  const sharedRound = await startSharedRound(accounts);
  const world = {
    server,
    random,
    owner,
    stranger: await createAccount(server, 'S'),
    network: new SimulatedNetwork(),
    sharedRoundId: sharedRound.id,
    eventId: sharedRound.eventId,
    initialVersion: sharedRound.version,
    socket: await subscribeToChannel(server, `round:${sharedRound.id}`, owner.token),
    savedOps: new Map(),
    userIdsByToken: new Map(),
    phones: [],
  };
  for (const account of accounts) {
    const phone = new SimulatedPhone(world, account, random.nextInteger(-12, 12) * HOUR_MS);
    world.phones.push(phone);
    await phone.signIn(account);
    void phone.rounds.getRound(sharedRound.id).requestSync();
  }
  await deliverAllRequests(world);
  return world;
}

/** The phones use no real I/O, so a few turns of the event loop finish everything that they can do. */
export async function flushPhoneTasks() {
  for (let turn = 0; turn < 3; turn++) await setImmediate();
}

export async function deliverAllRequests({ network }) {
  for (await flushPhoneTasks(); network.pendingRequests.length > 0; await flushPhoneTasks()) {
    const [request] = network.pendingRequests;
    network.respondWith(request, await network.forwardToServer(request));
  }
}

export function setSubscription({ server, owner }, isActive) {
  const expiresAt = new Date(server.clock.now().getTime() + (isActive ? 1000 : -1) * HOUR_MS);
  return server.db('users').where('id', owner.id).update({ pro_expires_at: expiresAt });
}

/** Ends every fault. Each owner signs in on their own phone, which resumes its queues, and then opens the shared round. */
export async function healWorld(world) {
  const { network, phones } = world;
  for (const request of network.delayedRequests.splice(0)) await network.forwardToServer(request);
  await setSubscription(world, true);
  for (const phone of phones) await phone.signIn(phone.owner);
  await deliverAllRequests(world);
  for (const phone of phones) void phone.rounds.getRound(world.sharedRoundId).requestSync();
  await deliverAllRequests(world);
}

export function disposeWorld({ phones, socket }) {
  for (const phone of phones) phone.dispose();
  socket.close();
}
