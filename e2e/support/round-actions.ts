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
  await tapButton(page, /Change game/);
  await tapButton(page.getByRole('dialog'), new RegExp(`^${formatName}`));
}

export async function saveMatch(page) {
  await tapButton(page, 'Save match');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Goes from step 4 to the scoring screen. */
export async function startRound(page) {
  await tapButton(page, 'Next: review');
  await tapButton(page, 'Start round');
}

export function selectChoice(page, groupName, choiceName) {
  return page
    .getByRole('radiogroup', { name: groupName, exact: true })
    .getByRole('radio', { name: choiceName, exact: true })
    .click();
}

export async function selectMenuItem(page, title) {
  await tapButton(page, 'Round menu');
  await tapButton(page.getByRole('dialog'), new RegExp(`^${title}`));
}

/** Goes from step 3 to the scoring screen, with a singles match between the first two players. */
export async function startSinglesMatch(page) {
  await tapButton(page, 'Next: matches');
  await pickFormat(page, 'Singles');
  await saveMatch(page);
  await startRound(page);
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

/** `pointsByName` holds signed texts, such as "+2" and "−1.5". */
export async function expectPoints(page, pointsByName) {
  for (const [name, points] of Object.entries(pointsByName)) {
    const row = page.getByTestId('points-table').getByRole('button', { name: new RegExp(`^${name} `) });
    await expect(row.getByText(points, { exact: true })).toBeVisible();
  }
}

export function getSyncBadge(page) {
  return page.getByTestId('sync-badge').filter({ visible: true });
}
