import { createOffsets } from '../statistics';
import type { Glyph } from './glyph';

const ALIGNMENT_OFFSETS = createOffsets(1);

function correlateGlyphs(first: Glyph, second: Glyph, xOffset: number, yOffset: number): number {
  const xShift = Math.round(second.box.center.x - first.box.center.x) + xOffset;
  const yShift = Math.round(second.box.center.y - first.box.center.y) + yOffset;
  let sum = 0;
  for (const { x, y } of first.pixels) sum += first.ink.getValue(x, y) * second.ink.getValue(x + xShift, y + yShift);
  return sum;
}

/** Returns the cosine similarity of two glyphs at their best alignment: about 1 when they are identical. */
export function getSimilarity(first: Glyph, second: Glyph): number {
  const correlations = ALIGNMENT_OFFSETS.flatMap((x) =>
    ALIGNMENT_OFFSETS.map((y) => correlateGlyphs(first, second, x, y)),
  );
  return (
    Math.max(...correlations) / Math.sqrt(correlateGlyphs(first, first, 0, 0) * correlateGlyphs(second, second, 0, 0))
  );
}
