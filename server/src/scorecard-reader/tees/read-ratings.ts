import type { CardRow, NineRow } from '../card/card-row';
import type { Interval } from '../grid/interval';
import { getRegion } from '../grid/nine-grid';
import { type Box, getDistance } from '../imaging/geometry';
import type { Page } from '../ocr/page';
import { readLine } from '../ocr/read-lines';
import { findBest } from '../statistics';
import { findRatingPairs, type RatingPair } from './ratings';
import { findYardageRow } from './tees';

/** From the end of the total's column. */
const TRAILING_COLUMNS: Interval = { start: 11, end: 15 };
const LEADING_COLUMNS: Interval = { start: -2.2, end: 0 };
/** As a fraction of the row's height. */
const TEXT_HEIGHT = 0.75;

function getRowBox({ grid, interval }: NineRow, columns: Interval): Box {
  const region = getRegion(grid, columns, interval);
  const [start, end] = [region(0, 0.5), region(1, 0.5)];
  return {
    center: region(0.5, 0.5),
    width: getDistance(start, end),
    height: TEXT_HEIGHT * getDistance(region(0.5, 0), region(0.5, 1)),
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
    const boxes = [
      front && getRowBox(front, LEADING_COLUMNS),
      front && getRowBox(front, front.labelColumns),
      back && getRowBox(back, TRAILING_COLUMNS),
    ];
    const rowLines = await Promise.all(boxes.filter((box) => box !== undefined).map((box) => readLine(image, box)));
    const rowPairs =
      findBest(
        rowLines.map((line) => findRatingPairs([line])),
        ({ length }) => length,
      ) ?? [];
    pairs.push(...rowPairs.filter((pair) => isNewPair(pair, pairs)));
  }
  return pairs;
}
