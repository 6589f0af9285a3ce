import { createRange } from '@golf/core';
import { createAccount } from '../../server/test/support/clients';
import { createRound, playSinglesHoles } from '../../server/test/support/rounds';
import { disableAirplaneMode, enableAirplaneMode, openTab, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { enterHole, getMatchStatus, getSyncBadge } from '../support/round-actions';

const PLAYER_BUNDLE = /\/start-app-\w+\.js$/;
const SQLITE_WORKER = /\/opsqlite-web-\w+\.js$/;

function listLoadedUrls(page) {
  return page.evaluate(() => performance.getEntriesByType('resource').map((entry) => entry.name));
}

function storeSession(page, { session }) {
  return page.evaluate((json) => localStorage.setItem('session', json), JSON.stringify(session));
}

test('a spectator loads the players’ bundle only on leaving for Home', async ({ openPhone, server }) => {
  const account = await createAccount(server, 'Alex');
  const created = await createRound([account, 'Sam']);
  await playSinglesHoles(account, created, 'A');
  const page = await openPhone(null, `/follow/${created.followCode}`);
  await expect(getMatchStatus(page)).toHaveText('Alex 1 UP thru 1');
  expect(await listLoadedUrls(page)).not.toContainEqual(expect.stringMatching(PLAYER_BUNDLE));

  await tapButton(page, 'Back');
  await expect(page.getByRole('radio', { name: 'Create account' })).toBeVisible();
  expect(await listLoadedUrls(page)).toContainEqual(expect.stringMatching(PLAYER_BUNDLE));
});

test('the spectators’ bundle holds no animation library', async ({ request, server }) => {
  const html = await (await request.get(server.url)).text();
  const scriptPaths = [...html.matchAll(/<script src="([^"]+)"/g)].map((match) => match[1]);
  expect(scriptPaths).toHaveLength(1);
  const bundle = await (await request.get(server.url + scriptPaths[0])).text();
  expect(bundle.includes('[Reanimated]')).toBe(false);
});

test('screens never opened online open after an offline restart', async ({ openPhone, server }) => {
  const page = await openPhone(await createAccount(server, 'Alex'));
  await enableAirplaneMode(page);
  await page.goto('/follow/ABCDEF');
  await tapButton(page, 'Back');
  await openTab(page, 'Profile');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('an interrupted download of a new build leaves the cached build working', async ({ openPhone, server }) => {
  const page = await openPhone(await createAccount(server, 'Alex'));
  await enableAirplaneMode(page);
  await disableAirplaneMode(page);
  const newPage = { contentType: 'text/html', body: '<script src="/_expo/missing.js"></script>' };
  await page.context().route(`${server.url}/`, (route) => route.fulfill(newPage));
  expect(await page.evaluate(async () => (await fetch('/')).text())).toBe(newPage.body);

  await page.context().unrouteAll();
  await enableAirplaneMode(page);
  await page.reload();
  await expect(page.getByRole('button', { name: 'New round' })).toBeVisible();
});

test('a tab whose SQLite worker was removed by a deploy recovers on retry', async ({ openPhone, server }) => {
  const page = await openPhone(null);
  await storeSession(page, await createAccount(server, 'Alex'));
  await page.context().route(SQLITE_WORKER, (route) => route.fulfill({ status: 404 }), { times: 1 });
  await page.reload();
  await tapButton(page, 'Try again');
  await expect(page.getByRole('button', { name: 'New round' })).toBeVisible();
});

test('a link survives a reload of the sign-in screen', async ({ openPhone, server }) => {
  const { invitationToken } = await createRound([await createAccount(server, 'Alex'), 'Sam']);
  const page = await openPhone(null, `/join/${invitationToken}`);
  await page.getByRole('radio', { name: 'Create account' }).click();
  await page.reload();
  await page.getByRole('radio', { name: 'Create account' }).click();
  await expect(page).toHaveURL(`/join/${invitationToken}`);
});

test('a tab opened by its link survives a reload', async ({ openPhone, server }) => {
  const page = await openPhone(await createAccount(server, 'Alex'), '/rounds');
  await expect(page.getByRole('heading', { name: 'No rounds yet' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'No rounds yet' })).toBeVisible();
});

test('the seventh account to sign in on one browser can save a score', async ({ openPhone, server }) => {
  const page = await openPhone(null);
  for (const number of createRange(1, 7)) {
    const account = await createAccount(server, `Player ${number}`);
    const { id } = await createRound([account, 'Sam']);
    // A page without an account, which cannot overwrite the stored session.
    await page.goto('/follow');
    await storeSession(page, account);
    await page.goto(`/round/${id}`);
    await expect(getSyncBadge(page)).toHaveText('Synced');
  }
  await enterHole(page, 1, { 'Player 7': 4, Sam: 5 });
  await expect(getMatchStatus(page)).toHaveText('Player 7 1 UP thru 1');
});
