import { createRange } from '@golf/core';
import { type Box, getAspectRatio, type Mapping, padRegion } from '../imaging/geometry';
import { closePlane, dilatePlane, invertPlane, type Plane, transposePlane } from '../imaging/plane';
import { getBrightness, type Raster, resampleRaster } from '../imaging/raster';
import { clampNumber, getMedian, getQuantile } from '../statistics';

/** Cells are sampled at this height, with a margin for strokes that cross the ruled lines. */
export const CELL_HEIGHT = 48;
const MARGIN = 11;
const CELL_WIDTH_RANGE = { minimum: 16, maximum: 400 };
const MAX_STROKE_RADIUS = 5;
/** A ruled line is at most this far from the cell's edge. */
const LINE_TOLERANCE = 7;
/** A ruled line inks all but this fraction of its pixel row. */
const LINE_GAP_FRACTION = 0.25;
/** Covers the variation of a line's darkness along its length. */
const LINE_GAIN = 1.4;
const STROKE_REPAIR_RADIUS = 3;
const POLARITY_SAMPLE = { size: 24, inset: 0.15, quantile: 0.03 };
const MIN_LIGHT_PRINT_CONTRAST = 0.05;
/** Keeps noise on a black background from counting as ink. */
const MIN_PAPER_BRIGHTNESS = 0.2;

export interface CellInk {
  /** The darkness of each pixel relative to the paper around it, from 0 to 1, without the ruled lines. */
  ink: Plane;
  /** The cell within `ink`. */
  cell: Box;
}

/** True when most of `regions` hold light print on a dark background. */
export function hasLightPrint(image: Raster, regions: Mapping[]): boolean {
  const { size, inset, quantile } = POLARITY_SAMPLE;
  const skews = regions.map((region) => {
    const { values } = getBrightness(resampleRaster(image, padRegion(region, -inset), size, size));
    return getQuantile(values, 1 - quantile) + getQuantile(values, quantile) - 2 * getMedian(values);
  });
  return getMedian(skews) > MIN_LIGHT_PRINT_CONTRAST;
}

/** Returns the darkness of the ruled line, if any, in each pixel row of `ink`. */
function measureRuledLines(ink: Plane): number[] {
  const { width, height, values } = dilatePlane(ink, 0, 1);
  return createRange(0, height - 1).map((y) => {
    const isNearEdge = Math.abs(Math.min(y, height - 1 - y) - MARGIN) <= LINE_TOLERANCE;
    return isNearEdge ? getQuantile(values.subarray(y * width, (y + 1) * width), LINE_GAP_FRACTION) : 0;
  });
}

function removeRuledLines(ink: Plane): Plane {
  const horizontalLines = measureRuledLines(ink);
  const verticalLines = measureRuledLines(transposePlane(ink));
  const erased = ink.mapValues((value, x, y) =>
    Math.max(0, value - LINE_GAIN * Math.max(horizontalLines[y] ?? 0, verticalLines[x] ?? 0)),
  );
  // Restores the parts of strokes that crossed a line.
  return closePlane(erased, STROKE_REPAIR_RADIUS).mapValues((value, x, y) => Math.min(value, ink.getValue(x, y)));
}

/** Separates the marks in the cell at `region` from paper colour, shadow and ruled lines. */
export function extractInk(image: Raster, region: Mapping, isLightPrint: boolean): CellInk {
  const naturalWidth = Math.round(CELL_HEIGHT * getAspectRatio(region));
  const cellWidth = clampNumber(naturalWidth, CELL_WIDTH_RANGE.minimum, CELL_WIDTH_RANGE.maximum);
  const [width, height] = [cellWidth + 2 * MARGIN, CELL_HEIGHT + 2 * MARGIN];
  const paddedRegion = padRegion(region, MARGIN / cellWidth, MARGIN / CELL_HEIGHT);
  const sampled = getBrightness(resampleRaster(image, paddedRegion, width, height));
  const brightness = isLightPrint ? invertPlane(sampled) : sampled;
  const ink = closePlane(brightness, MAX_STROKE_RADIUS).mapValues(
    (paper, x, y) => (paper - brightness.getValue(x, y)) / Math.max(paper, MIN_PAPER_BRIGHTNESS),
  );
  return {
    ink: removeRuledLines(ink),
    cell: { center: { x: width / 2, y: height / 2 }, width: cellWidth, height: CELL_HEIGHT, angle: 0 },
  };
}
