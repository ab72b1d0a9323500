import { expect } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './environment';

const APP_URL = `${PREVIEW_URL}/app.html?apiUrl=${encodeURIComponent(API_URL)}`;

/** Starts the app on this device, with whatever session and files the device already holds. */
export async function openApp(page) {
  await page.goto(APP_URL);
  // With an earlier history entry, Chromium treats a long rightward drag as "go back".
  const session = await page.context().newCDPSession(page);
  await session.send('Page.resetNavigationHistory');
  await session.detach();
}

/** Starts the app signed in as `account`, without going through the sign-in form. */
export async function openAppSignedIn(page, { email, password }) {
  await openApp(page);
  await page.waitForFunction(() => window.shapeshorePreview);
  const reloaded = page.waitForEvent('load', { timeout: 60_000 });
  // The call reloads the page, so its promise cannot be awaited from outside the page.
  await page.evaluate(
    credentials => {
      window.shapeshorePreview.signIn(credentials);
    },
    { email, password },
  );
  await reloaded;
}

const isPreviewUrl = url => url.origin === new URL(PREVIEW_URL).origin;

/**
 * Puts the device in aeroplane mode. The app's own files are still served, as they are on a
 * phone, so `page.reload()` is a cold start without a network.
 */
export async function goOffline(page) {
  const context = page.context();
  // A page served by route.fulfill counts as public, and Chromium blocks its calls to loopback.
  await context.grantPermissions(['local-network-access']);
  await context.route(isPreviewUrl, async route => {
    await route.fulfill({ response: await route.fetch() });
  });
  await context.setOffline(true);
}

export async function goOnline(page) {
  const context = page.context();
  await context.setOffline(false);
  await context.unroute(isPreviewUrl);
}

/** Waits until the query cache's file holds `text`. It is written after the screen has updated. */
export async function waitUntilCached(page, text) {
  const readQueryCache = () =>
    page.evaluate(async () => {
      const getResult = request =>
        new Promise(resolve => {
          request.onsuccess = () => resolve(request.result);
        });
      const database = await getResult(indexedDB.open('shapeshore-files'));
      const store = database.transaction('entries').objectStore('entries');
      const paths = await getResult(store.getAllKeys());
      const files = await Promise.all(
        paths
          .filter(path => path.includes('/queryCache/'))
          .map(path => getResult(store.get(path))),
      );
      database.close();
      return files.map(bytes => new TextDecoder().decode(bytes)).join();
    });
  await expect
    .poll(async () => (await readQueryCache()).includes(text))
    .toBe(true);
}
