import { parseSettings } from '../src/settings';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/golf',
  SESSION_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'golf@example.com',
};

test.each([
  [{ SESSION_SECRET: undefined }, 'SESSION_SECRET is required'],
  [{ SESSION_SECRET: 'short' }, 'SESSION_SECRET must have at least 32 characters'],
  [{ DATABASE_URL: 'localhost' }, 'DATABASE_URL must be a postgres:// URL'],
])('%j is refused', (overrides, expectedMessage) => {
  expect(() => parseSettings({ ...VALID_ENVIRONMENT, ...overrides })).toThrow(expectedMessage);
});

test('an empty variable takes its default', () => {
  expect(parseSettings({ ...VALID_ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
});
