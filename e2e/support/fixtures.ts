import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '../../server/test/support/test-server';

const PHONE_OPTIONS = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-GB' };

export const test = baseTest.extend({
  /** The real server with the exported dev entry, on a database of its own for each worker. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provideFixture) => {
      const server = await startTestServer({ browserAppDirectory: path.resolve('app/dev/dist') });
      await provideFixture(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens `appPath` in a new browser context, signed in as `account` unless it is null. An uncaught error fails the test. */
  openPhone: async ({ browser, server }, provideFixture) => {
    const contexts = [];
    const pageErrors = [];
    await provideFixture(async (account, appPath = '/', contextOptions = {}) => {
      const localStorage = account ? [{ name: 'session', value: JSON.stringify(account.session) }] : [];
      const storageState = { cookies: [], origins: [{ origin: contextOptions.baseURL ?? server.url, localStorage }] };
      const context = await browser.newContext({
        ...PHONE_OPTIONS,
        baseURL: server.url,
        storageState,
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
      const page = await context.newPage();
      await page.goto(appPath);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
