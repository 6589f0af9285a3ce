import { getItem } from '../collections';
import type { Ball } from './ball';
import { getPlayer, getTee, PICKED_UP, type PublicRound } from './round';
import type { Tee } from '../courses/tee';

export interface GrossTotal {
  /** The sum of the holed scores. */
  gross: number;
  toPar: number;
  holedCount: number;
  hasPickUp: boolean;
}

/** A shared ball uses its first player's tee. */
export function getBallTee(round: PublicRound, ball: Ball): Tee {
  return getTee(round, getPlayer(round, getItem(ball.playerIds, 0)).teeId);
}

export function sumGrossScores(round: PublicRound, ball: Ball, holes: readonly number[]): GrossTotal {
  const { pars } = getBallTee(round, ball);
  const total: GrossTotal = { gross: 0, toPar: 0, holedCount: 0, hasPickUp: false };
  for (const hole of holes) {
    const gross = round.scores[ball.id]?.[hole]?.gross;
    if (gross === PICKED_UP) total.hasPickUp = true;
    if (typeof gross !== 'number') continue;
    total.gross += gross;
    total.toPar += gross - getItem(pars, hole - 1);
    total.holedCount++;
  }
  return total;
}

export function isBallWithdrawn(round: PublicRound, ball: Ball): boolean {
  return ball.playerIds.every((playerId) => getPlayer(round, playerId).isWithdrawn);
}

/** True when every one of `balls` that is still playing has an entry on `hole`. */
export function isHoleComplete(round: PublicRound, balls: readonly Ball[], hole: number): boolean {
  return balls.every((ball) => (round.scores[ball.id]?.[hole]?.gross ?? null) !== null || isBallWithdrawn(round, ball));
}
