import { expect } from '@playwright/test';
import { fillField, tapButton } from './actions';

export function selectRadio(page, name) {
  return page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}

/** Creates an event from the Events tab and returns its id. `fields` holds typed text by label. */
export async function createEventThroughScreens(page, { name, type, scoringMode, fields = {} }) {
  await tapButton(page, 'New event');
  await fillField(page, 'Event name', name);
  await selectRadio(page, type);
  await selectRadio(page, scoringMode);
  for (const [label, text] of Object.entries(fields)) await fillField(page, label, text);
  await tapButton(page, 'Create event');
  await page.waitForURL(/\/event\/[\da-f-]{36}$/);
  return page.url().split('/').at(-1);
}

/** Submits `guests` on the Add people screen. */
export async function pasteGuests(page, guests) {
  const lines = guests.map(({ name, handicapIndex }) => `${name}\t${handicapIndex}`);
  await fillField(page, 'Names and handicaps', lines.join('\n'));
  await tapButton(page, 'Add these people');
  await expect(page.getByRole('heading', { name: 'Add people' })).toBeHidden();
}

/** Opens a round's tee sheet from the Schedule tab. `title` is like "Round 2". */
export async function openPlannedRound(page, title) {
  await page.getByRole('link', { name: new RegExp(`^${title} ·`) }).click();
  await expect(page.getByRole('heading', { name: new RegExp(`^${title} ·`) })).toBeVisible();
}

/** Taps `button` and waits for the server to accept the plans that it saves. */
export async function savePlansWith(page, button) {
  const reply = page.waitForResponse((response) => response.url().endsWith('/plans'));
  await tapButton(page, button);
  expect((await reply).status()).toBe(200);
}
