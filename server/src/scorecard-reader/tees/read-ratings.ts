import type { CardRow, NineRow } from '../card/card-row';
import type { Interval } from '../grid/interval';
import { getRegion } from '../grid/nine-grid';
import { type Box, getDistance } from '../imaging/geometry';
import type { Page } from '../ocr/page';
import { readLine } from '../ocr/read-lines';
import { findRatingPairs, type RatingPair } from './ratings';
import { findYardageRow } from './tees';

/** From the end of the total's column. */
const TRAILING_COLUMNS: Interval = { start: 11, end: 15 };

function getRowBox({ grid, interval }: NineRow, columns: Interval): Box {
  const region = getRegion(grid, columns, interval);
  const [start, end] = [region(0, 0.5), region(1, 0.5)];
  return {
    center: region(0.5, 0.5),
    width: getDistance(start, end),
    height: getDistance(region(0.5, 0), region(0.5, 1)),
    angle: Math.atan2(end.y - start.y, end.x - start.x),
  };
}

function isNewPair({ rating, slope }: RatingPair, pairs: RatingPair[]): boolean {
  return !pairs.some((pair) => pair.rating.text === rating.text && pair.slope.text === slope.text);
}

/**
 * Finds the ratings in the page's text. A rating that the detector joined to a long row of yardages is often
 * garbled, so both ends of each row that is left without one are read again.
 */
export async function readRatingPairs({ image, lines }: Page, rows: CardRow[]): Promise<RatingPair[]> {
  const pairs = findRatingPairs(lines);
  const findRow = ({ rating }: RatingPair): CardRow | undefined => findYardageRow(rows, rating.box.center);
  const ratedRows = new Set(pairs.map(findRow));
  for (const row of rows.filter(({ nines }) => nines.some((nine) => nine?.isDense && !nine.grid.isVertical))) {
    if (ratedRows.has(row)) continue;
    const [front, back] = row.nines;
    for (const box of [front && getRowBox(front, front.labelColumns), back && getRowBox(back, TRAILING_COLUMNS)]) {
      if (box) pairs.push(...findRatingPairs([await readLine(image, box)]).filter((pair) => isNewPair(pair, pairs)));
    }
  }
  return pairs;
}
