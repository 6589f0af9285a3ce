import { listLegalPresses } from '../formats/presses';
import { scoreSingleMatch } from '../formats/score-round';
import { listRoundBalls } from '../rounds/ball';
import { isRankedMatch } from '../rounds/match';
import { setCell, type Press, type Round } from '../rounds/round';
import type { OpOfType } from './op';
import { acceptOp, refuseOp, type OpResult } from './op-result';

const MISSING_MATCH_REASON = 'That match is no longer in the round.';

function hasBall(round: Round, ballId: string): boolean {
  return (
    round.players.some((player) => player.id === ballId) || listRoundBalls(round).some((ball) => ball.id === ballId)
  );
}

/** The later `updatedAt` wins, except that a write made after seeing the current value always wins. */
export function writeScore(round: Round, op: OpOfType<'score'>, enteredBy: string | null): OpResult {
  if (!round.holes.includes(op.hole)) return refuseOp(`Hole ${op.hole} is not part of this round.`);
  if (!hasBall(round, op.ballId)) return refuseOp('That player or team is not in the round.');

  const currentCell = round.scores[op.ballId]?.[op.hole];
  if (currentCell?.opId === op.id) return acceptOp(round);
  if (currentCell && currentCell.opId !== op.seenOpId && currentCell.updatedAt > op.updatedAt)
    return { status: 'superseded' };
  const updatedAt = Math.max(op.updatedAt, currentCell?.updatedAt ?? 0);
  return acceptOp(setCell(round, op.ballId, op.hole, { gross: op.gross, updatedAt, opId: op.id, enteredBy }));
}

export function setWolfPick(round: Round, { wolfId, ...pick }: OpOfType<'pick'>['pick']): OpResult {
  const match = round.matches.find(({ id }) => id === pick.matchId);
  if (match?.format !== 'wolf') return refuseOp(MISSING_MATCH_REASON);
  if (!round.holes.includes(pick.hole)) return refuseOp(`Hole ${pick.hole} is not part of this round.`);
  const otherPicks = round.wolfPicks.filter(({ matchId, hole }) => matchId !== pick.matchId || hole !== pick.hole);
  if (wolfId === null) return acceptOp({ ...round, wolfPicks: otherPicks });
  if (!match.playerIds.includes(wolfId)) return refuseOp('The wolf must be in the match.');
  if (pick.partnerId !== null && (pick.partnerId === wolfId || !match.playerIds.includes(pick.partnerId))) {
    return refuseOp('The wolf’s partner must be another player in the match.');
  }
  return acceptOp({ ...round, wolfPicks: [...otherPicks, { ...pick, wolfId }] });
}

function isSamePress(left: Press, right: Press): boolean {
  return left.matchId === right.matchId && left.segment === right.segment && left.startHole === right.startHole;
}

/** Validates `press` against the holes before its `startHole`, so that a press made offline still applies later. */
export function addPress(round: Round, press: Press): OpResult {
  if (round.presses.some((other) => isSamePress(other, press))) return acceptOp(round);
  const match = round.matches.find(({ id }) => id === press.matchId);
  if (!match) return refuseOp(MISSING_MATCH_REASON);
  const result = scoreSingleMatch(round, match);
  if (result.kind !== 'matchPlay') return refuseOp('Only a Nassau can be pressed.');

  const legalPresses = listLegalPresses(round, result, round.holes.indexOf(press.startHole));
  if (!legalPresses.some((legal) => isSamePress(legal, press) && legal.bySide === press.bySide)) {
    return refuseOp(
      `That press isn’t open from hole ${press.startHole}. Only the side behind in the newest bet can press.`,
    );
  }
  return acceptOp({ ...round, presses: [...round.presses, press] });
}

export function removePress(round: Round, press: Press): OpResult {
  return acceptOp({ ...round, presses: round.presses.filter((other) => !isSamePress(other, press)) });
}

export function setConcession(round: Round, { matchId, side, holesCounted, updatedAt }: OpOfType<'concede'>): OpResult {
  const match = round.matches.find(({ id }) => id === matchId);
  if (!match) return refuseOp(MISSING_MATCH_REASON);
  if (!('pressRule' in match) || isRankedMatch(match))
    return refuseOp('Only match play between two sides can be conceded.');
  const otherConcessions = round.concessions.filter((concession) => concession.matchId !== matchId);
  return acceptOp({
    ...round,
    concessions: side
      ? [...otherConcessions, { matchId, side, holesCounted, concededAt: updatedAt }]
      : otherConcessions,
  });
}
