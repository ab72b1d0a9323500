import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createStudentAssignment } from '../../../../../dev/fakes/assignmentSetup';
import { createFakeApi } from '../../../../../dev/fakes/createFakeApi';
import { createErrorReply } from '../../../../../dev/fakes/fakeRoutes';
import { celebrationHolds } from '../../../../hooks/useCelebrationHold';
import * as criteriaModule from '../../../../modeling/criteria';
import {
  advanceTime,
  DESIGN_ID,
  PLATE_POINT,
  pressButton,
  renderNewDesign,
  sendTouch,
  SKY_POINT,
  tapViewport,
} from '../../__tests__/renderEditor';
import { REPLY_TIMEOUT_MS } from '../../../../hooks/useIsAwaitingReply';

const SUBMIT_OPERATION = 'PUT /challenges/{id}/submission';
const TEXT_LABEL = 'Tell us more, if you like';
const CLASS_ACCOUNT = { accountType: 'class', email: null, isMinor: true };
const CRITERIA = [
  { id: 'count', text: 'Uses 2 blocks', rule: { type: 'voxelCount', min: 2 } },
  { id: 'friendly', text: 'Looks friendly', rule: null },
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

async function renderChallenge(user, challengeFields) {
  const fakeApi = createFakeApi();
  const challenge = fakeApi.database.addChallenge({
    criteria: CRITERIA,
    ...challengeFields,
  });
  const result = await renderNewDesign(
    { fakeApi, user },
    { challengeId: challenge.id },
  );
  await advanceTime(1000);
  const listSubmissions = () =>
    fakeApi.listRequests(SUBMIT_OPERATION).map(({ body }) => body);
  return { ...result, challenge, listSubmissions };
}

async function placeBlocks(count) {
  for (let index = 0; index < count; index++) {
    tapViewport();
  }
  await advanceTime(100);
}

async function pressAndWait(name) {
  pressButton(name);
  await advanceTime(1000);
}

function pressCheckbox(name) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}

async function renderReflection(user, challengeFields) {
  const result = await renderChallenge(user, challengeFields);
  await placeBlocks(1);
  await pressAndWait('Hand in');
  await pressAndWait('Hand in anyway');
  return result;
}

async function typeReflection(value) {
  fireEvent.changeText(screen.getByLabelText(TEXT_LABEL), value);
  await advanceTime(0);
}

const expectText = value => expect(screen.getByText(value)).toBeOnTheScreen();

describe('the goals card', () => {
  test('a design with no challenge has none', async () => {
    await renderNewDesign();
    expect(screen.queryByTestId('goals-card')).toBeNull();
  });

  test('follows strokes and undo, with the shortfall and the size in blocks', async () => {
    await renderChallenge();
    await placeBlocks(1);
    expectText('Add 1 more block');
    expectText('1 long · 1 wide · 1 tall');
    await placeBlocks(1);
    expectText('Goals 1 of 2');
    await pressAndWait('Undo');
    expectText('Goals 0 of 2');
  });

  test('nothing is evaluated in a touch handler or while a finger is down', async () => {
    await renderChallenge();
    const evaluateCriteria = jest.spyOn(criteriaModule, 'evaluateCriteria');
    tapViewport();
    sendTouch('onTouchesDown', PLATE_POINT);
    await advanceTime(2000);
    sendTouch('onTouchesUp', PLATE_POINT);
    expect(evaluateCriteria).not.toHaveBeenCalled();
    await advanceTime(1000);
    expect(evaluateCriteria).toHaveBeenCalledTimes(1);
  });

  test('orbiting causes no React commit', async () => {
    const { onCommit } = await renderChallenge();
    onCommit.mockClear();
    sendTouch('onTouchesDown', SKY_POINT);
    sendTouch('onTouchesMove', { x: SKY_POINT.x + 40, y: SKY_POINT.y });
    sendTouch('onTouchesUp', SKY_POINT);
    await advanceTime(1000);
    expect(onCommit).not.toHaveBeenCalled();
  });

  test('collapsed, it shows only the first unmet goal', async () => {
    await renderChallenge();
    pressButton('Goals 0 of 2');
    expect(screen.queryByText('Looks friendly')).toBeNull();
    await placeBlocks(2);
    expect(screen.queryByText('Uses 2 blocks')).toBeNull();
    expectText('Looks friendly');
  });

  test('opens the brief and the hint', async () => {
    const { challenge } = await renderChallenge();
    await pressAndWait('Brief and hint');
    expectText(challenge.brief);
    expectText(new RegExp(challenge.hint));
  });
});

test("a new design gets the challenge's id and exportScale, but no file while empty", async () => {
  const { challenge, services } = await renderChallenge();
  await advanceTime(11000);
  expect(services.getDesign(DESIGN_ID)).toBeUndefined();
  await placeBlocks(1);
  await pressAndWait('Save');
  expect(services.getDesign(DESIGN_ID).challengeId).toBe(challenge.id);
  const { scene } = await act(() => services.library.openDesign(DESIGN_ID));
  expect(scene.exportScale).toBe(challenge.exportScale);
});

test('the level-up is held during a touch and during the hand-in', async () => {
  await renderChallenge({ level: 2, celebratedLevel: 1 });
  expect(celebrationHolds.isHeld()).toBe(false);
  sendTouch('onTouchesDown', PLATE_POINT);
  expect(celebrationHolds.isHeld()).toBe(true);
  sendTouch('onTouchesUp', PLATE_POINT);
  expect(celebrationHolds.isHeld()).toBe(false);
  await pressAndWait('Hand in');
  expect(celebrationHolds.isHeld()).toBe(true);
});

