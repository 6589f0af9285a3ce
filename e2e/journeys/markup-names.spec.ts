import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import sharp from 'sharp';
import { createAccount } from '../../server/test/support/clients';
import { addMembers, createEvent, planRound, startPlannedRound } from '../../server/test/support/events';
import { playSinglesHoles } from '../../server/test/support/rounds';
import { getVisibleText, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

const MARKUP_NAME = '<img/src=x/onerror=run()>$&';
const FORMULA_NAME = '=HYPERLINK("x";"y"),1';
const EVENT_NAME = '<script>run()</script> &amp; Cup';

test('journey: names with markup and formulas stay text', async ({ server, openPhone }) => {
  const organizer = await createAccount(server, MARKUP_NAME, { isPro: true });
  const member = await createAccount(server, FORMULA_NAME);
  const emptyEvent = await addMembers(organizer, await createEvent(organizer, { name: EVENT_NAME }), [member]);
  const event = await planRound(organizer, emptyEvent, { lineups: [[[MARKUP_NAME], [FORMULA_NAME]]] });
  const round = await startPlannedRound(organizer, event);
  await playSinglesHoles(organizer, round, 'AAAAAAAAAA');
  const page = await openPhone(member);

  for (const [appPath, expectedText] of [
    ['/inbox', MARKUP_NAME],
    [`/event/${event.id}`, EVENT_NAME],
    [`/tv/${event.followCode}`, EVENT_NAME],
    [`/friend/${organizer.id}`, MARKUP_NAME],
    [`/follow/${round.followCode}`, MARKUP_NAME],
    [`/round/${round.id}/result`, MARKUP_NAME],
  ]) {
    await test.step(`on ${appPath}`, async () => {
      await page.goto(appPath);
      await expect(getVisibleText(page, expectedText).first()).toBeVisible();
      await expect(page.locator('img[src^="x"]')).toHaveCount(0);
    });
  }

  await test.step('in the story', async () => {
    await expect(page.getByRole('article')).toContainText(MARKUP_NAME);
    await expect(page.getByRole('article')).toContainText(FORMULA_NAME);
  });

  await test.step('on the share card', async () => {
    await tapButton(page, 'Share card');
    await expect(page.getByRole('img', { name: /^Card:/ })).toContainText(MARKUP_NAME);
    const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Share image')]);
    expect((await sharp(await readFile(await download.path())).metadata()).format).toBe('png');
  });

  await test.step('in CSV files', async () => {
    for (const feature of ['standings', 'expenses']) {
      const cells = parse((await member.get(`/${feature}/${event.id}/csv`)).body.csv, { bom: true }).flat();
      expect(cells).toEqual(expect.arrayContaining([MARKUP_NAME, `'${FORMULA_NAME}`]));
      expect(cells).not.toContain(FORMULA_NAME);
    }
  });

  await test.step('mail is plain text and holds no name', async () => {
    await organizer.post('/auth/code', { email: 'markup@example.com', purpose: 'signUp' });
    expect(server.mailbox.getLatestMail('markup@example.com')).toMatchObject({
      html: false,
      text: expect.not.stringContaining('<'),
    });
  });
});
