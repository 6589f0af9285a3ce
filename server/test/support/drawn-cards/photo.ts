import { getItem } from '@golf/core';
import sharp from 'sharp';
import { getRelativePoint, type Mapping } from '../../../src/scorecard-reader/imaging/geometry';
import { CHANNEL_COUNT, type Raster, resampleRaster } from '../../../src/scorecard-reader/imaging/raster';
import { clampNumber } from '../../../src/scorecard-reader/statistics';
import type { Artwork } from './artwork';
import type { CardOptions } from './options';
import type { Random } from './random';

/** The surface around the card, as a fraction of the card's longer side. */
const SURFACE_MARGIN = 0.25;
/** The EXIF orientation that undoes each number of clockwise quarter turns. */
const EXIF_ORIENTATIONS = [1, 8, 3, 6];

async function rasterizeScene(random: Random, { svg, width, height }: Artwork): Promise<Raster> {
  const margin = Math.round(SURFACE_MARGIN * Math.max(width, height));
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" width="${Math.round(width) + 2 * margin}" height="${Math.round(height) + 2 * margin}">
    <rect width="100%" height="100%" fill="${random.pickItem(['#6b4f35', '#3d5c2e', '#8a8a86', '#1d1d22'])}"/>
    <g transform="translate(${margin} ${margin})">${svg}</g></svg>`;
  const { data, info } = await sharp(Buffer.from(scene)).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

/** Returns the mapping from the photo's unit square to the scene: tilt, perspective, a centre fold and curl. */
function createCameraMapping(random: Random, difficulty: number, card: Artwork, scene: Raster) {
  const getDistortion = (radius: number) => random.getOffset(radius * difficulty);
  const [tilt, xPerspective, yPerspective] = [getDistortion(0.2), getDistortion(0.2), getDistortion(0.3)];
  const [fold, foldDepth, curl] = [getDistortion(0.08), getDistortion(0.2), getDistortion(0.08)];
  const size = Math.max(card.width, card.height);
  const margin = size * (0.03 + 0.2 * difficulty);
  const [width, height] = [card.width + margin, card.height + margin];
  const bendPaper = (along: number, across: number) =>
    across * (1 + foldDepth * Math.abs(along)) + fold * Math.abs(along) + curl * along ** 2;
  const mapping: Mapping = (photoX, photoY) => {
    const tilted = getRelativePoint(
      { x: ((photoX - 0.5) * width) / size, y: ((photoY - 0.5) * height) / size },
      { x: 0, y: 0 },
      tilt,
    );
    const depth = 1 + xPerspective * tilted.x + yPerspective * tilted.y;
    const [x, y] = [tilted.x / depth, tilted.y / depth];
    const bent = card.width > card.height ? { x, y: bendPaper(x, y) } : { x: bendPaper(y, x), y };
    return { x: scene.width / 2 + bent.x * size, y: scene.height / 2 + bent.y * size };
  };
  return { mapping, width, height };
}

/** Adds uneven light, one shadow with a straight edge, and sensor noise. */
function applyLighting(random: Random, difficulty: number, { width, height, data }: Raster) {
  const shadowOrigin = { x: random.getNumber(0, width), y: random.getNumber(0, height) };
  const shadowAngle = random.getOffset(Math.PI);
  const [shadowDepth, shadowSoftness] = [random.getNumber(0.2, 0.55) * difficulty, random.getNumber(8, 120)];
  for (let pixel = 0; pixel < width * height; pixel++) {
    const { x, y } = getRelativePoint({ x: pixel % width, y: pixel / width }, shadowOrigin, shadowAngle);
    const light =
      (1 - shadowDepth * clampNumber(x / shadowSoftness, 0, 1)) * (1 - difficulty * (0.12 + (0.1 * y) / width));
    const noise = random.getOffset(7 * difficulty);
    for (let index = pixel * CHANNEL_COUNT; index < (pixel + 1) * CHANNEL_COUNT; index++) {
      data[index] = clampNumber((data[index] ?? 0) * light + noise, 0, 255);
    }
  }
}

/** Returns a JPEG of `card` as a phone would take it. */
export async function photographArtwork(random: Random, options: CardOptions, card: Artwork) {
  const { difficulty, quarterTurnCount } = options;
  const scene = await rasterizeScene(random, card);
  const camera = createCameraMapping(random, difficulty, card, scene);
  const resolution = 1 - difficulty * random.getNumber(0, 0.35);
  const [width, height] = [Math.round(camera.width * resolution), Math.round(camera.height * resolution)];
  const photo = resampleRaster(scene, camera.mapping, width, height);
  applyLighting(random, difficulty, photo);
  return sharp(photo.data, { raw: { width, height, channels: CHANNEL_COUNT } })
    .blur(0.3 + difficulty * random.getNumber(0, 0.7))
    .rotate(90 * quarterTurnCount)
    .withMetadata({ orientation: getItem(EXIF_ORIENTATIONS, options.hasExifOrientation ? quarterTurnCount : 0) })
    .jpeg({ quality: 82 })
    .toBuffer();
}
