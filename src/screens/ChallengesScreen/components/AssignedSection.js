import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { formatDueDate } from '../../../components/assignments/dueDates';
import { Button } from '../../../components/Button';
import { isChallengeCompleted } from '../../../components/challenges/challengeState';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { ChallengeRow } from './ChallengeRow';
import { FeatureCard } from './FeatureCard';

const text = strings.assignments.student;
const COLLAPSED_ROW_COUNT = 2;

/** The next open assignment on a large card, and the others as rows. One with feedback always shows. */
export function AssignedSection({ challenges, ...actions }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const next = challenges.find(challenge => !isChallengeCompleted(challenge));
  const others = challenges.filter(challenge => challenge !== next);
  const rows = others.filter(
    ({ assignment }, index) =>
      isExpanded || index < COLLAPSED_ROW_COUNT || assignment.feedback,
  );

  return (
    <View testID="assigned-section" style={styles.section}>
      <AppText role="heading" variant="heading">
        {text.sectionTitle}
      </AppText>
      {next && (
        <FeatureCard
          testID="assigned-card"
          badge={formatDueDate(next.assignment.dueDate)}
          challenge={next}
          {...actions}
        />
      )}
      {rows.map(challenge => (
        <ChallengeRow key={challenge.id} challenge={challenge} {...actions} />
      ))}
      {rows.length < others.length && (
        <Button
          isCompact
          variant="secondary"
          icon="chevron-down"
          label={text.showMore(others.length - rows.length)}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginBottom: spacing.sm },
});
