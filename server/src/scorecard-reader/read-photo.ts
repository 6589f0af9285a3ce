import type { ScorecardReading } from '@golf/core';
import { type CardRow, readCardRows } from './card/card-rows';
import { findGrids } from './card/find-grids';
import { decodeHoleHandicaps } from './card/hole-handicaps';
import { formatName } from './card/names';
import { findScoreRows } from './card/notations';
import { decodePars } from './card/pars';
import { classifyRows } from './card/row-kinds';
import { decodeScores } from './card/scores';
import { addCellViews } from './cells/cell';
import { getRasterBox, loadRaster } from './imaging/raster';
import { detectText } from './ocr/detection';
import { rankTextAngles } from './ocr/orientation';
import { type Page, readPage } from './ocr/page';
import { readTees } from './tees/tees';

const PHOTO_SIZE = 2600;
const OVERVIEW_PIXEL_COUNT = 600_000;
const MAX_ANGLE_COUNT = 2;
const MISSING_ROW: CardRow = { label: '', nines: [undefined, undefined] };

export async function readCard(page: Page): Promise<ScorecardReading | null> {
  const rows = await readCardRows(page, await findGrids(page));
  const { parRow, handicapRow, writtenRows } = classifyRows(rows);
  for (const nine of [parRow, handicapRow, ...writtenRows].flatMap((row) => row?.nines)) {
    if (nine)
      await addCellViews(
        page.image,
        [...nine.cells, nine.sum, nine.total].filter((cell) => cell !== null),
      );
  }
  const pars = decodePars(parRow ?? MISSING_ROW);
  const parValues = pars.map(({ value }) => value);
  const players = findScoreRows(writtenRows, parValues).map((scoreRow) => ({
    name: formatName(scoreRow.row.label) || null,
    scores: decodeScores(scoreRow, parValues),
  }));
  const tees = readTees(page.lines, rows);
  if (!parRow && !handicapRow && tees.length === 0) return null;
  return { pars, holeHandicaps: decodeHoleHandicaps(handicapRow ?? MISSING_ROW), tees, players };
}

/** Reads the photo at `imagePath` in this process. Returns null when it shows no scorecard. */
export async function readPhoto(imagePath: string): Promise<ScorecardReading | null> {
  const photo = await loadRaster(imagePath, PHOTO_SIZE);
  const textBoxes = await detectText(photo, getRasterBox(photo), OVERVIEW_PIXEL_COUNT);
  for (const angle of (await rankTextAngles(photo, textBoxes)).slice(0, MAX_ANGLE_COUNT)) {
    const reading = await readCard(await readPage(photo, textBoxes, angle));
    if (reading) return reading;
  }
  return null;
}
