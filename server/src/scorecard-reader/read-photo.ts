import type { ScorecardReading } from '@golf/core';
import { readCard } from './card/read-card';
import type { Box } from './imaging/geometry';
import { loadPhoto } from './imaging/photo';
import type { Raster } from './imaging/raster';
import { detectText } from './ocr/detection';
import { rankTextAngles } from './ocr/orientation';
import { readPage } from './ocr/page';

const OVERVIEW_PIXEL_COUNT = { coarse: 600_000, fine: 2_200_000 };
/** Fewer boxes mean that the text may be too small for the coarse overview. */
const MIN_BOX_COUNT = 12;
const MAX_ANGLE_COUNT = 2;

async function locateText(photo: Raster): Promise<Box[]> {
  const boxes = await detectText(photo, OVERVIEW_PIXEL_COUNT.coarse);
  return boxes.length >= MIN_BOX_COUNT ? boxes : detectText(photo, OVERVIEW_PIXEL_COUNT.fine);
}

/** Reads the photo at `imagePath` in this process. Returns null when it shows no scorecard. */
export async function readPhoto(imagePath: string): Promise<ScorecardReading | null> {
  const photo = await loadPhoto(imagePath);
  const textBoxes = await locateText(photo);
  let ratingsReading: ScorecardReading | null = null;
  // A card's cover and rules can be printed at another angle than its table.
  for (const angle of (await rankTextAngles(photo, textBoxes)).slice(0, MAX_ANGLE_COUNT)) {
    const reading = await readCard(await readPage(photo, textBoxes, angle));
    if (reading?.pars.some(({ value }) => value !== null)) return reading;
    ratingsReading ??= reading;
  }
  return ratingsReading;
}
