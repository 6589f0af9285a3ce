import { readFile } from 'node:fs/promises';
import { createAccount } from '../../server/test/support/clients';
import { addMembers, createEvent } from '../../server/test/support/events';
import { fillField, openTab, tapButton } from '../support/actions';
import { addExpense, chooseOption, readPayments } from '../support/expense-actions';
import { expect, test } from '../support/fixtures';

const DINNER = { amount: '90', currency: 'GBP', note: 'Dinner' };

/** Opens the Expenses tab of Ann's trip with Bo and Cy. */
async function openExpenses(server, openPhone) {
  const ann = await createAccount(server, 'Ann', { isPro: true });
  const event = await addMembers(ann, await createEvent(ann), ['Bo', 'Cy']);
  const page = await openPhone(ann, `/event/${event.id}`);
  await openTab(page, 'Expenses');
  return page;
}

test('check 9: Ann pays 90 for three, and Settle up lists 30 from each of the others', async ({
  server,
  openPhone,
}) => {
  const page = await openExpenses(server, openPhone);
  await addExpense(page, DINNER);
  await tapButton(page, 'Settle up');
  expect(await readPayments(page)).toEqual(['Bo pays Ann £30.00', 'Cy pays Ann £30.00']);
});

test('a recorded repayment leaves Settle up', async ({ server, openPhone }) => {
  const page = await openExpenses(server, openPhone);
  await addExpense(page, DINNER);
  await tapButton(page, 'Settle up');
  await tapButton(page, 'Mark paid: Bo pays Ann £30.00');
  await tapButton(page, 'Save repayment');
  await expect.poll(() => readPayments(page)).toEqual(['Cy pays Ann £30.00']);
});

test('an ambiguous amount is saved only once its meaning is chosen', async ({ server, openPhone }) => {
  const page = await openExpenses(server, openPhone);
  await addExpense(page, DINNER);
  await tapButton(page, /^Dinner/);
  await fillField(page, 'Amount', '1,200');
  await tapButton(page, 'Save expense');
  await expect(page.getByText('Choose which you mean.')).toBeVisible();
  await chooseOption(page, '£1,200.00');
  await tapButton(page, 'Save expense');
  await expect(page.getByTestId('own-balance')).toContainText('£800.00');
});

test('uneven splits in two currencies settle in one at the organizer’s rate', async ({ server, openPhone }) => {
  const page = await openExpenses(server, openPhone);
  await addExpense(page, { ...DINNER, shares: { Bo: '77,50', Cy: '12.50' } });
  await addExpense(page, { amount: '25', currency: 'USD', note: 'Caps', payer: 'Cy', splitAmong: ['Ann'] });
  await tapButton(page, 'Settle up');
  await tapButton(page, 'Settle in one currency');
  await fillField(page, '1 USD in GBP', '0,5');
  await tapButton(page, 'Save rates');
  await expect.poll(() => readPayments(page)).toEqual(['Bo pays Ann £77.50']);
});

test('shares that do not add up are refused, and the form keeps them', async ({ server, openPhone }) => {
  const page = await openExpenses(server, openPhone);
  await addExpense(page, { ...DINNER, shares: { Bo: '90' } });
  await tapButton(page, /^Dinner/);
  await fillField(page, 'Bo', '50');
  await tapButton(page, 'Save expense');
  await expect(page.getByText('The shares must add up to the amount.')).toBeVisible();
  await expect(page.getByText('£40.00 left to share')).toBeVisible();
});

test('Undo restores a deleted expense', async ({ server, openPhone }) => {
  const page = await openExpenses(server, openPhone);
  await addExpense(page, DINNER);
  await tapButton(page, /^Dinner/);
  await tapButton(page, 'Delete expense');
  await expect(page.getByText('No expenses yet')).toBeVisible();
  await page.getByText('Undo').click();
  await expect(page.getByTestId('own-balance')).toContainText('£60.00');
});

test('expenses download as a CSV file with a byte order mark', async ({ server, openPhone }) => {
  const page = await openExpenses(server, openPhone);
  await addExpense(page, DINNER);
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Export expenses as CSV')]);
  expect(download.suggestedFilename()).toBe('spring-trip-expenses.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\ufeffType,.*Dinner,Ann,90,GBP,30,30,30/s);
});
