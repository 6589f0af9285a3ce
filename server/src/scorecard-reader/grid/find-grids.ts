import { createBoxMapping, interpolatePoints } from '../imaging/geometry';
import { decodeNumber } from '../ocr/number-decoding';
import type { Page } from '../ocr/page';
import { recognizeRegion } from '../ocr/recognition';
import { countItems } from '../statistics';
import { findHoleAxes, getPitch, HOLE_INDEXES, type HoleAxis, HOLES_PER_NINE } from './hole-axis';
import { buildNineGrid, locateAxis, type NineGrid, type Nines } from './nine-grid';
import { findSumAxes, type SumAxis } from './sum-axis';

/** Fewer evenly spaced hole numbers also occur by chance, among pars and scores. */
const MIN_HOLE_NUMBER_COUNT = 6;
const LEGIBLE_PROBABILITY = 0.3;
/** The size of the crop around a hole number, in text heights. */
const NUMBER_CROP = { width: 1.5, height: 1.1 };

/** In grid units. */
const AXIS_TOLERANCE = 1.5;
const MIN_REPEATED_LABEL_COUNT = 3;

/** Reads each position of `axis`, because the detector misses some lone digits. */
async function countHoleNumbers({ image }: Page, axis: HoleAxis, firstHole: number): Promise<number> {
  const width = Math.min(NUMBER_CROP.width * axis.textHeight, getPitch(axis));
  let count = 0;
  for (const holeIndex of HOLE_INDEXES) {
    const center = interpolatePoints(axis.start, axis.end, holeIndex / (HOLES_PER_NINE - 1));
    const region = createBoxMapping({ center, width, height: NUMBER_CROP.height * axis.textHeight, angle: 0 });
    const probability = decodeNumber(await recognizeRegion(image, region)).get(String(firstHole + holeIndex)) ?? 0;
    if (probability > LEGIBLE_PROBABILITY) count++;
  }
  return count;
}

async function findNumberedAxes(page: Page, firstHole: number): Promise<HoleAxis[]> {
  const axes = findHoleAxes(page.lines, firstHole);
  const certainAxes = axes.filter(({ markCount }) => markCount >= MIN_HOLE_NUMBER_COUNT);
  if (certainAxes.length > 0) return certainAxes;
  for (const axis of axes) {
    if ((await countHoleNumbers(page, axis, firstHole)) >= MIN_HOLE_NUMBER_COUNT) return [axis];
  }
  return [];
}

function sharesColumns(axis: HoleAxis, other: HoleAxis): boolean {
  return Math.abs(locateAxis(axis, other).x - HOLES_PER_NINE / 2) < AXIS_TOLERANCE;
}

/** Prefers the hole numbers that head a row of pars or yardages to those on a map of the course. */
function pickAxis(axes: HoleAxis[], sumAxes: SumAxis[]): HoleAxis | undefined {
  return axes.find((axis) => sumAxes.some((sumAxis) => sharesColumns(axis, sumAxis))) ?? axes[0];
}

function hasRepeatedLabels({ lines }: Page): boolean {
  const labels = lines.map(({ text }) => text).filter((text) => /^[a-z]{3,}$/i.test(text));
  return countItems(labels, (label, index) => labels.indexOf(label) < index) >= MIN_REPEATED_LABEL_COUNT;
}

/** Stands in for missing hole numbers with a summed row beside the other nine. */
function addSumAxes([front, back]: Nines<HoleAxis>, sumAxes: SumAxis[]): Nines<HoleAxis> {
  if (front) return [front, back ?? sumAxes.find((axis) => locateAxis(front, axis).x > HOLES_PER_NINE)];
  if (back) return [sumAxes.find((axis) => locateAxis(back, axis).x < 0), back];
  const [leftmost] = sumAxes.toSorted((first, second) => first.start.x - second.start.x);
  if (!leftmost) return [undefined, undefined];
  return addSumAxes(leftmost.hasTotal ? [undefined, leftmost] : [leftmost, undefined], sumAxes);
}

async function findAxes(page: Page): Promise<Nines<HoleAxis>> {
  const sumAxes = findSumAxes(page.lines);
  const frontAxes = await findNumberedAxes(page, 1);
  const front = pickAxis(frontAxes, sumAxes);
  const back = pickAxis(await findNumberedAxes(page, HOLES_PER_NINE + 1), sumAxes);
  // A course with named nines numbers each from 1.
  if (!back && frontAxes.length > 1 && hasRepeatedLabels(page)) {
    const [first, second] = frontAxes.toSorted(
      (one, other) => one.start.x + one.start.y - other.start.x - other.start.y,
    );
    return [first, second];
  }
  // A nine-hole course can head its columns "1/10" to "9/18".
  if (front && back && sharesColumns(front, back) && Math.abs(locateAxis(front, back).y) < AXIS_TOLERANCE)
    return [front, undefined];
  return addSumAxes([front, back], sumAxes);
}

export async function findGrids(page: Page): Promise<Nines<NineGrid>> {
  const [front, back] = await findAxes(page);
  return [front && buildNineGrid(page.image, front, back), back && buildNineGrid(page.image, back, front)];
}
