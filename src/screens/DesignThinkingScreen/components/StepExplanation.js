import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const IMAGE_SIZE = 116;

/** One of `DESIGN_STEPS` with its example. Images alternate sides, and an arrow links the steps. */
export function StepExplanation({ step, index }) {
  const { title, description, example } =
    strings.challenges.designThinking.steps[step.id];
  const caption = strings.challenges.brief.stepCaption(
    index + 1,
    strings.designSteps.names[step.id],
  );

  return (
    <>
      {index > 0 && (
        <Icon
          name="arrow-down-bold"
          color={colors.secondaryEdge}
          style={styles.arrow}
        />
      )}
      <View style={[styles.card, { backgroundColor: colors.tints[step.tint] }]}>
        <View style={[styles.row, index % 2 === 1 && styles.reversedRow]}>
          <Image source={images.designSteps[step.id]} style={styles.image} />
          <View style={styles.text}>
            <AppText variant="captionBold" color={colors.warningText}>
              {caption}
            </AppText>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText>{description}</AppText>
          </View>
        </View>
        <View style={styles.example}>
          <Icon name={step.icon} size={18} color={colors.primary} />
          <AppText color={colors.textSecondary} style={styles.exampleText}>
            {example}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  arrow: { alignSelf: 'center', marginVertical: 2 },
  card: { borderRadius: radii.card, overflow: 'hidden', ...shadows.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
  },
  reversedRow: { flexDirection: 'row-reverse' },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE },
  text: { flex: 1, gap: 2, paddingHorizontal: spacing.sm },
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
  },
  exampleText: { flex: 1 },
});
