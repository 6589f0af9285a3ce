import { fillField, tapButton } from './actions';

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
