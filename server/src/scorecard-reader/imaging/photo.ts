import sharp from 'sharp';
import { getQuantile } from '../statistics';
import { MAX_LEVEL, type Raster } from './raster';

const PHOTO_SIZE = 2600;
const LEVEL_SAMPLE_COUNT = 20_011;
const CLIPPED_FRACTION = 0.003;
const MAX_CONTRAST_GAIN = 3;

/** The detector overlooks text in a dim photo. */
function stretchContrast(data: Uint8Array): Uint8Array {
  const samples = Array.from(
    { length: LEVEL_SAMPLE_COUNT },
    (_, index) => data[Math.floor((index * data.length) / LEVEL_SAMPLE_COUNT)] ?? 0,
  );
  const white = getQuantile(samples, 1 - CLIPPED_FRACTION);
  const gain = Math.min(MAX_CONTRAST_GAIN, MAX_LEVEL / (white - getQuantile(samples, CLIPPED_FRACTION)));
  const levels = Uint8ClampedArray.from({ length: MAX_LEVEL + 1 }, (_, level) => MAX_LEVEL - (white - level) * gain);
  const stretched = new Uint8Array(data.length);
  for (let index = 0; index < data.length; index++) stretched[index] = levels[data[index] ?? 0] ?? 0;
  return stretched;
}

/** Decodes the image at `imagePath` and applies its EXIF orientation, at a standard size and contrast. */
export async function loadPhoto(imagePath: string): Promise<Raster> {
  const { data, info } = await sharp(imagePath)
    .autoOrient()
    .resize(PHOTO_SIZE, PHOTO_SIZE, { fit: 'inside' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data: stretchContrast(data) };
}
