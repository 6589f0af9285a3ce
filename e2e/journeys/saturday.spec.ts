import { createAccount } from '../../server/test/support/clients';
import { makeFriends } from '../../server/test/support/friends';
import { captureScreen, getVisibleText, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  addGuest,
  enterHole,
  enterScore,
  expectPoints,
  getMatchStatus,
  getSyncBadge,
  pickFormat,
  saveMatch,
  selectChoice,
  selectMenuItem,
  startRound,
} from '../support/round-actions';

/** Each row is the hole, then the scores of Alex, Sam, Priya and Dan. Alex's 5 on the 11th is a typo for 3. */
const CARD = [
  [10, 5, 4, 6, 6],
  [11, 5, 4, 4, 4],
  [12, 6, 5, 7, 5],
  [13, 6, 4, 5, 'X'],
  [14, 5, 3, 5, 5],
  [15, 4, 3, 3, 4],
  [16, 5, 5, 4, 5],
  [17, 5, 5, 7, 6],
  [18, 5, 4, 5, 4],
  [1, 5, 4, 5, 5],
  [2, 7, 6, 6, 7],
  [3, 4, 4, 4, 3],
  [4, 5, 4, 6, 5],
  [5, 5, 5, 5, 4],
  [6, 3, 3, 4, 3],
];
const FINAL_POINTS = { Priya: '+6', Sam: '0', Alex: '−3', Dan: '−3' };

async function enterRows(page, rows) {
  for (const [hole, Alex, Sam, Priya, Dan] of rows) await enterHole(page, hole, { Alex, Sam, Priya, Dan });
}

test('journey: saturday', async ({ openPhone, server }) => {
  const alex = await createAccount(server, 'Alex', { handicapIndex: 12.4 });
  const sam = await createAccount(server, 'Sam', { handicapIndex: 6 });
  const priya = await createAccount(server, 'Priya', { handicapIndex: 20.2 });
  for (const friend of [sam, priya]) await makeFriends(alex, friend);
  const page = await openPhone(alex);

  await test.step('four players start on the 10th, one a guest and one on forward tees', async () => {
    await tapButton(page, 'New round');
    await tapButton(page, /^Pine Hollow/);
    await page.getByRole('radio', { name: /^White/ }).click();
    await tapButton(page, 'Start on hole 1');
    await selectChoice(page, 'Starting hole', 'Hole 10');
    await captureScreen(page, 'saturday-tee');
    await tapButton(page, 'Next: players');
    for (const name of ['Sam', 'Priya']) await tapButton(page, new RegExp(`^${name} Friend`));
    await addGuest(page, 'Dan', '9.5');
    await tapButton(page, /^Priya Index/);
    await selectChoice(page, 'Tee', 'Red');
    await tapButton(page, 'Save player');
    await tapButton(page, 'Next: matches');
  });

  await test.step('they play a Nassau on automatic presses, skins and a side singles', async () => {
    await pickFormat(page, 'Nassau');
    await tapButton(page, /^House rules/);
    await selectChoice(page, 'Presses', 'Automatic');
    await saveMatch(page);
    await pickFormat(page, 'Skins');
    await saveMatch(page);
    await pickFormat(page, 'Singles');
    await page.getByRole('checkbox', { name: 'Dan: Blue' }).click();
    await tapButton(page, /^House rules/);
    await selectChoice(page, 'This match is', 'A side match');
    await saveMatch(page);
    await expect(getVisibleText(page, 'Alex gets 6 strokes · Priya gets 9 strokes · Dan gets 3 strokes')).toBeVisible();
    await startRound(page);
  });

  await test.step('a typo is corrected three holes later', async () => {
    await enterRows(page, CARD.slice(0, 5));
    await expect(page.getByRole('heading', { name: 'Hole 15' })).toBeVisible();
    await expect(getMatchStatus(page)).toHaveText('Alex & Sam 2 UP thru 5');
    await tapButton(page, 'Go to a hole');
    await selectChoice(page, 'Hole', 'Hole 11');
    await enterScore(page, 'Alex', 11, 3);
    await expect(getMatchStatus(page)).toHaveText('Alex & Sam 3 UP thru 5');
    await tapButton(page, 'Go to a hole');
    await selectChoice(page, 'Hole', 'Hole 15');
  });

  await test.step('rain ends it after 15', async () => {
    await enterRows(page, CARD.slice(5));
    await expect(page.getByRole('heading', { name: 'Hole 7' })).toBeVisible();
    await captureScreen(page, 'saturday-scoring');
    await selectMenuItem(page, 'End early');
    await captureScreen(page, 'saturday-end');
    await tapButton(page, 'End round');
    await expect(page.getByRole('heading', { name: 'Priya wins with +6 points' })).toBeVisible();
    await expectPoints(page, FINAL_POINTS);
    await captureScreen(page, 'saturday-result');
  });

  await test.step('the points open into games, bets and holes', async () => {
    const pointsTable = page.getByTestId('points-table');
    for (const name of [/^Priya/, /^Nassau/, /^Back automatic press from 4/]) await tapButton(pointsTable, name);
    await expect(pointsTable).toContainText('Dan’s 4 beat 5');
    await captureScreen(page, 'saturday-points');
  });

  await test.step('a friend’s phone shows the same result', async () => {
    await expect(getSyncBadge(page)).toHaveText('Synced');
    await expectPoints(await openPhone(sam, page.url()), FINAL_POINTS);
  });

  await test.step('Play again restarts it at current handicaps', async () => {
    await priya.put('/me', { username: priya.username, displayName: 'Priya', handicapIndex: 18 });
    const nextPage = await openPhone(alex);
    await expect(nextPage.getByRole('heading', { name: 'Recent groups' })).toBeVisible();
    await captureScreen(nextPage, 'saturday-home');
    await tapButton(nextPage, /^Play again/);
    await expect(nextPage.getByRole('heading', { name: 'Hole 10' })).toBeVisible();
    await expect(getMatchStatus(nextPage)).toHaveText('Not started');
    await expect(nextPage.getByTestId('match-row')).toHaveCount(2);
    await expect(nextPage.getByRole('heading', { name: 'Head to head' })).toBeVisible();
    await selectMenuItem(nextPage, 'Edit round');
    await expect(nextPage.getByRole('button', { name: /^Priya Index 18.0 · Red/ })).toBeVisible();
    await expect(
      nextPage.getByRole('button', { name: /^Nassau: Alex & Sam v Priya & Dan.*Automatic presses/ }),
    ).toBeVisible();
  });
});
