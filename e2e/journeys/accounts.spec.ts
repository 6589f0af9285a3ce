import { createAccount } from '../../server/test/support/clients';
import { captureScreen, enableAirplaneMode, fillField, getVisibleText, openTab, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { confirmMailedCode, signUp } from '../support/sign-up';

const EMPTY_HOME_TITLE = 'Start your first round.';

async function signOut(page) {
  await openTab(page, 'Profile');
  await tapButton(page, 'Sign out');
}

test('check 1: a fresh install, signed in, shows the Home empty state and no rounds', async ({ openPhone, server }) => {
  const page = await openPhone(null);
  await signUp(page, server);
  await expect(page.getByRole('heading', { name: EMPTY_HOME_TITLE })).toBeVisible();
  await captureScreen(page, 'home-empty');
  await openTab(page, 'Rounds');
  await expect(page.getByRole('heading', { name: 'No rounds yet' })).toBeVisible();
});

test('signing in again restores the profile with its plus handicap', async ({ openPhone, server }) => {
  const page = await openPhone(null);
  const email = await signUp(page, server, { handicapIndex: '+2.1' });
  await signOut(page);
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', 'first password');
  await tapButton(page, 'Sign in');
  await openTab(page, 'Profile');
  await expect(getVisibleText(page, /^\+2\.1$/)).toBeVisible();
});

test('a forgotten password is reset with a mailed code', async ({ openPhone, server }) => {
  const page = await openPhone(null);
  const email = await signUp(page, server);
  await signOut(page);
  await tapButton(page, 'Forgot your password?');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'New password', 'second password');
  await tapButton(page, 'Send reset code');
  await confirmMailedCode(page, server, email);
  await expect(page.getByRole('heading', { name: EMPTY_HOME_TITLE })).toBeVisible();
});

test('sign-in without a connection says so and keeps what was typed', async ({ openPhone }) => {
  const page = await openPhone(null);
  await fillField(page, 'E-mail', 'alex@example.com');
  await fillField(page, 'Password', 'first password');
  await page.context().setOffline(true);
  await tapButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText("Can't sign in right now");
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue('alex@example.com');
});

test('a cached session continues offline', async ({ openPhone, server }) => {
  const page = await openPhone(await createAccount(server, 'Alex'));
  await expect(page.getByRole('heading', { name: EMPTY_HOME_TITLE })).toBeVisible();
  await enableAirplaneMode(page);
  await page.reload();
  await expect(page.getByRole('button', { name: 'New round' })).toBeVisible();
});

test('a refused token returns to sign-in', async ({ openPhone, server }) => {
  const account = await createAccount(server, 'Alex');
  await account.delete('/auth/session');
  const page = await openPhone(account);
  await expect(page.getByRole('alert')).toContainText('You were signed out');
});
