import type { ReadCell, ScorecardReading } from '@golf/core';
import type { ScorecardLabels } from '../../src/scorecard-reader/labels';
import { findBest } from '../../src/scorecard-reader/statistics';

export interface CellComparison {
  description: string;
  expected: number | null;
  actual: number | null;
  isDoubtful: boolean;
}

export interface ReadingComparison {
  /** Pars and hole handicaps. */
  holes: CellComparison[];
  /** Ratings and slopes. */
  tees: CellComparison[];
  scores: CellComparison[];
}

export function isWrong({ expected, actual }: CellComparison) {
  return expected !== actual;
}

/** A cell that is blank on both sides does not count. */
function compareRow(rowName: string, expectedValues: (number | null)[], cells: ReadCell[] = []): CellComparison[] {
  return Array.from({ length: Math.max(expectedValues.length, cells.length) }, (_, index) => ({
    description: `${rowName} #${index + 1}`,
    expected: expectedValues[index] ?? null,
    actual: cells[index]?.value ?? null,
    isDoubtful: cells[index]?.isDoubtful ?? false,
  })).filter(({ expected, actual }) => expected !== null || actual !== null);
}

/** Pairs the most similar rows first. Every cell of a missing or an extra row is wrong. */
function compareRows(
  rowName: string,
  expectedRows: (number | null)[][],
  actualRows: ReadCell[][] = [],
): CellComparison[] {
  const pairs = expectedRows.flatMap((expected) => actualRows.map((actual) => ({ expected, actual })));
  const best = findBest(
    pairs,
    ({ expected, actual }) => compareRow(rowName, expected, actual).filter((cell) => !isWrong(cell)).length,
  );
  if (!best) {
    return [
      ...expectedRows.flatMap((expected) => compareRow(`missing ${rowName}`, expected)),
      ...actualRows.flatMap((actual) => compareRow(`extra ${rowName}`, [], actual)),
    ];
  }
  const otherExpectedRows = expectedRows.filter((row) => row !== best.expected);
  const otherActualRows = actualRows.filter((row) => row !== best.actual);
  return [
    ...compareRow(rowName, best.expected, best.actual),
    ...compareRows(rowName, otherExpectedRows, otherActualRows),
  ];
}

export function compareReading(labels: ScorecardLabels, reading: ScorecardReading | null): ReadingComparison {
  return {
    holes: [
      ...compareRow('par', labels.pars, reading?.pars),
      ...compareRow('handicap', labels.holeHandicaps, reading?.holeHandicaps),
    ],
    tees: compareRows(
      'tee',
      labels.tees.map(({ rating, slope }) => [rating, slope]),
      reading?.tees.map(({ rating, slope }) => [rating, slope]),
    ),
    scores: compareRows(
      'player',
      labels.players.map(({ scores }) => scores),
      reading?.players.map(({ scores }) => scores),
    ),
  };
}
