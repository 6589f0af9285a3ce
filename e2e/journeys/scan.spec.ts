import { createAccount } from '../../server/test/support/clients';
import { searchCourses } from '../../server/test/support/courses';
import { drawCard, PLAIN_CARD } from '../../server/test/support/drawn-cards';
import { makeFriends } from '../../server/test/support/friends';
import { fetchSnapshot } from '../../server/test/support/rounds';
import { captureScreen, fillField, getVisibleText, openTab, tapButton } from '../support/actions';
import { getChromiumLaunchOptions } from '../support/chromium';
import { chooseBlankPhoto, choosePhoto, READING_TIMEOUT, tapKeys } from '../support/course-actions';
import { expect, test } from '../support/fixtures';
import { expectPoints, saveMatch, selectChoice } from '../support/round-actions';

// Chromium's synthetic camera, which a context may use only when it is granted the permission.
test.use({
  launchOptions: {
    ...getChromiumLaunchOptions(),
    args: ['--use-fake-device-for-media-stream', '--deny-permission-prompts'],
  },
});

async function scanPhoto(page, image) {
  await choosePhoto(page, image);
  await expect(getVisibleText(page, 'Card read')).toBeVisible(READING_TIMEOUT);
  await captureScreen(page, 'scan-read');
  await tapButton(page, 'Next: check the card');
}

/** Enters the paper's value in each doubtful or misread cell, and expects nine in ten to have been read correctly. */
async function reviewGrid(page, expectedColumns) {
  const cells = await page.getByRole('button', { name: /, hole \d+: / }).all();
  let misreadCount = 0;
  for (const [cellIndex, cell] of cells.entries()) {
    const expectedValue =
      expectedColumns[cellIndex % expectedColumns.length][Math.floor(cellIndex / expectedColumns.length)];
    const valueText = (await cell.getAttribute('aria-label')).split(': ')[1];
    if (valueText === String(expectedValue)) continue;
    if (parseInt(valueText) !== expectedValue) misreadCount++;
    await cell.click();
    await tapKeys(page, [expectedValue]);
  }
  expect(misreadCount).toBeLessThanOrEqual(cells.length / 10);
}

test('check 12: a denied camera is explained with a settings link', async ({ server, openPhone }) => {
  const page = await openPhone(await createAccount(server, 'Alex'), '/round/new');
  await tapButton(page, 'Add course by scan');
  await expect(getVisibleText(page, 'Camera access is turned off')).toBeVisible();
  await captureScreen(page, 'scan-denied');
  await tapButton(page, 'Open settings');
  await expect(getVisibleText(page, 'Set Camera to Allow')).toBeVisible();
});

test('journey: scan', async ({ server, openPhone }) => {
  test.slow();
  const { image, labels } = await drawCard(1, { ...PLAIN_CARD, playerCount: 2 });
  const ann = await createAccount(server, 'Ann Whitlock', { isPro: true, handicapIndex: 12.4 });
  const tom = await createAccount(server, 'Thomas Okafor', { handicapIndex: 18 });
  await makeFriends(ann, tom);

  const page = await openPhone(ann, '/round/new');
  await tapButton(page, 'Add course by scan');
  await scanPhoto(page, image);
  await captureScreen(page, 'scan-card');
  await reviewGrid(page, [labels.pars, labels.holeHandicaps]);
  await tapButton(page, 'Next: tees');
  await fillField(page, 'Course name', 'Heron Marsh');
  await captureScreen(page, 'scan-tees');
  await page.getByRole('checkbox', { name: /^Share with friends/ }).click();
  await tapButton(page, 'Save course');
  const expectedTees = labels.tees.map((tee) => ({ ...tee, pars: labels.pars, holeHandicaps: labels.holeHandicaps }));
  await expect.poll(() => searchCourses(tom, 'heron marsh')).toMatchObject([{ source: 'scan', tees: expectedTees }]);

  await page.goto('/');
  await openTab(page, 'Rounds');
  await tapButton(page, 'Upload a scorecard');
  await scanPhoto(page, image);
  await captureScreen(page, 'upload-scores');
  const expectedScores = labels.players.map((player) => player.scores);
  await reviewGrid(page, expectedScores);
  await tapButton(page, 'Next: course');
  await captureScreen(page, 'upload-course-choice');
  await tapButton(page, /^Find the course/);
  await tapButton(page, /^Heron Marsh/);
  await tapButton(page, 'Use this course');
  await page.getByLabel('Date played').fill('2024-06-01');
  await captureScreen(page, 'upload-course');
  await tapButton(page, 'Next: players');
  await captureScreen(page, 'upload-players');
  await tapButton(page, /^Who is Tom/i);
  await captureScreen(page, 'upload-person');
  await tapButton(page, /^Thomas Okafor/);
  await tapButton(page, 'Next: game');
  await tapButton(page, /^Singles/);
  await tapButton(page, /Change game/);
  await tapButton(page.getByRole('dialog'), /^Nassau/);
  await tapButton(page, 'Save match');
  await captureScreen(page, 'upload-game');
  await tapButton(page, 'See the result');

  await expect(page).toHaveURL(/\/result$/);
  await expect.poll(async () => (await tom.get(`/rivalries/${ann.id}`)).body.recentMeetings.length).toBeGreaterThan(0);
  await captureScreen(page, 'upload-result');
  const { round } = await fetchSnapshot(tom, page.url().split('/').at(-2));
  const savedScores = round.players.map(({ id }) => round.holes.map((hole) => round.scores[id][hole].gross));
  expect(savedScores).toEqual(expectedScores);
  expect(round).toMatchObject({ date: '2024-06-01', ending: null, matches: [{ format: 'nassau' }] });
});

