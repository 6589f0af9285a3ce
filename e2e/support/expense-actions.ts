import { expect } from '@playwright/test';
import { fillField, tapButton } from './actions';

export function chooseOption(scope, name) {
  return scope.getByRole('radio', { name, exact: true }).click();
}

/** Adds an expense on an event's Expenses tab. `splitAmong` lists names; `shares` gives typed amounts by name. */
export async function addExpense(page, { amount, currency, note, payer = null, splitAmong = null, shares = null }) {
  await tapButton(page, 'Add expense');
  await fillField(page, 'Amount', amount);
  await chooseOption(page, currency);
  await fillField(page, 'Note', note);
  if (payer) {
    await tapButton(page, /^Paid by/);
    await chooseOption(page, payer);
  }
  if (splitAmong) {
    await tapButton(page, /^Split among/);
    for (const name of ['Everyone', ...splitAmong]) await page.getByRole('checkbox', { name, exact: true }).click();
  }
  if (shares) {
    await chooseOption(page, 'By amounts');
    for (const [name, share] of Object.entries(shares)) await fillField(page, name, share);
  }
  await tapButton(page, 'Save expense');
  await expect(page.getByRole('heading', { name: 'New expense' })).toBeHidden();
}

/** Returns the payments on the open Settle up sheet, as in "Bo pays Ann £30.00". */
export async function readPayments(page) {
  await expect(page.getByRole('heading', { name: 'Settle up' })).toBeVisible();
  return page.getByRole('listitem', { name: / pays / }).evaluateAll((items) => items.map((item) => item.ariaLabel));
}
