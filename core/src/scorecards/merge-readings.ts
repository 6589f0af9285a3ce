import { normalizeSearchText } from '../input/search-text';
import type { ReadCell, ReadPlayer, ReadTee, ScorecardReading } from './reading';

export const BLANK_CELL: ReadCell = { value: null, isDoubtful: false };

/** Returns 18 cells, none of them doubtful. */
export function createCells(values: readonly (number | null)[] = []): ReadCell[] {
  return Array.from({ length: 18 }, (_, index) => ({ value: values[index] ?? null, isDoubtful: false }));
}

/** Two different values leave the cell doubtful. */
function mergeCell(first: ReadCell, second: ReadCell): ReadCell {
  if (second.value === null) return first.value === null && second.isDoubtful ? second : first;
  if (first.value === null) return second;
  if (first.value === second.value) return { value: first.value, isDoubtful: first.isDoubtful && second.isDoubtful };
  return { value: first.isDoubtful ? second.value : first.value, isDoubtful: true };
}

function mergeCells(first: ReadCell[], second: ReadCell[]): ReadCell[] {
  return first.map((cell, index) => mergeCell(cell, second[index] ?? BLANK_CELL));
}

function mergeTees(firstTees: ReadTee[], secondTees: ReadTee[]): ReadTee[] {
  const findTee = (tees: ReadTee[], { name }: ReadTee): ReadTee | undefined =>
    tees.find((tee) => name !== '' && normalizeSearchText(tee.name) === normalizeSearchText(name));
  const mergedTees = firstTees.map((tee) => {
    const { rating, slope } = findTee(secondTees, tee) ?? tee;
    return { name: tee.name, rating: mergeCell(tee.rating, rating), slope: mergeCell(tee.slope, slope) };
  });
  return [...mergedTees, ...secondTees.filter((tee) => !findTee(firstTees, tee))];
}

/** Pairs rows by position. With different row counts the pairing is a guess, so every score of `secondRows` is doubtful. */
function mergePlayers(firstRows: ReadPlayer[], secondRows: ReadPlayer[]): ReadPlayer[] {
  const isPairingDoubtful = firstRows.length > 0 && firstRows.length !== secondRows.length;
  return Array.from({ length: Math.max(firstRows.length, secondRows.length) }, (_, index) => {
    const secondScores = (secondRows[index]?.scores ?? []).map((cell) =>
      isPairingDoubtful && cell.value !== null ? { ...cell, isDoubtful: true } : cell,
    );
    return {
      name: firstRows[index]?.name ?? secondRows[index]?.name ?? null,
      scores: mergeCells(firstRows[index]?.scores ?? createCells(), secondScores),
    };
  });
}

/** Combines the sides of one card. Without any reading, the result is an empty card. */
export function mergeReadings(readings: readonly ScorecardReading[]): ScorecardReading {
  return readings.reduce(
    (merged, reading) => ({
      pars: mergeCells(merged.pars, reading.pars),
      holeHandicaps: mergeCells(merged.holeHandicaps, reading.holeHandicaps),
      tees: mergeTees(merged.tees, reading.tees),
      players: mergePlayers(merged.players, reading.players),
    }),
    { pars: createCells(), holeHandicaps: createCells(), tees: [], players: [] },
  );
}
