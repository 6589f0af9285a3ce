import { createRange } from '@golf/core';
import { createAccount } from '../../server/test/support/clients';
import { createRound, NEUTRAL_COURSE, playSinglesHoles } from '../../server/test/support/rounds';
import {
  captureScreen,
  disableAirplaneMode,
  enableAirplaneMode,
  fillField,
  readSheetLink,
  tapButton,
} from '../support/actions';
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

test('check 2: index 10.0 on slope 130, rating 72.0 and par 72 shows course handicap 12', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone(await createAccount(server, 'Alex', { handicapIndex: 10 }));
  await pickCourseAndTee(page, 'Pine Hollow', 'Blue');
  await expect(
    page.getByRole('button', { name: /^Alex/ }).getByRole('img', { name: 'Course handicap 12' }),
  ).toBeVisible();
});

test('check 3: 12 against 4 off the low gets dots on hole handicaps 1 to 8 only', async ({ openPhone, server }) => {
  const page = await openPhone(await createAccount(server, 'Alex', { handicapIndex: 12 }));
  await pickCourseAndTee(page, 'Gorse Point', 'White');
  await addGuest(page, 'Sam', '4');
  await captureScreen(page, 'setup-players');
  await startSinglesMatch(page);
  await tapButton(page, 'Scorecard');

  const expectedLabels = createRange(1, 18)
    .filter((hole) => NEUTRAL_COURSE.tees[0].holeHandicaps[hole - 1] <= 8)
    .map((hole) => `Alex, hole ${hole}: no score, gets 1 stroke`);
  const dottedCells = page.getByTestId('scorecard').getByRole('img', { name: /stroke/ });
  await expect
    .poll(() => dottedCells.evaluateAll((cells) => cells.map((cell) => cell.ariaLabel)))
    .toEqual(expectedLabels);
});

test('check 4: 4 up after 14 is dormie, and a halved 15th wins 4&3', async ({ openPhone, server }) => {
  const page = await openPhone(await createAccount(server, 'A'));
  await pickCourseAndTee(page, 'Gorse Point', 'White');
  await addGuest(page, 'B', '0');
  await startSinglesMatch(page);
  for (const hole of createRange(1, 14)) await enterHole(page, hole, { A: 4, B: hole <= 4 ? 5 : 4 });
  await expect(getMatchStatus(page)).toHaveText('A 4 UP thru 14');
  await expect(page.getByTestId('match-banner')).toContainText('Dormie');

  await enterHole(page, 15, { A: 4, B: 4 });
  await expect(getMatchStatus(page)).toHaveText('A wins 4&3');
  await expect(page.getByTestId('match-banner')).toContainText('Final');
});

test('check 6: three holes scored in airplane mode reach a second phone within 10 s of reconnecting', async ({
  openPhone,
  server,
}) => {
  const accounts = [await createAccount(server, 'Alex'), await createAccount(server, 'Sam')];
  const { id } = await createRound(accounts);
  const [firstPage, secondPage] = await Promise.all(accounts.map((account) => openPhone(account, `/round/${id}`)));
  await expect(getSyncBadge(firstPage)).toHaveText('Synced');

  await enableAirplaneMode(firstPage);
  for (const hole of [1, 2, 3]) await enterHole(firstPage, hole, { Alex: 4, Sam: 5 });
  await expect(getSyncBadge(firstPage)).toHaveText('6 queued');
  await expect(getMatchStatus(secondPage)).toHaveText('Not started');

  await disableAirplaneMode(firstPage);
  await expect(getMatchStatus(secondPage)).toHaveText('Alex 3 UP thru 3', { timeout: 10_000 });
  await expect(getSyncBadge(firstPage)).toHaveText('Synced');
});

test('check 7: a spectator without an account follows live scores with no edit controls', async ({
  openPhone,
  server,
}) => {
  const owner = await createAccount(server, 'Alex');
  const created = await createRound([owner, 'Sam']);
  const page = await openPhone(null);
  await tapButton(page, 'Follow with a code');
  await fillField(page, 'Follow code', created.followCode.toLowerCase());
  await tapButton(page, 'Follow');
  await expect(getMatchStatus(page)).toHaveText('Not started');

  await playSinglesHoles(owner, created, 'B=BAB=B');
  await expect(getMatchStatus(page)).toHaveText('Sam 3 UP thru 7');
  await expect(page.getByRole('img', { name: 'Alex, hole 1: 5' })).toBeVisible();
  await expect(
    page.getByRole('radio', { name: /on hole/ }).or(page.getByRole('button', { name: /Undo|Edit|menu/ })),
  ).toHaveCount(0);
  await captureScreen(page, 'follow');
});

test('an account that opens the invitation link joins during set-up and sees the round start', async ({
  openPhone,
  server,
}) => {
  const ownerPage = await openPhone(await createAccount(server, 'Alex'));
  await pickCourseAndTee(ownerPage, 'Pine Hollow', 'White');
  await tapButton(ownerPage, 'Invite');
  const invitedPage = await openPhone(await createAccount(server, 'Sam'), await readSheetLink(ownerPage));
  await tapButton(invitedPage, 'Join as a new player');
  await expect(ownerPage.getByRole('button', { name: /^Sam/ })).toBeVisible();

  await startSinglesMatch(ownerPage);
  await enterHole(invitedPage, 1, { Alex: 5, Sam: 4 });
  await expect(getMatchStatus(ownerPage)).toHaveText('Sam 1 UP thru 1');
});

test('a foursome’s hole takes four taps and then moves on', async ({ openPhone, server }) => {
  const owner = await createAccount(server, 'Alex', { handicapIndex: 14 });
  const { id } = await createRound([owner, 'Sam', 'Priya', 'Dan']);
  const page = await openPhone(owner, `/round/${id}`);
  await enterHole(page, 1, { Alex: 4, Sam: 5, Priya: 3 });
  await captureScreen(page, 'scoring-foursome');
  await expect(page.getByRole('radio', { name: 'Dan: 6 on hole 1' })).toBeInViewport({ ratio: 1 });
  await enterScore(page, 'Dan', 1, 6);
  await expect(page.getByRole('heading', { name: 'Hole 2' })).toBeVisible();
});

test('Undo takes back the last score and returns to its hole', async ({ openPhone, server }) => {
  const owner = await createAccount(server, 'Alex');
  const page = await openPhone(owner, `/round/${(await createRound([owner, 'Sam'])).id}`);
  await enterHole(page, 1, { Alex: 4, Sam: 11 });
  await expect(page.getByRole('heading', { name: 'Hole 2' })).toBeVisible();
  await tapButton(page, 'Undo');
  await expect(page.getByRole('heading', { name: 'Hole 1' })).toBeVisible();
  await expect(page.getByTestId('match-banner')).toContainText('Waiting for Sam on 1');
});

test('without a socket, scores arrive by polling', async ({ openPhone, server }) => {
  const owner = await createAccount(server, 'Alex');
  const created = await createRound([owner, 'Sam']);
  const page = await openPhone(owner);
  await page.routeWebSocket('**/api/socket', (socket) => socket.close());
  await page.goto(`/round/${created.id}/score`);
  await expect(getMatchStatus(page)).toHaveText('Not started');
  await playSinglesHoles(owner, created, 'A');
  await expect(getMatchStatus(page)).toHaveText('Alex 1 UP thru 1', { timeout: 30_000 });
});
