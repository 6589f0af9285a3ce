import { sumNumbers } from '@golf/core';
import { type Box, createBoxMapping, sliceBox } from '../imaging/geometry';
import type { Raster } from '../imaging/raster';
import { decodeCharacters, recognizeRegion } from './recognition';

const QUARTER_TURN = Math.PI / 2;
const SAMPLE_COUNT = 12;
const MAX_SAMPLE_ASPECT_RATIO = 3;
const LEGIBLE_PROBABILITY = 0.9;
const MIN_RELATIVE_LEGIBILITY = 0.2;

/** Returns the length-weighted mean direction of `boxes`, modulo a quarter turn. */
function getTilt(boxes: Box[]): number {
  const sine = sumNumbers(boxes.map(({ angle, width }) => width * Math.sin(4 * angle)));
  const cosine = sumNumbers(boxes.map(({ angle, width }) => width * Math.cos(4 * angle)));
  return Math.atan2(sine, cosine) / 4;
}

async function countLegibleCharacters(photo: Raster, boxes: Box[], angle: number): Promise<number> {
  let count = 0;
  for (const box of boxes) {
    const alignment = Math.cos(box.angle - angle);
    if (Math.abs(alignment) < Math.SQRT1_2) continue;
    const region = createBoxMapping({
      ...sliceBox(box, 0.5, Math.min(box.width, box.height * MAX_SAMPLE_ASPECT_RATIO)),
      angle: alignment > 0 ? box.angle : box.angle + Math.PI,
    });
    const characters = decodeCharacters(await recognizeRegion(photo, region));
    count += characters.filter(({ text, probability }) => /\w/.test(text) && probability > LEGIBLE_PROBABILITY).length;
  }
  return count;
}

/** Returns the directions, in radians, in which the text of `textBoxes` is legible, the most legible first. */
export async function rankTextAngles(photo: Raster, textBoxes: Box[]): Promise<number[]> {
  const orientedBoxes = textBoxes.filter(({ angle, width, height }) => angle !== 0 || width > 2 * height);
  const sampleInterval = Math.ceil(orientedBoxes.length / SAMPLE_COUNT);
  const samples = orientedBoxes.filter((_, index) => index % sampleInterval === 0);
  const tilt = getTilt(orientedBoxes);
  const angles = [0, 1, 2, 3].map((turnCount) => tilt + turnCount * QUARTER_TURN);
  const candidates = await Promise.all(
    angles.map(async (angle) => ({ angle, count: await countLegibleCharacters(photo, samples, angle) })),
  );
  const bestCount = Math.max(...candidates.map(({ count }) => count));
  return candidates
    .filter(({ count }) => count > MIN_RELATIVE_LEGIBILITY * bestCount)
    .sort((first, second) => second.count - first.count)
    .map(({ angle }) => angle);
}
