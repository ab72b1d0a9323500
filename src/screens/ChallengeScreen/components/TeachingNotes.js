import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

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

/** The learning objective, discussion questions and curriculum references, collapsed at first. */
export function TeachingNotes({ challenge }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const frameworks = Object.entries(text.frameworks).filter(
    ([frameworkId]) => challenge.curriculum[frameworkId].length > 0,
  );

  return (
    <View style={styles.panel}>
      <PressableScale
        label={text.title}
        aria-expanded={isExpanded}
        pressedScale={0.98}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Icon name="school" color={colors.textSecondary} />
        <AppText
          variant="bodyBold"
          color={colors.textSecondary}
          style={styles.flexible}
        >
          {text.title}
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color={colors.textSecondary}
        />
      </PressableScale>
      {isExpanded && (
        <View style={styles.notes}>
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  toggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  flexible: { flex: 1 },
  notes: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  group: { gap: spacing.xs },
  question: { flexDirection: 'row', gap: spacing.sm },
});
