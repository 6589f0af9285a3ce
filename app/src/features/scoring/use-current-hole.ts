import { getItem, isHoleComplete, type Ball, type PublicRound } from '@golf/core';
import { useEffect, useRef, useState } from 'react';

/** Long enough to see the last entry highlighted before the next hole appears. */
const ADVANCE_DELAY_MS = 350;

/** Starts on the first incomplete hole, and advances when the displayed hole becomes complete. */
export function useCurrentHole(round: PublicRound, balls: Ball[]): [hole: number, setHole: (hole: number) => void] {
  const { holes } = round;
  const findFirstOpenHole = (): number =>
    holes.find((candidate) => !isHoleComplete(round, balls, candidate)) ?? getItem(holes, holes.length - 1);
  const [selectedHole, setHole] = useState(findFirstOpenHole);
  const hole = holes.includes(selectedHole) ? selectedHole : findFirstOpenHole();
  const isComplete = isHoleComplete(round, balls, hole);
  const nextOpenHole = holes
    .slice(holes.indexOf(hole) + 1)
    .find((candidate) => !isHoleComplete(round, balls, candidate));

  // A hole that was already complete when the user opened it is being corrected, and stays on screen.
  const incompleteHoleRef = useRef<number | null>(null);
  useEffect(() => {
    if (!isComplete) incompleteHoleRef.current = hole;
    else if (incompleteHoleRef.current !== hole) incompleteHoleRef.current = null;
    if (!isComplete || incompleteHoleRef.current !== hole || nextOpenHole === undefined) return undefined;
    const timer = setTimeout(() => setHole(nextOpenHole), ADVANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hole, isComplete, nextOpenHole]);

  return [hole, setHole];
}
