import sharp from 'sharp';
import { clampNumber } from '../statistics';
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

/** An 8-bit RGB image with interleaved channels. */
export interface Raster {
  width: number;
  height: number;
  data: Uint8Array;
}

/** Decodes the image at `imagePath`, applies its EXIF orientation and scales its longer side to `size`. */
export async function loadRaster(imagePath: string, size: number): Promise<Raster> {
  const { data, info } = await sharp(imagePath)
    .autoOrient()
    .resize(size, size, { fit: 'inside' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

export function getRasterBox({ width, height }: Raster): Box {
  return { center: { x: width / 2, y: height / 2 }, width, height, angle: 0 };
}

/** Adds the bilinear sample of `source` at `x`, `y` to the pixel of `sums` that starts at `index`. */
function addSample({ width, height, data }: Raster, x: number, y: number, sums: Float32Array, index: number): void {
  const clampedX = clampNumber(x - 0.5, 0, width - 1.001);
  const clampedY = clampNumber(y - 0.5, 0, height - 1.001);
  const isOutside = Math.abs(x - clampedX) + Math.abs(y - clampedY) > EDGE_TOLERANCE;
  const column = clampedX | 0;
  const row = clampedY | 0;
  const xFraction = clampedX - column;
  const yFraction = clampedY - row;
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const upperIndex = (row * width + column) * CHANNEL_COUNT + channel;
    const lowerIndex = upperIndex + width * CHANNEL_COUNT;
    const upper = (data[upperIndex] ?? 0) * (1 - xFraction) + (data[upperIndex + CHANNEL_COUNT] ?? 0) * xFraction;
    const lower = (data[lowerIndex] ?? 0) * (1 - xFraction) + (data[lowerIndex + CHANNEL_COUNT] ?? 0) * xFraction;
    const level = isOutside ? MAX_LEVEL : upper * (1 - yFraction) + lower * yFraction;
    sums[index + channel] = (sums[index + channel] ?? 0) + level;
  }
}

/** Samples the region of `source` onto which `region` maps the unit square. The area outside `source` is white. */
export function resampleRaster(source: Raster, region: Mapping, width: number, height: number): Raster {
  const center = region(0.5, 0.5);
  const xSampleCount = Math.ceil(getDistance(center, region(0.5 + 1 / width, 0.5)) / MAX_SAMPLE_SPACING);
  const ySampleCount = Math.ceil(getDistance(center, region(0.5, 0.5 + 1 / height)) / MAX_SAMPLE_SPACING);
  const columnCount = width * xSampleCount;
  const rowCount = height * ySampleCount;
  const sums = new Float32Array(width * height * CHANNEL_COUNT);
  for (let row = 0; row < rowCount; row++) {
    const rowIndex = Math.floor(row / ySampleCount) * width;
    let start = region(0, (row + 0.5) / rowCount);
    for (let runStart = 0; runStart < columnCount; runStart += RUN_LENGTH) {
      const end = region((runStart + RUN_LENGTH) / columnCount, (row + 0.5) / rowCount);
      for (let column = runStart; column < Math.min(columnCount, runStart + RUN_LENGTH); column++) {
        const fraction = (column - runStart + 0.5) / RUN_LENGTH;
        const index = (rowIndex + ((column / xSampleCount) | 0)) * CHANNEL_COUNT;
        addSample(source, start.x + (end.x - start.x) * fraction, start.y + (end.y - start.y) * fraction, sums, index);
      }
      start = end;
    }
  }
  const data = new Uint8Array(sums.length);
  for (let index = 0; index < data.length; index++)
    data[index] = (sums[index] ?? 0) / (xSampleCount * ySampleCount) + 0.5;
  return { width, height, data };
}

/** Returns the mean of the channels, from 0 (black) to 1 (white). */
export function getBrightness({ width, height, data }: Raster): Plane {
  return Plane.create(width, height, (x, y) => {
    const index = (y * width + x) * CHANNEL_COUNT;
    return ((data[index] ?? 0) + (data[index + 1] ?? 0) + (data[index + 2] ?? 0)) / (CHANNEL_COUNT * MAX_LEVEL);
  });
}

/** The inverse of `getBrightness`. */
export function createGreyRaster({ width, height, values }: Plane): Raster {
  const data = new Uint8Array(width * height * CHANNEL_COUNT);
  for (let index = 0; index < data.length; index++) {
    data[index] = clampNumber(values[Math.floor(index / CHANNEL_COUNT)] ?? 0, 0, 1) * MAX_LEVEL;
  }
  return { width, height, data };
}
