import { createRange, getItem } from '@golf/core';
import { getAspectRatio, type Mapping } from '../imaging/geometry';
import { type Raster, resampleRaster } from '../imaging/raster';
import { clampNumber } from '../statistics';
import { CHARACTERS } from './characters';
import { runRecognitionModel } from './recognition-pool';
import type { RecognizedCharacter } from './text-line';

export const LINE_HEIGHT = 48;
/** The model emits one frame for every 8 pixels of width. */
export const FRAME_WIDTH = 8;
const MIN_FRAME_COUNT = 3;
const MAX_FRAME_COUNT = 240;

/** The probability of each of `CHARACTERS` at one time step. */
export type Frame = Float32Array;

/** Runs the recognition model on `line`, which is `LINE_HEIGHT` high and a multiple of `FRAME_WIDTH` wide. */
export async function recognizeLine(line: Raster): Promise<Frame[]> {
  const output = await runRecognitionModel(line);
  return createRange(0, line.width / FRAME_WIDTH - 1).map((index) =>
    output.subarray(index * CHARACTERS.length, (index + 1) * CHARACTERS.length),
  );
}

/** Runs the recognition model on the line of text onto which `region` maps the unit square. */
export async function recognizeRegion(image: Raster, region: Mapping): Promise<Frame[]> {
  const naturalFrameCount = Math.round((getAspectRatio(region) * LINE_HEIGHT) / FRAME_WIDTH);
  const frameCount = clampNumber(naturalFrameCount, MIN_FRAME_COUNT, MAX_FRAME_COUNT);
  return recognizeLine(resampleRaster(image, region, frameCount * FRAME_WIDTH, LINE_HEIGHT));
}

function findLikeliestClass(frame: Frame): number {
  let bestIndex = 0;
  for (let index = 1; index < frame.length; index++) {
    if ((frame[index] ?? 0) > (frame[bestIndex] ?? 0)) bestIndex = index;
  }
  return bestIndex;
}

/** Greedy CTC decoding. Each returned `text` is one UTF-16 code unit, with full-width forms normalized. */
export function decodeCharacters(frames: Frame[]): RecognizedCharacter[] {
  const classes = frames.map(findLikeliestClass);
  return classes.flatMap((classIndex, frameIndex) => {
    if (classIndex === 0 || classIndex === classes[frameIndex - 1]) return [];
    return {
      text: getItem(CHARACTERS, classIndex).normalize('NFKC').charAt(0),
      probability: getItem(frames, frameIndex)[classIndex] ?? 0,
      position: (frameIndex + 0.5) / frames.length,
    };
  });
}
