import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { createPng } from '../../../../dev/fakes/createPng';
import { createScene } from '../../../../dev/fakes/createTestDevice';
import { renderWithNavigation } from '../../../../dev/fakes/renderWithNavigation';
import { ShareSheet } from '../../../components/share/ShareSheet';
import { SceneCapture } from '../../../components/thumbnails/SceneCapture';
import { WorkshopScreen } from '../index';

jest.mock('../../../components/thumbnails/SceneCapture', () => ({
  SceneCapture: () => null,
}));

const DESIGN_ID = '7b0f6f0e-5d0a-4c58-9a53-0d6f4f1c2a11';
const PUT_SHARE = 'PUT /designs/{id}/share';
const FILTER_MESSAGE = 'Please change some words and try again';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));

async function advanceTime(durationMs = 1000) {
  // In steps, because each transition starts from the render that follows the previous one.
  for (let stepIndex = 0; stepIndex < 3; stepIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / 3));
  }
}

async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    await advanceTime();
  }
}

async function typeText(label, value) {
  fireEvent.changeText(screen.getByLabelText(label), value);
  await advanceTime(0);
}

async function finishCaptures(createPromise = async () => createPng()) {
  for (let index = 0; index < 4; index++) {
    const { onCapture } = screen.UNSAFE_getByType(SceneCapture).props;
    await act(() => onCapture(createPromise()));
  }
}

function SharingEditor() {
  return <ShareSheet designId={DESIGN_ID} onFinish={() => {}} />;
}

async function renderWorkshop({ voxelCount = 1, user, ...designFields } = {}) {
  const fakeApi = createFakeApi();
  const result = await renderWithNavigation({
    screens: { Workshop: WorkshopScreen, Editor: SharingEditor },
    fakeApi,
    user,
  });
  const services = result.getServices();
  await act(async () => {
    await services.library.saveDesign({
      id: DESIGN_ID,
      module: 'blocker',
      title: 'Boat',
      scene: createScene(voxelCount),
    });
    await services.library.closeDesign(DESIGN_ID);
    await services.waitUntilIdle();
    fakeApi.database.putDesign(result.user.id, DESIGN_ID, {
      ...fakeApi.database.getDesign(DESIGN_ID),
      ...designFields,
    });
    await services.requestPull();
  });
  await advanceTime();
  const listShareBodies = () =>
    fakeApi.listRequests(PUT_SHARE).map(({ body }) => body);
  return { ...result, services, listShareBodies };
}

async function renderForm() {
  const result = await renderWorkshop();
  await pressButtons('Options for Boat', 'Share', 'I promise');
  return result;
}

async function renderSharedDesign() {
  const result = await renderForm();
  await finishCaptures();
  await pressButtons('Share to Gallery', 'Done');
  return result;
}

const expectText = value => expect(screen.getByText(value)).toBeOnTheScreen();

test('a publish sends the fields with a cover and leads to the shared design', async () => {
  const { listShareBodies, navigation } = await renderForm();
  await finishCaptures();
  await typeText('Tags', '#Sea, SAILING');
  await pressButtons('Share to Gallery', 'See in Gallery');
  expect(listShareBodies()).toMatchObject([
    {
      title: 'Boat',
      tags: ['sea', 'sailing'],
      visibility: 'public',
      coverKey: expect.any(String),
    },
  ]);
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'SharedDesign',
    params: { designId: DESIGN_ID },
  });
});

test('viewing a design that was shared from the editor closes the editor', async () => {
  const { navigation } = await renderWorkshop();
  await pressButtons('Open Boat', 'I promise');
  await finishCaptures();
  await pressButtons('Share to Gallery', 'See in Gallery');
  const routeNames = navigation.getRootState().routes.map(({ name }) => name);
  expect(routeNames).toEqual(['Tabs', 'SharedDesign']);
});

test('failed captures do not fail the publish', async () => {
  const { listShareBodies } = await renderForm();
  await finishCaptures(() => Promise.reject(new Error('capture failed')));
  await pressButtons('Share to Gallery');
  expect(listShareBodies()).toMatchObject([{ coverKey: null }]);
});

test('a canvas that never draws does not hold back the publish', async () => {
  await renderForm();
  await pressButtons('Share to Gallery');
  await advanceTime(9000);
  expectText("It's in the Gallery!");
});

test('typed text survives closing the sheet, and the rules are not asked again', async () => {
  await renderForm();
  await typeText('Tell us about it', 'It floats');
  await typeText('Tags', 'sai');
  await pressButtons('Close', 'Options for Boat', 'Share');
  expect(screen.getByLabelText('Tell us about it')).toHaveDisplayValue(
    'It floats',
  );
  expect(screen.getByLabelText('Tags')).toHaveDisplayValue('sai');
});

test('a sixth tag stays in its input, with the reason', async () => {
  await renderForm();
  await typeText('Tags', 'aa,bb,cc,dd,ee,');
  await typeText('Tags', 'ff,');
  expectText(/There is room for 5 tags/);
  expect(screen.getByLabelText('Tags')).toHaveDisplayValue('ff,');
});

test('a refusal that arrives after the sheet has closed shows beside the typed text', async () => {
  const { fakeApi, services } = await renderForm();
  await finishCaptures();
  fakeApi.isOffline = true;
  await typeText('Title', 'Refused words');
  await pressButtons('Share to Gallery', 'Done');
  expectText('Waiting');

  fakeApi.overrideOnce(PUT_SHARE, () => ({
    status: 422,
    body: {
      code: 'text_rejected',
      message: FILTER_MESSAGE,
      fieldErrors: { title: FILTER_MESSAGE },
    },
  }));
  fakeApi.isOffline = false;
  await act(() => services.requestSync());
  await pressButtons('See what went wrong with sharing Boat', 'Share');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Refused words');
  expectText(FILTER_MESSAGE);
  await typeText('Title', 'Kind words');
  expect(screen.queryByText(FILTER_MESSAGE)).toBeNull();
});

