import { getItem, hasDuplicates } from '../collections';
import { LIMITS } from '../limits';
import { getMatchPlayerIds, type Match } from '../rounds/match';
import { findMatchError } from '../rounds/match-validation';
import {
  createUnplayedRound,
  getTee,
  type Round,
  type RoundLayout,
  type RoundPlayer,
  type RoundSetup,
} from '../rounds/round';
import type { OpOfType } from './op';
import { acceptOp, refuseOp, type OpResult } from './op-result';

const MISSING_PLAYER_REASON = 'That player is no longer in the round.';

/** Returns the user-facing reason why `setup` is inconsistent, or null. */
export function findSetupError({ players, matches, tees, holes }: RoundSetup): string | null {
  const playerIds = players.map((player) => player.id);
  if (players.length > LIMITS.playersPerRound) return `A round has at most ${LIMITS.playersPerRound} players.`;
  if (matches.length > LIMITS.matchesPerRound) return `A round has at most ${LIMITS.matchesPerRound} matches.`;
  if (
    hasDuplicates(playerIds) ||
    hasDuplicates(players.map((player) => player.userId ?? player.guestId ?? player.id))
  ) {
    return 'That player is already in the round.';
  }
  if (hasDuplicates(matches.map((match) => match.id))) return 'That match is already in the round.';
  for (const player of players) {
    if (!tees.some((tee) => tee.id === player.teeId)) return `${player.name}’s tee is not on this course.`;
    if (Math.max(...holes) > getTee({ tees }, player.teeId).pars.length)
      return `${player.name}’s tee has only nine holes.`;
  }
  for (const match of matches) {
    const matchError = findMatchError(match, playerIds);
    if (matchError) return matchError;
  }
  return null;
}

function acceptValidSetup(round: Round): OpResult {
  const setupError = findSetupError(round);
  return setupError ? refuseOp(setupError) : acceptOp(round);
}

export function createRound(id: string, ownerId: string, setup: RoundSetup): OpResult {
  return acceptValidSetup({ ...createUnplayedRound(setup), id, ownerId });
}

/** Players whose tee is absent from `layout` move to its first tee. */
export function setLayout(round: Round, layout: RoundLayout): OpResult {
  const players = round.players.map((player) =>
    layout.tees.some((tee) => tee.id === player.teeId) ? player : { ...player, teeId: getItem(layout.tees, 0).id },
  );
  return acceptValidSetup({ ...round, ...layout, players });
}

export function addPlayer(round: Round, player: RoundPlayer): OpResult {
  return acceptValidSetup({ ...round, players: [...round.players, player] });
}

export function updatePlayer(round: Round, { playerId, changes }: OpOfType<'updatePlayer'>): OpResult {
  if (!round.players.some((player) => player.id === playerId)) return refuseOp(MISSING_PLAYER_REASON);
  const players = round.players.map((player) => (player.id === playerId ? { ...player, ...changes } : player));
  return acceptValidSetup({ ...round, players });
}

export function removePlayer(round: Round, playerId: string): OpResult {
  const player = round.players.find(({ id }) => id === playerId);
  if (!player) return acceptOp(round);
  const hasScores = Object.entries(round.scores).some(
    ([ballId, cells]) =>
      ballId.split('+').includes(playerId) && Object.values(cells).some((cell) => cell.gross !== null),
  );
  if (hasScores) return refuseOp(`${player.name} has scores on the card. Mark them as withdrawn instead.`);
  if (round.matches.some((match) => getMatchPlayerIds(match).includes(playerId))) {
    return refuseOp(`Take ${player.name} out of their matches first.`);
  }
  return acceptOp({ ...round, players: round.players.filter(({ id }) => id !== playerId) });
}

function serializeSides(match: Match): string {
  return 'sides' in match ? JSON.stringify(match.sides.map((side) => [...side].sort())) : '';
}

/** Presses and concessions name a side, so they do not survive a change of sides. */
function removeSideDecisions(round: Round, matchId: string): Round {
  return {
    ...round,
    presses: round.presses.filter((press) => press.matchId !== matchId),
    concessions: round.concessions.filter((concession) => concession.matchId !== matchId),
  };
}

export function putMatch(round: Round, match: Match): OpResult {
  const previousMatch = round.matches.find(({ id }) => id === match.id);
  if (!previousMatch) return acceptValidSetup({ ...round, matches: [...round.matches, match] });
  const baseRound =
    serializeSides(previousMatch) === serializeSides(match) ? round : removeSideDecisions(round, match.id);
  return acceptValidSetup({
    ...baseRound,
    matches: round.matches.map((other) => (other.id === match.id ? match : other)),
  });
}

export function removeMatch(round: Round, matchId: string): OpResult {
  return acceptOp({
    ...removeSideDecisions(round, matchId),
    matches: round.matches.filter((match) => match.id !== matchId),
    wolfPicks: round.wolfPicks.filter((pick) => pick.matchId !== matchId),
  });
}
