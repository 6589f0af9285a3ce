import { expect } from '@playwright/test';
import { getVisibleText, tapButton } from './actions';

function getPaywallHeading(page) {
  return page.getByRole('heading', { name: 'Golf Match Pro', level: 1 });
}

/** Starts the trial on the open Paywall, which then closes and shows the screen that opened it. */
export async function startTrial(page) {
  await expect(getPaywallHeading(page)).toBeVisible();
  await tapButton(page, 'Start 7-day free trial');
  await expect(getPaywallHeading(page)).toBeHidden();
}

/** Ends the subscription through the pretend store. Profile must be open on the page that bought it. */
export async function lapseSubscription(page) {
  page.once('dialog', (dialog) => dialog.accept());
  await tapButton(page, 'Manage subscription');
  await expect(getVisibleText(page, /^Pro ended/)).toBeVisible();
}
