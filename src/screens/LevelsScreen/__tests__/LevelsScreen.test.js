import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LevelsScreen } from '..';
import { renderWithNavigation } from '../../../../dev/fakes/renderWithNavigation';
import { createPathLayout, getHeroPoint } from '../pathLayout';

const LEVEL_4_USER = {
  level: 4,
  xp: 850,
  xpIntoLevel: 250,
  xpForNextLevel: 400,
};

async function renderLevels(user) {
  const result = await renderWithNavigation({
    screens: { Levels: LevelsScreen },
    user,
  });
  fireEvent(screen.getByTestId('level-path'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 650 } },
  });
  return result;
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

test('lists 20 levels, each unlocked or with the XP that remains', async () => {
  await renderLevels(LEVEL_4_USER);

  expect(screen.getAllByRole('button', { name: /^Level \d+,/ })).toHaveLength(
    20,
  );
  expect(getButton('Level 4, Block Builder, Unlocked')).toBeOnTheScreen();
  expect(getButton('Level 5, Mirror, 150 XP to go')).toBeOnTheScreen();
  expect(getButton('Level 8, Box, 1,950 XP to go')).toBeOnTheScreen();
});

test('Earn XP opens the challenges', async () => {
  const { navigation } = await renderLevels(LEVEL_4_USER);
  fireEvent.press(getButton('Earn XP'));

  expect(navigation.getCurrentRoute().name).toBe('Challenges');
});

test('a locked tool cannot be tried', async () => {
  await renderLevels(LEVEL_4_USER);
  fireEvent.press(getButton(/^Level 5,/));

  expect(screen.getByText(/other side builds itself/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try it' })).toBeNull();
});

test('an unlocked decoration leads to the World', async () => {
  const { navigation } = await renderLevels(LEVEL_4_USER);
  fireEvent.press(getButton(/^Level 2,/));
  fireEvent.press(getButton('See it'));

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('World'), {
    timeout: 5000,
  });
});

test('a locked accessory cannot be tried on', async () => {
  await renderLevels(LEVEL_4_USER);
  fireEvent.press(getButton('Bonus at level 7, Wizard Hat'));

  expect(screen.getByText('For your hero')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try it on' })).toBeNull();
});

test('an unlocked accessory leads to the Character editor', async () => {
  const { navigation } = await renderLevels(LEVEL_4_USER);
  fireEvent.press(getButton('Bonus at level 4, Wings'));
  fireEvent.press(getButton('Try it on'));

  await waitFor(
    () =>
      expect(navigation.getCurrentRoute()).toMatchObject({
        name: 'Editor',
        params: { module: 'character' },
      }),
    { timeout: 5000 },
  );
});

test('above level 20 every reward is unlocked and the next level is still shown', async () => {
  await renderLevels({
    level: 23,
    xp: 25400,
    xpIntoLevel: 100,
    xpForNextLevel: 2300,
  });

  expect(screen.getAllByRole('button', { name: /Unlocked$/ })).toHaveLength(20);
  expect(screen.getByText('2,200 XP to level 24')).toBeOnTheScreen();
});

test('the hero moves from its level towards the next as XP rises', () => {
  const layout = createPathLayout(390);
  const heroYs = [0, 200, 399].map(
    xpIntoLevel => getHeroPoint(layout, { ...LEVEL_4_USER, xpIntoLevel }).y,
  );
  const ys = [layout.stops[3].y, ...heroYs, layout.stops[4].y];

  expect(ys).toEqual([...new Set(ys)].sort((first, second) => first - second));
});
