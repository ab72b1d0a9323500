import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getChallengeTint } from '../challenges/ChallengeIllustration';
import { XpRewardChip } from '../challenges/XpRewardChip';
import { DesignStepIndicator } from '../DesignStepIndicator';
import { IconButton } from '../IconButton';
import { PressableScale } from '../PressableScale';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { strings } from '../../translations';

/**
 * The frame of a challenge's pages: a bar with the step and the reward, `banner` on the
 * challenge's tint, `children` on a sheet that scrolls with it, and a fixed `footer`.
 */
export function PageLayout({ challenge, stepId, banner, footer, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const tint = { backgroundColor: getChallengeTint(challenge) };

  return (
    <View testID="challenge-screen" style={styles.screen}>
      <View style={[styles.bar, tint, { paddingTop: insets.top + spacing.sm }]}>
        <IconButton
          icon="arrow-left"
          label={strings.common.back}
          onPress={navigation.goBack}
        />
        {stepId && (
          <PressableScale
            label={strings.challenges.brief.aboutSteps}
            onPress={() => navigation.navigate('DesignThinking')}
            style={styles.steps}
          >
            <DesignStepIndicator isCompact currentStepId={stepId} />
          </PressableScale>
        )}
        <View>
          <XpRewardChip challenge={challenge} />
        </View>
      </View>
      <ScrollView bounces={false}>
        <View style={tint}>
          <View style={styles.column}>{banner}</View>
          <View style={styles.sheetTop} />
        </View>
        <View
          style={[
            styles.column,
            styles.content,
            !footer && { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {children}
        </View>
      </ScrollView>
      {footer && (
        <View
          style={[
            styles.footer,
            { paddingBottom: Math.max(insets.bottom, spacing.md) },
          ]}
        >
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Opaque, because the result's ThumbnailRenderer lies behind it.
  screen: { flex: 1, backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  steps: {
    flex: 1,
    maxWidth: 220,
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  column: {
    width: '100%',
    maxWidth: sizes.tabletMinWidth,
    alignSelf: 'center',
  },
  sheetTop: {
    height: radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  content: {
    gap: spacing.md,
    marginTop: spacing.lg - radii.sheet,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
