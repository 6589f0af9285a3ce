import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { createAccount } from '../../server/test/support/clients';
import { playSinglesMatch } from '../../server/test/support/matches';
import { createRound } from '../../server/test/support/rounds';
import { captureScreen, getVisibleText, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { befriendThroughScreens, openPerson } from '../support/friend-actions';
import { enterHole, getMatchStatus } from '../support/round-actions';
import { startTrial } from '../support/subscription-actions';

const FIRST_SIDE_ROUT = 'AAAAAA============';
const FIRST_SIDE_COMEBACK = 'BBB======AAA=====A';
const SECOND_SIDE_WIN = 'BB================';

function getRecord(page, opponentName, record) {
  return page.getByRole('img', { name: `Against ${opponentName}: ${record}.` });
}

test('journey: rivals', async ({ server, openPhone }) => {
  const ann = await createAccount(server, 'Ann', { isPro: true });
  const ben = await createAccount(server, 'Ben');
  const annPage = await openPhone(ann);
  const benPage = await openPhone(ben);
  const story = annPage.getByRole('article');
  await befriendThroughScreens(annPage, ann, benPage, ben);

  const rout = await playSinglesMatch([ann, ben], FIRST_SIDE_ROUT);
  await playSinglesMatch([ann, ben], SECOND_SIDE_WIN);
  const comeback = await playSinglesMatch([ann, ben], FIRST_SIDE_COMEBACK);

  await test.step('both sides see the same record', async () => {
    await openPerson(annPage, 'Ben');
    await openPerson(benPage, 'Ann');
    await expect(getRecord(annPage, 'Ben', 'won 2, lost 1, halved 0')).toBeVisible();
    await expect(getRecord(benPage, 'Ann', 'won 1, lost 2, halved 0')).toBeVisible();
    await captureScreen(annPage, 'rivalry');
  });

  await test.step('a meeting opens its round, with the story and the head-to-head', async () => {
    await tapButton(annPage, /^Won 1 UP/);
    await expect(story).toContainText('3 down');
    await expect(story).toContainText('The win put Ann ahead of Ben in their rivalry, 2–1.');
    await expect(getRecord(annPage, 'Ben', 'won 2, lost 1, halved 0')).toBeVisible();
    await captureScreen(annPage, 'story');
  });

  await test.step('a correction rewrites the story and the record', async () => {
    await tapButton(annPage, 'Edit scores');
    await enterHole(annPage, 18, { Ben: 3 });
    await expect(getMatchStatus(annPage)).toHaveText('Ben wins 1 UP');
    await annPage.goto(`/round/${comeback.id}/result`);
    await expect(story).toContainText('The win put Ben ahead of Ann in their rivalry, 2–1.');
    await expect(getRecord(annPage, 'Ben', 'won 1, lost 2, halved 0')).toBeVisible();
  });

  await test.step('deleting an earlier round changes the record and the later story', async () => {
    await annPage.goto(`/round/${rout.id}/result`);
    await tapButton(annPage, 'Round menu');
    await tapButton(annPage, 'Delete round');
    await tapButton(annPage, 'Delete');
    await expect(annPage).not.toHaveURL(new RegExp(rout.id));

    await benPage.reload();
    await expect(getRecord(benPage, 'Ann', 'won 2, lost 0, halved 0')).toBeVisible();
    await annPage.goto(`/round/${comeback.id}/result`);
    await expect(story).toContainText('Ben moved further ahead of Ann in their rivalry, 2–0.');
  });

  await test.step('the share card downloads as a PNG', async () => {
    await tapButton(annPage, 'Share card');
    const [download] = await Promise.all([annPage.waitForEvent('download'), tapButton(annPage, 'Share image')]);
    const image = sharp(await readFile(await download.path()));
    expect(await image.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1350 });
    const resultBandPixel = await image.extract({ left: 10, top: 360, width: 1, height: 1 }).raw().toBuffer();
    expect(resultBandPixel.toString('hex'), 'the winner’s colour').toBe('0b4fd1ff');
  });
});

test('a free player sees a story’s headline, and reads the rest after starting the trial', async ({
  server,
  openPhone,
}) => {
  const ann = await createAccount(server, 'Ann');
  const round = await playSinglesMatch([ann, 'Ben'], FIRST_SIDE_COMEBACK);
  const page = await openPhone(ann, `/round/${round.id}/result`);

  await tapButton(page, 'Read the story with Pro');
  await startTrial(page);

  await expect(page.getByRole('article')).toContainText('3 down');
});

test('the win chance moves after a hole', async ({ server, openPhone }) => {
  const ann = await createAccount(server, 'Ann');
  const round = await createRound([ann, 'Ben']);
  const page = await openPhone(ann, `/round/${round.id}/score`);
  await expect(page.getByRole('img', { name: 'Win chance: even' })).toBeVisible();

  await enterHole(page, 1, { Ann: 4, Ben: 5 });

  await expect(page.getByRole('img', { name: /^Win chance: Ann 6\d%$/ })).toBeVisible();
});

test('the first tee shows the record and the strokes that would even a lopsided run', async ({ server, openPhone }) => {
  const ann = await createAccount(server, 'Ann');
  const ben = await createAccount(server, 'Ben');
  for (const holeWinners of [FIRST_SIDE_ROUT, FIRST_SIDE_ROUT, FIRST_SIDE_COMEBACK])
    await playSinglesMatch([ann, ben], holeWinners);
  const round = await createRound([ann, ben], { isStarted: false });
  const page = await openPhone(ann, `/round/${round.id}/setup`);

  await tapButton(page, 'Next: matches');
  await tapButton(page, 'Next: review');

  await expect(getRecord(page, 'Ben', 'won 3, lost 0, halved 0')).toBeVisible();
  await expect(getVisibleText(page, 'Offer Ben 4 more strokes')).toBeVisible();
  await captureScreen(page, 'first-tee-record');
});
