import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { colors, radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

export function JoinSteps() {
  const { width, height } = useWindowDimensions();
  const variant =
    height >= sizes.tabletMinWidth && width >= sizes.tabletMinWidth
      ? 'title'
      : 'subheading';

  return (
    <View style={[styles.steps, width > height && styles.landscapeSteps]}>
      {strings.teaching.projector.steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.number}>
            <AppText variant="subheading">{index + 1}</AppText>
          </View>
          <AppText
            variant={variant}
            color={colors.textInverse}
            style={styles.text}
          >
            {step}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { maxWidth: '100%', rowGap: spacing.sm, columnGap: spacing.xxl },
  landscapeSteps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.xp,
  },
  text: { flexShrink: 1 },
});
