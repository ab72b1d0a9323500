import dayjs from 'dayjs';
import { strings } from '../../translations';

const text = strings.competitions;
const HOURS_SHOWN_AS_DAYS = 48;

/** `month` is YYYY-MM. */
export const parseMonth = month => dayjs(`${month}-01`);

export const formatMonth = month => text.month(parseMonth(month));

/** The deadline in the device's time zone. */
export function formatDeadline({ status, closesAt }) {
  const isPast = status === 'judging' || status === 'closed';
  return (isPast ? text.closed : text.closes)(dayjs(closesAt));
}

export function formatTimeLeft({ closesAt }) {
  const hourCount = dayjs(closesAt).diff(dayjs(), 'hour');
  return hourCount < HOURS_SHOWN_AS_DAYS
    ? text.hoursLeft(hourCount)
    : text.daysLeft(Math.floor(hourCount / 24));
}
