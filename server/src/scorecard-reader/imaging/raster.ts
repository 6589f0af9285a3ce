import { type Box, getDistance, type Mapping } from './geometry';
import { Plane } from './plane';

export const CHANNEL_COUNT = 3;
export const MAX_LEVEL = 255;
/** Bilinear sampling skips thin lines when samples are further apart than this many source pixels. */
const MAX_SAMPLE_SPACING = 2;
/** Edge pixels repeat for this many pixels outside the source. */
const EDGE_TOLERANCE = 4;
/** A mapping is evaluated once for this many samples, and interpolated between them. */
const RUN_LENGTH = 20;
const FRACTION_BITS = 7;
const FIXED_ONE = 1 << FRACTION_BITS;

/** An 8-bit RGB image with interleaved channels. */
export interface Raster {
  width: number;
  height: number;
  data: Uint8Array;
}

export function getRasterBox({ width, height }: Raster): Box {
  return { center: { x: width / 2, y: height / 2 }, width, height, angle: 0 };
}

/** Adds the bilinear sample of `source` at `x`, `y` to the pixel of `sums` that starts at `index`. */
function addSample({ width, height, data }: Raster, x: number, y: number, sums: Int32Array, index: number): void {
  if (x < -EDGE_TOLERANCE || y < -EDGE_TOLERANCE || x > width + EDGE_TOLERANCE || y > height + EDGE_TOLERANCE) {
    for (let to = index; to < index + CHANNEL_COUNT; to++) sums[to] = (sums[to] ?? 0) + MAX_LEVEL;
    return;
  }
  // Fixed-point arithmetic, because this is the reader's innermost loop.
  const fixedX = Math.max(0, Math.min((width - 1) * FIXED_ONE - 1, ((x - 0.5) * FIXED_ONE) | 0));
  const fixedY = Math.max(0, Math.min((height - 1) * FIXED_ONE - 1, ((y - 0.5) * FIXED_ONE) | 0));
  const right = fixedX & (FIXED_ONE - 1);
  const down = fixedY & (FIXED_ONE - 1);
  let upperIndex = ((fixedY >> FRACTION_BITS) * width + (fixedX >> FRACTION_BITS)) * CHANNEL_COUNT;
  let lowerIndex = upperIndex + width * CHANNEL_COUNT;
  for (let to = index; to < index + CHANNEL_COUNT; to++, upperIndex++, lowerIndex++) {
    const upper = (data[upperIndex] ?? 0) * (FIXED_ONE - right) + (data[upperIndex + CHANNEL_COUNT] ?? 0) * right;
    const lower = (data[lowerIndex] ?? 0) * (FIXED_ONE - right) + (data[lowerIndex + CHANNEL_COUNT] ?? 0) * right;
    sums[to] = (sums[to] ?? 0) + ((upper * (FIXED_ONE - down) + lower * down) >> (2 * FRACTION_BITS));
  }
}

/** Adds `xSampleCount` samples of the line of `region` at `y` to each pixel of the row `sums`. */
function addSampleRow(source: Raster, region: Mapping, y: number, xSampleCount: number, sums: Int32Array): void {
  const columnCount = (sums.length / CHANNEL_COUNT) * xSampleCount;
  let start = region(0, y);
  for (let runStart = 0; runStart < columnCount; runStart += RUN_LENGTH) {
    const end = region((runStart + RUN_LENGTH) / columnCount, y);
    const runEnd = Math.min(columnCount, runStart + RUN_LENGTH);
    const { x: startX, y: startY } = start;
    const xStep = (end.x - startX) / RUN_LENGTH;
    const yStep = (end.y - startY) / RUN_LENGTH;
    for (let column = runStart, offset = 0.5; column < runEnd; column++, offset++) {
      addSample(
        source,
        startX + xStep * offset,
        startY + yStep * offset,
        sums,
        ((column / xSampleCount) | 0) * CHANNEL_COUNT,
      );
    }
    start = end;
  }
}

/** Samples the region of `source` onto which `region` maps the unit square. The area outside `source` is white. */
export function resampleRaster(source: Raster, region: Mapping, width: number, height: number): Raster {
  const center = region(0.5, 0.5);
  const xSampleCount = Math.ceil(getDistance(center, region(0.5 + 1 / width, 0.5)) / MAX_SAMPLE_SPACING);
  const ySampleCount = Math.ceil(getDistance(center, region(0.5, 0.5 + 1 / height)) / MAX_SAMPLE_SPACING);
  const sampleWeight = 1 / (xSampleCount * ySampleCount);
  const sums = new Int32Array(width * CHANNEL_COUNT);
  const data = new Uint8Array(height * sums.length);
  for (let row = 0; row < height; row++) {
    sums.fill(0);
    for (let sample = 0; sample < ySampleCount; sample++) {
      addSampleRow(source, region, (row + (sample + 0.5) / ySampleCount) / height, xSampleCount, sums);
    }
    const rowOffset = row * sums.length;
    for (let index = 0; index < sums.length; index++) data[rowOffset + index] = (sums[index] ?? 0) * sampleWeight + 0.5;
  }
  return { width, height, data };
}

/** Returns the mean of the channels, from 0 (black) to 1 (white). */
export function getBrightness({ width, height, data }: Raster): Plane {
  const plane = new Plane(width, height);
  for (let pixel = 0, index = 0; index < data.length; pixel++, index += CHANNEL_COUNT) {
    plane.values[pixel] =
      ((data[index] ?? 0) + (data[index + 1] ?? 0) + (data[index + 2] ?? 0)) / (CHANNEL_COUNT * MAX_LEVEL);
  }
  return plane;
}

/** The inverse of `getBrightness`. */
export function createGreyRaster({ width, height, values }: Plane): Raster {
  const data = new Uint8Array(width * height * CHANNEL_COUNT);
  for (let pixel = 0, index = 0; index < data.length; pixel++, index += CHANNEL_COUNT) {
    data[index] = data[index + 1] = data[index + 2] = (values[pixel] ?? 0) * MAX_LEVEL;
  }
  return { width, height, data };
}
