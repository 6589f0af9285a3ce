import { findHoleAxes, getPitch, HOLE_INDEXES, type HoleAxis, HOLES_PER_NINE } from '../grid/hole-axis';
import { buildNineGrid, type NineGrid } from '../grid/nine-grid';
import { createBoxMapping, interpolatePoints } from '../imaging/geometry';
import { createNumberFrame, getTextProbability } from '../ocr/number-probability';
import type { Page } from '../ocr/page';
import { recognizeRegion } from '../ocr/recognition';
import type { Nines } from './card-rows';

/** Fewer evenly spaced hole numbers also occur by chance, among pars and scores. */
const MIN_HOLE_NUMBER_COUNT = 6;
const LEGIBLE_PROBABILITY = 0.3;
/** The size of the crop around a hole number, in text heights. */
const NUMBER_CROP = { width: 1.5, height: 1.1 };

/** Reads each position of `axis`, because the detector misses some lone digits. */
async function countHoleNumbers({ image }: Page, axis: HoleAxis, firstHole: number): Promise<number> {
  const width = Math.min(NUMBER_CROP.width * axis.textHeight, getPitch(axis));
  let count = 0;
  for (const holeIndex of HOLE_INDEXES) {
    const center = interpolatePoints(axis.start, axis.end, holeIndex / (HOLES_PER_NINE - 1));
    const region = createBoxMapping({ center, width, height: NUMBER_CROP.height * axis.textHeight, angle: 0 });
    const frames = (await recognizeRegion(image, region)).map(createNumberFrame);
    if (getTextProbability(frames, String(firstHole + holeIndex)) > LEGIBLE_PROBABILITY) count++;
  }
  return count;
}

async function findAxis(page: Page, firstHole: number): Promise<HoleAxis | undefined> {
  for (const axis of findHoleAxes(page.lines, firstHole)) {
    if (axis.markCount >= MIN_HOLE_NUMBER_COUNT) return axis;
    if ((await countHoleNumbers(page, axis, firstHole)) >= MIN_HOLE_NUMBER_COUNT) return axis;
  }
  return undefined;
}

export async function findGrids(page: Page): Promise<Nines<NineGrid>> {
  const front = await findAxis(page, 1);
  const back = await findAxis(page, HOLES_PER_NINE + 1);
  return [front && buildNineGrid(page.image, front), back && buildNineGrid(page.image, back)];
}
