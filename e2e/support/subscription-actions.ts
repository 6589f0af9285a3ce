import { expect } from '@playwright/test';
import { tapButton } from './actions';

export function getPaywallHeading(page) {
  return page.getByRole('heading', { name: 'Golf Match Pro', level: 1 });
}

/** Starts the trial on the open Paywall, which then closes and shows the screen that opened it. */
export async function startTrial(page) {
  await expect(getPaywallHeading(page)).toBeVisible();
  await tapButton(page, 'Start 7-day free trial');
  await expect(getPaywallHeading(page)).toBeHidden();
}
