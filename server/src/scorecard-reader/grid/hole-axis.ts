import { createRange } from '@golf/core';
import { getDistance, getRelativePoint, type Point } from '../imaging/geometry';
import { getSpan, type TextLine } from '../ocr/text-line';
import { findBest, fitLine, getMedian } from '../statistics';
import type { Interval } from './interval';

export const HOLES_PER_NINE = 9;
export const HOLE_INDEXES = createRange(0, HOLES_PER_NINE - 1);
export const HOLE_COLUMNS: Interval = { start: 0, end: HOLES_PER_NINE };

const MIN_MARK_COUNT = 3;
const MAX_AXES_PER_NINE = 4;
/** The distance between holes, in text heights. */
const PITCH_RANGE = { minimum: 0.7, maximum: 8 };
/** How far a number may be from its expected position, along the axis in pitches and across it in text heights. */
const TOLERANCE = { along: 0.33, across: 0.5 };
/** The sine of the largest angle between an axis and the page's rows or columns. */
const MAX_SKEW = 0.4;

/** A number that may belong to the hole at `holeIndex` of a nine. */
interface Mark {
  holeIndex: number;
  center: Point;
  textHeight: number;
}

/** The line through one printed number for each hole of a nine. */
export interface HoleAxis {
  /** The centres of the first and the ninth number. */
  start: Point;
  end: Point;
  textHeight: number;
  markCount: number;
}

export function isVerticalAxis({ start, end }: HoleAxis): boolean {
  return Math.abs(end.y - start.y) > Math.abs(end.x - start.x);
}

export function getPitch({ start, end }: HoleAxis): number {
  return getDistance(start, end) / (HOLES_PER_NINE - 1);
}

/** The recognizer drops spaces, so a hole number stands alone or runs into its neighbour, as in "101112". */
function findMarks(lines: TextLine[], firstHole: number): Mark[] {
  return HOLE_INDEXES.flatMap((holeIndex) => {
    const hole = firstHole + holeIndex;
    const pattern = new RegExp(`(?<!\\d)${hole}(?!\\d)|(?<=${hole - 1})${hole}|${hole}(?=${hole + 1})`, 'g');
    return lines.flatMap((line) =>
      [...line.text.matchAll(pattern)].map((match) => {
        const { box } = getSpan(line, match.index, match[0].length);
        return { holeIndex, center: box.center, textHeight: box.height };
      }),
    );
  });
}

/** Returns the marks, at most one for each hole, that are evenly spaced on the line through `first` and `last`. */
function findAlignedMarks(marks: Mark[], first: Mark, last: Mark): Mark[] {
  const pitch = getDistance(first.center, last.center) / (last.holeIndex - first.holeIndex);
  const textHeight = Math.max(first.textHeight, last.textHeight);
  const angle = Math.atan2(last.center.y - first.center.y, last.center.x - first.center.x);
  const skew = Math.min(Math.abs(angle), Math.abs(angle - Math.PI / 2));
  if (skew > MAX_SKEW || pitch < PITCH_RANGE.minimum * textHeight || pitch > PITCH_RANGE.maximum * textHeight)
    return [];

  const aligned = marks.filter(({ center, holeIndex }) => {
    const { x, y } = getRelativePoint(center, first.center, angle);
    const alongError = Math.abs(x / pitch - (holeIndex - first.holeIndex));
    return alongError < TOLERANCE.along && Math.abs(y) < TOLERANCE.across * textHeight;
  });
  return aligned.filter((mark, index) => mark.holeIndex !== aligned[index - 1]?.holeIndex);
}

export function fitAxis(marks: Mark[]): HoleAxis {
  const getX = fitLine(marks.map(({ holeIndex, center }) => [holeIndex, center.x]));
  const getY = fitLine(marks.map(({ holeIndex, center }) => [holeIndex, center.y]));
  return {
    start: { x: getX(0), y: getY(0) },
    end: { x: getX(HOLES_PER_NINE - 1), y: getY(HOLES_PER_NINE - 1) },
    textHeight: getMedian(marks.map(({ textHeight }) => textHeight)),
    markCount: marks.length,
  };
}

/** Returns the lines along which the nine hole numbers from `firstHole` may be printed, the best supported first. */
export function findHoleAxes(lines: TextLine[], firstHole: number): HoleAxis[] {
  const marks = findMarks(lines, firstHole);
  let groups = marks
    .flatMap((first) =>
      marks.filter((last) => last.holeIndex > first.holeIndex + 1).map((last) => findAlignedMarks(marks, first, last)),
    )
    .filter((group) => group.length >= MIN_MARK_COUNT);

  const axes: HoleAxis[] = [];
  while (axes.length < MAX_AXES_PER_NINE) {
    const largest = findBest(groups, (group) => group.length);
    if (!largest) break;
    axes.push(fitAxis(largest));
    groups = groups.filter((group) => !group.some((mark) => largest.includes(mark)));
  }
  return axes;
}
