import { getItem, sumNumbers } from '@golf/core';
import { createBoxMapping, getDistance, getRelativePoint, interpolatePoints } from '../imaging/geometry';
import { getSpan, type TextLine, type TextSpan } from '../ocr/text-line';
import { findBest, getMean } from '../statistics';
import { fitAxis, getPitch, type HoleAxis, HOLES_PER_NINE } from './hole-axis';

/** Nine pars or nine yardages and their sum. After the back nine's sum comes the total. */
const SUMMED_ROW_PATTERNS = [
  String.raw`${'([3-6])'.repeat(HOLES_PER_NINE)}(\d\d)([67]\d)?`,
  String.raw`${String.raw`([1-6]\d\d|[6-9]\d)`.repeat(HOLES_PER_NINE)}(\d{4})([4-7]\d{3}(?!\d{9}))?`,
].map((pattern) => new RegExp(`(?=${pattern})`, 'dg'));
/** The largest gap between boxes on one row, in text heights. */
const MAX_GAP = { along: 4, across: 0.5 };
/** In pitches. */
const SPACING_TOLERANCE = 0.33;

export interface SumAxis extends HoleAxis {
  hasTotal: boolean;
}

function findNextLine({ box }: TextLine, lines: TextLine[]): TextLine | undefined {
  const end = createBoxMapping(box)(1, 0.5);
  const candidates = lines
    .filter((line) => line.box.center.x > end.x)
    .map((line) => ({ line, gap: getRelativePoint(createBoxMapping(line.box)(0, 0.5), end, box.angle) }))
    .filter(({ gap }) => Math.abs(gap.x) < MAX_GAP.along * box.height && Math.abs(gap.y) < MAX_GAP.across * box.height);
  return findBest(candidates, ({ gap }) => -gap.x)?.line;
}

/** Joins `lines` from left to right into rows, and returns the digits of each. */
function findDigitRows(lines: TextLine[]): TextSpan[][] {
  const nextLines = new Map(lines.map((line) => [line, findNextLine(line, lines)]));
  const followers = new Set(nextLines.values());
  const collectDigits = (line: TextLine | undefined): TextSpan[] =>
    line
      ? [
          ...[...line.text.matchAll(/\d/g)].map(({ index }) => getSpan(line, index, 1)),
          ...collectDigits(nextLines.get(line)),
        ]
      : [];
  return lines.filter((line) => !followers.has(line)).map(collectDigits);
}

function createAxis(digits: TextSpan[], match: RegExpMatchArray): SumAxis | undefined {
  const [sum, total] = match.slice(HOLES_PER_NINE + 1);
  if (sumNumbers(match.slice(1, HOLES_PER_NINE + 1).map(Number)) !== Number(sum)) return undefined;
  const marks = (match.indices ?? []).slice(1, HOLES_PER_NINE + 1).map((range, holeIndex) => {
    const boxes = digits.slice(...(range ?? [])).map(({ box }) => box);
    const center = { x: getMean(boxes.map((box) => box.center.x)), y: getMean(boxes.map((box) => box.center.y)) };
    return { holeIndex, center, textHeight: getItem(boxes, 0).height };
  });
  const axis = fitAxis(marks);
  const isEvenlySpaced = marks.every(
    ({ holeIndex, center }) =>
      getDistance(center, interpolatePoints(axis.start, axis.end, holeIndex / (HOLES_PER_NINE - 1))) <
      SPACING_TOLERANCE * getPitch(axis),
  );
  return isEvenlySpaced ? { ...axis, hasTotal: total !== undefined } : undefined;
}

/** Returns the rows of nine numbers that add up to a tenth, which locate a nine whose hole numbers are illegible. */
export function findSumAxes(lines: TextLine[]): SumAxis[] {
  return findDigitRows(lines).flatMap((digits) => {
    const text = digits.map((digit) => digit.text).join('');
    return SUMMED_ROW_PATTERNS.flatMap((pattern) =>
      [...text.matchAll(pattern)].flatMap((match) => createAxis(digits, match) ?? []),
    );
  });
}
