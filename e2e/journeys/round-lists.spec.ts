import { createAccount } from '../../server/test/support/clients';
import { createRound, playSinglesHoles } from '../../server/test/support/rounds';
import { captureScreen, getVisibleText, openTab, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getMatchStatus } from '../support/round-actions';

async function createFinishedRound(people) {
  const created = await createRound(people);
  await playSinglesHoles(people[0], created, 'A=B=AA==B=A=======');
  return created;
}

function getRoundCard(page) {
  return page.getByRole('link', { name: /Alex wins 2&1/ });
}

test('check 10: a round hidden on one phone is absent on another after refresh', async ({ openPhone, server }) => {
  const account = await createAccount(server, 'Alex');
  await createFinishedRound([account, 'Sam']);
  const firstPage = await openPhone(account);
  const secondPage = await openPhone(account, '/rounds');
  await expect(getRoundCard(secondPage)).toBeVisible();

  await getRoundCard(firstPage).click();
  await expect(getMatchStatus(firstPage)).toBeVisible();
  await captureScreen(firstPage, 'result');
  await tapButton(firstPage, 'Round menu');
  await captureScreen(firstPage, 'round-menu');
  await tapButton(firstPage, /^Hide round/);
  await expect(firstPage.getByRole('heading', { name: 'Start your first round.' })).toBeVisible();

  await secondPage.reload();
  await expect(secondPage.getByRole('heading', { name: 'No rounds yet' })).toBeVisible();
  await captureScreen(firstPage, 'toast');
});

test('a hidden round is restored from Profile', async ({ openPhone, server }) => {
  const account = await createAccount(server, 'Alex');
  const { id } = await createFinishedRound([account, 'Sam']);
  await account.put(`/rounds/${id}/visibility`, { isHidden: true });
  const page = await openPhone(account, '/profile');
  await tapButton(page, 'Hidden rounds');
  await tapButton(page, 'Unhide');
  await expect(page.getByRole('heading', { name: 'Nothing hidden' })).toBeVisible();
  await tapButton(page, 'Back');
  await openTab(page, 'Rounds');
  await expect(getRoundCard(page)).toBeVisible();
});

test('deleting a round tells the other player who has it open', async ({ openPhone, server }) => {
  const accounts = [await createAccount(server, 'Alex'), await createAccount(server, 'Sam')];
  const { id } = await createFinishedRound(accounts);
  const [ownerPage, otherPage] = await Promise.all(accounts.map((account) => openPhone(account, `/round/${id}`)));
  await expect(getMatchStatus(otherPage)).toHaveText('Alex wins 2&1');
  await tapButton(ownerPage, 'Round menu');
  await tapButton(ownerPage, 'Delete round');
  await tapButton(ownerPage, 'Delete');
  await expect(ownerPage.getByRole('heading', { name: 'Start your first round.' })).toBeVisible();
  await expect(getVisibleText(otherPage, 'This round was deleted.')).toBeVisible();
});

test('Home updates an active round live', async ({ openPhone, server }) => {
  const account = await createAccount(server, 'Alex');
  await createFinishedRound([account, 'Dan']);
  const created = await createRound([account, 'Sam']);
  const page = await openPhone(account);
  await expect(page.getByRole('link', { name: /Not started/ })).toBeVisible();
  await playSinglesHoles(account, created, 'BB=');
  await expect(page.getByRole('link', { name: /Sam 2 UP thru 3/ })).toBeVisible();
  await captureScreen(page, 'home');
});
