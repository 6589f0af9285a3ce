import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { purchases as browserPurchases } from '../browser/purchases';
import { NetworkError } from '../src/api/errors';
import { createLocalEntitlements, TEST_OFFER } from './support/purchases';
import { pressControl, renderApp } from './support/render-app';
import { createTestServices, createTestUser } from './support/services';

function renderPaywall({ user = createTestUser(), ...overrides } = {}) {
  const purchases = { createEntitlements: (context) => ({ ...createLocalEntitlements(context), ...overrides }) };
  renderApp(createTestServices(user, { purchases }), '/paywall');
}

test('the Paywall shows the store’s price and the trial terms', async () => {
  renderPaywall();
  expect(await screen.findByText('£29.99 a year')).toBeOnTheScreen();
  expect(screen.getByText('7 days free')).toBeOnTheScreen();
  expect(screen.getByText(/Charged by the test store when the trial ends/)).toBeOnTheScreen();
});

test('starting the trial returns to Profile with the Pro plan', async () => {
  renderApp(createTestServices(createTestUser()), '/profile');
  await pressControl('Get Pro');
  fireEvent.press(await screen.findByRole('button', { name: 'Start 7-day free trial' }));
  expect(await screen.findByText('Pro plan')).toBeOnTheScreen();
});

test('a former subscriber is not promised a trial', async () => {
  renderPaywall({ user: createTestUser({ proExpiresAt: '2020-01-01T00:00:00.000Z' }) });
  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(screen.queryByText(/trial|days free/)).toBeNull();
});

test.each([
  ['Terms of use', TEST_OFFER.termsUrl],
  ['Privacy policy', TEST_OFFER.privacyUrl],
])('%s opens %s', async (label, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderPaywall();
  await pressControl(label, 'link');
  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('a restore that finds nothing says so', async () => {
  renderPaywall();
  await pressControl('Restore purchases');
  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
});

test('a purchase that awaits approval says so', async () => {
  renderPaywall({ purchaseSubscription: async () => 'pending' });
  await pressControl('Start 7-day free trial');
  expect(await screen.findByText(/waiting for approval/)).toBeOnTheScreen();
});

test('an offer that failed to load can be loaded again', async () => {
  const getOffer = jest.fn().mockRejectedValue(new NetworkError());
  renderPaywall({ getOffer });
  await screen.findByText(/No connection/);
  getOffer.mockResolvedValue(TEST_OFFER);
  await pressControl('Try again');
  expect(await screen.findByText('£29.99 a year')).toBeOnTheScreen();
});

test('the browser app says where to subscribe', async () => {
  renderApp(createTestServices(createTestUser(), { purchases: browserPurchases }), '/paywall');
  expect(await screen.findByText('Subscribe on your phone')).toBeOnTheScreen();
});

test('the browser app honours a subscription', async () => {
  renderApp(createTestServices(createTestUser({ isPro: true }), { purchases: browserPurchases }), '/paywall');
  expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
});
