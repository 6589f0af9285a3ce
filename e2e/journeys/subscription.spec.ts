import { createAccount } from '../../server/test/support/clients';
import { captureScreen, enableAirplaneMode, getVisibleText, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { lapseSubscription, startTrial } from '../support/subscription-actions';

async function openProfileOnTrial(openPhone, server) {
  const account = await createAccount(server, 'Alex');
  const page = await openPhone(account, '/profile');
  await tapButton(page, 'Get Pro');
  await expect(getVisibleText(page, '$39.99 a year')).toBeVisible();
  await captureScreen(page, 'paywall');
  await startTrial(page);
  await expect(getVisibleText(page, /^Free trial until/)).toBeVisible();
  return { account, page };
}

test('a trial started on one phone is honoured on another', async ({ openPhone, server }) => {
  const { account, page } = await openProfileOnTrial(openPhone, server);
  await captureScreen(page, 'profile-trial');
  const secondPage = await openPhone(account, '/paywall');
  await expect(getVisibleText(secondPage, 'You have Pro')).toBeVisible();
  await captureScreen(secondPage, 'paywall-pro');
});

test('the last known entitlement holds without a connection', async ({ openPhone, server }) => {
  const { page } = await openProfileOnTrial(openPhone, server);
  await enableAirplaneMode(page);
  await page.reload();
  await expect(getVisibleText(page, 'Pro plan')).toBeVisible();
});

test('restoring does not revive a lapsed trial', async ({ openPhone, server }) => {
  const { page } = await openProfileOnTrial(openPhone, server);
  await lapseSubscription(page);
  await tapButton(page, 'Get Pro');
  await tapButton(page, 'Restore purchases');
  await expect(getVisibleText(page, /no active subscription/)).toBeVisible();
  await captureScreen(page, 'paywall-lapsed');
});

test('a lapsed subscriber can subscribe again, without a trial', async ({ openPhone, server }) => {
  const { page } = await openProfileOnTrial(openPhone, server);
  await lapseSubscription(page);
  await tapButton(page, 'Get Pro');
  await tapButton(page, 'Subscribe');
  await expect(getVisibleText(page, /^Renews .* through/)).toBeVisible();
});
