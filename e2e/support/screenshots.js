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
