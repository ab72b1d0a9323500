import { HiddenChip } from '../../../components/teaching/HiddenChip';
import { HideButton } from '../../../components/teaching/HideButton';
import { QuotedComment, WorkCard } from '../../../components/teaching/WorkCard';
import { strings } from '../../../translations';

export function CommentCard({ item: comment, classId }) {
  return (
    <WorkCard
      testID="student-comment"
      title={strings.teaching.student.commentedOn(comment.designTitle)}
      timestamp={comment.createdAt}
      chips={comment.isHidden && <HiddenChip />}
    >
      <QuotedComment body={comment.body} />
      <HideButton
        classId={classId}
        target={{ targetType: 'comment', targetId: comment.id }}
        isHidden={comment.isHidden}
      />
    </WorkCard>
  );
}
