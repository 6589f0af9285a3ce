// A Points Race worked out from the rules alone, with no code from core.

/** The front nine of Gorse Point's White tee, which has slope 113 and a rating equal to par. */
export const PARS = [4, 4, 4, 3, 5, 4, 4, 3, 5];
const HOLE_HANDICAPS = [12, 4, 8, 16, 6, 2, 10, 18, 14];

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** Ties share a rank: 1, 2, 2, 4. */
export function getRank(value, allValues) {
  return 1 + allValues.filter((other) => other > value).length;
}

/** `handicapIndex` is even, so the nine-hole course handicap is exactly half of it. Stableford allows 95%. */
export function listStrokes(handicapIndex) {
  const strokeCount = Math.floor(((handicapIndex / 2) * 95 + 50) / 100);
  return HOLE_HANDICAPS.map((holeHandicap) => {
    const harderHoleCount = HOLE_HANDICAPS.filter((other) => other < holeHandicap).length;
    return Math.floor(strokeCount / 9) + (harderHoleCount < strokeCount % 9 ? 1 : 0);
  });
}

export function countStablefordPoints(grossScores, handicapIndex) {
  const strokes = listStrokes(handicapIndex);
  return sumValues(grossScores.map((gross, index) => Math.max(0, 2 + PARS[index] + strokes[index] - gross)));
}

/** Each of `weeks` maps member names to Stableford points. Returns rows like "2. Ann, 240 points". */
export function computeStandings(names, weeks, { bestN, bonuses }) {
  const totals = names.map((name) => {
    const playedWeeks = weeks.filter((week) => week.has(name));
    const bestPoints = playedWeeks
      .map((week) => week.get(name))
      .sort((left, right) => right - left)
      .slice(0, bestN);
    const bonusPoints = playedWeeks.map((week) => bonuses[getRank(week.get(name), [...week.values()]) - 1] ?? 0);
    return sumValues([...bestPoints, ...bonusPoints]);
  });
  return names.map((name, index) => `${getRank(totals[index], totals)}. ${name}, ${totals[index]} points`);
}
