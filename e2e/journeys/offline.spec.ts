import { createAccount } from '../../server/test/support/clients';
import { createRound, enterScores } from '../../server/test/support/rounds';
import { captureScreen, disableAirplaneMode, enableAirplaneMode, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  addGuest,
  enterHole,
  enterScore,
  getMatchStatus,
  getSyncBadge,
  pickCourseAndTee,
  startSinglesMatch,
} from '../support/round-actions';

test('a round started with no signal survives a restart and then syncs', async ({ openPhone, server }) => {
  const account = await createAccount(server, 'Alex');
  const page = await openPhone(account);
  await enableAirplaneMode(page);
  await pickCourseAndTee(page, 'Gorse Point', 'White');
  await addGuest(page, 'Sam', '0');
  await startSinglesMatch(page);
  await enterHole(page, 1, { Alex: 4, Sam: 5 });
  await expect(getMatchStatus(page)).toHaveText('Alex 1 UP thru 1');

  await page.goto('/');
  await page.getByRole('link', { name: /Alex 1 UP thru 1/ }).click();
  await disableAirplaneMode(page);
  await expect(getSyncBadge(page)).toHaveText('Synced');
  expect((await account.get('/rounds')).body.items[0].summary.matches[0].headline).toBe('Alex 1 UP thru 1');
});

test('a player whose offline score was overwritten is told', async ({ openPhone, server }) => {
  const [alex, sam] = [await createAccount(server, 'Alex'), await createAccount(server, 'Sam')];
  const created = await createRound([alex, sam]);
  const page = await openPhone(alex, `/round/${created.id}`);
  await expect(getSyncBadge(page)).toHaveText('Synced');
  await enableAirplaneMode(page);
  await enterScore(page, 'Sam', 1, 6);
  await expect(getSyncBadge(page)).toHaveText('1 queued');
  // Clock correction cannot order writes that are closer together than a request's latency.
  await page.waitForTimeout(2000);
  await enterScores(sam, created, { [created.playerIds[1]]: '5' });

  await disableAirplaneMode(page);
  await expect(page.getByRole('alert')).toHaveText('Sam entered 5 for Sam on hole 1. You had 6.');
  await captureScreen(page, 'scoring-overwritten');
});

test('a second tab takes over the queued scores of the first', async ({ openPhone, server }) => {
  const account = await createAccount(server, 'Alex');
  const { id } = await createRound([account, 'Sam']);
  const firstTab = await openPhone(account, `/round/${id}`);
  await expect(getSyncBadge(firstTab)).toHaveText('Synced');
  await enableAirplaneMode(firstTab);
  await enterHole(firstTab, 1, { Alex: 4, Sam: 5 });
  await expect(getSyncBadge(firstTab)).toHaveText('2 queued');

  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(`/round/${id}`);
  await tapButton(secondTab, 'Use this tab');
  await expect(getMatchStatus(secondTab)).toHaveText('Alex 1 UP thru 1');
  await expect(firstTab.getByRole('heading', { name: 'Open in another tab' })).toBeVisible();
});
