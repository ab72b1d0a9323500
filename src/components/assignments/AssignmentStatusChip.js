import { strings } from '../../translations';
import { Chip } from '../Chip';

const TONES = {
  not_started: 'neutral',
  in_progress: 'info',
  submitted: 'success',
  late: 'warning',
};

export function AssignmentStatusChip({ status, style }) {
  return (
    <Chip
      tone={TONES[status]}
      label={strings.assignments.statuses[status]}
      style={style}
    />
  );
}
