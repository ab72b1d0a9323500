import { formatChallengeDay } from '../formatChallengeDay';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 30, 0, 5) }));
afterEach(() => jest.useRealTimers());

test.each([
  ['2027-03-30', 'Today'],
  ['2027-03-29', 'Yesterday'],
  ['2027-03-28', 'Sunday'],
  ['2027-03-24', 'Wednesday'],
  ['2027-03-23', '23 Mar'],
  // The device's clock is behind the server's.
  ['2027-04-02', '2 Apr'],
])('just after midnight on 30 March, %s is "%s"', (date, expected) => {
  expect(formatChallengeDay(date)).toBe(expected);
});
