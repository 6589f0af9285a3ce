import { expect } from '@playwright/test';
import axe from 'axe-core';
import { captureScreen } from './actions';

const SMALL_PHONE = { width: 320, height: 568 };
const PHONE = { width: 390, height: 844 };
const DESKTOP = { width: 1280, height: 800 };
/** The last is the one in which a journey continues. */
const DISPLAYS = [
  { viewport: DESKTOP, colorScheme: 'light' },
  { viewport: SMALL_PHONE, colorScheme: 'light' },
  { viewport: SMALL_PHONE, colorScheme: 'dark', isChecked: true },
  { viewport: DESKTOP, colorScheme: 'dark' },
  { viewport: PHONE, colorScheme: 'dark' },
  { viewport: PHONE, colorScheme: 'light', isChecked: true },
];
const MAX_SCREENSHOT_HEIGHT = 1800;
const BACKGROUND_BY_SCHEME = { light: 'rgb(238, 241, 246)', dark: 'rgb(5, 10, 24)' };

async function emulateColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

/** Runs in the page. */
function hasBackground(color) {
  return [...document.querySelectorAll('div')].some(
    (div) => div.checkVisibility() && getComputedStyle(div).backgroundColor === color,
  );
}

/** A page that is rendering can miss the change of scheme, so the change is repeated until it shows. */
async function setDisplay(page, viewport, colorScheme) {
  const otherScheme = colorScheme === 'dark' ? 'light' : 'dark';
  await page.setViewportSize(viewport);
  await expect(async () => {
    await emulateColorScheme(page, colorScheme);
    const isStale = await page.evaluate(hasBackground, BACKGROUND_BY_SCHEME[otherScheme]);
    if (isStale) await emulateColorScheme(page, otherScheme);
    expect(isStale).toBe(false);
  }).toPass({ timeout: 20_000 });
}

/** Runs in the page. */
async function listAxeViolations() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Runs in the page. Lists the texts and controls that a side edge cuts off, except within a horizontal scroller. */
function listClippedElements() {
  const isClipped = (element) => {
    const { left, right } = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      if (overflowX === 'auto' && overflowY === 'hidden') return false;
      const bounds = ancestor.getBoundingClientRect();
      if (overflowX !== 'visible' && (left < bounds.left - 1 || right > bounds.right + 1)) return true;
    }
    return left < -1 || right > window.innerWidth + 1;
  };
  return [...document.querySelectorAll('[dir="auto"], button, input, [role="radio"], [role="tab"]')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]') && isClipped(element))
    .map((element) => element.ariaLabel ?? element.textContent);
}

/** Runs in the page. Returns how much taller the viewport must be for nothing to scroll. */
function measureHiddenHeight() {
  const scope = document.querySelector('[role="dialog"]') ?? document;
  const scrollers = [...scope.querySelectorAll('div')].filter((div) => getComputedStyle(div).overflowY === 'auto');
  return Math.max(0, ...scrollers.map((scroller) => scroller.scrollHeight - scroller.clientHeight));
}

async function captureFullHeight(page, name) {
  const { width, height } = page.viewportSize();
  const fullHeight = Math.min(MAX_SCREENSHOT_HEIGHT, height + (await page.evaluate(measureHiddenHeight)));
  await page.setViewportSize({ width, height: fullHeight });
  await captureScreen(page, name);
  await page.setViewportSize({ width, height });
}

/** Expects no serious or critical axe violation and no sideways overflow, at the page's current size. */
export async function checkLayout(page, description) {
  // The page's content security policy refuses a script tag.
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  expect.soft(await page.evaluate(listAxeViolations), `axe violations on ${description}`).toEqual([]);
  expect.soft(await page.evaluate(listClippedElements), `clipped elements on ${description}`).toEqual([]);
}

/** Checks the open screen at 320 dark and 390 light. With SCREENSHOT_DIRECTORY set, also saves it at every size. */
export async function checkScreen(page, name) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const isCapturing = Boolean(process.env.SCREENSHOT_DIRECTORY);
  for (const { viewport, colorScheme, isChecked } of DISPLAYS) {
    if (!isChecked && !isCapturing) continue;
    const displayName = `${name}-${viewport.width}-${colorScheme}`;
    await setDisplay(page, viewport, colorScheme);
    if (isChecked) await checkLayout(page, displayName);
    if (isCapturing) await captureFullHeight(page, displayName);
  }
}

/** Checks the open sheet, then closes it. */
export async function checkSheet(page, name) {
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeVisible();
  await checkScreen(page, name);
  await sheet.getByRole('button', { name: 'Close', exact: true }).click();
}
