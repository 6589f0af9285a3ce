import { expect } from '@playwright/test';
import sharp from 'sharp';
import { fillField, getVisibleText, tapButton } from './actions';

export const READING_TIMEOUT = { timeout: 150_000 };

export async function tapKeys(page, keys) {
  for (const key of keys) await tapButton(page.getByRole('group', { name: 'Keypad' }), String(key));
}

export async function fillTee(page, { name, rating, slope }) {
  await fillField(page, 'Tee name', name);
  await fillField(page, 'Rating', rating);
  await fillField(page, 'Slope', slope);
}

export async function choosePhoto(page, jpegBuffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose from library');
  await (await fileChooser).setFiles({ name: 'card.jpg', mimeType: 'image/jpeg', buffer: jpegBuffer });
}

/** Uploads a photo with no card in it, and waits for the empty grid. */
export async function chooseBlankPhoto(page) {
  const image = sharp({ create: { width: 640, height: 480, channels: 3, background: '#8a9a7b' } });
  await choosePhoto(page, await image.jpeg().toBuffer());
  await expect(getVisibleText(page, /^Couldn't read this card/)).toBeVisible(READING_TIMEOUT);
}
