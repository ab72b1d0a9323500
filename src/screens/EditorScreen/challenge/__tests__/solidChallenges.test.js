import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../../dev/fakes/createFakeApi';
import * as sceneCriteria from '../../../../modeling/criteria/sceneCriteria';
import {
  advanceTime,
  pressButton,
  renderNewDesign,
  sendTouch,
  SKY_POINT,
} from '../../__tests__/renderEditor';

const SHAPER_CRITERIA = [
  { id: 'count', text: 'Has 2 shapes', rule: { type: 'shapeCount', min: 2 } },
  { id: 'joined', text: 'All in one piece', rule: { type: 'connected' } },
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

const expectText = value => expect(screen.getByText(value)).toBeOnTheScreen();

async function renderShaperChallenge() {
  const fakeApi = createFakeApi();
  const module = 'shaper';
  const { id } = fakeApi.database.addChallenge({
    module,
    criteria: SHAPER_CRITERIA,
  });
  await renderNewDesign({ fakeApi }, { module, challengeId: id });
  await advanceTime(1000);
}

async function addCube() {
  fireEvent.press(screen.getByRole('radio', { name: 'Add' }));
  pressButton('Add cube');
  await advanceTime(100);
}

test('a cheap goal updates at once, and a boolean goal after it is checked', async () => {
  await renderShaperChallenge();
  await addCube();
  expectText('Add 1 more shape');
  expectText('Checking…');
  expectText('20 × 20 mm · 20 tall');
  await advanceTime(3000);
  expect(screen.getByLabelText('All in one piece: done')).toBeOnTheScreen();
  await addCube();
  await advanceTime(3000);
  expectText('Join 2 pieces together');
});

test('no boolean starts while a finger is down', async () => {
  await renderShaperChallenge();
  const resolveCriteria = jest.spyOn(sceneCriteria, 'resolveSceneCriteria');
  await addCube();
  sendTouch('onTouchesDown', SKY_POINT);
  await advanceTime(3000);
  expect(resolveCriteria).not.toHaveBeenCalled();
  sendTouch('onTouchesUp', SKY_POINT);
  await advanceTime(3000);
  expect(resolveCriteria).toHaveBeenCalledTimes(1);
});

test('hand-in waits for the final result', async () => {
  await renderShaperChallenge();
  await addCube();
  await advanceTime(3000);
  await addCube();
  pressButton('Hand in');
  await advanceTime(100);
  expectText('Checking your design…');
  expect(screen.queryByText(/It works!|Hand in anyway/)).toBeNull();
  await advanceTime(3000);
  expectText('1 more goal for a star.');
});

test('an empty Shaper design asks for shapes', async () => {
  await renderShaperChallenge();
  pressButton('Hand in');
  await advanceTime(1000);
  expectText(/^Add some shapes first/);
});
