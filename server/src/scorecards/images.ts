import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '@golf/core';
import sharp from 'sharp';
import type { Settings } from '../settings';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 52;
const MAX_STORED_SIDE_PIXELS = 3200;
const JPEG_QUALITY = 92;

function throwUnreadableImageError(): never {
  throw new ApiError('invalid', 'That file isn’t a photo we can open. Use a JPEG, PNG or WebP.');
}

/** Returns an upright JPEG. sharp writes no metadata unless asked, so the location and all other EXIF data are dropped. */
export async function normalizeImage(content: Buffer): Promise<Buffer> {
  if (content.length === 0) throwUnreadableImageError();
  const { format, width, height } = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableImageError);
  if (!ACCEPTED_FORMATS.includes(format)) throwUnreadableImageError();
  if (width * height > MAX_MEGAPIXELS * 1_000_000)
    throw new ApiError('tooLarge', `That photo has more than ${MAX_MEGAPIXELS} megapixels. Crop it or take another.`);
  return sharp(content)
    .autoOrient()
    .resize(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwUnreadableImageError);
}

function getUserKeyPrefix(userId: string): string {
  return `scorecards/${userId}`;
}

export function createImageKey(userId: string, uploadId: string): string {
  return `${getUserKeyPrefix(userId)}/${uploadId}.jpg`;
}

export function getImagePath(settings: Settings, imageKey: string): string {
  return path.resolve(settings.UPLOAD_DIRECTORY, imageKey);
}

export async function writeImage(settings: Settings, imageKey: string, content: Buffer): Promise<void> {
  const imagePath = getImagePath(settings, imageKey);
  await mkdir(path.dirname(imagePath), { recursive: true });
  await writeFile(imagePath, content, { mode: 0o600 });
}

export function readImage(settings: Settings, imageKey: string): Promise<Buffer> {
  return readFile(getImagePath(settings, imageKey));
}

export function deleteUserImages(settings: Settings, userId: string): Promise<void> {
  return rm(getImagePath(settings, getUserKeyPrefix(userId)), { recursive: true, force: true });
}
