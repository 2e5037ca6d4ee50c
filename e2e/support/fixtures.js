import { test as baseTest, expect } from '@playwright/test';

import { startSession, waitForApp } from './app';
import { Backend } from './Backend';
import { shareMediaQueryLists } from './colorScheme';
import { installOfflineSwitch } from './network';

const METRO_SOCKET_PATTERN = /\/(hot|message)$/;

/** Runs in the page. The exported preview reads the variable at run time. */
function setApiUrl(apiUrl) {
  window.process = { env: { EXPO_PUBLIC_API_URL: apiUrl } };
}

export const test = baseTest.extend({
  async backend({ request }, provideFixture) {
    await provideFixture(new Backend(request));
  },

  /** Each call is a new phone. Other options go to `browser.newContext`, such as `timezoneId`. */
  async openApp({ browser }, provideFixture) {
    const contexts = [];
    const pageErrors = [];

    await provideFixture(
      async ({ account, link, hasTools, ...contextOptions } = {}) => {
        const context = await browser.newContext(contextOptions);
        contexts.push(context);
        await context.addInitScript(setApiUrl, process.env.E2E_API_URL);
        await installOfflineSwitch(context);
        await shareMediaQueryLists(context);
        // Under `npm run dev`, saving any file would otherwise reload the page during a test.
        await context.routeWebSocket(METRO_SOCKET_PATTERN, () => {});

        const page = await context.newPage();
        page.on('pageerror', (error) => pageErrors.push(error.stack));
        const query = new URLSearchParams({
          tools: hasTools ? 'on' : 'off',
          ...(link && { link }),
        });
        await page.goto(`${process.env.E2E_APP_URL}/?${query}`);
        expect(pageErrors, 'uncaught errors at startup').toEqual([]);
        await waitForApp(page);
        if (account) {
          await startSession(page, account);
        }
        return page;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
