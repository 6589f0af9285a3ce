import type { ReadPlayer, ScorecardReading } from '@golf/core';
import { addGlyphViews, addPhotoViews, isSettled } from '../cells/read-cells';
import { findGrids } from '../grid/find-grids';
import type { Raster } from '../imaging/raster';
import type { Page } from '../ocr/page';
import { readRatingPairs } from '../tees/read-ratings';
import { createTees } from '../tees/tees';
import { type CardRow, getFilledCells } from './card-row';
import { decodeHoleHandicaps } from './hole-handicaps';
import { findScoreRows, type Pars } from './notations';
import { decodePars } from './pars';
import { readPlayerName } from './player-names';
import { readCardRows } from './read-rows';
import { classifyRows } from './row-kinds';
import { decodeScores } from './scores';

const MISSING_ROW: CardRow = { label: '', nines: [undefined, undefined] };
/** Without a table, numbers like "70.1 125" are ratings only on a page about golf. */
const GOLF_WORDS = /slope|golf|\btees?\b|course ?rating/i;
const TEE_COLOURS = /^(?:black|blue|white|gold|yellow|red)$/i;

async function readPlayers(image: Raster, rows: CardRow[], pars: Pars): Promise<ReadPlayer[]> {
  const cells = rows.flatMap(getFilledCells);
  await addGlyphViews(cells);
  await addPhotoViews(
    image,
    cells.filter((cell) => !isSettled(cell)),
  );
  const players: ReadPlayer[] = [];
  for (const scoreRow of findScoreRows(rows, pars)) {
    players.push({ name: await readPlayerName(image, scoreRow.row), scores: decodeScores(scoreRow, pars) });
  }
  return players;
}

/** Returns null when `page` is no scorecard. */
export async function readCard(page: Page): Promise<ScorecardReading | null> {
  const rows = await readCardRows(page, await findGrids(page));
  const { parRow = MISSING_ROW, handicapRow = MISSING_ROW, writtenRows } = classifyRows(rows);
  const printedCells = [parRow, handicapRow].flatMap(getFilledCells);
  const tees = createTees(await readRatingPairs(page, rows), page.lines, rows);
  const hasRatings =
    tees.length > 0 &&
    (page.lines.some(({ text }) => GOLF_WORDS.test(text)) || tees.some(({ name }) => TEE_COLOURS.test(name)));
  if (printedCells.length === 0 && !hasRatings) return null;

  await addPhotoViews(page.image, printedCells);
  await addGlyphViews(printedCells);
  const pars = decodePars(parRow);
  const players = await readPlayers(
    page.image,
    writtenRows,
    pars.map(({ value }) => value),
  );
  return { pars, holeHandicaps: decodeHoleHandicaps(handicapRow), tees, players };
}