describe('handing in', () => {
  test('an empty design is explained', async () => {
    await renderChallenge();
    await pressAndWait('Hand in');
    expectText('Nothing to hand in yet');
  });

  test('every goal met earns a star, and leads to the Challenges tab', async () => {
    const { listSubmissions } = await renderChallenge();
    await placeBlocks(2);
    pressCheckbox('Looks friendly');
    await pressAndWait('Hand in');
    await pressAndWait('It works!');
    pressCheckbox('It was tricky');
    await typeReflection('  So\nhard ');
    await pressAndWait('Hand it in');

    expectText('You earned a star!');
    expect(listSubmissions()).toMatchObject([
      {
        designId: DESIGN_ID,
        results: CRITERIA.map(({ id }) => ({ criterionId: id, isMet: true })),
        reflection: { presetIds: ['tricky'], text: 'So hard' },
      },
    ]);
    await pressAndWait('More challenges');
    expectText('Challenges');
  });

  test('a reopened design shows its submitted goals and cannot be handed in again', async () => {
    const { openEditor } = await renderReflection();
    await typeReflection('  ');
    await pressAndWait('Hand it in');
    expectText('Challenge done!');
    await pressAndWait('More challenges');
    await openEditor({ isNew: false });
    await advanceTime(1000);
    expectText('Handed in');
    expectText('Goals 0 of 2');
    expect(screen.queryByRole('button', { name: 'Hand in' })).toBeNull();
  });

  test('the presets give way to the keyboard and keep their selection', async () => {
    await renderReflection();
    pressCheckbox('It was tricky');
    await act(async () =>
      DeviceEventEmitter.emit('keyboardDidShow', {
        endCoordinates: { height: 300, screenY: 544 },
      }),
    );
    expect(screen.queryByText('It was tricky')).toBeNull();
    await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
    expect(
      screen.getByRole('checkbox', { name: 'It was tricky' }),
    ).toBeChecked();
  });

  test('the text is limited to 200 code points', async () => {
    const { listSubmissions } = await renderReflection();
    await typeReflection('😀'.repeat(201));
    await pressAndWait('Hand it in');
    expectText('Keep it to 200 letters or fewer.');
    expect(listSubmissions()).toEqual([]);
    await typeReflection('😀'.repeat(200));
    await pressAndWait('Hand it in');
    expect(listSubmissions()).toHaveLength(1);
  });

  test("a refusal shows the server's message and keeps the reflection", async () => {
    const { fakeApi } = await renderReflection();
    fakeApi.overrideOnce(SUBMIT_OPERATION, () =>
      createErrorReply(409, 'challenge_not_open', 'Come back tomorrow.'),
    );
    await typeReflection('My words');
    await pressAndWait('Hand it in');
    expectText('Come back tomorrow.');

    await pressAndWait('Try again');
    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('My words');
    await pressAndWait('Hand it in');
    expectText('Challenge done!');
  });

  test('text that the filter refuses stays in its field and can be corrected', async () => {
    const { fakeApi, listSubmissions } = await renderReflection();
    const message = 'Please change some words and try again';
    fakeApi.overrideOnce(SUBMIT_OPERATION, () =>
      createErrorReply(422, 'text_rejected', message),
    );
    await typeReflection('Refused words');
    await pressAndWait('Hand it in');
    expectText(message);
    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(
      'Refused words',
    );

    await typeReflection('Kind words');
    await pressAndWait('Hand it in');
    expectText('Challenge done!');
    expect(listSubmissions()[1].reflection.text).toBe('Kind words');
  });

  test('without a reply, the result says that the hand-in is queued', async () => {
    const { fakeApi } = await renderReflection();
    fakeApi.override(SUBMIT_OPERATION, () =>
      createErrorReply(503, 'unavailable', 'Try later.'),
    );
    await pressAndWait('Hand it in');
    await advanceTime(REPLY_TIMEOUT_MS);
    expectText('+50 XP on its way');
  });

  test('an under-13 reflects with presets only', async () => {
    const { listSubmissions } = await renderReflection(CLASS_ACCOUNT);
    expect(screen.queryByLabelText(TEXT_LABEL)).toBeNull();
    pressCheckbox('It was tricky');
    await pressAndWait('Hand it in');
    expectText('Challenge done!');
    expect(listSubmissions()).toMatchObject([
      { reflection: { presetIds: ['tricky'], text: '' } },
    ]);
  });

  test('an assignment that is handed in offline is sent after reconnecting', async () => {
    const { challenge, fakeApi, platform, listSubmissions } =
      await renderChallenge(CLASS_ACCOUNT, {
        assignment: createStudentAssignment(1),
      });
    fakeApi.isOffline = true;
    act(() => platform.setReachable(false));
    await placeBlocks(1);
    for (const name of ['Hand in', 'Hand in anyway', 'Hand it in']) {
      await pressAndWait(name);
    }
    expectText(/handed in when you're back online/);

    fakeApi.isOffline = false;
    act(() => platform.setReachable(true));
    await advanceTime(1000);
    expectText(`+${challenge.xpReward} XP`);
    expect(listSubmissions()).toMatchObject([{ designId: DESIGN_ID }]);
  });

  test('a challenge that pays no XP promises none', async () => {
    await renderReflection(undefined, { xpReward: 0 });
    await pressAndWait('Hand it in');
    expectText('Challenge done!');
    expect(screen.queryByText(/\+0 XP/)).toBeNull();
  });

  test('a failed save submits nothing and says so', async () => {
    const { platform, listSubmissions } = await renderReflection();
    platform.faults.isDiskFull = true;
    await pressAndWait('Hand it in');
    expectText(/isn't handed in yet/);
    expect(listSubmissions()).toEqual([]);
  });
});
