import dayjs from 'dayjs';
import { strings } from '../../translations';

const text = strings.teaching;
const ACTIVE_NOW_MINUTES = 10;
const MAX_DAY_COUNT = 13;

/** The name by which the teacher knows a student. Never show it on the projected screen. */
export function getStudentName({ label, displayName }) {
  return label || displayName;
}

/** Days are calendar days in the device's time zone. */
export function formatLastActive(timestamp, now = dayjs()) {
  if (!timestamp) {
    return text.lastActive.never;
  }
  if (now.diff(timestamp, 'minute') < ACTIVE_NOW_MINUTES) {
    return text.lastActive.now;
  }
  const dayCount = now
    .startOf('day')
    .diff(dayjs(timestamp).startOf('day'), 'day');
  if (dayCount === 0) {
    return text.lastActive.today;
  }
  return dayCount <= MAX_DAY_COUNT
    ? text.lastActive.days(dayCount)
    : text.lastActive.weeks(Math.floor(dayCount / 7));
}

export function formatStudentSummary({ level, completedCount, lastActiveAt }) {
  return text.table.summary(
    level,
    completedCount,
    formatLastActive(lastActiveAt),
  );
}

export function isLoginDelayed({ loginDelayedUntil }) {
  return Boolean(loginDelayedUntil) && dayjs().isBefore(loginDelayedUntil);
}