test('an immediate refusal keeps the form and its covers', async () => {
  const { fakeApi } = await renderForm();
  await finishCaptures();
  fakeApi.overrideOnce(PUT_SHARE, () => ({
    status: 422,
    body: {
      code: 'text_rejected',
      message: FILTER_MESSAGE,
      fieldErrors: { tags: FILTER_MESSAGE },
    },
  }));
  await typeText('Tags', 'refused,');
  await pressButtons('Share to Gallery');
  expectText(FILTER_MESSAGE);
  expect(screen.getAllByTestId('cover-picture')).toHaveLength(4);
  await pressButtons('Remove tag refused');
  expect(screen.queryByText(FILTER_MESSAGE)).toBeNull();
});

test('refused 3D text is explained beside the button', async () => {
  const { fakeApi } = await renderForm();
  await finishCaptures();
  fakeApi.overrideOnce(PUT_SHARE, () => ({
    status: 422,
    body: {
      code: 'text_rejected',
      message: FILTER_MESSAGE,
      fieldErrors: { sceneText: FILTER_MESSAGE },
    },
  }));
  await pressButtons('Share to Gallery');
  expectText(
    `The words built into your model need a change. ${FILTER_MESSAGE}`,
  );
});

test('an empty design says why it cannot be shared', async () => {
  await renderWorkshop({ voxelCount: 0 });
  await pressButtons('Options for Boat', 'Share');
  expectText(/This design is empty/);
});

test('a removed design explains itself, and opens but cannot be shared', async () => {
  await renderWorkshop({ status: 'removed' });
  expectText('Removed');
  await pressButtons('Options for Boat');
  expectText(/still yours to build on/);
  expect(
    screen.queryByRole('button', { name: /^(Share|Duplicate)/ }),
  ).toBeNull();
  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

test('a shared design can be hidden and shared again', async () => {
  await renderSharedDesign();
  await pressButtons('Options for Boat', 'Hide');
  expectText('Hidden');
  await pressButtons('Options for Boat', 'Share again');
  expectText('Shared');
});

test('deleting a shared design says what goes with it', async () => {
  await renderSharedDesign();
  await pressButtons('Options for Boat', 'Delete');
  expectText(/likes and comments go too/);
});

test('deleting a design that was handed in says so', async () => {
  const { fakeApi, services, user } = await renderWorkshop();
  const challenge = fakeApi.database.addChallenge();
  await act(async () => {
    fakeApi.database.putDesign(user.id, DESIGN_ID, {
      ...fakeApi.database.getDesign(DESIGN_ID),
      challengeId: challenge.id,
    });
    await services.requestPull();
    await services.challengeActions.submitChallenge({
      challenge,
      designId: DESIGN_ID,
      results: [],
    });
  });
  await pressButtons('Options for Boat', 'Delete');
  expectText(/You handed this in/);
});

describe('in a class', () => {
  const OTTERS = {
    id: '0d9a3c52-61f4-4b7e-8a2d-5c1e7f9b3a40',
    name: 'Otters',
    status: 'active',
  };

  async function openShareSheet(options) {
    const result = await renderWorkshop(options);
    await pressButtons('Options for Boat', 'Share');
    return result;
  }

  test('an under-13 shares with their class and has no other choice', async () => {
    const { listShareBodies } = await openShareSheet({
      user: { isMinor: true, classes: [OTTERS] },
    });
    await finishCaptures();
    await pressButtons('I promise');
    expect(screen.queryByText('Everyone')).toBeNull();

    await pressButtons('Share with class');
    expect(listShareBodies()).toMatchObject([
      { visibility: 'class', classId: OTTERS.id },
    ]);
  });

  test('an email account can choose everyone instead', async () => {
    const { listShareBodies } = await openShareSheet({
      user: { classes: [OTTERS] },
    });
    await finishCaptures();
    await pressButtons('I promise');
    expect(screen.getByRole('radio', { name: 'Otters' })).toBeChecked();

    fireEvent.press(screen.getByRole('radio', { name: 'Everyone' }));
    await pressButtons('Share to Gallery');
    expect(listShareBodies()).toMatchObject([{ visibility: 'public' }]);
    expect(listShareBodies()[0]).not.toHaveProperty('classId');
  });

  test('a remix of a class-only design is offered to that class only', async () => {
    await openShareSheet({
      user: { classes: [{ ...OTTERS, id: 'foxes', name: 'Foxes' }, OTTERS] },
      requiredClassId: OTTERS.id,
    });
    await pressButtons('I promise');
    expect(screen.getByText('Only Otters will see this')).toBeOnTheScreen();
    expect(screen.queryByText('Everyone')).toBeNull();
    expect(screen.queryByText('Foxes')).toBeNull();
  });

  test('a post from a former class is shared again through the form', async () => {
    await openShareSheet({
      user: { isMinor: true, classes: [OTTERS] },
      status: 'hidden',
      share: {
        title: 'Boat',
        visibility: 'class',
        classId: 'foxes',
        canUnhide: true,
      },
    });
    await pressButtons('I promise');
    expect(screen.getByText('Only Otters will see this')).toBeOnTheScreen();
  });

  test.each([
    ['Join a class to share', { user: { isMinor: true } }],
    ['This one stays with you', { requiredClassId: OTTERS.id }],
  ])(
    'with no audience, the sheet says "%s"',
    async (expectedTitle, options) => {
      await openShareSheet(options);
      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(screen.queryByLabelText('Title')).toBeNull();
    },
  );
});
