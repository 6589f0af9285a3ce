import type { Side } from '@golf/core';
import type { ColorName } from '../../ui/theme';

export const SIDE_NAMES: Record<Side, string> = { A: 'Red', B: 'Blue' };

/** The fill behind `onSide` text. */
export function getSideFill(side: Side | null): ColorName {
  return side === null ? 'level' : `side${side}`;
}

/** The colour of text on a plain surface. */
export function getSideTextColor(side: Side | null): ColorName {
  return side === null ? 'text' : `side${side}Text`;
}
