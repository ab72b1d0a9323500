import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';

const text = strings.challenges.teaching;

function NoteGroup({ title, children }) {
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="bodyBold">
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** The learning objective, discussion questions and curriculum references of a challenge or a template. */
export function CurriculumNotes({ challenge, style }) {
  const frameworks = Object.entries(text.frameworks).filter(
    ([frameworkId]) => challenge.curriculum[frameworkId].length > 0,
  );

  return (
    <View style={[styles.notes, style]}>
      <NoteGroup title={text.objective}>
        <AppText>{challenge.learningObjective}</AppText>
      </NoteGroup>
      <NoteGroup title={text.questions}>
        {challenge.discussionQuestions.map((question, index) => (
          <View key={question} style={styles.question}>
            <AppText variant="bodyBold" color={colors.textSecondary}>
              {index + 1}
            </AppText>
            <AppText style={styles.flexible}>{question}</AppText>
          </View>
        ))}
      </NoteGroup>
      <NoteGroup title={text.curriculum}>
        {frameworks.map(([frameworkId, name]) => (
          <View key={frameworkId}>
            <AppText variant="caption" color={colors.textSecondary}>
              {name}
            </AppText>
            <AppText selectable>
              {challenge.curriculum[frameworkId].join(', ')}
            </AppText>
          </View>
        ))}
      </NoteGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.lg },
  group: { gap: spacing.xs },
  question: { flexDirection: 'row', gap: spacing.sm },
  flexible: { flex: 1 },
});
