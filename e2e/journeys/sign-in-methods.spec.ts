import { randomUUID } from 'node:crypto';
import { createAccount } from '../../server/test/support/clients';
import { captureScreen, fillField, getVisibleText, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

async function submitCredentials(page, email, buttonLabel) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', 'a long password');
  await tapButton(page, buttonLabel);
}

test('an account made with Apple adds an e-mail and signs in from a browser', async ({ openPhone, server }) => {
  const account = await createAccount(server, 'Alex');
  await server.db('identities').insert({ provider: 'apple', subject: randomUUID(), user_id: account.id });
  const email = `${account.username}@example.com`;

  const page = await openPhone(account, '/profile');
  await tapButton(page, /^Add e-mail and password/);
  await submitCredentials(page, email, 'Send my code');
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await fillField(page, 'Code', server.mailbox.getLatestCode(email));
  await tapButton(page, 'Confirm');
  await expect(page.getByText(email, { exact: true })).toBeVisible();
  await captureScreen(page, 'sign-in-methods');

  const browserPage = await openPhone(null, '/profile');
  await submitCredentials(browserPage, email, 'Sign in');
  await expect(getVisibleText(browserPage, `@${account.username}`)).toBeVisible();
});
