import { FIRST_STYLE } from '../cells/read-cells';
import { createGlyph, findStrokes } from '../cells/glyph';
import { recognizeGlyphs } from '../cells/glyph-line';
import { extractInk } from '../cells/ink';
import { getRegion } from '../grid/nine-grid';
import type { Raster } from '../imaging/raster';
import { decodeCharacters } from '../ocr/recognition';
import { getMeanProbability, joinCharacters } from '../ocr/text-line';
import type { CardRow } from './card-row';
import { formatName } from './names';

const MIN_NAME_PROBABILITY = 0.6;
const MIN_NAME_LENGTH = 2;

/** Returns the row's label, or reads the label's cell when the detector overlooked the handwriting in it. */
export async function readPlayerName(image: Raster, { label, nines }: CardRow): Promise<string | null> {
  const [front] = nines;
  const labelName = formatName(label);
  if (labelName.length >= MIN_NAME_LENGTH || !front) return labelName || null;

  const cellInk = extractInk(image, getRegion(front.grid, front.labelColumns, front.interval), false);
  const pixels = findStrokes(cellInk).flatMap((stroke) => stroke.pixels);
  if (pixels.length === 0) return null;
  const characters = decodeCharacters((await recognizeGlyphs([createGlyph(cellInk.ink, pixels)], FIRST_STYLE)).flat());
  const name = formatName(joinCharacters(characters));
  const isLegible = name.length >= MIN_NAME_LENGTH && getMeanProbability(characters) >= MIN_NAME_PROBABILITY;
  return isLegible ? name : labelName || null;
}
