import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { CurriculumNotes } from '../challenges/CurriculumNotes';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { colors, radii, sizes, spacing } from '../../theme';
import { strings } from '../../translations';

const text = strings.challenges.teaching;

/** `CurriculumNotes`, collapsed at first. */
export function TeachingNotes({ challenge }) {
  const [isExpanded, setIsExpanded] = useState(false);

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
        <CurriculumNotes challenge={challenge} style={styles.notes} />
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
  notes: { padding: spacing.lg, paddingTop: spacing.xs },
});
