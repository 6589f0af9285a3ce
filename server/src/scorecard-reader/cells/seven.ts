import type { TextProbabilities } from '../ocr/number-decoding';
import type { Glyph } from './glyph';

/** As fractions of the glyph's height. */
const END_HEIGHT = 0.25;
const MIN_TOP_BAR_WIDTH = 0.5;
const MAX_FOOT_WIDTH = 0.35;
const MISREADINGS = ['4', '1', '+'];
const TRANSFERRED_FRACTION = 0.8;

function getLongestRun(positions: number[]): number {
  const inked = new Set(positions);
  let longest = 0;
  for (const start of inked) {
    let length = 0;
    while (inked.has(start + length)) length++;
    longest = Math.max(longest, length);
  }
  return longest;
}

function hasSevenShape({ pixels, box }: Glyph): boolean {
  const getEndWidth = (side: number): number => {
    const endPixels = pixels.filter(({ y }) => side * (y - box.center.y) > (0.5 - END_HEIGHT) * box.height);
    return getLongestRun(endPixels.map(({ x }) => x)) / box.height;
  };
  return getEndWidth(-1) >= MIN_TOP_BAR_WIDTH && getEndWidth(1) <= MAX_FOOT_WIDTH;
}

/** The model takes a crossed 7 for a 4, but only a 7 has a bar on top of a single stem. */
export function correctSeven(glyph: Glyph, probabilities: TextProbabilities): TextProbabilities {
  if (!hasSevenShape(glyph)) return probabilities;
  const corrected = new Map(probabilities);
  for (const text of MISREADINGS) {
    const probability = probabilities.get(text) ?? 0;
    corrected.set(text, (1 - TRANSFERRED_FRACTION) * probability);
    corrected.set('7', (corrected.get('7') ?? 0) + TRANSFERRED_FRACTION * probability);
  }
  return corrected;
}
