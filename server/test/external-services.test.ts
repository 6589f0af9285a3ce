import { pino } from 'pino';
import { createExternalServices } from '../src/external-services';
import { parseSettings } from '../src/settings';

const BASE_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/golf',
  SESSION_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'golf@example.com',
};

function createServices(environment) {
  return createExternalServices(parseSettings({ ...BASE_ENVIRONMENT, ...environment }), pino());
}

test('no store exists unless the settings name it', () => {
  expect([...createServices({}).stores.keys()]).toEqual([]);
});

test('no identity provider exists unless the settings name it', () => {
  expect(createServices({}).identityProviders).toEqual({ apple: null, google: null });
});

test('a partly configured service is refused with the names of its missing settings', () => {
  expect(() => createServices({ GOOGLE_SIGN_IN_CLIENT_IDS: 'id' })).toThrow('also needs GOOGLE_SIGN_IN_KEYS_URL');
});

test.each(['Xcode', 'LocalTesting', 'Production,Xcode'])('the App Store environment %s is refused', (name) => {
  expect(() => createServices({ APP_STORE_ENVIRONMENTS: name })).toThrow('must be Production or Sandbox');
});
