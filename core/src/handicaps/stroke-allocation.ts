/** Ranks hole handicaps among the holes played: 1 is the hardest. */
export function rankHoleHandicaps(holeHandicaps: readonly number[]): number[] {
  return holeHandicaps.map((holeHandicap) => {
    let rank = 1;
    for (const other of holeHandicaps) if (other < holeHandicap) rank++;
    return rank;
  });
}

/** Spreads `strokeCount` from the hardest hole; a negative count is given back from the easiest. */
export function allocateStrokes(strokeCount: number, holeRanks: readonly number[]): number[] {
  const holeCount = holeRanks.length;
  const strokesOnEveryHole = Math.floor(strokeCount / holeCount);
  const remainder = strokeCount - strokesOnEveryHole * holeCount;
  return holeRanks.map((rank) => strokesOnEveryHole + (rank <= remainder ? 1 : 0));
}
