import dayjs from 'dayjs';
import { formatLastActive } from '../describeStudent';

test.each([
  [null, 'not yet'],
  ['2030-06-15T09:05', 'now'],
  ['2030-06-15T08:51', 'now'],
  ['2030-06-15T00:01', 'today'],
  ['2030-06-14T23:59', '1 day'],
  ['2030-06-02T12:00', '13 days'],
  ['2030-06-01T12:00', '2 weeks'],
])('at 09:00 on 15 June, %s is "%s"', (timestamp, expected) => {
  expect(formatLastActive(timestamp, dayjs('2030-06-15T09:00'))).toBe(expected);
});
