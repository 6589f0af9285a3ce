import { type Box, createBoxMapping, getBoundingBox, type Point } from '../imaging/geometry';
import { findComponents, Plane } from '../imaging/plane';
import { type Raster, resampleRaster } from '../imaging/raster';
import { getMean } from '../statistics';
import { detectionModel, runModel } from './models';

/** The model's input sides are multiples of this. */
const MODEL_STRIDE = 32;
const PIXEL_THRESHOLD = 0.25;
const BOX_THRESHOLD = 0.45;
const MIN_PIXEL_COUNT = 10;
/** The model marks a shrunken text region, which grows back by its area times this ratio over its perimeter. */
const UNCLIP_RATIO = 1.6;
/** The principal axis of a region with a lower aspect ratio says nothing about its text's direction. */
const MIN_ORIENTED_ASPECT_RATIO = 2.5;

function getPrincipalAngle(points: Point[]): number {
  const meanX = getMean(points.map(({ x }) => x));
  const meanY = getMean(points.map(({ y }) => y));
  const covariance = getMean(points.map(({ x, y }) => (x - meanX) * (y - meanY)));
  const varianceDifference = getMean(points.map(({ x, y }) => (x - meanX) ** 2 - (y - meanY) ** 2));
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

function createTextBox(points: Point[]): Box {
  const oriented = getBoundingBox(points, getPrincipalAngle(points));
  const box = oriented.width / oriented.height >= MIN_ORIENTED_ASPECT_RATIO ? oriented : getBoundingBox(points);
  const growth = (box.width * box.height * UNCLIP_RATIO) / (box.width + box.height);
  return { ...box, width: box.width + growth, height: box.height + growth };
}

/** Finds the lines of text in `area` of `image`, which the model sees scaled to about `pixelCount` pixels. */
export async function detectText(image: Raster, area: Box, pixelCount: number): Promise<Box[]> {
  const scale = Math.sqrt(pixelCount / (area.width * area.height));
  const scaleSide = (side: number): number => Math.ceil((side * scale) / MODEL_STRIDE) * MODEL_STRIDE;
  const [width, height] = [scaleSide(area.width), scaleSide(area.height)];
  const mapToImage = createBoxMapping(area);
  const input = resampleRaster(image, mapToImage, width, height);
  const probabilities = new Plane(width, height, await runModel(detectionModel, input));
  return findComponents(probabilities, PIXEL_THRESHOLD)
    .filter((pixels) => pixels.length >= MIN_PIXEL_COUNT)
    .filter((pixels) => getMean(pixels.map(({ x, y }) => probabilities.getValue(x, y))) >= BOX_THRESHOLD)
    .map((pixels) => createTextBox(pixels.map(({ x, y }) => mapToImage((x + 0.5) / width, (y + 0.5) / height))));
}
