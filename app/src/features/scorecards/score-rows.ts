import {
  createCells,
  findCandidateByName,
  PLAYERS_PER_GROUP,
  type Gross,
  type PlayerCandidate,
  type ReadPlayer,
} from '@golf/core';
import { listCellValues, type GridCell } from './grid';

/** One row of an uploaded card. */
export interface ScoreRow {
  /** Becomes the player's id in the round. */
  id: string;
  /** The name as read from the card. */
  writtenName: string | null;
  cells: GridCell[];
  person: PlayerCandidate | null;
  /** Null for the round's main tee. */
  teeId: string | null;
}

export function createEmptyRow(id: string): ScoreRow {
  return { id, writtenName: null, cells: createCells(), person: null, teeId: null };
}

/** Suggests a person for each written name that fits only one. Without `players`, returns an empty grid. */
export function createScoreRows(players: ReadPlayer[], people: PlayerCandidate[], createId: () => string): ScoreRow[] {
  if (players.length === 0) return Array.from({ length: PLAYERS_PER_GROUP }, () => createEmptyRow(createId()));
  const suggestedPeople = players.map(({ name }) => findCandidateByName(name ?? '', people));
  return players.map(({ name, scores }, index) => {
    const person = suggestedPeople[index] ?? null;
    const isUnique = suggestedPeople.indexOf(person) === suggestedPeople.lastIndexOf(person);
    return { id: createId(), writtenName: name, cells: scores, person: isUnique ? person : null, teeId: null };
  });
}

export function getRowName(row: ScoreRow, rowIndex: number): string {
  return row.writtenName ?? row.person?.name ?? `Row ${rowIndex + 1}`;
}

export function hasScores(row: ScoreRow): boolean {
  return row.cells.some((cell) => cell.value !== null);
}

export function listRowScores(rows: readonly ScoreRow[]): Gross[][] {
  return rows.map((row) => listCellValues(row.cells));
}

export function updateRow(rows: readonly ScoreRow[], rowId: string, changes: Partial<ScoreRow>): ScoreRow[] {
  return rows.map((row) => (row.id === rowId ? { ...row, ...changes } : row));
}
