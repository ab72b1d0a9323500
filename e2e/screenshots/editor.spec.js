import {
  API_URL,
  captureScreenshot,
  dragFinger,
  expect,
  getPoint,
  goOffline,
  openAppSignedIn,
  tapPoint,
  test,
} from '../support';
import {
  closeEditor,
  createCellLocator,
  drawStroke,
  expectView,
  getButton,
  getSaveStatus,
  getViewCube,
  LEVEL_8_ACCOUNT,
  openDesign,
  openWorkshop,
  placeBlocks,
  saveDesign,
  selectOption,
  startNewDesign,
  tapCubeFace,
} from '../support/editor';

const SAMPLE_TITLE = 'Tiny house';

function captureState(page, state) {
  return captureScreenshot(page, 'editor', state);
}

/** Runs in the page. Truncates the newest scene file, as a power cut during a write would. */
async function truncateNewestScene() {
  const getResult = request =>
    new Promise(resolve => {
      request.onsuccess = () => resolve(request.result);
    });
  const database = await getResult(indexedDB.open('shapeshore-files'));
  const store = database
    .transaction('entries', 'readwrite')
    .objectStore('entries');
  const paths = await getResult(store.getAllKeys());
  const newestPath = paths.filter(path => /\/\d+\.json$/.test(path)).pop();
  await getResult(
    store.put(new TextEncoder().encode('{"formatVer'), newestPath),
  );
}

/** Runs in the page. Makes every file write fail. */
function simulateFullDisk() {
  IDBObjectStore.prototype.put = () => {
    throw new DOMException('storage quota exceeded', 'QuotaExceededError');
  };
}

/** Opens a sample on a new device, with `handleSceneRoute` answering every scene download. */
async function openSampleThroughRoute(page, handleSceneRoute) {
  await page.route(`${API_URL}/media/*`, async route => {
    const response = await route.fetch();
    const isScene = response.headers()['content-type']?.includes('json');
    await (isScene
      ? handleSceneRoute(route, response)
      : route.fulfill({ response }));
  });
  await openAppSignedIn(page, LEVEL_8_ACCOUNT);
  await openWorkshop(page);
  await getButton(page, `Open ${SAMPLE_TITLE}`).tap();
}

test('editor: first use', async ({ signedInPage: page }) => {
  await startNewDesign(page, { shouldSkipGuide: false });
  for (const [state, buttonName] of [
    ['guide-tap', 'Next'],
    ['guide-drag', 'Next'],
    ['guide-orbit', "Let's build!"],
  ]) {
    await page.waitForTimeout(1000);
    await captureState(page, state);
    await getButton(page, buttonName).tap();
  }
  await captureState(page, 'new');
  await drawStroke(page, [29, 0, 32], [34, 0, 32], {
    beforeRelease: () => captureState(page, 'stroke'),
  });
  await getButton(page, 'Mirror, locked until level 5').tap();
  await captureState(page, 'locked-tool');
  await getButton(page, 'Show all colours').tap();
  await captureState(page, 'all-colours');
  await page.getByText('Purple').tap();
  await captureState(page, 'colour-selected');
  await page.getByRole('button', { name: /^Rename/ }).tap();
  await captureState(page, 'rename');
});

test('editor: model and views', async ({ page }) => {
  await openAppSignedIn(page, LEVEL_8_ACCOUNT);
  await openDesign(page, SAMPLE_TITLE);
  await captureState(page, 'model');
  for (let step = 0; step < 3; step++) {
    await getButton(page, 'Zoom in').tap();
  }
  await captureState(page, 'zoomed-in');
  await getButton(page, 'Show the whole model').tap();
  await tapCubeFace(page, 'top');
  await expectView(page, 'Top view');
  await captureState(page, 'top-view');
  for (const [state, viewName] of [
    ['front-view', 'Front view'],
    ['bottom-view', 'Bottom view'],
  ]) {
    await tapPoint(page, await getPoint(getViewCube(page), { yFraction: 0.8 }));
    await expectView(page, viewName);
    await captureState(page, state);
  }
});

test('editor: level 8 tools', async ({ page }) => {
  await openAppSignedIn(page, LEVEL_8_ACCOUNT);
  await startNewDesign(page);
  await page.getByRole('switch', { name: 'Mirror' }).tap();
  await selectOption(page, 'Box');
  await drawStroke(page, [33, 0, 30], [35, 0, 33]);
  await captureState(page, 'mirror');
  const getCellPoint = await createCellLocator(page);
  await dragFinger(page, getCellPoint([34, 1, 32]), getCellPoint([34, 4, 32]), {
    beforeRelease: () => captureState(page, 'box-fill'),
  });
});

test('editor: saving', async ({ signedInPage: page }) => {
  await startNewDesign(page);
  await goOffline(page);
  await placeBlocks(page);
  await saveDesign(page);
  await placeBlocks(page, [[33, 0, 35]]);
  await saveDesign(page);
  await captureState(page, 'offline');
  await getButton(page, 'Export for print').tap();
  await page.waitForTimeout(1000);
  await captureState(page, 'loose-parts');
  await getButton(page, 'Close').tap();
  await closeEditor(page);

  await page.evaluate(truncateNewestScene);
  await openDesign(page, 'My design 1');
  await captureState(page, 'recovered');

  await page.evaluate(simulateFullDisk);
  await placeBlocks(page, [[34, 0, 34]]);
  await getButton(page, 'Save').tap();
  await expect(getSaveStatus(page)).toHaveText('Not saved');
  await captureState(page, 'save-failed');
  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'Leave without saving')).toBeVisible();
  await captureState(page, 'leave-unsaved');
});

test('editor: opening, loading', async ({ page }) => {
  await openSampleThroughRoute(page, () => {});
  await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
  await captureState(page, 'loading');
});

const replaceBody = body => (route, response) =>
  route.fulfill({ response, body });

for (const [state, expectedTitle, handleSceneRoute] of [
  ['not-downloaded', 'Not on this device yet', route => route.abort()],
  ['damaged', "This design won't open", replaceBody('{"formatVer')],
  [
    'too-large',
    'This design is too big',
    replaceBody(' '.repeat(6 * 1024 ** 2)),
  ],
  ['newer-version', 'Update the app', replaceBody('{"formatVersion":99}')],
]) {
  test(`editor: opening, ${state}`, async ({ page }) => {
    await openSampleThroughRoute(page, handleSceneRoute);
    await expect(
      page.getByRole('heading', { name: expectedTitle }),
    ).toBeVisible();
    await captureState(page, state);
  });
}

for (const [state, viewport] of [
  ['small-phone', { width: 360, height: 640 }],
  ['tablet', { width: 1024, height: 768 }],
]) {
  test(`editor: size, ${state}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openAppSignedIn(page, LEVEL_8_ACCOUNT);
    await openDesign(page, SAMPLE_TITLE);
    await captureState(page, state);
    await getButton(page, 'Show all colours').tap();
    await captureState(page, `${state}-colours`);
    await getButton(page, 'Close').tap();
    await getButton(page, 'Export for print').tap();
    await page.waitForTimeout(1000);
    await captureState(page, `${state}-export`);
  });
}
