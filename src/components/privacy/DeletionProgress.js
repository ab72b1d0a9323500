import { images } from '../../assets';
import { useDeletionProgress } from '../../hooks/useAccountDeletion';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../theme';
import { strings } from '../../translations';
import { Button } from '../Button';
import { MessageState } from '../MessageState';
import { Notice } from '../Notice';
import { JobProgress } from './JobProgress';

const text = strings.privacy.progress;

/** Follows the server's deletion of `userId`. `studentName` is set when a teacher requested it. */
export function DeletionProgress({ userId, studentName, onClose }) {
  const { percent, isComplete, isUnreachable } = useDeletionProgress(userId);
  const title = isComplete ? text.doneTitle(studentName) : text.title;
  useAnnouncement(title);

  return (
    <MessageState
      image={images.farewell}
      tint={colors.tints.violet}
      title={title}
      message={isComplete ? text.doneMessage(studentName) : text.message}
    >
      {!isComplete && <JobProgress label={text.label} percent={percent} />}
      {isUnreachable && (
        <Notice icon="cloud-off-outline" message={text.unreachable} />
      )}
      <Button
        variant={isComplete ? 'primary' : 'secondary'}
        icon={isComplete ? 'check-bold' : undefined}
        label={isComplete ? text.done : text.close}
        onPress={onClose}
      />
    </MessageState>
  );
}
