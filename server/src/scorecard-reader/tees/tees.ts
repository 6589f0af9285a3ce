import { LIMITS, type ReadCell, type ReadTee } from '@golf/core';
import type { CardRow } from '../card/card-row';
import { formatName } from '../card/names';
import { HOLES_PER_NINE } from '../grid/hole-axis';
import { containsPosition } from '../grid/interval';
import { invertMapping, type Point } from '../imaging/geometry';
import type { TextLine, TextSpan } from '../ocr/text-line';
import { findBest } from '../statistics';
import { findNeighbour } from './neighbours';
import type { RatingPair } from './ratings';

const MIN_CERTAIN_PROBABILITY = 0.8;
/** How far a tee's name can be from its rating, in text heights. */
const MAX_NAME_DISTANCE = { left: 30, above: 5 };
const WOMEN_MARKER = /wom[ae]n|lad[iy]|(?<![a-z])[wl]\W*$/i;
const NON_NAME_WORDS = /(?:wo)?men'?s?|ladies'?|course|ratings?|slope|\btees?\b|tees$|yards|\byds\b|\b[a-z]\b/gi;
const WOMEN_SUFFIX = ' (women)';
const MAX_NINE_HOLE_RATING = 45;

/** Splits a marker that ran into the name before it, as in "WhiteL". */
function separateWords(text: string): string {
  return text.replace(/([a-z])([A-Z])/g, '$1 $2');
}

function extractName(text: string): string {
  return formatName(separateWords(text).replace(/\d/g, ' ').replace(NON_NAME_WORDS, ' '));
}

/** Returns the row of yardages that `point` is on, going by the nearer nine. */
export function findYardageRow(rows: CardRow[], point: Point): CardRow | undefined {
  const candidates = rows.flatMap((row) =>
    row.nines.flatMap((nine) => {
      if (!nine) return [];
      const { x, y } = invertMapping(nine.grid.mapping, point);
      return containsPosition(nine.interval, y) ? { row, distance: Math.abs(x - HOLES_PER_NINE / 2) } : [];
    }),
  );
  const nearest = findBest(candidates, ({ distance }) => -distance)?.row;
  return nearest?.nines.some((nine) => nine?.isDense && !nine.grid.isVertical) ? nearest : undefined;
}

function findName({ rating, prefix }: RatingPair, lines: TextLine[], rows: CardRow[]): string {
  const nameLines = lines.filter(({ text }) => extractName(text) !== '');
  const texts = [
    prefix,
    findYardageRow(rows, rating.box.center)?.label,
    findNeighbour(rating.box, nameLines, 'left', MAX_NAME_DISTANCE.left)?.text,
    findNeighbour(rating.box, nameLines, 'above', MAX_NAME_DISTANCE.above)?.text,
  ];
  return texts.map((text) => extractName(text ?? '')).find((name) => name !== '') ?? '';
}

function parseRating({ text }: TextSpan): number {
  const digits = text.replace(/\D/g, '');
  return Number(`${digits.slice(0, 2)}.${digits.slice(2)}`);
}

function createCell(value: number, { probability }: TextSpan): ReadCell {
  return { value, isDoubtful: probability < MIN_CERTAIN_PROBABILITY };
}

/** Returns the tees from the top of the page down, men's first. A women's rating is named like "Red (women)". */
export function createTees(ratingPairs: RatingPair[], lines: TextLine[], rows: CardRow[]): ReadTee[] {
  const allPairs = ratingPairs
    .toSorted((first, second) => first.rating.box.center.y - second.rating.box.center.y)
    .map((pair) => ({ ...pair, name: findName(pair, lines, rows), value: parseRating(pair.rating) }));
  // Some cards also rate each nine on its own.
  const fullRoundPairs = allPairs.filter(({ value }) => value > MAX_NINE_HOLE_RATING);
  const pairs = fullRoundPairs.length > 0 ? fullRoundPairs : allPairs;
  return pairs
    .map((pair) => {
      // From the same tee, the women's rating is the higher.
      const isHigher = pair.name !== '' && pairs.some(({ name, value }) => name === pair.name && value < pair.value);
      return { ...pair, isWomens: isHigher || WOMEN_MARKER.test(separateWords(pair.prefix)) };
    })
    .sort((first, second) => Number(first.isWomens) - Number(second.isWomens))
    .slice(0, LIMITS.teesPerCourse)
    .map(({ name, isWomens, value, rating, slope }) => ({
      name: isWomens ? `${name.slice(0, LIMITS.nameLength - WOMEN_SUFFIX.length)}${WOMEN_SUFFIX}`.trim() : name,
      rating: createCell(value, rating),
      slope: createCell(Number(slope.text), slope),
    }));
}
