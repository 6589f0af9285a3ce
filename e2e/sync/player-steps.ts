import { randomUUID } from 'node:crypto';
import { createRoundPlayer, listAvailablePresses } from '@golf/core';
import { createSetup } from '../../server/test/support/rounds';

/** Few holes, so that phones often write the same cell. */
const CONTESTED_HOLE_COUNT = 3;

/** The phone refuses an illegal op before saving it, as it does when a player taps one. */
function ignoreLocalRefusal(error) {
  if (error.code !== 'invalid') throw error;
}

export function pickOpenRound({ random }, phone) {
  return random.pickItem(phone.rounds?.loadedRounds.filter((syncedRound) => syncedRound.round) ?? []);
}

export function submitRandomScore({ random }, syncedRound) {
  const gross = random.pickItem([3, 4, 5, 6, 7, 8, 9, 10, 11, 'X', null]);
  return syncedRound.submitScore(
    random.pickItem(syncedRound.round.players).id,
    random.nextInteger(1, CONTESTED_HOLE_COUNT),
    gross,
  );
}

async function enterScore(world, phone) {
  const syncedRound = pickOpenRound(world, phone);
  if (syncedRound) await submitRandomScore(world, syncedRound);
}

async function editRound(world, phone) {
  const { random } = world;
  const syncedRound = pickOpenRound(world, phone);
  if (!syncedRound) return;
  const { round, result } = syncedRound;
  const guest = { name: 'Guest', handicapIndex: 9, userId: null, guestId: randomUUID() };
  const payload = random.pickItem([
    {
      type: 'updatePlayer',
      playerId: random.pickItem(round.players).id,
      changes: { handicapIndex: random.nextInteger(0, 30) },
    },
    { type: 'addPlayer', player: createRoundPlayer(round, randomUUID(), guest) },
    { type: 'removePlayer', playerId: round.players.at(-1).id },
    { type: 'putMatch', match: { ...round.matches[0], stake: random.nextInteger(1, 5) } },
    { type: 'finish', ending: random.pickItem(['settle', 'settle', 'void', null]) },
    ...listAvailablePresses(round, result.matches[0]).map((press) => ({ type: 'press', press })),
  ]);
  await syncedRound.submitOps(payload).catch(ignoreLocalRefusal);
}

/** Nine players, so the server accepts the round only while the owner's subscription is active. */
async function startLargeRound({ owner }, phone) {
  if (phone.account === owner) await phone.rounds?.createRound(createSetup([owner, ...'BCDEFGHI']));
}

export const PLAYER_STEPS = [
  [34, enterScore],
  [7, editRound],
  [2, startLargeRound],
];
