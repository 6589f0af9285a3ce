import { readFile } from 'node:fs/promises';
import { subDays } from 'date-fns/subDays';
import { createAccount } from '../../server/test/support/clients';
import { createRound, finishRound, playSinglesHoles } from '../../server/test/support/rounds';
import { captureScreen, fillField, getVisibleText, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

let alex;

test.beforeEach(async ({ server }) => {
  alex = await createAccount(server, 'Alex');
});

test('one tap confirms an old handicap index', async ({ openPhone, server }) => {
  await server
    .db('users')
    .where('id', alex.id)
    .update({ handicap_updated_at: subDays(new Date(), 20) });
  const page = await openPhone(alex, '/profile');
  await expect(getVisibleText(page, 'Due a check')).toBeVisible();
  await tapButton(page, 'Still right');
  await expect(getVisibleText(page, 'Due a check')).toBeHidden();
});

test('a new handicap index is saved', async ({ openPhone }) => {
  const page = await openPhone(alex, '/profile');
  await tapButton(page, 'Update handicap index');
  await fillField(page, 'Handicap index', '+1,3');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, /^\+1\.3$/)).toBeVisible();
});

test('the reminder period is saved', async ({ openPhone }) => {
  const page = await openPhone(alex, '/profile');
  await page.getByRole('radio', { name: '30' }).click();
  await expect.poll(async () => (await alex.get('/me')).body.reminderDays).toBe(30);
});

test('the export downloads as a JSON file', async ({ openPhone }) => {
  const { id } = await createRound([alex, 'Pat']);
  const page = await openPhone(alex, '/profile');
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, /^Export my data/)]);
  const exportedData = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(exportedData).toMatchObject({ account: { id: alex.id }, rounds: [{ id }] });
});

test('a deleted account is signed out and is anonymous in the opponent’s result', async ({ openPhone, server }) => {
  const sam = await createAccount(server, 'Sam');
  const created = await createRound([alex, sam]);
  await playSinglesHoles(alex, created, 'AAAAAAAAAA');
  await finishRound(alex, created.id);

  const page = await openPhone(alex, '/profile');
  await tapButton(page, 'Delete account');
  await fillField(page, 'Type DELETE to confirm', 'delete');
  await captureScreen(page, 'delete-account');
  await tapButton(page, 'Delete my account');
  await expect(getVisibleText(page, 'Your account has been deleted')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Create account' })).toBeVisible();
  await expect(getVisibleText(await openPhone(sam), 'Former player wins 10&8')).toBeVisible();
});
