import dayjs from 'dayjs';
import { strings } from '../../translations';

const text = strings.progress.history;

function getDayLabel(day, today) {
  if (day.isSame(today, 'day')) {
    return text.today;
  }
  if (day.isSame(today.subtract(1, 'day'), 'day')) {
    return text.yesterday;
  }
  return day.isSame(today, 'year')
    ? text.dayThisYear(day)
    : text.dayOtherYear(day);
}

/**
 * Groups ledger entries, newest first, by the device's local date. With
 * `hasMore`, the last day may be incomplete, so its `totalXp` is null.
 */
export function groupEntriesByDay(entries, { hasMore, today = dayjs() }) {
  const days = [];
  for (const entry of entries) {
    const day = dayjs(entry.createdAt);
    const date = day.format('YYYY-MM-DD');
    if (days[days.length - 1]?.date !== date) {
      const label = getDayLabel(day, today);
      days.push({ date, label, totalXp: 0, entries: [] });
    }
    const group = days[days.length - 1];
    group.entries.push(entry);
    group.totalXp += entry.amount;
  }
  if (hasMore && days.length > 0) {
    days[days.length - 1].totalXp = null;
  }
  return days;
}
