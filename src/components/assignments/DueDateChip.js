import { Chip } from '../Chip';
import { countDaysUntil, formatDueDate } from './dueDates';

export function DueDateChip({ dueDate, style }) {
  return (
    <Chip
      tone={countDaysUntil(dueDate) < 0 ? 'warning' : 'info'}
      icon="calendar-clock"
      label={formatDueDate(dueDate)}
      style={style}
    />
  );
}
