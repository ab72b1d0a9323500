import dayjs from 'dayjs';
import { AppText } from '../../../components/AppText';
import { toIsoDate } from '../../../components/assignments/dueDates';
import { MonthCalendar } from '../../../components/assignments/MonthCalendar';
import {
  formatDeadline,
  parseMonth,
} from '../../../components/competitions/describeCompetition';
import { FieldMessage } from '../../../components/FieldMessage';
import { MAX_LAST_DAY_OFFSET } from '../../../config/competitions';
import { strings } from '../../../translations';
import { getClosingTime } from '../formValues';

export function DeadlineField({ month, closesAt, error, onChange }) {
  const firstDay = parseMonth(month);
  const today = dayjs();
  const status = today.isBefore(closesAt) ? 'open' : 'judging';
  return (
    <>
      <AppText variant="bodyBold">{strings.competitions.form.lastDay}</AppText>
      <MonthCalendar
        key={month}
        value={toIsoDate(dayjs(closesAt))}
        minDate={toIsoDate(today.isAfter(firstDay) ? today : firstDay)}
        maxDate={toIsoDate(firstDay.add(MAX_LAST_DAY_OFFSET, 'day'))}
        onChange={day => onChange(getClosingTime(day))}
      />
      <FieldMessage hint={formatDeadline({ status, closesAt })} error={error} />
    </>
  );
}
