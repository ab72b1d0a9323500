import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  advanceTime,
  DESIGN_ID,
  pressButton,
  renderNewDesign,
  sendTouch,
  SKY_POINT,
  tapViewport,
} from './renderEditor';

beforeEach(() => jest.useFakeTimers());

function tapViewCube(point) {
  act(() => getByGestureTestId('view-cube-tap').handlers.onStart(point));
}

function expectView(text) {
  expect(screen.getByLabelText('View cube')).toHaveAccessibilityValue({ text });
}

test('a tap on the plate places a block, which undo removes and redo restores', async () => {
  await renderNewDesign();
  tapViewport();
  pressButton('Undo');
  expect(screen.queryByText('1 × 1 × 1 mm')).toBeNull();
  pressButton('Redo');
  expect(screen.getByText('1 × 1 × 1 mm')).toBeOnTheScreen();
});

test('orbiting causes no React commit', async () => {
  const { onCommit } = await renderNewDesign();
  await advanceTime(1000);
  onCommit.mockClear();
  sendTouch('onTouchesDown', SKY_POINT);
  for (let step = 1; step <= 30; step++) {
    sendTouch('onTouchesMove', { x: SKY_POINT.x + step * 5, y: SKY_POINT.y });
    await advanceTime(16);
  }
  expect(onCommit).not.toHaveBeenCalled();

  // Left is under this point only if the drag turned the cube.
  tapViewCube({ x: 28, y: 66 });
  await advanceTime(400);
  expectView('Left view');
});

test('the view cube turns the camera in 300 ms', async () => {
  await renderNewDesign();
  tapViewCube({ x: 52, y: 28 });
  await advanceTime(250);
  expectView('Angled view');
  await advanceTime(100);
  expectView('Top view');
});

test('a screen reader can select any face', async () => {
  await renderNewDesign();
  fireEvent(screen.getByLabelText('View cube'), 'accessibilityAction', {
    nativeEvent: { actionName: 'bottom' },
  });
  await advanceTime(400);
  expectView('Bottom view');
});

test.each([
  [4, 'Mirror', 5],
  [7, 'Box', 8],
])(
  'at level %d, %s says that it unlocks at level %d',
  async (level, toolName, minLevel) => {
    await renderNewDesign({ user: { level } });
    pressButton(`${toolName}, locked until level ${minLevel}`);
    expect(screen.getByText(`Unlocks at level ${minLevel}`)).toBeOnTheScreen();
  },
);

test('at level 5, Mirror places the reflected block too', async () => {
  await renderNewDesign({ user: { level: 5 } });
  fireEvent.press(screen.getByRole('switch', { name: 'Mirror' }));
  tapViewport({ x: 205, y: 382 });
  // The tap is on x = 33, and its reflection is x = 30.
  expect(screen.getByText('4 × 1 × 1 mm')).toBeOnTheScreen();
});

test('choosing a colour while removing selects Place', async () => {
  await renderNewDesign();
  fireEvent.press(screen.getByRole('radio', { name: 'Remove' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Sky blue' }));
  expect(screen.getByRole('radio', { name: 'Place' })).toBeChecked();
});

test('the guide is shown once, and can be reopened', async () => {
  const { openEditor } = await renderNewDesign();
  pressButton('Back');
  await openEditor({ isNew: true, title: 'Ship' });
  expect(screen.queryByText('Tap to build')).toBeNull();
  pressButton('How to build');
  pressButton('Next');
  expect(screen.getByText('Drag to draw')).toBeOnTheScreen();
});

test("a padlock's message shows the XP remaining, and saves on the way to the challenges", async () => {
  const { services } = await renderNewDesign({ user: { level: 2, xp: 120 } });
  tapViewport();
  pressButton('Mirror, locked until level 5');
  expect(screen.getByText('880 XP to go')).toBeOnTheScreen();
  pressButton('Earn XP');
  await advanceTime(1000);
  expect(screen.getByText('Challenges')).toBeOnTheScreen();
  expect(services.getDesign(DESIGN_ID).title).toBe('Boat');
});

describe('initialToolId', () => {
  test('selects the tool, also when it changes later', async () => {
    const { navigationRef } = await renderNewDesign(
      { user: { level: 8 } },
      { initialToolId: 'mirror' },
    );
    expect(screen.getByRole('switch', { name: 'Mirror' })).toBeChecked();
    act(() => navigationRef.setParams({ initialToolId: 'boxFill' }));
    expect(screen.getByRole('radio', { name: 'Box' })).toBeChecked();
  });

  test.each(['boxFill', 'subtract'])(
    'ignores %s, which is locked or unknown',
    async initialToolId => {
      await renderNewDesign({ user: { level: 6 } }, { initialToolId });
      expect(screen.getByRole('radio', { name: 'Place' })).toBeChecked();
    },
  );
});
