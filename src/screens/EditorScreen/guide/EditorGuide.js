import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.editor.guide;

/**
 * A card that demonstrates one gesture per step.
 *
 * @param {{ steps: { title: string, picture: import('react').ReactNode }[], onClose: () => void }} props
 */
export function EditorGuide({ steps, onClose }) {
  const [stepIndex, setStepIndex] = useState(0);
  const { title, picture } = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;

  return (
    <View style={styles.overlay}>
      <View style={styles.backdrop} />
      <View role="dialog" aria-modal aria-label={text.open} style={styles.card}>
        <View key={stepIndex} aria-hidden style={styles.picture}>
          {picture}
        </View>
        <AppText
          role="heading"
          aria-live="polite"
          variant="title"
          align="center"
        >
          {title}
        </AppText>
        <View
          accessible
          aria-label={text.progress(stepIndex + 1, steps.length)}
          style={styles.dots}
        >
          {steps.map((step, index) => (
            <View
              key={step.title}
              style={[styles.dot, index === stepIndex && styles.activeDot]}
            />
          ))}
        </View>
        <View style={styles.actions}>
          {!isLastStep && (
            <PressableScale
              label={text.skip}
              onPress={onClose}
              style={styles.skip}
            >
              <AppText variant="subheading" color={colors.textSecondary}>
                {text.skip}
              </AppText>
            </PressableScale>
          )}
          <Button
            icon={isLastStep ? 'check-bold' : 'arrow-right-thick'}
            label={isLastStep ? text.finish : text.next}
            onPress={isLastStep ? onClose : () => setStepIndex(stepIndex + 1)}
            style={styles.next}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
    opacity: 0.45,
  },
  card: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  picture: {
    height: 250,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.tints.blue,
  },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.secondaryEdge,
  },
  activeDot: { width: spacing.xl, backgroundColor: colors.accent },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  skip: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  next: { flex: 1 },
});
