import { ApiError } from '@golf/core';
import { screen } from '@testing-library/react-native';
import { Button } from '../src/ui/button';
import { stubApi } from './support/api-stub';
import { pressControl, renderApp } from './support/render-app';
import { createTestServices, createTestUser } from './support/services';

const GOOGLE_ONLY_ROUTES = {
  'GET /social/providers': () => ['google'],
  'POST /social/nonce': () => ({ nonce: 'nonce', nonceHash: 'hash' }),
};
const EXPECTED_CREDENTIAL = { provider: 'google', idToken: 'token for hash', nonce: 'nonce' };

function createProviderClient(name) {
  return {
    Button: ({ onPress }) => <Button label={`Sign in with ${name}`} onPress={onPress} />,
    requestCredential: async (nonceHash) => ({ idToken: `token for ${nonceHash}` }),
  };
}

const socialSignIn = { apple: createProviderClient('Apple'), google: createProviderClient('Google') };

test('a provider that the server has not configured shows no button', async () => {
  stubApi(GOOGLE_ONLY_ROUTES);
  renderApp(createTestServices(null, { socialSignIn }));
  expect(await screen.findByText('Sign in with Google')).toBeOnTheScreen();
  expect(screen.queryByText('Sign in with Apple')).toBeNull();
});

test('a device without providers says how to sign in there', async () => {
  stubApi(GOOGLE_ONLY_ROUTES);
  renderApp(createTestServices(null));
  expect(await screen.findByText(/Joined with Google\? Add an e-mail and password/)).toBeOnTheScreen();
});

test('a first sign-in sends the credential and leads to the first-run form', async () => {
  const handleSignIn = jest.fn(() => ({ token: 'session', user: createTestUser({ username: null }) }));
  stubApi({ ...GOOGLE_ONLY_ROUTES, 'POST /social/session': handleSignIn });
  renderApp(createTestServices(null, { socialSignIn }));
  await pressControl('Sign in with Google');
  expect(await screen.findByText('Introduce yourself')).toBeOnTheScreen();
  expect(handleSignIn).toHaveBeenCalledWith(EXPECTED_CREDENTIAL);
});

test('a refused credential is reported', async () => {
  stubApi({ ...GOOGLE_ONLY_ROUTES, 'POST /social/session': () => Promise.reject(new ApiError('invalid', 'Refused.')) });
  renderApp(createTestServices(null, { socialSignIn }));
  await pressControl('Sign in with Google');
  expect(await screen.findByText('Refused.')).toBeOnTheScreen();
});

test('a provider is linked from Profile', async () => {
  const handleLink = jest.fn(() => ({ email: 'alex@example.com', providers: ['google'] }));
  stubApi({
    ...GOOGLE_ONLY_ROUTES,
    'GET /social/identities': () => ({ email: 'alex@example.com', providers: [] }),
    'POST /social/identities': handleLink,
  });
  renderApp(createTestServices(createTestUser(), { socialSignIn }), '/profile');
  await pressControl('Link Google');
  expect(await screen.findByRole('button', { name: 'Unlink Google' })).toBeOnTheScreen();
  expect(handleLink).toHaveBeenCalledWith(EXPECTED_CREDENTIAL);
});
