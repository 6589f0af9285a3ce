import type { Round } from '../rounds/round';

export type OpResult =
  { status: 'applied'; round: Round } | { status: 'superseded' } | { status: 'refused'; reason: string };

export function acceptOp(round: Round): OpResult {
  return { status: 'applied', round };
}

/** `reason` is shown to the user. */
export function refuseOp(reason: string): OpResult {
  return { status: 'refused', reason };
}
