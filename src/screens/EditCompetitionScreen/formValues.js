import dayjs from 'dayjs';
import { parseMonth } from '../../components/competitions/describeCompetition';
import { ART_IDS } from '../../config/competitions';

const OFFERED_MONTH_COUNT = 6;

/** The next months that have no competition, as YYYY-MM. */
export function listFreeMonths(usedMonths) {
  const firstMonth = dayjs().startOf('month');
  return Array.from(
    { length: usedMonths.length + OFFERED_MONTH_COUNT },
    (_, index) => firstMonth.add(index, 'month').format('YYYY-MM'),
  )
    .filter(month => !usedMonths.includes(month))
    .slice(0, OFFERED_MONTH_COUNT);
}

/** The last second of `day` in the device's time zone. */
export const getClosingTime = day => dayjs(day).endOf('day').toISOString();

export const getDefaultClosingTime = month =>
  getClosingTime(parseMonth(month).endOf('month'));

export function createEmptyValues(month) {
  return {
    month,
    theme: '',
    description: '',
    artId: ART_IDS[parseMonth(month).month()],
    closesAt: getDefaultClosingTime(month),
  };
}

export function pickValues({ month, theme, description, artId, closesAt }) {
  return { month, theme, description, artId, closesAt };
}
