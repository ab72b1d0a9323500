import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createGroup,
  createHole,
  createShape,
  createShaperScene,
} from '../../../../../dev/modeling/sampleSolids';
import {
  advanceTime,
  DESIGN_ID,
  pressButton,
  renderNewDesign,
  renderStack,
  sendTouch,
  SKY_POINT,
  tapViewport,
} from '../../__tests__/renderEditor';

beforeEach(() => jest.useFakeTimers());

async function renderWithCube({ level = 1, ...params } = {}) {
  const result = await renderNewDesign(
    { user: { level } },
    { module: 'shaper', ...params },
  );
  pressButton('Add cube');
  return result;
}

function pressOption(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
}

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function submitSheet(buttonName) {
  pressButton(buttonName);
  await advanceTime(1000);
}

async function openSizeSheet() {
  pressOption('radio', 'Size');
  pressButton(/^Width, /);
  await advanceTime(1000);
}

async function readSavedNodes(services) {
  pressButton('Save');
  await advanceTime(1000);
  return (await services.library.readScene(DESIGN_ID)).scene.nodes;
}

function expectSize(size) {
  expect(
    screen.getByText(size, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
}

test('typed sizes apply together, as one undo step', async () => {
  await renderWithCube();
  await openSizeSheet();
  typeText('Width', '12,5');
  typeText('Depth', '12.5');
  typeText('Height', ' 12 mm');
  await submitSheet('Done');
  expectSize('12.5 × 12.5 × 12 mm');

  pressButton('Undo');
  expectSize('20 × 20 × 20 mm');
});

test('a refused size is explained in the sheet and keeps the old value', async () => {
  await renderWithCube();
  await openSizeSheet();
  for (const [text, problem] of [
    ['0', 'must be at least 0.1 mm.'],
    ['-3', 'must be at least 0.1 mm.'],
    ['', 'needs a number.'],
    ['5000', 'can be up to 1000 mm.'],
  ]) {
    typeText('Width', text);
    await submitSheet('Done');
    expect(
      screen.getByText(`Width ${problem} It is still 20 mm.`),
    ).toBeOnTheScreen();
  }
  expectSize('20 × 20 × 20 mm');
});

test('Keep its shape scales the other sides', async () => {
  await renderWithCube();
  await openSizeSheet();
  pressOption('checkbox', 'Keep its shape');
  ['', '3', '30'].forEach(text => typeText('Height', text));
  await submitSheet('Done');
  expectSize('30 × 30 × 30 mm');
});

test('a character with no glyph is named, and accented text is saved in NFC', async () => {
  const { services } = await renderWithCube();
  pressButton('Add text');
  await advanceTime(1000);
  typeText('Your words', 'Zoë 猫');
  await submitSheet('Add');
  expect(screen.getByText(/can't make “猫” in 3D/)).toBeOnTheScreen();

  typeText('Your words', 'Zoe\u0308');
  await submitSheet('Add');
  expect((await readSavedNodes(services))[1].text).toBe('Zo\u00eb');
});

test('colour and deletion act on the selection only', async () => {
  const { services } = await renderWithCube();
  pressButton('Duplicate');
  pressOption('radio', 'Colour');
  pressOption('radio', 'Yellow');
  pressButton('Duplicate');
  pressButton('Delete');

  const nodes = await readSavedNodes(services);
  expect(nodes.map(node => node.color)).toEqual(['#F0484F', '#FFD23F']);
});

test('Group with one shape selected starts picking more', async () => {
  const { services } = await renderWithCube();
  pressButton('Add cone');
  pressOption('radio', 'Tools');
  pressButton('Group');
  pressOption('checkbox', 'Cube, shape 1');
  pressButton('Group');

  expect(await readSavedNodes(services)).toMatchObject([
    { type: 'group', children: [{ type: 'cube' }, { type: 'cone' }] },
  ]);
});

test('with nothing selected, a panel lists the shapes to pick from', async () => {
  await renderWithCube();
  tapViewport(SKY_POINT);
  pressOption('radio', 'Size');
  pressOption('radio', 'Cube, shape 1');
  expect(screen.getByRole('button', { name: 'Width, 20 mm' })).toBeTruthy();
});

test('Hole is padlocked below level 6', async () => {
  await renderWithCube({ level: 5 });
  pressOption('radio', 'Tools');
  pressButton('Hole, locked until level 6');
  expect(screen.getByText('Unlocks at level 6')).toBeOnTheScreen();
});

test("the level 6 reward's Try it opens Tools, where Hole works", async () => {
  const { navigationRef, services } = await renderWithCube({ level: 6 });
  act(() => navigationRef.setParams({ initialToolId: 'subtract' }));
  pressOption('switch', 'Hole');
  expect((await readSavedNodes(services))[0].isSubtractive).toBe(true);
});

test('orbiting round a selected shape causes no React commit', async () => {
  const { onCommit } = await renderWithCube();
  await advanceTime(1000);
  onCommit.mockClear();
  sendTouch('onTouchesDown', SKY_POINT);
  for (let step = 1; step <= 10; step++) {
    sendTouch('onTouchesMove', { x: SKY_POINT.x + step * 5, y: SKY_POINT.y });
    await advanceTime(16);
  }
  expect(onCommit).not.toHaveBeenCalled();
});

test('the size chip shows what remains once a group is cut', async () => {
  const { services, openEditor } = await renderStack();
  const scene = createShaperScene([
    createGroup([
      createShape('cube', [0, 10, 0], [20, 20, 20]),
      createHole('cube', [0, 20, 0], [30, 10, 30]),
    ]),
  ]);
  await act(() =>
    services.library.saveDesign({ id: DESIGN_ID, module: 'shaper', scene }),
  );

  await openEditor({ module: 'shaper' });
  await advanceTime(1000);

  expectSize('20 × 20 × 15 mm');
});
