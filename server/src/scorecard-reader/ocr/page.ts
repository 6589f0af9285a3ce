import { type Box, createBoxMapping, getBoundingBox, getBoxCorners, getRelativePoint } from '../imaging/geometry';
import { getRasterBox, type Raster, resampleRaster } from '../imaging/raster';
import { clampNumber } from '../statistics';
import { detectText, getTextHeight } from './detection';
import { readLines } from './read-lines';
import type { TextLine } from './text-line';

/** The height in pixels that text is scaled to, as far as the bounds on the image's pixel count allow. */
const PAGE_RESOLUTION = { textHeight: 38, minPixelCount: 1_500_000, maxPixelCount: 5_000_000 };
const DETECTION_RESOLUTION = { textHeight: 28, minPixelCount: 1_000_000, maxPixelCount: 2_000_000 };
/** As a fraction of the text's longer extent. It is wide because the overview can miss half of a card. */
const PAGE_MARGIN = 0.8;

/** The upright part of a photo that holds text. */
export interface Page {
  image: Raster;
  lines: TextLine[];
}

/** Returns the box at `angle` around `textBoxes`, with a margin that stops at the photo's edge. */
function findCrop(photo: Raster, textBoxes: Box[], angle: number): Box {
  const extent = getBoundingBox(textBoxes.flatMap(getBoxCorners), angle);
  const margins = 2 * PAGE_MARGIN * Math.max(extent.width, extent.height);
  const padded = { ...extent, width: extent.width + margins, height: extent.height + margins };
  const corners = getBoxCorners(getRasterBox(photo)).map((corner) => {
    const { x, y } = getRelativePoint(corner, padded.center, angle);
    return createBoxMapping(padded)(
      clampNumber(0.5 + x / padded.width, 0, 1),
      clampNumber(0.5 + y / padded.height, 0, 1),
    );
  });
  return getBoundingBox(corners, angle);
}

/** Crops `photo` around `textBoxes`, rotates it so that text at `angle` is level, and reads every line. */
export async function readPage(photo: Raster, textBoxes: Box[], angle: number): Promise<Page> {
  const crop = findCrop(photo, textBoxes, angle);
  const area = crop.width * crop.height;
  const getPixelCount = ({ textHeight, minPixelCount, maxPixelCount }: typeof PAGE_RESOLUTION): number =>
    clampNumber(area * (textHeight / getTextHeight(textBoxes)) ** 2, minPixelCount, maxPixelCount);
  const scale = Math.sqrt(getPixelCount(PAGE_RESOLUTION) / area);
  const image = resampleRaster(
    photo,
    createBoxMapping(crop),
    Math.ceil(crop.width * scale),
    Math.ceil(crop.height * scale),
  );
  const boxes = await detectText(image, getPixelCount(DETECTION_RESOLUTION));
  return { image, lines: await readLines(image, boxes) };
}
