import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { SectionCard } from './SectionCard';

/** The presets and free text of a submission's reflection. Empty if it has neither. */
export function Reflection({ reflection }) {
  const statements = [
    ...reflection.presetIds.map(id => strings.goals.reflection.presets[id]),
    reflection.text,
  ].filter(Boolean);

  if (statements.length === 0) {
    return null;
  }
  return (
    <SectionCard title={strings.challenges.result.reflectionTitle}>
      {statements.map((statement, index) => (
        <View key={index} style={styles.bubble}>
          <AppText>{statement}</AppText>
        </View>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.tints.violet,
  },
});
