import { type Box, createBoxMapping, getBoundingBox, getBoxCorners, sliceBox } from '../imaging/geometry';
import type { Raster } from '../imaging/raster';
import { getTextHeight } from './detection';
import { decodeCharacters, recognizeRegion } from './recognition';
import { getMeanProbability, joinCharacters, type TextLine } from './text-line';

/** A box this many text heights high that reads badly may be two lines in one cell. */
const MIN_DOUBLE_LINE_HEIGHT = 1.5;
const HALF_LINE = { centers: [0.35, 0.65], height: 0.4, minProbability: 0.8 };
const LEGIBLE_PROBABILITY = 0.9;
const MIN_ASPECT_RATIO = 1.15;
/** Bounds the recognition time on a page of prose: the sum of the aspect ratios of the lines that are read. */
const ASPECT_RATIO_BUDGET = 300;
const SAMPLE_ASPECT_RATIO = 3.5;
const MIN_PROSE_ASPECT_RATIO = 9;
const MAX_BOX_COUNT = 800;

/** On an upright page, a steep box is a narrow character or a column of characters. */
function levelBox(box: Box): Box {
  return Math.abs(box.angle) > Math.PI / 4 ? getBoundingBox(getBoxCorners(box)) : box;
}

/** The detector marks only the core of a short number, which would cut off the 1 of "12". */
function enlargeSmallBox(box: Box, textHeight: number): Box {
  if (box.width > 2 * box.height) return box;
  const height = Math.max(box.height, textHeight);
  return { ...box, height, width: Math.max(box.width, MIN_ASPECT_RATIO * height) };
}

export async function readLine(image: Raster, box: Box): Promise<TextLine> {
  const characters = decodeCharacters(await recognizeRegion(image, createBoxMapping(box)));
  return { box, characters, text: joinCharacters(characters) };
}

async function readBox(image: Raster, box: Box, textHeight: number): Promise<TextLine[]> {
  const line = await readLine(image, box);
  const probability = getMeanProbability(line.characters);
  const canBeTwoLines =
    box.height > MIN_DOUBLE_LINE_HEIGHT * textHeight && box.width > MIN_DOUBLE_LINE_HEIGHT * box.height;
  if (probability >= LEGIBLE_PROBABILITY || !canBeTwoLines) return [line];
  const halves: TextLine[] = [];
  for (const y of HALF_LINE.centers) {
    halves.push(
      await readLine(image, { ...box, center: createBoxMapping(box)(0.5, y), height: HALF_LINE.height * box.height }),
    );
  }
  return halves.every(
    ({ characters }) => getMeanProbability(characters) > Math.max(probability, HALF_LINE.minProbability),
  )
    ? halves
    : [line];
}

async function isProse(image: Raster, box: Box): Promise<boolean> {
  const sampleWidth = SAMPLE_ASPECT_RATIO * box.height;
  return (
    box.width > MIN_PROSE_ASPECT_RATIO * box.height &&
    !/\d/.test((await readLine(image, sliceBox(box, 0.5, sampleWidth))).text)
  );
}

/** Reads the shortest boxes first, and skips prose once the budget is spent. */
export async function readLines(image: Raster, detectedBoxes: Box[]): Promise<TextLine[]> {
  const levelBoxes = detectedBoxes.map(levelBox);
  const textHeight = getTextHeight(levelBoxes);
  const boxes = levelBoxes
    .map((box) => enlargeSmallBox(box, textHeight))
    .sort((first, second) => first.width / first.height - second.width / second.height);
  let totalAspectRatio = 0;
  const lines = await Promise.all(
    boxes.slice(0, MAX_BOX_COUNT).map(async (box) => {
      totalAspectRatio += box.width / box.height;
      return totalAspectRatio > ASPECT_RATIO_BUDGET && (await isProse(image, box))
        ? []
        : readBox(image, box, textHeight);
    }),
  );
  return lines.flat().filter(({ text }) => text !== '');
}