test('a camera photo of something else gives the message and an empty grid that leads to a result', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await createAccount(server, 'Alex', { isPro: true }), '/upload', {
    permissions: ['camera'],
  });
  await tapButton(page, 'Take a photo');
  await expect(page.getByRole('button', { name: 'Capture' })).toBeEnabled();
  await captureScreen(page, 'scan-camera');
  await tapButton(page, 'Capture');
  await expect(getVisibleText(page, "Couldn't read this card — enter scores manually")).toBeVisible(READING_TIMEOUT);
  await expect(page.getByRole('button', { name: /: empty$/ })).toHaveCount(4 * 18);

  await tapButton(page, 'Row 1, hole 1: empty');
  await tapKeys(page, [5, 4]);
  await captureScreen(page, 'upload-unreadable');
  await tapButton(page, 'Row 2, hole 1: empty');
  await tapKeys(page, [6]);
  await tapButton(page, 'Hide the keypad');
  await tapButton(page, 'Next: course');
  await expect(getVisibleText(page, 'Enter a score, or X for a pick-up.')).toBeVisible();
  await tapKeys(page, ['Picked up']);
  await tapButton(page, 'Hide the keypad');
  await tapButton(page, 'Next: course');
  await tapButton(page, /^Find the course/);
  await tapButton(page, /^Gorse Point/);
  await tapButton(page, 'Next: players');
  await tapButton(page, /^Who is Row 1/);
  await tapButton(page, /^That’s me/);
  await tapButton(page, /^Who is Row 2/);
  await fillField(page, 'Name', 'Sam');
  await fillField(page, 'Handicap index', '0');
  await tapButton(page, 'Add guest');
  await tapButton(page, 'Next: game');
  await expect(getVisibleText(page, 'The scores stop after hole 2.')).toBeVisible();
  await tapButton(page, 'See the result');
  await expect(getVisibleText(page, /Alex wins/).first()).toBeVisible();
});

test('without a subscription, Upload scorecard leads to the Paywall', async ({ server, openPhone }) => {
  const page = await openPhone(await createAccount(server, 'Alex'), '/upload');
  await tapButton(page, 'Unlock with Pro');
  await expect(page).toHaveURL(/\/paywall$/);
});

test('an uploaded Wolf card asks for each hole’s pick, then gives the result', async ({ server, openPhone }) => {
  const names = ['Alex', 'Bo', 'Cy'];
  const page = await openPhone(await createAccount(server, 'Alex', { isPro: true }), '/upload');
  await chooseBlankPhoto(page);
  for (const [rowIndex, gross] of [4, 5, 5].entries()) {
    await tapButton(page, `Row ${rowIndex + 1}, hole 1: empty`);
    await tapKeys(page, Array(9).fill(gross));
  }
  await tapButton(page, 'Hide the keypad');
  await tapButton(page, 'Next: course');
  await tapButton(page, /^Find the course/);
  await tapButton(page, /^Gorse Point/);
  await tapButton(page, 'Next: players');
  await tapButton(page, /^Who is Row 1/);
  await tapButton(page, /^That’s me/);
  for (const rowNumber of [2, 3]) {
    await tapButton(page, new RegExp(`^Who is Row ${rowNumber}`));
    await fillField(page, 'Name', names[rowNumber - 1]);
    await fillField(page, 'Handicap index', '0');
    await tapButton(page, 'Add guest');
  }
  await tapButton(page, 'Next: game');
  await tapButton(page, /^Skins/);
  await tapButton(page, /Change game/);
  await tapButton(page.getByRole('dialog'), /^Wolf/);
  await saveMatch(page);
  await tapButton(page, 'Next: the wolf’s picks');

  for (let hole = 1; hole <= 9; hole++)
    await selectChoice(page, `${names[(hole - 1) % names.length]}’s pick on hole ${hole}`, 'Alone');
  await tapButton(page, 'See result');

  // Alex earns 12 and the others 3 each, and every pair settles its difference.
  await expectPoints(page, { Alex: '+18', Bo: '−9', Cy: '−9' });
});
