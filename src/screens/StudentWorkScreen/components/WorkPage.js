import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AssignmentStatusChip } from '../../../components/assignments/AssignmentStatusChip';
import { FeedbackBubble } from '../../../components/assignments/FeedbackBubble';
import { ScrollPage } from '../../../components/assignments/ScrollPage';
import { countMetGoals } from '../../../components/assignments/studentProgress';
import { Button } from '../../../components/Button';
import { ChallengeIllustration } from '../../../components/challenges/ChallengeIllustration';
import { GoalList } from '../../../components/challenges/GoalList';
import { Reflection } from '../../../components/challenges/Reflection';
import { SectionCard } from '../../../components/challenges/SectionCard';
import { Chip } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { DesignViewer } from '../../../components/viewport/DesignViewer';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { FeedbackSheet } from './FeedbackSheet';

const { detail, feedback: feedbackText, work: text } = strings.assignments;

function explainMissingDesign(submission) {
  if (!submission) {
    return text.notSubmitted;
  }
  return submission.isBeforeJoining
    ? text.beforeJoining
    : text.designUnavailable;
}

function describeSubmission({ submittedAt, isLate }) {
  const description = text.submittedOn(dayjs(submittedAt));
  return isLate ? `${description}, ${detail.afterDueDate}` : description;
}

/** The submitted design in 3D, above its goals and reflection, or beside them in a wide window. */
export function WorkPage({ classId, assignment, student }) {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { status, submission, feedback } = student;
  const design = submission?.design;
  const feedbackButton = (
    <Button
      icon="message-text"
      label={feedback ? feedbackText.change : feedbackText.write}
      onPress={() => setIsSheetVisible(true)}
    />
  );

  return (
    <View style={[styles.page, isWide && styles.widePage]}>
      {design ? (
        <View
          testID="submission-viewer"
          style={[styles.viewer, isWide && styles.wideFrame]}
        >
          <DesignViewer
            scenePath={design.scenePath}
            thumbnailPath={design.thumbnailPath}
          />
        </View>
      ) : (
        <ChallengeIllustration
          challenge={assignment.template}
          style={[styles.illustration, isWide && styles.wideFrame]}
        >
          <Chip tone="plain" label={text.example} style={styles.badge} />
        </ChallengeIllustration>
      )}
      <ScrollPage footer={feedbackButton}>
        <View style={styles.heading}>
          <View style={styles.title}>
            <AppText role="heading" variant="heading">
              {assignment.template.title}
            </AppText>
            {submission && (
              <AppText variant="caption" color={colors.textSecondary}>
                {describeSubmission(submission)}
              </AppText>
            )}
          </View>
          <AssignmentStatusChip status={status} />
        </View>
        {!design && (
          <Notice
            tone="info"
            icon="information-outline"
            message={explainMissingDesign(submission)}
          />
        )}
        {!submission && (
          <Button
            isCompact
            variant="secondary"
            icon="cube-outline"
            label={text.seeDesigns}
            onPress={() =>
              navigation.navigate('Student', {
                classId,
                userId: student.userId,
              })
            }
          />
        )}
        {submission && (
          <SectionCard
            title={detail.goalCount(
              countMetGoals(submission),
              submission.results.length,
            )}
          >
            <GoalList
              criteria={submission.criteria}
              results={submission.results}
            />
          </SectionCard>
        )}
        {submission?.reflection && (
          <Reflection
            title={text.reflectionTitle}
            reflection={submission.reflection}
          />
        )}
        {feedback && (
          <FeedbackBubble title={feedbackText.yours} body={feedback.body} />
        )}
      </ScrollPage>
      <FeedbackSheet
        isVisible={isSheetVisible}
        classId={classId}
        assignmentId={assignment.id}
        student={student}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const frame = {
  margin: spacing.lg,
  marginBottom: 0,
  borderRadius: radii.card,
  overflow: 'hidden',
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  widePage: { flexDirection: 'row' },
  viewer: { ...frame, flex: 0.7, backgroundColor: colors.tints.violet },
  illustration: { ...frame, flex: 0.4 },
  wideFrame: { flex: 1, marginRight: 0, marginBottom: spacing.xxl },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
