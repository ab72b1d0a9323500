import { sortStudents } from '../sortStudents';

const STUDENTS = [
  ['Brave Otter', 'zoe', 2, '2030-06-01T09:00:00Z', 'submitted'],
  ['Sunny Fox', '', 10, null, 'late'],
  ['Swift Panda', 'Émile', 2, '2030-06-02T09:00:00Z', 'in_progress'],
].map(([displayName, label, level, lastActiveAt, assignmentStatus]) => ({
  displayName,
  label,
  level,
  lastActiveAt,
  assignmentStatus,
}));

test.each([
  ['name', false, ['Émile', 'Sunny Fox', 'zoe']],
  ['name', true, ['zoe', 'Sunny Fox', 'Émile']],
  ['level', false, ['Émile', 'zoe', 'Sunny Fox']],
  ['level', true, ['Sunny Fox', 'Émile', 'zoe']],
  ['lastActiveAt', false, ['Sunny Fox', 'zoe', 'Émile']],
  ['status', false, ['Sunny Fox', 'Émile', 'zoe']],
])('sorts by %s with isDescending=%s', (column, isDescending, expected) => {
  const sorted = sortStudents(STUDENTS, { column, isDescending });
  expect(sorted.map(row => row.label || row.displayName)).toEqual(expected);
});
