import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from './support/render-app';
import { createTestServices } from './support/services';

test('an invalid e-mail address is reported beside its field', async () => {
  renderApp(createTestServices(null));
  await fillField('E-mail', 'alex');
  await pressControl('Sign in');
  expect(await screen.findByText('Enter an e-mail address, like you@example.com.')).toBeOnTheScreen();
});

test('an unreachable server is reported', async () => {
  renderApp(createTestServices(null));
  await fillField('E-mail', 'alex@example.com');
  await fillField('Password', 'a long password');
  await pressControl('Sign in');
  expect(await screen.findByText(/Can't sign in right now/)).toBeOnTheScreen();
});
