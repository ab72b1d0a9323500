import { formatDueDate } from '../dueDates';

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 23, 30) }));
afterAll(() => jest.useRealTimers());

test.each([
  ['2027-01-04', 'Was due Mon 4 Jan'],
  ['2027-01-10', 'Was due yesterday'],
  ['2027-01-11', 'Due today'],
  ['2027-01-12', 'Due tomorrow'],
  ['2027-01-17', 'Due Sunday'],
  ['2027-01-18', 'Due Mon 18 Jan'],
])('late on Monday 11 January, %s is "%s"', (dueDate, expected) => {
  expect(formatDueDate(dueDate)).toBe(expected);
});
