import path from 'node:path';
import { expect } from '@playwright/test';

/** A string must equal the button's whole label; use a regular expression for a row with a subtitle. */
export function tapButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function fillField(scope, label, text) {
  return scope.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Ignores the screens that stay mounted underneath the current one. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).and(page.locator(':not([aria-hidden="true"] *)'));
}

export async function readSheetLink(page) {
  const url = await page.getByTestId('link-url').textContent();
  await tapButton(page, 'Close');
  return url;
}

/** Waits until the app's files are cached, then cuts the network. */
export async function enableAirplaneMode(page) {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);
  await page.context().setOffline(true);
}

export function disableAirplaneMode(page) {
  return page.context().setOffline(false);
}

/** Saves a screenshot when SCREENSHOT_DIRECTORY is set. */
export async function captureScreen(page, name) {
  if (process.env.SCREENSHOT_DIRECTORY)
    await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY, `${name}.png`) });
}
