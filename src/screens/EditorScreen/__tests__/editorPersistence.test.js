import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createErrorReply } from '../../../../dev/fakes/fakeRoutes';
import { createEmptyScene, getSceneBoundsMm } from '../../../modeling/scene';
import {
  advanceTime,
  DESIGN_ID,
  pressButton,
  renderNewDesign,
  renderStack,
  tapViewport,
} from './renderEditor';

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
});

function listScenePaths(platform) {
  return [...platform.files.keys()].filter(
    path => path.includes(DESIGN_ID) && path.endsWith('.json'),
  );
}

function expectStatus(text) {
  expect(screen.getByTestId('save-status')).toHaveTextContent(text);
}

function getRouteName(navigationRef) {
  return navigationRef.getCurrentRoute().name;
}

describe('saving', () => {
  test('autosave writes a changed design after 10 s, without uploading it', async () => {
    const { platform } = await renderNewDesign();
    tapViewport();
    await advanceTime(9000);
    expectStatus('Not saved yet');
    await advanceTime(1500);
    expectStatus('Saved on device');
    await advanceTime(30000);
    expectStatus('Saved on device');
    expect(listScenePaths(platform)).toHaveLength(1);
  });

  test('going to the background saves and uploads', async () => {
    await renderNewDesign();
    tapViewport();
    act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('background'),
      ),
    );
    await advanceTime(1000);
    expectStatus('Saved');
  });

  test('a back action saves before it leaves', async () => {
    const { navigationRef, platform } = await renderNewDesign();
    tapViewport();
    act(() => navigationRef.goBack());
    await advanceTime(100);
    expect(getRouteName(navigationRef)).toBe('Tabs');
    expect(listScenePaths(platform)).toHaveLength(1);
  });

  test('an untouched new design leaves no file', async () => {
    const { platform } = await renderNewDesign();
    await advanceTime(11000);
    pressButton('Save');
    pressButton('Back');
    await advanceTime(100);
    expect(listScenePaths(platform)).toEqual([]);
  });

  test('a 401 closes the editor and keeps the edits made since the last save', async () => {
    const { navigationRef, fakeApi, services } = await renderNewDesign();
    let sendReply;
    fakeApi.overrideOnce(
      'POST /media',
      () =>
        new Promise(resolve => {
          sendReply = resolve;
        }),
    );
    tapViewport();
    pressButton('Save');
    await advanceTime(1000);
    tapViewport({ x: 100, y: 380 });
    sendReply(createErrorReply(401, 'token_expired', 'Please sign in again.'));
    await advanceTime(1000);
    expect(getRouteName(navigationRef)).toBe('Tabs');
    const { scene } = await services.library.readScene(DESIGN_ID);
    expect(getSceneBoundsMm(scene).x).toBeGreaterThan(1);
  });
});

describe('a full disk', () => {
  async function leaveWithFullDisk() {
    const result = await renderNewDesign();
    result.platform.faults.isDiskFull = true;
    tapViewport();
    pressButton('Back');
    await advanceTime(1000);
    return result;
  }

  test('is shown after an autosave', async () => {
    const { platform } = await renderNewDesign();
    platform.faults.isDiskFull = true;
    tapViewport();
    await advanceTime(10500);
    expectStatus('Not saved');
    expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  });

  test('keeps the editor open until the user chooses to leave', async () => {
    const { navigationRef } = await leaveWithFullDisk();
    expect(getRouteName(navigationRef)).toBe('Editor');
    pressButton('Leave without saving');
    await advanceTime(1000);
    expect(getRouteName(navigationRef)).toBe('Tabs');
  });

  test('lets the user leave once a retry succeeds', async () => {
    const { navigationRef, platform } = await leaveWithFullDisk();
    platform.faults.isDiskFull = false;
    pressButton('Save and leave');
    await advanceTime(100);
    await advanceTime(1000);
    expect(getRouteName(navigationRef)).toBe('Tabs');
    expect(listScenePaths(platform)).toHaveLength(1);
  });
});

describe('opening', () => {
  test.each([
    ['scene_invalid', "This design won't open"],
    ['scene_too_large', 'This design is too big'],
    ['scene_version_unsupported', 'Update the app'],
    ['scene_unavailable', 'Not on this device yet'],
    ['design_not_found', 'This design has gone'],
    ['storage_failed', "This design couldn't be opened"],
  ])('explains %s', async (code, expectedTitle) => {
    const { services, openEditor } = await renderStack();
    jest.spyOn(services.library, 'openDesign').mockRejectedValue({ code });
    await openEditor({ isNew: false });
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('a retry opens the design, and a recovery is announced', async () => {
    const { services, openEditor } = await renderStack();
    jest
      .spyOn(services.library, 'openDesign')
      .mockRejectedValueOnce({ code: 'storage_failed' })
      .mockResolvedValueOnce({
        scene: createEmptyScene('blocker'),
        title: 'Boat',
        wasRecovered: true,
      });
    await openEditor({ isNew: false });
    pressButton('Try again');
    await advanceTime(100);
    pressButton('Skip');
    expect(screen.getByText(/here is the one before it/)).toBeOnTheScreen();
  });
});
