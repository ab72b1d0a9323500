import { formatRunTime } from '../formatRunTime';

test.each([
  [0, 1, '0:00.0'],
  [59_999, 1, '0:59.9'],
  [62_045, 2, '1:02.04'],
])('formats %i ms with %i decimals as %s', (timeMs, digitCount, expected) => {
  expect(formatRunTime(timeMs, digitCount)).toBe(expected);
});
