import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { MazeThumbnail } from '../../../components/MazeThumbnail';
import { AsyncButton } from '../../../components/teaching/AsyncButton';
import { getStudentName } from '../../../components/teaching/describeStudent';
import { HiddenChip } from '../../../components/teaching/HiddenChip';
import { HideButton } from '../../../components/teaching/HideButton';
import {
  THUMBNAIL_SIZE,
  ViewableThumbnail,
} from '../../../components/teaching/ViewableThumbnail';
import { QuotedComment, WorkCard } from '../../../components/teaching/WorkCard';
import { useClassActions } from '../../../hooks/useClassActions';
import { useClassStudents } from '../../../hooks/useClasses';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.teaching.reports;

export function ReportCard({ classId, report }) {
  const { targetType, targetId, design, maze, commentBody, reporter } = report;
  const actions = useClassActions(classId);
  const { students = [] } = useClassStudents(classId);
  const getName = maker =>
    getStudentName(students.find(({ id }) => id === maker.id) ?? maker);
  const authorName = getName(report.author);
  const isComment = targetType === 'comment';
  const isDesign = targetType === 'design';

  function renderPicture() {
    if (maze) {
      return <MazeThumbnail layout={maze.layout} size={THUMBNAIL_SIZE} />;
    }
    return (
      design.scenePath && (
        <ViewableThumbnail
          design={design}
          studentName={isComment ? undefined : authorName}
        />
      )
    );
  }

  return (
    <WorkCard
      testID="class-report"
      title={text.by(text.targets[targetType], authorName)}
      timestamp={report.createdAt}
      picture={renderPicture()}
      chips={
        <>
          <Chip
            tone="warning"
            icon="flag"
            label={strings.moderation.reasons[report.reason]}
          />
          {report.isHidden && <HiddenChip />}
          {report.isSeen && <Chip icon="check" label={text.seenChip} />}
        </>
      }
    >
      {isComment && <QuotedComment body={commentBody} />}
      <View>
        <AppText variant="bodyBold">
          {isComment
            ? strings.teaching.student.commentedOn(design.title)
            : (maze ?? design).title}
        </AppText>
        {isDesign && Boolean(design.description) && (
          <AppText>{design.description}</AppText>
        )}
        {isDesign && design.tags.length > 0 && (
          <AppText variant="captionBold" color={colors.primary}>
            {strings.moderation.tags(design.tags)}
          </AppText>
        )}
        <AppText variant="caption" color={colors.textSecondary}>
          {text.reportedBy(reporter && getName(reporter))}
        </AppText>
      </View>
      {(report.canHide || !report.isSeen) && (
        <View style={styles.buttons}>
          {report.canHide && (
            <HideButton
              classId={classId}
              target={{ targetType, targetId }}
              isHidden={report.isHidden}
              style={styles.button}
            />
          )}
          {!report.isSeen && (
            <AsyncButton
              key={report.id}
              isCompact
              icon="check"
              label={text.markSeen}
              onPress={() => actions.markReportSeen(report)}
              style={styles.button}
            />
          )}
        </View>
      )}
    </WorkCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
