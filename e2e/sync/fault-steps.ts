import { createHttpClient } from '../../server/test/support/clients';
import { waitUntil } from '../../server/test/support/wait-until';
import { pickOpenRound, submitRandomScore } from './player-steps';
import { deliverAllRequests, setSubscription } from './world';

const MAX_MICROTASKS_BEFORE_CRASH = 12;

/** What can happen to one pending request. */
const REQUEST_FAULTS = {
  loseRequest: (network, request) => network.dropRequest(request),
  async loseReply(network, request) {
    await network.forwardToServer(request);
    network.dropRequest(request);
  },
  async duplicateRequest(network, request) {
    const [response] = await Promise.all([network.forwardToServer(request), network.forwardToServer(request)]);
    network.delayedRequests.push(request);
    network.respondWith(request, response);
  },
  delayRequest(network, request) {
    network.delayedRequests.push(request);
    network.dropRequest(request);
  },
  answerWithLoginPage: (network, request) => network.respondWith(request, new Response('<html>Clubhouse Wi-Fi</html>')),
  answerWithForeignJson: (network, request) => network.respondWith(request, Response.json({ outcomes: [] })),
  answerWithProxyError: (network, request) => network.respondWith(request, new Response('Gone', { status: 410 })),
};

async function deliverRequest({ network, random }) {
  const request = random.pickItem(network.pendingRequests);
  if (request) network.respondWith(request, await network.forwardToServer(request));
}

async function breakRequest({ network, random }) {
  const request = random.pickItem(network.pendingRequests);
  if (request) await random.pickItem(Object.values(REQUEST_FAULTS))(network, request);
}

async function deliverDelayedRequest({ network }) {
  const request = network.delayedRequests.shift();
  if (request) await network.forwardToServer(request);
}

async function restoreNetwork(world, phone) {
  void phone.rounds?.sendQueues();
  await deliverAllRequests(world);
}

/** Hands the phone one real socket message: the next one, or any other, which is a gap, a duplicate or a late arrival. */
async function deliverSocketMessage({ server, socket, random, sharedRoundId, initialVersion }, phone) {
  if (!phone.rounds || phone.account !== phone.owner) return;
  const { version, state } = await server.db('rounds').where('id', sharedRoundId).first('version', 'state');
  const listChangeMessages = () => socket.messages.filter((message) => message.version);
  await waitUntil(() =>
    state === null ? socket.closeCode : (listChangeMessages().at(-1)?.version ?? initialVersion) === version,
  );

  const syncedRound = phone.rounds.getRound(sharedRoundId);
  const messages = listChangeMessages();
  const nextMessage = messages.find((message) => message.version === syncedRound.snapshot?.version + 1);
  const message = random.nextBoolean(0.7) ? nextMessage : random.pickItem(messages);
  if (message) void syncedRound.receiveMessage(message);
}

/** Kills the app at a random point while it is saving a score. */
async function restartApp(world, phone) {
  const syncedRound = pickOpenRound(world, phone);
  if (syncedRound) submitRandomScore(world, syncedRound).catch(() => undefined);
  for (let count = world.random.nextInteger(0, MAX_MICROTASKS_BEFORE_CRASH); count > 0; count--)
    await Promise.resolve();
  phone.killApp();
  await phone.launchApp();
}

function revokeToken({ server }, phone) {
  return createHttpClient(server, phone.token).delete('/auth/session');
}

function signInStranger({ stranger }, phone) {
  return phone.signIn(stranger);
}

async function signInOwner(_world, phone) {
  if (!phone.rounds || phone.account !== phone.owner) await phone.signIn(phone.owner);
}

function changeSubscription(world) {
  return setSubscription(world, world.random.nextBoolean(0.3));
}

function deleteSharedRound({ owner, sharedRoundId }) {
  return owner.delete(`/rounds/${sharedRoundId}`);
}

export const FAULT_STEPS = [
  [14, deliverRequest],
  [16, breakRequest],
  [4, deliverDelayedRequest],
  [5, restoreNetwork],
  [10, deliverSocketMessage],
  [4, restartApp],
  [1, revokeToken],
  [1, signInStranger],
  [6, signInOwner],
  [2, changeSubscription],
  [0.15, deleteSharedRound],
];
