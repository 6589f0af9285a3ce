/** A null `value` is a blank or unreadable cell. */
export interface ReadCell {
  value: number | null;
  /** True when the user should check the cell against the photo. */
  isDoubtful: boolean;
}

export interface ReadTee {
  name: string;
  rating: ReadCell;
  slope: ReadCell;
}

export interface ReadPlayer {
  name: string | null;
  /** Gross scores. */
  scores: ReadCell[];
}

/** What the reader found on one photo. Every row has 18 cells, in hole order. */
export interface ScorecardReading {
  pars: ReadCell[];
  holeHandicaps: ReadCell[];
  tees: ReadTee[];
  players: ReadPlayer[];
}
