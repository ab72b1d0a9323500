import dayjs from 'dayjs';
import { groupEntriesByDay } from '../groupEntriesByDay';

const today = dayjs('2027-01-11T09:00');
const entries = [
  ['2027-01-11T08:00', 50],
  ['2027-01-11T00:00', 10],
  ['2027-01-10T23:59', 10],
  ['2027-01-04T12:00', 100],
  ['2026-12-31T12:00', 10],
].map(([localTime, amount]) => ({
  createdAt: dayjs(localTime).toISOString(),
  amount,
}));

test('splits entries at local midnight, and labels and totals each day', () => {
  const days = groupEntriesByDay(entries, { hasMore: false, today });

  expect(days.map(({ label, totalXp }) => [label, totalXp])).toEqual([
    ['Today', 60],
    ['Yesterday', 10],
    ['Monday 4 January', 100],
    ['31 December 2026', 10],
  ]);
});

test('the last day has no total while more pages remain', () => {
  const days = groupEntriesByDay(entries, { hasMore: true, today });

  expect(days.map(day => day.totalXp)).toEqual([60, 10, 100, null]);
});
