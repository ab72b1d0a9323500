import { strings } from '../../translations';
import { Notice } from '../Notice';

/** Renders nothing unless makers have started the challenge of the calendar's `day`. */
export function ReplacementNotice({ day }) {
  return day?.startedCount > 0 ? (
    <Notice
      tone="info"
      icon="hammer"
      message={strings.admin.library.replacing(day.startedCount)}
    />
  ) : null;
}
