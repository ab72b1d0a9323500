import dayjs from 'dayjs';
import { strings } from '../../translations';

/** Words for `date` (YYYY-MM-DD) relative to the device's local date, such as "Yesterday". */
export function formatChallengeDay(date) {
  const day = dayjs(date);
  return strings.challenges.day(day, dayjs().startOf('day').diff(day, 'day'));
}
