import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SectionCard } from '../../../components/challenges/SectionCard';
import { colors, radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.assignments.lessonPlans;
const LEVEL_TINTS = [
  colors.tints.yellow,
  colors.tints.green,
  colors.tints.blue,
];

/** Three levels for each strand: stacked on a phone, and in columns on a tablet. */
export function Rubric({ rubric }) {
  const isWide = useWindowDimensions().width >= sizes.tabletMinWidth;
  return (
    <SectionCard title={text.rubricTitle}>
      {Object.entries(text.rubricStrands).map(([strandId, name]) => (
        <View key={strandId} style={styles.stack}>
          <AppText role="heading" variant="bodyBold">
            {name}
          </AppText>
          <View style={[styles.stack, isWide && styles.row]}>
            {text.rubricLevels.map((level, index) => (
              <View
                key={level}
                accessible
                style={[
                  styles.cell,
                  isWide && styles.column,
                  { backgroundColor: LEVEL_TINTS[index] },
                ]}
              >
                <AppText variant="captionBold" color={colors.textSecondary}>
                  {level}
                </AppText>
                <AppText>{rubric[strandId][index]}</AppText>
              </View>
            ))}
          </View>
        </View>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.xs },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  cell: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
});
