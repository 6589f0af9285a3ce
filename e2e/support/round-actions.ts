import { expect } from '@playwright/test';
import { fillField, tapButton } from './actions';

/** Goes from Home to step 3 of a new round. */
export async function pickCourseAndTee(page, courseName, teeName) {
  await tapButton(page, 'New round');
  await tapButton(page, new RegExp(`^${courseName}`));
  await page.getByRole('radio', { name: new RegExp(`^${teeName}`) }).click();
  await tapButton(page, 'Next: players');
}

export async function addGuest(page, name, handicapIndex) {
  await tapButton(page, 'Add a guest');
  await fillField(page, 'Name', name);
  await fillField(page, 'Handicap index', handicapIndex);
  await tapButton(page, 'Add guest');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Opens the match sheet from step 4 and selects `formatName`. */
export async function pickFormat(page, formatName) {
  await tapButton(page, 'Add a match');
  await tapButton(page, /^Change game/);
  await tapButton(page.getByRole('dialog'), new RegExp(`^${formatName}`));
}

/** Goes from step 3 to the scoring screen, with a singles match between the first two players. */
export async function startSinglesMatch(page) {
  await tapButton(page, 'Next: matches');
  await pickFormat(page, 'Singles');
  await tapButton(page, 'Save match');
  await tapButton(page, 'Next: review');
  await tapButton(page, 'Start round');
}

export async function enterScore(page, ballName, hole, gross) {
  const buttons = page.getByRole('radiogroup', { name: `${ballName} on hole ${hole}`, exact: true });
  await buttons.waitFor();
  const quickButton = buttons.getByRole('radio', { name: `${ballName}: ${gross} on hole` });
  if ((await quickButton.count()) > 0) return quickButton.click();
  await buttons.getByRole('radio', { name: 'other score' }).click();
  if (gross === 'X') return tapButton(page, 'Picked up');
  return page.getByRole('radio', { name: String(gross), exact: true }).click();
}

export async function enterHole(page, hole, grossByBallName) {
  for (const [ballName, gross] of Object.entries(grossByBallName)) await enterScore(page, ballName, hole, gross);
}

export function getMatchStatus(page) {
  return page.getByTestId('match-status').filter({ visible: true }).first();
}

export function getSyncBadge(page) {
  return page.getByTestId('sync-badge').filter({ visible: true });
}
