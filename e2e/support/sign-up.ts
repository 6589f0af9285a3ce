import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { captureScreen, fillField, tapButton } from './actions';

export async function confirmMailedCode(page, server, email) {
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await fillField(page, 'Code', server.mailbox.getLatestCode(email));
  await tapButton(page, 'Confirm');
}

/** Goes from the sign-in screen through first run. Returns the new account's e-mail address. */
export async function signUp(page, server, { displayName = 'Alex', handicapIndex = '12,4' } = {}) {
  const email = `${randomUUID()}@example.com`;
  await page.getByRole('radio', { name: 'Create account' }).click();
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', 'first password');
  await captureScreen(page, 'sign-up');
  await tapButton(page, 'Send my code');
  await confirmMailedCode(page, server, email);
  await fillField(page, 'Your name', displayName);
  await fillField(page, 'Username', `user_${email.slice(0, 8)}`);
  await fillField(page, 'Handicap index', handicapIndex);
  await captureScreen(page, 'first-run');
  await tapButton(page, 'Let’s play');
  return email;
}
