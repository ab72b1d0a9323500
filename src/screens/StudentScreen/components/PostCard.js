import { AppText } from '../../../components/AppText';
import { HiddenChip } from '../../../components/teaching/HiddenChip';
import { HideButton } from '../../../components/teaching/HideButton';
import { ViewableThumbnail } from '../../../components/teaching/ViewableThumbnail';
import { WorkCard } from '../../../components/teaching/WorkCard';

export function PostCard({ item: post, classId, studentName }) {
  return (
    <WorkCard
      testID="student-post"
      title={post.title}
      timestamp={post.sharedAt}
      picture={<ViewableThumbnail design={post} studentName={studentName} />}
      chips={post.isHidden && <HiddenChip />}
    >
      {Boolean(post.description) && <AppText>{post.description}</AppText>}
      <HideButton
        classId={classId}
        target={{ targetType: 'design', targetId: post.id }}
        isHidden={post.isHidden}
      />
    </WorkCard>
  );
}
