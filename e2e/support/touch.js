/** @typedef {{ x: number, y: number }} Point A position in the viewport, in CSS pixels. */

const DEFAULT_STEP_COUNT = 8;

const sessionsByPage = new WeakMap();

async function dispatchTouch(page, type, points) {
  if (!sessionsByPage.has(page)) {
    sessionsByPage.set(page, await page.context().newCDPSession(page));
  }
  await sessionsByPage.get(page).send('Input.dispatchTouchEvent', {
    type,
    touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
  });
}

function interpolatePoint(from, to, fraction) {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

async function dragFingers(page, fromPoints, toPoints, options = {}) {
  const { stepCount = DEFAULT_STEP_COUNT, beforeRelease } = options;
  await dispatchTouch(page, 'touchStart', fromPoints);
  for (let stepIndex = 1; stepIndex <= stepCount; stepIndex += 1) {
    const points = fromPoints.map((from, fingerIndex) =>
      interpolatePoint(from, toPoints[fingerIndex], stepIndex / stepCount),
    );
    await dispatchTouch(page, 'touchMove', points);
  }
  await beforeRelease?.();
  await dispatchTouch(page, 'touchEnd', []);
}

/** Returns the point at the given fractions of the element's box: its centre by default. */
export async function getPoint(
  locator,
  { xFraction = 0.5, yFraction = 0.5 } = {},
) {
  await locator.waitFor();
  const box = await locator.boundingBox();
  return {
    x: box.x + box.width * xFraction,
    y: box.y + box.height * yFraction,
  };
}

/** Taps a point. For an element, use `locator.tap()`, which also waits until it can be tapped. */
export async function tapPoint(page, point) {
  // Both events are queued together, so a slow frame cannot turn the tap into a long press.
  await page.touchscreen.tap(point.x, point.y);
}

/**
 * Drags one finger in a straight line.
 * @param {{ stepCount?: number, beforeRelease?: () => Promise<void> }} [options]
 */
export async function dragFinger(page, from, to, options) {
  await dragFingers(page, [from], [to], options);
}

/** Drags two fingers at once, from two points to two points. Takes `dragFinger`'s options. */
export async function dragTwoFingers(page, fromPoints, toPoints, options) {
  await dragFingers(page, fromPoints, toPoints, options);
}

/** Changes the distance between two fingers that lie either side of `center`. */
export async function pinchFingers(
  page,
  center,
  fromDistance,
  toDistance,
  options,
) {
  const getFingerPoints = distance => [
    { x: center.x - distance / 2, y: center.y },
    { x: center.x + distance / 2, y: center.y },
  ];
  await dragFingers(
    page,
    getFingerPoints(fromDistance),
    getFingerPoints(toDistance),
    options,
  );
}
