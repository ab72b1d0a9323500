import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { DesignStepIndicator } from '../../../components/DesignStepIndicator';
import { DESIGN_STEPS } from '../../../config/designSteps';
import { colors, radii, spacing } from '../../../theme';

const PICTURE_SIZE = 92;

/** The step indicator, and the design step's picture beside `message`. */
export function StepCard({ stepId, message }) {
  const { tint } = DESIGN_STEPS.find(step => step.id === stepId);
  return (
    <>
      <DesignStepIndicator currentStepId={stepId} />
      <View style={[styles.card, { backgroundColor: colors.tints[tint] }]}>
        <Image
          source={images.designSteps[stepId]}
          resizeMode="contain"
          style={styles.picture}
        />
        <AppText variant="bodyBold" style={styles.message}>
          {message}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.card,
  },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
  message: { flex: 1 },
});
