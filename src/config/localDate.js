import dayjs from 'dayjs';

/** The device's calendar date as YYYY-MM-DD. */
export function getLocalDate(nowMs = Date.now()) {
  return dayjs(nowMs).format('YYYY-MM-DD');
}

export function getTimeZone() {
  return Intl.DateTimeFormat().resolvedOptions().timeZone || 'UTC';
}
