import { sumNumbers } from '@golf/core';
import type { Mapping } from '../imaging/geometry';
import { dilatePlane, invertPlane, Plane } from '../imaging/plane';
import { createGreyRaster, getBrightness, resampleRaster } from '../imaging/raster';
import { type Frame, FRAME_WIDTH, LINE_HEIGHT, recognizeLine } from '../ocr/recognition';
import type { Glyph } from './glyph';

const MIN_FRAMES_PER_GLYPH = 3;
const GLYPH_GAP = 3;
const PAPER_BRIGHTNESS = 0.9;

/** How glyphs are set in a line. The model's errors differ between styles, so several styles vote. */
export interface LineStyle {
  /** A glyph's height as a fraction of the line's. */
  size: number;
  widthScale: number;
  slant: number;
  contrast: number;
  /** Thinner strokes are thickened to this fraction of the glyph's height; the model overlooks hairlines. */
  strokeWidth: number;
}

/** A stroke's width is twice its area over its perimeter. */
function measureStrokeWidth(ink: Plane): number {
  const edges = ink.mapValues((value, x, y) =>
    Math.sqrt((ink.getValue(x + 1, y) - value) ** 2 + (ink.getValue(x, y + 1) - value) ** 2),
  );
  return (2 * ink.getSum()) / edges.getSum();
}

function thickenStrokes(ink: Plane, radius: number): Plane {
  if (radius <= 0) return ink;
  const dilated = dilatePlane(ink, 1);
  if (radius >= 1) return thickenStrokes(dilated, radius - 1);
  return dilated.mapValues((value, x, y) => radius * value + (1 - radius) * ink.getValue(x, y));
}

function drawTile({ ink, box }: Glyph, { size, widthScale, slant, strokeWidth }: LineStyle): Plane {
  const thickInk = thickenStrokes(ink, (strokeWidth * box.height - measureStrokeWidth(ink)) / 2);
  const scale = (LINE_HEIGHT * size) / box.height;
  const frameCount = Math.ceil((box.width * scale * widthScale + GLYPH_GAP) / FRAME_WIDTH);
  const width = Math.max(MIN_FRAMES_PER_GLYPH, frameCount) * FRAME_WIDTH;
  const region: Mapping = (x, y) => ({
    x: box.center.x + 0.5 + ((x - 0.5) * width + slant * (y - 0.5) * LINE_HEIGHT) / (scale * widthScale),
    y: box.center.y + 0.5 + ((y - 0.5) * LINE_HEIGHT) / scale,
  });
  return invertPlane(
    getBrightness(resampleRaster(createGreyRaster(invertPlane(thickInk)), region, width, LINE_HEIGHT)),
  );
}

/**
 * Sets `glyphs` side by side, recognizes the line and returns each glyph's frames. The model was trained on lines
 * of text: it takes a lone handwritten digit for a letter far more often than a digit among digits.
 */
export async function recognizeGlyphs(glyphs: Glyph[], style: LineStyle): Promise<Frame[][]> {
  if (glyphs.length === 0) return [];
  const tiles = glyphs.map((glyph) => drawTile(glyph, style));
  const getLeft = (index: number): number => FRAME_WIDTH + sumNumbers(tiles.slice(0, index).map(({ width }) => width));
  const line = new Plane(getLeft(tiles.length) + FRAME_WIDTH, LINE_HEIGHT);
  tiles.forEach(({ values, width }, index) => {
    const left = getLeft(index);
    for (let y = 0; y < LINE_HEIGHT; y++)
      line.values.set(values.subarray(y * width, (y + 1) * width), y * line.width + left);
  });
  const frames = await recognizeLine(
    createGreyRaster(line.mapValues((ink) => PAPER_BRIGHTNESS - style.contrast * ink)),
  );
  return tiles.map((_, index) => frames.slice(getLeft(index) / FRAME_WIDTH, getLeft(index + 1) / FRAME_WIDTH));
}
