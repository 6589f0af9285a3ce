import { sumNumbers } from '@golf/core';
import { type Box, createBoxMapping, getBoundingBox, getBoxCorners } from '../imaging/geometry';
import { getRasterBox, type Raster, resampleRaster } from '../imaging/raster';
import { getMedian } from '../statistics';
import { detectText } from './detection';
import { decodeCharacters, joinCharacters, type RecognizedCharacter, recognizeRegion } from './recognition';

const TEXT_AREA_PIXEL_COUNT = 2_000_000;
const DETECTION_PIXEL_COUNT = 1_300_000;
/** Margins around the detected text, as fractions of its extent. Rows of handwriting often go undetected. */
const PAGE_MARGIN = 0.25;
const DETECTION_MARGIN = 0.04;
const MIN_ASPECT_RATIO = 1.15;
/** Bounds the recognition time on a page of prose: the sum of the aspect ratios of the lines that are read. */
const MAX_TOTAL_ASPECT_RATIO = 1000;

export interface TextLine {
  box: Box;
  text: string;
  /** One for each code unit of `text`. */
  characters: RecognizedCharacter[];
}

/** The upright part of a photo that holds text. */
export interface Page {
  image: Raster;
  lines: TextLine[];
}

/** A part of a `TextLine`. */
export interface TextSpan {
  text: string;
  box: Box;
  /** The probability of its least certain character. */
  probability: number;
}

/** Returns the `length` characters of `line` from `startIndex`. */
export function getSpan(line: TextLine, startIndex: number, length: number): TextSpan {
  const characters = line.characters.slice(startIndex, startIndex + length);
  const positions = characters.map(({ position }) => position);
  const [start, end] = [Math.min(...positions), Math.max(...positions)];
  const center = createBoxMapping(line.box)((start + end) / 2, 0.5);
  return {
    text: joinCharacters(characters),
    box: { ...line.box, center, width: (end - start) * line.box.width + line.box.height / 2 },
    probability: Math.min(...characters.filter(({ text }) => text !== ' ').map(({ probability }) => probability)),
  };
}

/** On an upright page, a steep box is a narrow character or a column of characters. */
function levelBox(box: Box): Box {
  return Math.abs(box.angle) > Math.PI / 4 ? getBoundingBox(getBoxCorners(box)) : box;
}

/** The detector marks only the core of a short number, which would cut off the 1 of "12". */
function enlargeSmallBoxes(boxes: Box[]): Box[] {
  const textHeight = getMedian(boxes.filter(({ width, height }) => width > 2 * height).map(({ height }) => height));
  return boxes.map((box) => {
    if (box.width > 2 * box.height) return box;
    const height = Math.max(box.height, textHeight);
    return { ...box, height, width: Math.max(box.width, MIN_ASPECT_RATIO * height) };
  });
}

function addMargins(box: Box, fraction: number): Box {
  const margins = 2 * fraction * Math.sqrt(box.width * box.height);
  return { ...box, width: box.width + margins, height: box.height + margins };
}

function selectShortestBoxes(boxes: Box[]): Box[] {
  const getAspectRatio = ({ width, height }: Box): number => width / height;
  const sorted = boxes.toSorted((first, second) => getAspectRatio(first) - getAspectRatio(second));
  while (sumNumbers(sorted.map(getAspectRatio)) > MAX_TOTAL_ASPECT_RATIO) sorted.pop();
  return sorted;
}

/** Crops `photo` to `textBoxes`, rotates it so that text at `angle` is level, and reads every line. */
export async function readPage(photo: Raster, textBoxes: Box[], angle: number): Promise<Page> {
  const extent = getBoundingBox(textBoxes.flatMap(getBoxCorners), angle);
  const scale = Math.sqrt(TEXT_AREA_PIXEL_COUNT / (extent.width * extent.height));
  const crop = addMargins(extent, PAGE_MARGIN);
  const [width, height] = [Math.round(crop.width * scale), Math.round(crop.height * scale)];
  const image = resampleRaster(photo, createBoxMapping(crop), width, height);
  const textArea = { ...getRasterBox(image), width: extent.width * scale, height: extent.height * scale };
  const boxes = await detectText(image, addMargins(textArea, DETECTION_MARGIN), DETECTION_PIXEL_COUNT);

  const lines: TextLine[] = [];
  for (const box of selectShortestBoxes(enlargeSmallBoxes(boxes.map(levelBox)))) {
    const characters = decodeCharacters(await recognizeRegion(image, createBoxMapping(box)));
    if (characters.length > 0) lines.push({ box, characters, text: joinCharacters(characters) });
  }
  return { image, lines };
}
