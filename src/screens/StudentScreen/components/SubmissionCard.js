import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { GoalList } from '../../../components/challenges/GoalList';
import { ReflectionBubbles } from '../../../components/challenges/Reflection';
import { Chip } from '../../../components/Chip';
import { ViewableThumbnail } from '../../../components/teaching/ViewableThumbnail';
import { WorkCard } from '../../../components/teaching/WorkCard';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.teaching.student;

export function SubmissionCard({ item: submission, studentName }) {
  const { design, criteria, results, reflection, hasStar } = submission;
  const metCount = results.filter(result => result.isMet).length;
  const hasReflection = reflection.presetIds.length > 0 || reflection.text;

  return (
    <WorkCard
      testID="student-submission"
      title={submission.title}
      timestamp={submission.submittedAt}
      picture={
        design && (
          <ViewableThumbnail design={design} studentName={studentName} />
        )
      }
      chips={
        <Chip
          tone={hasStar ? 'xp' : 'info'}
          icon={hasStar ? 'star' : 'flag-variant'}
          label={text.goalCount(metCount, criteria.length)}
        />
      }
    >
      {!design && (
        <AppText color={colors.textSecondary}>{text.designUnavailable}</AppText>
      )}
      <GoalList criteria={criteria} results={results} />
      {Boolean(hasReflection) && (
        <>
          <AppText
            variant="captionBold"
            color={colors.textSecondary}
            style={styles.reflectionTitle}
          >
            {text.reflection}
          </AppText>
          <ReflectionBubbles reflection={reflection} />
        </>
      )}
    </WorkCard>
  );
}

const styles = StyleSheet.create({
  reflectionTitle: { marginBottom: -spacing.xs },
});
