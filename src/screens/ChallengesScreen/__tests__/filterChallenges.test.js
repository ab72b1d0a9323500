import { filterChallenges, listModules } from '../filterChallenges';

const challenges = [
  { id: 1, module: 'shaper', status: 'starred' },
  { id: 2, module: 'blocker', status: 'done' },
  { id: 3, module: 'shaper', status: 'in_progress' },
  { id: 4, module: 'blocker', status: 'not_started' },
];

test('lists each module in the data once', () => {
  expect(listModules(challenges)).toEqual(['blocker', 'shaper']);
});

test.each([
  ['all', null, [1, 2, 3, 4]],
  ['done', null, [1, 2]],
  ['todo', null, [3, 4]],
  ['all', 'shaper', [1, 3]],
  ['todo', 'blocker', [4]],
])('completion %s and module %s', (completion, module, expectedIds) => {
  const matches = filterChallenges(challenges, { completion, module });
  expect(matches.map(({ id }) => id)).toEqual(expectedIds);
});
