import { getItem, isHoleComplete, listGroupBalls, listGroupResults, listGroups, listWolfTurns } from '@golf/core';
import type { Ball, MatchResult, PublicRound, RoundResult } from '@golf/core';
import { useCallback, useEffect, useRef, useState } from 'react';

/** Long enough to see the last entry highlighted before the next hole appears. */
const ADVANCE_DELAY_MS = 350;

export interface CardPosition {
  group: number;
  hole: number;
}

export interface GroupCard {
  balls: Ball[];
  /** The main match first. */
  matchResults: MatchResult[];
  /** The holes that lack a score or a wolf's pick, in playing order. */
  openHoles: number[];
  /** The last hole when none is open. */
  firstOpenHole: number;
}

interface CardNavigation extends CardPosition {
  groups: number[];
  card: GroupCard;
  showPosition(position: CardPosition): void;
  showHole(hole: number): void;
  showGroup(group: number): void;
}

function createGroupCard(round: PublicRound, result: RoundResult, group: number, playerId: string | null): GroupCard {
  const balls = listGroupBalls(round, group);
  const matchResults = listGroupResults(round, result, group, playerId);
  const openHoles = round.holes.filter(
    (hole) =>
      !isHoleComplete(round, balls, hole) || listWolfTurns(round, matchResults, hole).some((turn) => !turn.pick),
  );
  return {
    balls,
    matchResults,
    openHoles,
    firstOpenHole: openHoles[0] ?? getItem(round.holes, round.holes.length - 1),
  };
}

/** Calls `showHole` with the next open hole once `hole` stops being open. A hole opened for a correction stays. */
function useAutoAdvance(holes: number[], openHoles: number[], hole: number, showHole: (hole: number) => void): void {
  const isOpen = openHoles.includes(hole);
  const nextOpenHole = holes.slice(holes.indexOf(hole) + 1).find((candidate) => openHoles.includes(candidate));
  const openHoleRef = useRef<number | null>(null);
  useEffect(() => {
    if (isOpen) openHoleRef.current = hole;
    else if (openHoleRef.current !== hole) openHoleRef.current = null;
    if (isOpen || openHoleRef.current !== hole || nextOpenHole === undefined) return undefined;
    const timer = setTimeout(() => showHole(nextOpenHole), ADVANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hole, isOpen, nextOpenHole, showHole]);
}

/** Starts on the first open hole of the group of `playerId`. */
export function useCardPosition(round: PublicRound, result: RoundResult, playerId: string | null): CardNavigation {
  const groups = listGroups(round, playerId);
  const [selection, setSelection] = useState<Partial<CardPosition>>({});
  const group = groups.find((candidate) => candidate === selection.group) ?? groups[0] ?? 1;
  const card = createGroupCard(round, result, group, playerId);
  const hole = round.holes.find((candidate) => candidate === selection.hole) ?? card.firstOpenHole;
  // Stores the derived hole, so that only `useAutoAdvance` moves on from it.
  if (hole !== selection.hole) setSelection({ ...selection, hole });

  const showHole = useCallback((nextHole: number) => setSelection((current) => ({ ...current, hole: nextHole })), []);
  const showGroup = useCallback((nextGroup: number) => setSelection({ group: nextGroup }), []);
  useAutoAdvance(round.holes, card.openHoles, hole, showHole);
  return { groups, group, hole, card, showPosition: setSelection, showHole, showGroup };
}
