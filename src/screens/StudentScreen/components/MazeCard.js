import { MazeThumbnail } from '../../../components/MazeThumbnail';
import { Chip } from '../../../components/Chip';
import { HiddenChip } from '../../../components/teaching/HiddenChip';
import { HideButton } from '../../../components/teaching/HideButton';
import { THUMBNAIL_SIZE } from '../../../components/teaching/ViewableThumbnail';
import { WorkCard } from '../../../components/teaching/WorkCard';
import { strings } from '../../../translations';

export function MazeCard({ item: maze, classId }) {
  return (
    <WorkCard
      testID="student-maze"
      title={maze.title}
      timestamp={maze.publishedAt}
      picture={<MazeThumbnail layout={maze.layout} size={THUMBNAIL_SIZE} />}
      chips={
        <>
          <Chip
            icon="play"
            label={strings.teaching.student.playCount(maze.playCount)}
          />
          {maze.isHidden && <HiddenChip />}
        </>
      }
    >
      <HideButton
        classId={classId}
        target={{ targetType: 'maze', targetId: maze.id }}
        isHidden={maze.isHidden}
      />
    </WorkCard>
  );
}
