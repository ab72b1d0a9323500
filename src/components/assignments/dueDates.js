import dayjs from 'dayjs';
import { strings } from '../../translations';

export const MAX_DUE_DAY_COUNT = 365;

export const toIsoDate = date => date.format('YYYY-MM-DD');

/** Days from the device's date to `dueDate` (YYYY-MM-DD). Negative once it has passed. */
export function countDaysUntil(dueDate) {
  return dayjs(dueDate).diff(dayjs().startOf('day'), 'day');
}

/** Words such as "Due Friday" or "Was due yesterday". */
export function formatDueDate(dueDate) {
  return strings.assignments.due(dayjs(dueDate), countDaysUntil(dueDate));
}
