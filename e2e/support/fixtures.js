import { expect, test as baseTest } from '@playwright/test';

import { createAccount } from './api';
import { openApp, openAppSignedIn } from './app';

function recordPageErrors(context, pageErrors) {
  context.on('weberror', webError => {
    const error = webError.error();
    pageErrors.push(error.stack || error.message);
  });
}

export const test = baseTest.extend({
  /** Uncaught errors and unhandled rejections on every device. Any entry fails the test. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  pageErrors: async ({}, provide) => {
    const pageErrors = [];
    await provide(pageErrors);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  context: async ({ context, pageErrors }, provide) => {
    recordPageErrors(context, pageErrors);
    await provide(context);
    await context.unrouteAll({ behavior: 'ignoreErrors' });
  },

  /** A new adult maker at level 1. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  account: async ({}, provide) => {
    await provide(await createAccount());
  },

  /** The test's `page`, with the app started and signed in as `account`. */
  signedInPage: async ({ page, account }, provide) => {
    await openAppSignedIn(page, account);
    await provide(page);
  },

  /** `openDevice(account?)` starts the app on another device with empty storage. */
  openDevice: async ({ browser, pageErrors }, provide) => {
    const contexts = [];
    await provide(async account => {
      const context = await browser.newContext();
      contexts.push(context);
      recordPageErrors(context, pageErrors);
      const page = await context.newPage();
      await (account ? openAppSignedIn(page, account) : openApp(page));
      return page;
    });
    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
  },
});

export { expect };
