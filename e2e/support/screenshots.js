import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../artifacts/screenshots');

/** Longer than the app's transitions, which JavaScript drives and Playwright cannot skip. */
const TRANSITION_TIMEOUT_MS = 600;

/** Writes `artifacts/screenshots/<screen>--<state>.png` once fonts, images and motion settle. */
export async function captureScreenshot(page, screen, state) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForFunction(() =>
    [...document.images].every(image => image.complete),
  );
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${screen}--${state}.png`),
  });
}

const OTHER_VIEWPORTS = {
  'small-phone': { width: 360, height: 640 },
  tablet: { width: 820, height: 1180 },
};

/** `captureScreenshot` at the current size, on a small phone and on a tablet. */
export async function captureAllSizes(page, screen, state) {
  const initialViewport = page.viewportSize();
  await captureScreenshot(page, screen, state);
  for (const [name, viewport] of Object.entries(OTHER_VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await captureScreenshot(page, screen, `${state}-${name}`);
  }
  await page.setViewportSize(initialViewport);
}

/** Holds the requests that match `url`. The returned function answers them, and later ones, with 500. */
export async function holdThenFailRequests(page, url) {
  let failRequests;
  const failure = new Promise(resolve => {
    failRequests = resolve;
  });
  await page.route(url, async route => {
    await failure;
    await route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'internal_error', message: 'Please try again.' },
    });
  });
  return failRequests;
}

/** Answers the requests that match `url` with 409 and `error`, a `{ code, message }`. */
export function refuseRequests(page, url, error) {
  return page.route(url, route =>
    route.fulfill({
      status: 409,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: error,
    }),
  );
}
