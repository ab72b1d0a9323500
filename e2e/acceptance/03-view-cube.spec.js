import { dragFinger, expect, getPoint, test } from '../support';
import {
  expectView,
  getSizeChip,
  getViewCube,
  startNewDesign,
  tapCubeFace,
} from '../support/editor';

/** Software rendering adds frame time. Jest checks the 300 ms against a fake clock. */
const MAX_TURN_DURATION_MS = 1500;

/** Records the time from the next release on the cube until its view changes. */
function recordTurnDuration(cube) {
  return cube.evaluate(element => {
    let releaseTimeMs;
    element.addEventListener(
      'pointerup',
      () => {
        releaseTimeMs = performance.now();
      },
      { once: true },
    );
    new MutationObserver(() => {
      window.turnDurationMs ??= performance.now() - releaseTimeMs;
    }).observe(element, { attributeFilter: ['aria-valuetext'] });
  });
}

test('tapping Top turns the camera straight down in about 300 ms', async ({
  signedInPage: page,
}) => {
  await startNewDesign(page);
  await expectView(page, 'Angled view');
  await recordTurnDuration(getViewCube(page));

  await tapCubeFace(page, 'top');

  await expectView(page, 'Top view');
  const durationMs = await page.evaluate(() => window.turnDurationMs);
  expect(durationMs).toBeGreaterThan(250);
  expect(durationMs).toBeLessThan(MAX_TURN_DURATION_MS);

  // Only from straight above does a square on the screen cover a square of the floor.
  const center = await getPoint(page.getByTestId('editor-work-area'));
  await dragFinger(
    page,
    { x: center.x - 90, y: center.y - 90 },
    { x: center.x + 90, y: center.y + 90 },
  );
  await expect(getSizeChip(page)).toHaveText(/^(\d+) × \1 × 1 mm$/);
});
