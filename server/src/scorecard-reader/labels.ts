import type { ReadCell, ScorecardReading } from '@golf/core';

/** A card's values without doubt flags: the output of `scorecard:read`, and the format of a photo's label file. */
export interface ScorecardLabels {
  pars: (number | null)[];
  holeHandicaps: (number | null)[];
  tees: { name: string; rating: number | null; slope: number | null }[];
  players: { name?: string | null; scores: (number | null)[] }[];
}

function getValues(cells: ReadCell[]): (number | null)[] {
  return cells.map(({ value }) => value);
}

export function createLabels({ pars, holeHandicaps, tees, players }: ScorecardReading): ScorecardLabels {
  return {
    pars: getValues(pars),
    holeHandicaps: getValues(holeHandicaps),
    tees: tees.map(({ name, rating, slope }) => ({ name, rating: rating.value, slope: slope.value })),
    players: players.map(({ name, scores }) => ({ name, scores: getValues(scores) })),
  };
}
