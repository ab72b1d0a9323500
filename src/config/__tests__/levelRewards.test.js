import { images } from '../../assets';
import { strings } from '../../translations';
import { getRewardDetails } from '../../components/progress/rewardDetails';
import {
  BONUS_REWARDS,
  getDecorationIds,
  getRewardsBetween,
  getTitleId,
  getXpAtLevel,
  LEVEL_REWARDS,
} from '../levelRewards';

const listIds = rewards => rewards.map(reward => reward.id);

test('each level from 1 to 20 has exactly one reward', () => {
  expect(LEVEL_REWARDS.map(reward => reward.level)).toEqual(
    Array.from({ length: 20 }, (_, index) => index + 1),
  );
});

test.each([...LEVEL_REWARDS, ...BONUS_REWARDS])(
  '$id has a name, a description and an image',
  reward => {
    expect(getRewardDetails(reward)).toMatchObject({
      name: expect.any(String),
      description: expect.any(String),
      image: expect.anything(),
    });
  },
);

test('every named badge has an image', () => {
  expect(Object.keys(images.badges).sort()).toEqual(
    Object.keys(strings.rewards.badges).sort(),
  );
});

test('each tool names the module whose editor has it', () => {
  const tools = LEVEL_REWARDS.filter(reward => reward.type === 'tool');
  expect(tools.map(({ id, module }) => [id, module])).toEqual([
    ['mirror', 'blocker'],
    ['subtract', 'shaper'],
    ['boxFill', 'blocker'],
  ]);
});

test('getRewardsBetween excludes fromLevel and includes toLevel', () => {
  expect(listIds(getRewardsBetween(3, 5))).toEqual([
    'blockBuilder',
    'mirror',
    'wings',
  ]);
});

test('levels above 20 give no reward', () => {
  expect(getRewardsBetween(20, 25)).toEqual([]);
});

test.each([
  [1, 'newMaker'],
  [3, 'newMaker'],
  [4, 'blockBuilder'],
  [35, 'islandLegend'],
])('the title at level %i is %s', (level, expectedId) => {
  expect(getTitleId(level)).toBe(expectedId);
});

test('decorations accumulate', () => {
  expect(getDecorationIds(7)).toEqual(['puppy', 'rainbow', 'dolphin']);
});

test.each([
  [1, 0],
  [2, 100],
  [5, 1000],
  [8, 2800],
])('level %i starts at %i XP', (level, expectedXp) => {
  expect(getXpAtLevel(level)).toBe(expectedXp);
});
