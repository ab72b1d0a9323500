import dayjs from 'dayjs';
import { strings } from '../../translations';
import { Notice } from '../Notice';

const text = strings.teaching.joining;

/** Says whether students can join, and until when. */
export function JoiningNotice({ schoolClass }) {
  return schoolClass.isJoiningOpen ? (
    <Notice
      tone="success"
      icon="door-open"
      message={text.openUntil(
        dayjs(schoolClass.joiningClosesAt).format('dddd D MMMM, HH:mm'),
      )}
    />
  ) : (
    <Notice icon="door-closed-lock" message={text.closed} />
  );
}
